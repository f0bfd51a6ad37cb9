import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { ErrorText } from '@/components/ErrorText';
import { RowGroup } from '@/components/RowGroup';
import { Text } from '@/components/Text';
import type { TimeRange } from '@/services/reminders/timeOfDay';

import { TimeRow } from './TimeRow';

interface TimeRangeEditorProps {
    range: TimeRange;
    onChange: (range: TimeRange) => void;
}

export function TimeRangeEditor({ range: { start, end }, onChange }: TimeRangeEditorProps) {
    const { t } = useTranslation();
    return (
        <Box gap="s">
            <RowGroup>
                <TimeRow
                    label={t('reminders.rangeEditor.start')}
                    value={start}
                    onChange={(time) => onChange({ start: time, end })}
                />
                <TimeRow
                    label={t('reminders.rangeEditor.end')}
                    value={end}
                    onChange={(time) => onChange({ start, end: time })}
                />
            </RowGroup>
            {end < start && <Text variant="caption">{t('reminders.rangeEditor.endsNextDay')}</Text>}
            {end === start && <ErrorText>{t('reminders.rangeEditor.isEmpty')}</ErrorText>}
        </Box>
    );
}
