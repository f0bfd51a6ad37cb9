import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { useIsShortWindow } from '@/hooks/useIsShortWindow';

import { Box } from './Box';
import { IconTile } from './IconTile';
import { Text } from './Text';

const MAX_WIDTH = 420;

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
    const isShortWindow = useIsShortWindow();
    return (
        <Box
            width="100%"
            maxWidth={MAX_WIDTH}
            alignSelf="center"
            paddingVertical={isShortWindow && illustration ? 's' : 'xl'}
            paddingHorizontal="s"
        >
            <Box alignItems="center" marginBottom="l">
                {illustration ?? (icon && <IconTile icon={icon} size="extraLarge" />)}
            </Box>
            <Text
                role="heading"
                variant="headline"
                textAlign="center"
                paddingHorizontal="m"
                maxFontSizeMultiplier={1.6}
            >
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
