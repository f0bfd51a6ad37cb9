import * as Notifications from 'expo-notifications';
import { AndroidImportance } from 'expo-notifications/build/NotificationChannelManager.types';
import { Linking, Platform } from 'react-native';

import { createFakeLinks } from '@dev/links/fakeLinks';

import { expoNotifier, withNotificationLinks } from './expoNotifier';

jest.mock('expo-notifications', () => ({
    ...jest.requireActual('expo-notifications/build/Notifications.types'),
    ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
    getPermissionsAsync: jest.fn(),
    getExactAlarmPermissionsAsync: jest.fn(),
    requestExactAlarmPermissionsAsync: jest.fn(),
    getNotificationChannelAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
    addNotificationResponseReceivedListener: jest.fn(),
}));

const library = Notifications as unknown as Record<keyof typeof Notifications, jest.Mock>;
const describeOnAndroid = Platform.OS === 'android' ? describe : describe.skip;
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };

beforeEach(() => {
    jest.resetAllMocks();
    library.getPermissionsAsync.mockResolvedValue(GRANTED);
    library.getExactAlarmPermissionsAsync.mockResolvedValue(GRANTED);
});

test.each([
    [GRANTED, 'granted'],
    [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
    [{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
])('the system response %j is %s', async (response, expectedPermission) => {
    library.getPermissionsAsync.mockResolvedValue(response);

    expect(await expoNotifier.getPermission()).toBe(expectedPermission);
});

test("a denied permission opens the app's system settings", async () => {
    library.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: false });

    await expoNotifier.openSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

describeOnAndroid('on Android', () => {
    test('a blocked channel is a denied permission', async () => {
        const importance = AndroidImportance.NONE;
        library.getNotificationChannelAsync.mockResolvedValue({ importance });

        expect(await expoNotifier.getPermission()).toBe('denied');
    });

    test('without exact alarms, the settings are those for alarms', async () => {
        library.getExactAlarmPermissionsAsync.mockResolvedValue({ granted: false });

        await expoNotifier.openSettings();

        expect(library.requestExactAlarmPermissionsAsync).toHaveBeenCalledTimes(1);
    });
});

test('schedules a date trigger for each item that is still ahead', async () => {
    const item = { id: 'ahead', fireAt: Date.UTC(2100, 0), title: 'T', body: 'B', url: 'U' };

    await expoNotifier.schedule([{ ...item, id: 'passed', fireAt: Date.now() }, item]);

    expect(library.scheduleNotificationAsync.mock.calls.flat()).toEqual([
        {
            identifier: 'ahead',
            content: { title: 'T', body: 'B', sound: true, data: { url: 'U' } },
            trigger: { type: 'date', date: item.fireAt, channelId: 'reminders' },
        },
    ]);
});

describe('incoming links', () => {
    const url = 'linekept://note/abc';
    const response = { notification: { request: { content: { data: { url } } } } };

    function subscribeToLinks(launchUrl?: string) {
        const listener = jest.fn();
        withNotificationLinks(createFakeLinks(launchUrl)).subscribe(listener);
        return listener;
    }

    test('include the notification that launched the app, once', () => {
        library.getLastNotificationResponse.mockReturnValue(response);
        library.clearLastNotificationResponse.mockImplementation(() =>
            library.getLastNotificationResponse.mockReturnValue(null),
        );

        expect([subscribeToLinks().mock.calls, subscribeToLinks().mock.calls]).toEqual([
            [[url]],
            [],
        ]);
    });

    test('include a notification tapped while the app runs', () => {
        const listener = subscribeToLinks();

        library.addNotificationResponseReceivedListener.mock.calls[0][0](response);

        expect(listener.mock.calls).toEqual([[url]]);
    });

    test('keep the URL that launched the app', () => {
        expect(subscribeToLinks(url).mock.calls).toEqual([[url]]);
    });
});
