import { millisecondsInMinute } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useCurrentTime } from '@/hooks/useCurrentTime';

const CODE_LETTER_SPACING = 3;

export interface PairingCode {
    code: string;
    /** By this device's clock. */
    expiresAt: number;
}

export function PairingCodeCard({ code, expiresAt }: PairingCode) {
    const { t } = useTranslation();
    const remainingMinutes = Math.ceil((expiresAt - useCurrentTime()) / millisecondsInMinute);
    const isExpired = remainingMinutes <= 0;
    return (
        <Card alignItems="center" gap="xs" paddingVertical="l" borderRadius="tile">
            <Text variant="label">{t('wireless.code.label')}</Text>
            <Text
                selectable
                variant="pageTitle"
                fontWeight="600"
                letterSpacing={CODE_LETTER_SPACING}
                maxFontSizeMultiplier={1.1}
                color={isExpired ? 'contentMuted' : 'contentPrimary'}
                textDecorationLine={isExpired ? 'line-through' : 'none'}
                // Screen readers then spell the code.
                aria-label={[...code].join(' ')}
            >
                {`${code.slice(0, 4)}-${code.slice(4)}`}
            </Text>
            <Text variant="caption" textAlign="center" paddingHorizontal="m">
                {isExpired
                    ? t('wireless.code.expired')
                    : t('wireless.code.remaining', { count: remainingMinutes })}
            </Text>
        </Card>
    );
}
