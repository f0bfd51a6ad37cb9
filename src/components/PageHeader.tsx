import type { ReactNode } from 'react';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';

import { Box } from './Box';
import { Text } from './Text';

interface PageHeaderProps {
    title: string;
    subtitle?: string;
    /** A control at the trailing edge. */
    action?: ReactNode;
}

export function PageHeader({ title, subtitle, action }: PageHeaderProps) {
    const isNarrow = useIsNarrowWindow();
    // Beside the action, the subtitle would wrap.
    const isSubtitleFullWidth = useIsLargeText() || isNarrow;
    const subtitleText = subtitle ? <Text variant="caption">{subtitle}</Text> : null;
    return (
        <Box paddingTop="s" paddingBottom="m">
            <Box flexDirection="row" alignItems="center" gap="sm">
                <Box flex={1}>
                    <Text role="heading" variant="pageTitle" maxFontSizeMultiplier={1.3}>
                        {title}
                    </Text>
                    {!isSubtitleFullWidth && subtitleText}
                </Box>
                {action}
            </Box>
            {isSubtitleFullWidth && subtitleText}
        </Box>
    );
}
