import type { LucideIcon } from 'lucide-react-native';

import { Box } from '@/components/Box';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useServices } from '@/hooks/useServices';
import type { TimeOfDay } from '@/services/reminders/timeOfDay';
import { sizes, useAppTheme } from '@/theme/theme';

import { useTimeFormat } from '../hooks/useTimeFormat';

interface TimeRowProps {
    icon?: LucideIcon;
    label: string;
    value: TimeOfDay;
    onChange: (value: TimeOfDay) => void;
}

/** A row whose value opens the system's time picker. */
export function TimeRow({ icon, ...pickerProps }: TimeRowProps) {
    const { TimePicker } = useServices();
    const { isDark } = useAppTheme();
    const { formatTimeOfDay } = useTimeFormat();
    const picker = (
        <TimePicker {...pickerProps} isDark={isDark}>
            <Box
                minHeight={sizes.touchTarget}
                justifyContent="center"
                paddingHorizontal="sm"
                borderRadius="card"
                backgroundColor="surfaceMuted"
            >
                <Text variant="bodyStrong" maxFontSizeMultiplier={1.3}>
                    {formatTimeOfDay(pickerProps.value)}
                </Text>
            </Box>
        </TimePicker>
    );
    return <Row icon={icon} label={pickerProps.label} trailing={picker} />;
}
