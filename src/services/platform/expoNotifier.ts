import {
    addNotificationResponseReceivedListener,
    AndroidImportance,
    cancelAllScheduledNotificationsAsync,
    clearLastNotificationResponse,
    getExactAlarmPermissionsAsync,
    getLastNotificationResponse,
    getNotificationChannelAsync,
    getPermissionsAsync,
    type NotificationResponse,
    requestExactAlarmPermissionsAsync,
    requestPermissionsAsync,
    SchedulableTriggerInputTypes,
    scheduleNotificationAsync,
    setNotificationChannelAsync,
} from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { IncomingLinks } from '@/services/links/links';
import type { NotificationPermission, Notifier } from '@/services/reminders/notifier';

const CHANNEL_ID = 'reminders';

/** iOS converts a date to an interval from now, and throws unless that is positive. */
const MIN_LEAD_TIME_MS = 1000;

async function getPermission(): Promise<NotificationPermission> {
    // Android reports `denied` before the first prompt, and `granted: true` with notifications off.
    const { status, canAskAgain, granted } = await getPermissionsAsync();
    if (status !== 'granted') return canAskAgain && !granted ? 'undetermined' : 'denied';
    if (Platform.OS !== 'android') return 'granted';

    const channel = await getNotificationChannelAsync(CHANNEL_ID);
    if (channel?.importance === AndroidImportance.NONE) return 'denied';
    return (await getExactAlarmPermissionsAsync()).granted ? 'granted' : 'inexact';
}

async function createChannel(): Promise<void> {
    if (Platform.OS !== 'android') return;
    // The only channel has the app's name, which needs no translation.
    await setNotificationChannelAsync(CHANNEL_ID, {
        name: 'Linekept',
        importance: AndroidImportance.DEFAULT,
    });
}

export const expoNotifier: Notifier = {
    getPermission,

    async requestPermission() {
        await createChannel();
        await requestPermissionsAsync({
            ios: { allowAlert: true, allowSound: true },
        });
        return getPermission();
    },

    async openSettings() {
        if ((await getPermission()) === 'inexact') {
            await requestExactAlarmPermissionsAsync();
        } else {
            await Linking.openSettings();
        }
    },

    async schedule(items) {
        if (items.length > 0) await createChannel();
        for (const { id, fireAt, title, body, url } of items) {
            if (fireAt < Date.now() + MIN_LEAD_TIME_MS) continue;
            await scheduleNotificationAsync({
                identifier: id,
                content: { title, body, sound: true, data: { url } },
                trigger: {
                    type: SchedulableTriggerInputTypes.DATE,
                    date: fireAt,
                    channelId: CHANNEL_ID,
                },
            });
        }
    },

    cancelAll: () => cancelAllScheduledNotificationsAsync(),
};

/** Adds the URL of each tapped notification to `links`, including the one that launched the app. */
export function withNotificationLinks(links: IncomingLinks): IncomingLinks {
    return {
        subscribe(listener) {
            function openResponse({ notification }: NotificationResponse) {
                // Cleared so that a later subscriber does not open the note again.
                clearLastNotificationResponse();
                const url = notification.request.content.data?.url;
                if (typeof url === 'string') listener(url);
            }

            const unsubscribeFromLinks = links.subscribe(listener);
            const launchResponse = getLastNotificationResponse();
            const subscription = addNotificationResponseReceivedListener(openResponse);
            if (launchResponse) openResponse(launchResponse);
            return () => {
                unsubscribeFromLinks();
                subscription.remove();
            };
        },
    };
}
