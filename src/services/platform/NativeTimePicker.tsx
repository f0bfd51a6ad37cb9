import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, Pressable } from 'react-native';

import { toReferenceDate, toTimeOfDay } from '@/services/reminders/timeOfDay';
import type { TimePickerProps } from '@/types/timePicker';

const PRESSED_OPACITY = 0.65;

/** Both pickers follow the system's 12 or 24 hour setting. */
export function NativeTimePicker({ label, value, onChange, isDark, children }: TimePickerProps) {
    const pickerProps = {
        mode: 'time',
        value: toReferenceDate(value),
        onValueChange: (_event: unknown, date: Date) => onChange(toTimeOfDay(date)),
    } as const;

    if (Platform.OS === 'ios') {
        // `compact` opens its wheels in a popover, where they do not compete with a sheet's drag.
        return (
            <DateTimePicker
                {...pickerProps}
                display="compact"
                themeVariant={isDark ? 'dark' : 'light'}
                accessibilityLabel={label}
            />
        );
    }
    return (
        <Pressable
            role="button"
            accessibilityHint={label}
            style={({ pressed }) => pressed && { opacity: PRESSED_OPACITY }}
            onPress={() => DateTimePickerAndroid.open(pickerProps)}
        >
            {children}
        </Pressable>
    );
}
