import { z } from 'zod';

import { MAX_REMINDER_SLOTS } from '@/services/entitlement/permissions';
import {
    DEFAULT_REMINDER_SETTINGS,
    REMINDER_SOURCES,
    type ReminderSettings,
    type ReminderSlot,
    type ReminderSource,
    type SlotTiming,
} from '@/services/reminders/reminderSettings';

import { createPersistedStore } from './createPersistedStore';

export type SlotValues = SlotTiming & { source: ReminderSource };

interface RemindersState extends ReminderSettings {
    /** Numbers the slot ids, so that a removed slot's id is never reused. */
    createdSlotCount: number;
    /** True once the offer that follows the first import has been answered or made redundant. */
    wasOffered: boolean;
}

const timeOfDay = z.iso.time({ precision: z.TimePrecision.Minute });
const slotFields = { id: z.string(), enabled: z.boolean(), source: z.enum(REMINDER_SOURCES) };

const schema = z.object({
    slots: z.array(
        z.discriminatedUnion('kind', [
            z.object({ ...slotFields, kind: z.literal('fixed'), time: timeOfDay }),
            z.object({
                ...slotFields,
                kind: z.literal('window'),
                windowStart: timeOfDay,
                windowEnd: timeOfDay,
            }),
        ]),
    ),
    hasQuietHours: z.boolean(),
    quietStart: timeOfDay,
    quietEnd: timeOfDay,
    createdSlotCount: z.int(),
    wasOffered: z.boolean(),
});

export const useRemindersStore = createPersistedStore<RemindersState>(
    { name: 'reminders', version: 1, schema },
    { ...DEFAULT_REMINDER_SETTINGS, createdSlotCount: 0, wasOffered: false },
);

/** Does nothing when the store already holds `MAX_REMINDER_SLOTS`. */
export function insertSlot(slot: ReminderSlot, index: number): void {
    const { slots } = useRemindersStore.getState();
    if (slots.length >= MAX_REMINDER_SLOTS) return;
    useRemindersStore.setState({ slots: [...slots.slice(0, index), slot, ...slots.slice(index)] });
}

export function addSlot(values: SlotValues): void {
    const { slots, createdSlotCount } = useRemindersStore.getState();
    useRemindersStore.setState({ createdSlotCount: createdSlotCount + 1, wasOffered: true });
    insertSlot({ ...values, id: `slot-${createdSlotCount + 1}`, enabled: true }, slots.length);
}

export function replaceSlot(slot: ReminderSlot): void {
    useRemindersStore.setState(({ slots }) => ({
        slots: slots.map((stored) => (stored.id === slot.id ? slot : stored)),
    }));
}

export function removeSlot(slotId: string): void {
    useRemindersStore.setState(({ slots }) => ({ slots: slots.filter(({ id }) => id !== slotId) }));
}
