import { ThemeProvider } from '@shopify/restyle';
import Wrench from 'lucide-react-native/icons/wrench';
import { type ReactNode, useState } from 'react';
import { Modal, ScrollView } from 'react-native';

import { Button } from '@/components/Button';
import { Column } from '@/components/Column';
import { Icon } from '@/components/Icon';
import { PageHeader } from '@/components/PageHeader';
import { Touchable } from '@/components/Touchable';
import { lightTheme } from '@/theme/theme';

/** A tab at the screen's edge that opens the controls of the stand-ins. */
export function DevelopmentMenu({ children }: { children: ReactNode }) {
    const [isOpen, setIsOpen] = useState(false);
    const closeMenu = () => setIsOpen(false);
    return (
        <ThemeProvider theme={lightTheme}>
            <Touchable
                aria-label="Development menu"
                onPress={() => setIsOpen(true)}
                hitSlop={lightTheme.spacing.s}
                position="absolute"
                top="45%"
                right={0}
                paddingVertical="m"
                paddingHorizontal="xxs"
                borderTopLeftRadius="card"
                borderBottomLeftRadius="card"
                backgroundColor="scrim"
            >
                <Icon icon={Wrench} size="tiny" color="onAction" />
            </Touchable>
            <Modal visible={isOpen} onRequestClose={closeMenu}>
                <ScrollView style={{ backgroundColor: lightTheme.colors.surfaceBase }}>
                    <Column paddingVertical="xxl">
                        <PageHeader
                            title="Development"
                            action={<Button shape="pill" label="Close menu" onPress={closeMenu} />}
                        />
                        {children}
                    </Column>
                </ScrollView>
            </Modal>
        </ThemeProvider>
    );
}
