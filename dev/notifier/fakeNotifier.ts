import type {
    LocalNotification,
    NotificationPermission,
    Notifier,
} from '@/services/reminders/notifier';
import { createPersistedStore } from '@/stores/createPersistedStore';

interface FakeNotifierState {
    permission: NotificationPermission;
    /** What the user answers to the system's prompt. */
    promptAnswer: 'granted' | 'denied';
    promptCount: number;
    scheduled: LocalNotification[];
}

/** Persisted, because the system keeps both the permission and the requests between launches. */
export const useFakeNotifierStore = createPersistedStore<FakeNotifierState>(
    { name: 'development.notifier', version: 1 },
    { permission: 'undetermined', promptAnswer: 'granted', promptCount: 0, scheduled: [] },
);

const { getState, setState } = useFakeNotifierStore;

export const fakeNotifier: Notifier = {
    getPermission: async () => getState().permission,
    async requestPermission() {
        const { permission, promptAnswer, promptCount } = getState();
        if (permission === 'undetermined') {
            setState({ permission: promptAnswer, promptCount: promptCount + 1 });
        }
        return getState().permission;
    },
    /** The user allows everything there and returns. */
    openSettings: async () => void setState({ permission: 'granted' }),
    schedule: async (items) => void setState({ scheduled: [...getState().scheduled, ...items] }),
    cancelAll: async () => void setState({ scheduled: [] }),
};
