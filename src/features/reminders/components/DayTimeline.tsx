import { minutesInDay } from 'date-fns/constants';

import { Box } from '@/components/Box';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { getQuietRange, getSlotRange } from '@/services/reminders/reminderSettings';
import { type TimeRange, toMinuteOfDay } from '@/services/reminders/timeOfDay';

import { useEffectiveSettings } from '../hooks/useEffectiveSettings';
import { useTimeFormat } from '../hooks/useTimeFormat';

const TRACK_HEIGHT = 20;
const MARK_HEIGHT = 12;
const TICK_TIMES = ['06:00', '12:00', '18:00'];

/** Returns the position of `range` on the track: two segments when it crosses midnight. */
function toSegments({ start, end }: TimeRange) {
    const toSegment = (startMinute: number, endMinute: number) =>
        ({
            left: `${(100 * startMinute) / minutesInDay}%`,
            width: `${(100 * (endMinute - startMinute)) / minutesInDay}%`,
        }) as const;
    return start <= end
        ? [toSegment(toMinuteOfDay(start), toMinuteOfDay(end))]
        : [toSegment(0, toMinuteOfDay(end)), toSegment(toMinuteOfDay(start), minutesInDay)];
}

/** The reminders and quiet hours of one day. The rows below give screen readers the same facts. */
export function DayTimeline() {
    const settings = useEffectiveSettings();
    const { formatTimeOfDay } = useTimeFormat();
    const quietRange = getQuietRange(settings);
    const slotSegments = settings.slots
        .filter((slot) => slot.enabled)
        .flatMap((slot) => toSegments(getSlotRange(slot)));
    return (
        <Card aria-hidden padding="m" gap="s">
            <Box
                height={TRACK_HEIGHT}
                justifyContent="center"
                borderRadius="full"
                backgroundColor="surfaceMuted"
                overflow="hidden"
            >
                {(quietRange ? toSegments(quietRange) : []).map((segment) => (
                    <Box
                        key={segment.left}
                        {...segment}
                        position="absolute"
                        height={TRACK_HEIGHT}
                        backgroundColor="neutral"
                    />
                ))}
                {slotSegments.map((segment, index) => (
                    <Box key={index} {...segment} position="absolute" height={MARK_HEIGHT}>
                        <Box
                            position="absolute"
                            left={-MARK_HEIGHT / 2}
                            right={-MARK_HEIGHT / 2}
                            height={MARK_HEIGHT}
                            borderRadius="full"
                            backgroundColor="accent"
                        />
                    </Box>
                ))}
            </Box>
            <Box flexDirection="row" justifyContent="center">
                {TICK_TIMES.map((time) => (
                    <Text
                        key={time}
                        variant="small"
                        width="25%"
                        textAlign="center"
                        allowFontScaling={false}
                    >
                        {formatTimeOfDay(time)}
                    </Text>
                ))}
            </Box>
        </Card>
    );
}
