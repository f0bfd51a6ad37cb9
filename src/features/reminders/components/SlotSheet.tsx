import Clock from 'lucide-react-native/icons/clock';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { PillGroup } from '@/components/PillGroup';
import { PlusBadge } from '@/components/PlusBadge';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { usePermissions } from '@/features/plus/hooks/usePermissions';
import { REMINDER_KINDS, REMINDER_SOURCES } from '@/services/reminders/reminderSettings';

import type { SlotEditor } from '../hooks/useSlotEditor';
import { TimeRangeEditor } from './TimeRangeEditor';
import { TimeRow } from './TimeRow';

function StartTimeRow({ editor }: { editor: SlotEditor }) {
    const { t } = useTranslation();
    return (
        <TimeRow
            icon={Clock}
            label={t('reminders.editor.time')}
            value={editor.draft.start}
            onChange={editor.moveDraft}
        />
    );
}

function FreeFields({ editor }: { editor: SlotEditor }) {
    const { t } = useTranslation();
    return (
        <RowGroup>
            <StartTimeRow editor={editor} />
            <Row
                icon={Shuffle}
                label={t('reminders.editor.plusOptions')}
                badge={<PlusBadge />}
                hasChevron={false}
                onPress={editor.unlockOptions}
            />
        </RowGroup>
    );
}

function PlusFields({ editor }: { editor: SlotEditor }) {
    const { t } = useTranslation();
    const { draft, changeDraft } = editor;
    return (
        <>
            <PillGroup
                label={t('reminders.editor.when')}
                choices={REMINDER_KINDS.map((value) => ({
                    value,
                    label: t(`reminders.editor.kinds.${value}`),
                }))}
                value={draft.kind}
                onChange={(kind) => changeDraft({ kind })}
            />
            {draft.kind === 'window' ? (
                <TimeRangeEditor range={draft} onChange={changeDraft} />
            ) : (
                <RowGroup>
                    <StartTimeRow editor={editor} />
                </RowGroup>
            )}
            <Box gap="xs" paddingVertical="s">
                <Text variant="label">{t('reminders.editor.source')}</Text>
                <PillGroup
                    label={t('reminders.editor.source')}
                    choices={REMINDER_SOURCES.map((value) => ({
                        value,
                        label: t(`reminders.editor.sources.${value}`),
                    }))}
                    value={draft.source}
                    onChange={(source) => changeDraft({ source })}
                />
            </Box>
        </>
    );
}

export function SlotSheet({ editor }: { editor: SlotEditor }) {
    const { t } = useTranslation();
    const permissions = usePermissions();
    const { slot, kind, start, end } = editor.draft;
    return (
        <Sheet
            isOpen={editor.isOpen}
            onClose={editor.closeEditor}
            title={t(slot ? 'reminders.editor.editTitle' : 'reminders.editor.addTitle')}
        >
            {permissions.reminders ? (
                <PlusFields editor={editor} />
            ) : (
                <FreeFields editor={editor} />
            )}
            <Button
                label={t('reminders.editor.save')}
                isDisabled={kind === 'window' && start === end}
                onPress={editor.saveDraft}
            />
            {slot && (
                <Button
                    variant="plain"
                    icon={Trash}
                    label={t('reminders.editor.remove')}
                    onPress={() => editor.removeSlot(slot)}
                />
            )}
        </Sheet>
    );
}
