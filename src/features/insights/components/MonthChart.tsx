import { useTranslation } from 'react-i18next';
import Svg, { Rect } from 'react-native-svg';

import { Box } from '@/components/Box';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useFormatters } from '@/hooks/useFormatters';
import type { YearInsights } from '@/services/insights/yearInsights';
import { useAppTheme } from '@/theme/theme';
import { radii } from '@/theme/tokens';

const MAX_BAR_HEIGHT = 88;
const MIN_BAR_HEIGHT = 4;
const MUTED_BAR_OPACITY = 0.3;
/** Leaves room for a count that is wider than its bar. */
const COUNT_LABEL_WIDTH = 56;

interface BarProps {
    count: number;
    maxCount: number;
    isEmphasized: boolean;
}

function Bar({ count, maxCount, isEmphasized }: BarProps) {
    const { colors } = useAppTheme();
    const height = Math.max(MIN_BAR_HEIGHT, (count / maxCount) * MAX_BAR_HEIGHT);
    return (
        <Svg width="76%" height={height}>
            <Rect
                width="100%"
                height={height}
                rx={Math.min(radii.cover, height / 2)}
                fill={count > 0 ? colors.accent : colors.surfaceMuted}
                opacity={count > 0 && !isEmphasized ? MUTED_BAR_OPACITY : 1}
            />
        </Svg>
    );
}

export function MonthChart({ insights: { year, monthCounts } }: { insights: YearInsights }) {
    const { t } = useTranslation();
    const { locale, formatNumber } = useFormatters();
    const formatMonth = (monthIndex: number, month: 'long' | 'narrow') =>
        new Date(year, monthIndex).toLocaleString(locale, { month });
    const maxCount = Math.max(...monthCounts);
    const peakMonthIndex = monthCounts.indexOf(maxCount);

    return (
        <Card padding="m" gap="sm">
            <Text role="heading" variant="bodyStrong">
                {t('insights.peakMonth', { month: formatMonth(peakMonthIndex, 'long') })}
            </Text>
            <Box flexDirection="row">
                {monthCounts.map((count, monthIndex) => (
                    <Box
                        key={monthIndex}
                        accessible
                        role="img"
                        aria-label={t('insights.labeledCount', {
                            label: formatMonth(monthIndex, 'long'),
                            highlights: t('insights.highlightCount', { count }),
                        })}
                        flex={1}
                        alignItems="center"
                        justifyContent="flex-end"
                        gap="xs"
                    >
                        {monthIndex === peakMonthIndex && (
                            <Box width={COUNT_LABEL_WIDTH} alignItems="center">
                                <Text variant="smallStrong" color="accent" allowFontScaling={false}>
                                    {formatNumber(count)}
                                </Text>
                            </Box>
                        )}
                        <Bar
                            count={count}
                            maxCount={maxCount}
                            isEmphasized={monthIndex === peakMonthIndex}
                        />
                        <Text variant="small" allowFontScaling={false}>
                            {/* A narrow month name such as 12月 only fits as its number. */}
                            {formatMonth(monthIndex, 'narrow').replace(/(\d)\D+$/, '$1')}
                        </Text>
                    </Box>
                ))}
            </Box>
        </Card>
    );
}
