import BellOff from 'lucide-react-native/icons/bell-off';
import Moon from 'lucide-react-native/icons/moon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { PlusBadge } from '@/components/PlusBadge';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { Toggle } from '@/components/Toggle';
import { usePermissions } from '@/features/plus/hooks/usePermissions';
import { usePlusGuard } from '@/features/plus/hooks/usePlusGuard';
import { getQuietRange } from '@/services/reminders/reminderSettings';
import type { TimeRange } from '@/services/reminders/timeOfDay';
import { useRemindersStore } from '@/stores/useRemindersStore';

import { useEffectiveSettings } from '../hooks/useEffectiveSettings';
import { useTimeFormat } from '../hooks/useTimeFormat';
import { TimeRangeEditor } from './TimeRangeEditor';

function setHasQuietHours(hasQuietHours: boolean): void {
    useRemindersStore.setState({ hasQuietHours });
}

function QuietRangeRow({ range }: { range: TimeRange }) {
    const { t } = useTranslation();
    const { formatTimeRange } = useTimeFormat();
    const [isOpen, setIsOpen] = useState(false);
    const [draft, setDraft] = useState(range);
    return (
        <>
            <Row
                icon={BellOff}
                label={t('reminders.quiet.range')}
                description={formatTimeRange(range)}
                onPress={() => {
                    setDraft(range);
                    setIsOpen(true);
                }}
            />
            <Sheet
                isOpen={isOpen}
                onClose={() => setIsOpen(false)}
                title={t('reminders.quiet.title')}
            >
                <TimeRangeEditor range={draft} onChange={setDraft} />
                <Button
                    label={t('reminders.editor.save')}
                    isDisabled={draft.start === draft.end}
                    onPress={() => {
                        useRemindersStore.setState({
                            quietStart: draft.start,
                            quietEnd: draft.end,
                        });
                        setIsOpen(false);
                    }}
                />
            </Sheet>
        </>
    );
}

export function QuietHours() {
    const { t } = useTranslation();
    const permissions = usePermissions();
    const guardPlus = usePlusGuard();
    const range = getQuietRange(useEffectiveSettings());
    const title = t('reminders.quiet.title');
    return (
        <>
            <RowGroup label={title}>
                {permissions.reminders ? (
                    <Row
                        icon={Moon}
                        label={title}
                        trailing={
                            <Toggle
                                label={title}
                                isOn={range !== null}
                                onChange={setHasQuietHours}
                            />
                        }
                    />
                ) : (
                    <Row
                        icon={Moon}
                        label={title}
                        badge={<PlusBadge />}
                        hasChevron={false}
                        onPress={() => guardPlus('reminders', () => setHasQuietHours(true))}
                    />
                )}
                {range && <QuietRangeRow range={range} />}
            </RowGroup>
            <Text variant="caption" marginTop="sm" paddingHorizontal="xs">
                {t('reminders.quiet.explanation')}
            </Text>
        </>
    );
}
