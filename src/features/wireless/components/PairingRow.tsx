import Tablet from 'lucide-react-native/icons/tablet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useFormatters } from '@/hooks/useFormatters';
import type { Api, Schemas } from '@/services/api/api';

import { useUnpair } from '../hooks/usePairings';

export function PairingRow({ api, pairing }: { api: Api; pairing: Schemas['Pairing'] }) {
    const { id, readerModel, firmware, pairedAt, lastSyncAt } = pairing;
    const { t } = useTranslation();
    const { formatDate, formatRelativeDay, formatTime } = useFormatters();
    const [isOpen, setIsOpen] = useState(false);
    const closeSheet = () => setIsOpen(false);
    const { mutate: unpair, isPending } = useUnpair(api, closeSheet);
    const description =
        lastSyncAt === null
            ? t('wireless.waiting')
            : t('wireless.lastSync', {
                  day: formatRelativeDay(lastSyncAt),
                  time: formatTime(lastSyncAt),
              });
    return (
        <>
            <Row
                icon={Tablet}
                iconSize="large"
                label={readerModel}
                description={description}
                onPress={() => setIsOpen(true)}
            />
            <Sheet title={readerModel} isOpen={isOpen} onClose={closeSheet}>
                <Text variant="captionStrong">
                    {t('wireless.pairedOn', { date: formatDate(pairedAt), firmware })}
                </Text>
                <Text color="contentSecondary">{t('wireless.unpair.message')}</Text>
                <Button
                    variant="danger"
                    label={t('wireless.unpair.button')}
                    isLoading={isPending}
                    onPress={() => unpair(id)}
                />
            </Sheet>
        </>
    );
}
