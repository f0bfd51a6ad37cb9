import type { ReactNode } from 'react';

import { Box } from './Box';
import { Text } from './Text';

interface PageHeaderProps {
    title: string;
    subtitle?: string;
    /** A control at the trailing edge. */
    action?: ReactNode;
}

export function PageHeader({ title, subtitle, action }: PageHeaderProps) {
    return (
        <Box flexDirection="row" alignItems="center" gap="sm" paddingTop="s" paddingBottom="m">
            <Box flex={1}>
                <Text role="heading" variant="pageTitle" maxFontSizeMultiplier={1.3}>
                    {title}
                </Text>
                {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
            </Box>
            {action}
        </Box>
    );
}
