import type { LucideIcon } from 'lucide-react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/Sheet';

interface MenuAction {
    icon: LucideIcon;
    label: string;
    description?: string;
    isDestructive?: boolean;
    onPress: () => void;
}

interface MoreMenuProps {
    title: string;
    actions: MenuAction[];
    /** Rows above the actions. Unlike an action, they leave the menu open. */
    children?: ReactNode;
}

export function MoreMenu({ title, actions, children }: MoreMenuProps) {
    const { t } = useTranslation();
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <IconButton
                icon={Ellipsis}
                label={t('curation.more')}
                onPress={() => setIsOpen(true)}
            />
            <Sheet title={title} isOpen={isOpen} onClose={() => setIsOpen(false)}>
                <RowGroup>
                    {children}
                    {actions.map((action) => (
                        <Row
                            key={action.label}
                            {...action}
                            hasChevron={false}
                            onPress={() => {
                                setIsOpen(false);
                                action.onPress();
                            }}
                        />
                    ))}
                </RowGroup>
            </Sheet>
        </>
    );
}
