import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { isInRange } from '@/services/reminders/timeOfDay';
import type { NoteWithBook } from '@/types/library';

import { useReminderOffer } from '../hooks/useReminderOffer';
import { NotificationPreview } from './NotificationPreview';
import { TimeRow } from './TimeRow';

const MORNING = { start: '04:00', end: '12:00' };

/** The sheet that follows the first import. `note` is today's pick. */
export function ReminderOffer({ note }: { note: NoteWithBook }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { isOpen, time, setTime, acceptOffer, declineOffer } = useReminderOffer();
    return (
        <Sheet isOpen={isOpen} onClose={declineOffer}>
            <NotificationPreview note={note} />
            <Text
                role="heading"
                variant="headline"
                maxFontSizeMultiplier={1.6}
                textAlign="center"
                paddingHorizontal="m"
            >
                {t(
                    isInRange(time, MORNING)
                        ? 'reminders.offer.morningTitle'
                        : 'reminders.offer.title',
                )}
            </Text>
            <RowGroup>
                <TimeRow
                    icon={Clock}
                    label={t('reminders.editor.time')}
                    value={time}
                    onChange={setTime}
                />
                <Row
                    icon={LayoutGrid}
                    label={t('reminders.offer.addWidget')}
                    onPress={() => navigation.navigate('Widgets')}
                />
            </RowGroup>
            <Box gap="xs">
                <Button label={t('reminders.offer.accept')} onPress={acceptOffer} />
                <Button
                    variant="plain"
                    label={t('reminders.offer.decline')}
                    onPress={declineOffer}
                />
            </Box>
        </Sheet>
    );
}
