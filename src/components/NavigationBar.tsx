import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import { Children, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { sizes } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

import { Box } from './Box';
import { Column } from './Column';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface NavigationBarProps {
    dismissIcon?: 'back' | 'close';
    /** Defaults to going back. */
    onDismiss?: () => void;
    title?: string;
    /** Controls at the trailing edge. */
    children?: ReactNode;
}

export function NavigationBar({
    dismissIcon = 'back',
    onDismiss,
    title,
    children,
}: NavigationBarProps) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    // A long title moves off center rather than under the controls.
    const controlsWidth = Children.count(children) * (sizes.touchTarget + spacing.s);
    return (
        <Column flexDirection="row" alignItems="center" gap="s" paddingVertical="s">
            <Box flexGrow={1} flexBasis={0} minWidth={sizes.touchTarget}>
                <IconButton
                    icon={dismissIcon === 'back' ? ArrowLeft : X}
                    label={t(`common.${dismissIcon}`)}
                    onPress={onDismiss ?? (() => navigation.goBack())}
                />
            </Box>
            {title ? (
                <Text
                    variant="bodyStrong"
                    flexShrink={1}
                    numberOfLines={1}
                    maxFontSizeMultiplier={1.3}
                >
                    {title}
                </Text>
            ) : null}
            <Box
                flexGrow={title ? 1 : 0}
                flexBasis={title ? 0 : 'auto'}
                minWidth={controlsWidth}
                flexDirection="row"
                justifyContent="flex-end"
                gap="s"
            >
                {children}
            </Box>
        </Column>
    );
}
