import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/toast';
import { useLibraryQuery } from '@/hooks/useLibraryQuery';
import { canNotify, type NotificationPermission } from '@/services/reminders/notifier';
import { DEFAULT_REMINDER_TIME } from '@/services/reminders/reminderSettings';
import { addSlot, useRemindersStore } from '@/stores/useRemindersStore';

import { useNotificationPermission } from './useNotificationPermission';
import { useTimeFormat } from './useTimeFormat';

/** The offer opens once an import has added notes, and returns with its screen until answered. */
export function useReminderOffer() {
    const { t } = useTranslation();
    const isFocused = useIsFocused();
    const wasOffered = useRemindersStore((settings) => settings.wasOffered);
    const { requestPermission, openSettings } = useNotificationPermission();
    const { formatTimeOfDay } = useTimeFormat();
    const [time, setTime] = useState(DEFAULT_REMINDER_TIME);
    const { data: hasImported = false } = useLibraryQuery(
        ['hasImported'],
        async (library) =>
            (await library.importRuns.listRuns()).some(
                (run) => run.status === 'done' && run.added > 0,
            ),
        { enabled: !wasOffered },
    );

    function reportPermission(permission: NotificationPermission): void {
        if (canNotify(permission)) {
            showToast(t('reminders.offer.accepted', { time: formatTimeOfDay(time) }));
        } else {
            const action = { label: t('common.tabs.Settings'), onPress: openSettings };
            showToast(t('reminders.offer.denied'), action);
        }
    }

    return {
        isOpen: isFocused && hasImported && !wasOffered,
        time,
        setTime,
        declineOffer: () => void useRemindersStore.setState({ wasOffered: true }),
        acceptOffer() {
            // The sheet stays pressable while it closes.
            if (useRemindersStore.getState().wasOffered) return;
            addSlot({ kind: 'fixed', time, source: 'all' });
            requestPermission(undefined, { onSuccess: reportPermission });
        },
    };
}
