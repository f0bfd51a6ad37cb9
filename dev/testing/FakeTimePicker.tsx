import { TextInput } from 'react-native';

import type { TimePickerProps } from '@/types/timePicker';

/** Set it with `fireEvent.changeText(screen.getByLabelText(label), 'HH:mm')`. */
export function FakeTimePicker({ label, value, onChange }: TimePickerProps) {
    return <TextInput aria-label={label} value={value} onChangeText={onChange} />;
}
