import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useIsTablet } from '@/hooks/useIsTablet';
import { sizes } from '@/theme/theme';

import { Box } from './Box';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
    title: string;
    message: string;
    icon?: LucideIcon;
    illustration?: ReactNode;
    /** The next actions. */
    children?: ReactNode;
}

/** Says why a screen has no content: it is empty, locked, offline or failed. */
export function EmptyState({ title, message, icon, illustration, children }: EmptyStateProps) {
    const isLargeText = useIsLargeText();
    const isCompact = useIsShortWindow() || isLargeText;
    const isTablet = useIsTablet();
    return (
        <Box
            width="100%"
            maxWidth={sizes.narrowColumn}
            alignSelf="center"
            marginVertical={isTablet ? 'xxl' : 'none'}
            paddingVertical={isCompact && illustration ? 's' : 'xl'}
            paddingHorizontal="s"
        >
            <Box alignItems="center" marginBottom="l">
                {illustration ?? (icon && <IconTile icon={icon} size="extraLarge" />)}
            </Box>
            <Text role="heading" variant="headline" textAlign="center" maxFontSizeMultiplier={1.6}>
                {title}
            </Text>
            <Text color="contentSecondary" textAlign="center" marginTop="s">
                {message}
            </Text>
            <Box gap="sm" marginTop="l">
                {children}
            </Box>
        </Box>
    );
}
