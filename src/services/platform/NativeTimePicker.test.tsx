import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen, userEvent } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';

import { NativeTimePicker } from './NativeTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: jest.fn(() => null),
    DateTimePickerAndroid: { open: jest.fn() },
}));

/** Resolves to the props that the system's picker receives. */
async function openPicker(onChange = jest.fn()) {
    await render(
        <NativeTimePicker label="From" value="21:05" onChange={onChange} isDark={false}>
            <Text>9:05 PM</Text>
        </NativeTimePicker>,
    );
    if (Platform.OS === 'ios') return jest.mocked(DateTimePicker).mock.lastCall![0];
    await userEvent.press(screen.getByRole('button', { name: '9:05 PM' }));
    return jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];
}

test('the system picker starts at the value', async () => {
    const pickerProps = await openPicker();

    expect(pickerProps).toMatchObject({ mode: 'time', value: new Date(2026, 0, 15, 21, 5) });
});

test('the picked time is reported as HH:mm', async () => {
    const onChange = jest.fn();
    const { onValueChange } = await openPicker(onChange);

    onValueChange!({} as never, new Date(2026, 0, 15, 7, 30));

    expect(onChange.mock.calls).toEqual([['07:30']]);
});
