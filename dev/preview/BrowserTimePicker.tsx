import { View } from 'react-native';

import type { TimePickerProps } from '@/types/timePicker';

/** The browser's time input, transparent over the app's formatted value. */
export function BrowserTimePicker({ label, value, onChange, children }: TimePickerProps) {
    return (
        <View>
            {children}
            <input
                type="time"
                aria-label={label}
                value={value}
                onChange={({ target }) => target.value && onChange(target.value)}
                onClick={({ currentTarget }) => currentTarget.showPicker()}
                style={{
                    position: 'absolute',
                    width: '100%',
                    height: '100%',
                    padding: 0,
                    border: 0,
                    opacity: 0,
                }}
            />
        </View>
    );
}
