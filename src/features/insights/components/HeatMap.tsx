import { useTranslation } from 'react-i18next';
import Svg, { Rect } from 'react-native-svg';

import { Box } from '@/components/Box';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useFormatters } from '@/hooks/useFormatters';
import type { YearInsights } from '@/services/insights/yearInsights';
import { useAppTheme } from '@/theme/theme';

const DAYS_PER_WEEK = 7;
const CELL_SIZE = 0.82;
const CELL_RADIUS = 0.2;
const LEVEL_OPACITIES = [0.4, 0.7, 1];

/** The square root keeps ordinary days apart when one day has far more notes than the rest. */
function getOpacity(count: number, maxCount: number) {
    return LEVEL_OPACITIES[Math.ceil(Math.sqrt(count / maxCount) * LEVEL_OPACITIES.length) - 1];
}

/** One column for each week, from Sunday at the top. The sentence below is its text equivalent. */
export function HeatMap({ insights: { year, dayCounts } }: { insights: YearInsights }) {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const { formatMonthAndDay } = useFormatters();
    const firstWeekday = new Date(year, 0, 1).getDay();
    const weekCount = Math.ceil((firstWeekday + dayCounts.length) / DAYS_PER_WEEK);
    const maxCount = Math.max(...dayCounts);
    const hasPeakDay = maxCount > 1 && dayCounts.some((count) => count > 0 && count < maxCount);

    return (
        <Card padding="m" gap="sm">
            <Text role="heading" variant="bodyStrong">
                {t('insights.dayByDay')}
            </Text>
            <Box aria-hidden aspectRatio={weekCount / DAYS_PER_WEEK}>
                <Svg width="100%" height="100%" viewBox={`0 0 ${weekCount} ${DAYS_PER_WEEK}`}>
                    {dayCounts.map((count, dayIndex) => (
                        <Rect
                            key={dayIndex}
                            x={Math.floor((firstWeekday + dayIndex) / DAYS_PER_WEEK)}
                            y={(firstWeekday + dayIndex) % DAYS_PER_WEEK}
                            width={CELL_SIZE}
                            height={CELL_SIZE}
                            rx={CELL_RADIUS}
                            fill={count > 0 ? colors.accent : colors.surfaceMuted}
                            opacity={count > 0 ? getOpacity(count, maxCount) : 1}
                        />
                    ))}
                </Svg>
            </Box>
            <Text variant="small">
                {t(hasPeakDay ? 'insights.daySummaryWithPeak' : 'insights.daySummary', {
                    count: dayCounts.filter((count) => count > 0).length,
                    date: formatMonthAndDay(new Date(year, 0, 1 + dayCounts.indexOf(maxCount))),
                })}
            </Text>
        </Card>
    );
}
