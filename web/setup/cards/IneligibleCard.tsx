import { WifiOff } from 'lucide-react';
import { useTranslation } from 'react-i18next';

import { CardHeading } from '../../components/CardHeading';
import { getPageUrl } from '../../frame/pages';
import type { EReader } from '../install/inspectVolume';
import type { IneligibilityReason } from '../setupApi';
import type { Setup } from '../useSetup';
import { CardActions, RestartButton } from './CardActions';

interface IneligibleCardProps {
    setup: Setup;
    eReader: EReader;
    reason: IneligibilityReason;
}

export function IneligibleCard({ setup, eReader, reason }: IneligibleCardProps) {
    const { t } = useTranslation();
    return (
        <>
            <CardHeading icon={WifiOff} title={t(`setupPage.ineligible.${reason}.title`)}>
                {t(`setupPage.ineligible.${reason}.message`, { firmware: eReader.device.firmware })}
            </CardHeading>
            <CardActions failure={setup.failure}>
                <a className="button button-primary" href={getPageUrl('setup', 'export')}>
                    {t('setupPage.ineligible.export')}
                </a>
                <a className="button button-secondary" href={getPageUrl('setup', 'compatibility')}>
                    {t('setupPage.ineligible.compatibility')}
                </a>
                <RestartButton setup={setup} />
            </CardActions>
        </>
    );
}
