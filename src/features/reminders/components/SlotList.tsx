import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { useTranslation } from 'react-i18next';

import { PlusBadge } from '@/components/PlusBadge';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Toggle } from '@/components/Toggle';
import { usePermissions } from '@/features/plus/hooks/usePermissions';
import { MAX_REMINDER_SLOTS } from '@/services/entitlement/permissions';
import { getSlotRange, type ReminderSlot } from '@/services/reminders/reminderSettings';
import { useRemindersStore } from '@/stores/useRemindersStore';

import { useEffectiveSettings } from '../hooks/useEffectiveSettings';
import { useEmptySources } from '../hooks/useEmptySources';
import { type SlotEditor, useSlotEditor } from '../hooks/useSlotEditor';
import { useTimeFormat } from '../hooks/useTimeFormat';
import { SlotSheet } from './SlotSheet';

const ICONS_BY_KIND = { fixed: Clock, window: Shuffle };

function SlotRow({ slot, editor }: { slot: ReminderSlot; editor: SlotEditor }) {
    const { t } = useTranslation();
    const { formatTimeRange } = useTimeFormat();
    const emptySources = useEmptySources();
    const effectiveSlot = useEffectiveSettings().slots.find(({ id }) => id === slot.id);
    const shownSlot = effectiveSlot ?? slot;
    const { kind, source } = shownSlot;
    const time = formatTimeRange(getSlotRange(shownSlot));
    const rowProps = {
        icon: ICONS_BY_KIND[kind],
        label: time,
        labelVariant: 'title',
        hasChevron: false,
        onPress: () => editor.startEditing(slot),
    } as const;

    if (!effectiveSlot) {
        return <Row {...rowProps} description={t('reminders.lockedSlot')} badge={<PlusBadge />} />;
    }
    return (
        <Row
            {...rowProps}
            description={
                emptySources?.[source]
                    ? t(`reminders.emptySource.${source}`)
                    : t(`reminders.description.${kind}.${source}`)
            }
            trailing={
                <Toggle
                    label={t('reminders.slotToggle', { time })}
                    isOn={slot.enabled}
                    onChange={(enabled) => editor.setEnabled(slot, enabled)}
                />
            }
        />
    );
}

export function SlotList() {
    const { t } = useTranslation();
    const slots = useRemindersStore((settings) => settings.slots);
    const permissions = usePermissions();
    const editor = useSlotEditor();
    const label = permissions.reminders
        ? t('reminders.slotCount', { count: slots.length, max: MAX_REMINDER_SLOTS })
        : t('reminders.dailyReminder');
    return (
        <>
            <RowGroup label={label}>
                {slots.map((slot) => (
                    <SlotRow key={slot.id} slot={slot} editor={editor} />
                ))}
                {slots.length < MAX_REMINDER_SLOTS && (
                    <Row
                        icon={Plus}
                        label={t('reminders.add')}
                        badge={slots.length >= permissions.maxReminderSlots && <PlusBadge />}
                        hasChevron={false}
                        onPress={editor.startAdding}
                    />
                )}
            </RowGroup>
            <SlotSheet editor={editor} />
        </>
    );
}
