import { useFormatters } from '@/hooks/useFormatters';

import { Box } from './Box';
import { Card } from './Card';
import { Text } from './Text';

export function StatisticRow({ statistics }: { statistics: { label: string; value: number }[] }) {
    const { formatNumber } = useFormatters();
    return (
        <Card flexDirection="row" paddingVertical="m" paddingHorizontal="s">
            {statistics.map(({ label, value }) => (
                <Box
                    key={label}
                    accessible
                    aria-label={`${label}: ${formatNumber(value)}`}
                    flex={1}
                    alignItems="center"
                >
                    <Text
                        variant="statistic"
                        numberOfLines={1}
                        adjustsFontSizeToFit
                        maxFontSizeMultiplier={1.3}
                    >
                        {formatNumber(value)}
                    </Text>
                    <Text variant="caption" textAlign="center" maxFontSizeMultiplier={1.5}>
                        {label}
                    </Text>
                </Box>
            ))}
        </Card>
    );
}
