import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/toast';
import { usePermissions } from '@/features/plus/hooks/usePermissions';
import { usePlusGuard } from '@/features/plus/hooks/usePlusGuard';
import {
    DEFAULT_REMINDER_TIME,
    getSlotRange,
    type ReminderSlot,
    type ReminderSource,
} from '@/services/reminders/reminderSettings';
import {
    addMinutesToTime,
    countRangeMinutes,
    type TimeOfDay,
    type TimeRange,
} from '@/services/reminders/timeOfDay';
import {
    addSlot,
    insertSlot,
    removeSlot,
    replaceSlot,
    type SlotValues,
    useRemindersStore,
} from '@/stores/useRemindersStore';

import { useNotificationPermission } from './useNotificationPermission';

const DEFAULT_WINDOW_MINUTES = 120;
const SUGGESTED_TIMES = [DEFAULT_REMINDER_TIME, '12:00', '18:00', '21:00', '15:00'];

/** A fixed slot uses `start`. It keeps `end`, so that switching the kind loses nothing. */
interface SlotDraft extends TimeRange {
    /** Null for a new slot. */
    slot: ReminderSlot | null;
    kind: ReminderSlot['kind'];
    source: ReminderSource;
}

function createDraft(slot: ReminderSlot | null, values: SlotValues): SlotDraft {
    const { start, end } = getSlotRange(values);
    const { kind, source } = values;
    const defaultEnd = addMinutesToTime(start, DEFAULT_WINDOW_MINUTES);
    return { slot, kind, source, start, end: kind === 'window' ? end : defaultEnd };
}

function createNewDraft(slots: readonly ReminderSlot[]): SlotDraft {
    const usedTimes = slots.map((slot) => getSlotRange(slot).start);
    const time = SUGGESTED_TIMES.find((suggested) => !usedTimes.includes(suggested));
    return createDraft(null, { kind: 'fixed', time: time ?? DEFAULT_REMINDER_TIME, source: 'all' });
}

function toSlotValues({ kind, start, end, source }: SlotDraft): SlotValues {
    return kind === 'fixed'
        ? { kind, source, time: start }
        : { kind, source, windowStart: start, windowEnd: end };
}

export type SlotEditor = ReturnType<typeof useSlotEditor>;

export function useSlotEditor() {
    const { t } = useTranslation();
    const slots = useRemindersStore((settings) => settings.slots);
    const permissions = usePermissions();
    const guardPlus = usePlusGuard();
    const { requestPermission } = useNotificationPermission();
    const [isOpen, setIsOpen] = useState(false);
    const [draft, setDraft] = useState(() => createNewDraft(slots));

    function openDraft(openedDraft: SlotDraft): void {
        setDraft(openedDraft);
        setIsOpen(true);
    }

    function openSlot(index: number, openedDraft: SlotDraft): void {
        if (index < permissions.maxReminderSlots) openDraft(openedDraft);
        else guardPlus('reminders', () => openDraft(openedDraft));
    }

    return {
        isOpen,
        draft,
        closeEditor: () => setIsOpen(false),
        startAdding: () => openSlot(slots.length, createNewDraft(slots)),
        startEditing: (slot: ReminderSlot) =>
            openSlot(slots.indexOf(slot), createDraft(slot, slot)),
        changeDraft: (changes: Partial<SlotDraft>) => setDraft({ ...draft, ...changes }),

        /** Changes the start and keeps the length of the window. */
        moveDraft(start: TimeOfDay) {
            const minuteCount = countRangeMinutes(draft) || DEFAULT_WINDOW_MINUTES;
            setDraft({ ...draft, start, end: addMinutesToTime(start, minuteCount) });
        },

        /** Reopens the draft after a purchase. */
        unlockOptions() {
            setIsOpen(false);
            guardPlus('reminders', () => setIsOpen(true));
        },

        setEnabled(slot: ReminderSlot, enabled: boolean) {
            replaceSlot({ ...slot, enabled });
            if (enabled) requestPermission();
        },

        saveDraft() {
            // The sheet stays pressable while it closes.
            if (!isOpen) return;
            const values = toSlotValues(draft);
            if (draft.slot) replaceSlot({ ...values, id: draft.slot.id, enabled: true });
            else addSlot(values);
            setIsOpen(false);
            requestPermission();
        },

        removeSlot(slot: ReminderSlot) {
            const index = slots.findIndex(({ id }) => id === slot.id);
            removeSlot(slot.id);
            setIsOpen(false);
            showToast(t('reminders.editor.removed'), {
                label: t('common.undo'),
                onPress: () => insertSlot(slot, index),
            });
        },
    };
}
