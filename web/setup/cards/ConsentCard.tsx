import { Check, CloudUpload, Package, RefreshCw, TriangleAlert } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { CardHeading } from '../../components/CardHeading';
import { getPageUrl } from '../../frame/pages';
import type { EReader } from '../install/inspectVolume';
import type { Setup } from '../useSetup';
import { CardActions, RestartButton } from './CardActions';
import { Checkbox } from './Checkbox';
import { DetailList } from './DetailList';

export function ConsentCard({ setup, eReader }: { setup: Setup; eReader: EReader }) {
    const { t } = useTranslation();
    const [hasConsent, setHasConsent] = useState(false);
    const riskMessage = (
        <>
            {t('setupPage.consent.risk.message')}{' '}
            <a href={getPageUrl('setup', 'export')} target="_blank" rel="noreferrer">
                {t('setupPage.consent.risk.backUp')}
            </a>
        </>
    );

    return (
        <>
            <CardHeading icon={Check} tone="positive" title={t('setupPage.consent.title')} />
            <DetailList
                details={[
                    {
                        icon: Package,
                        title: t('setupPage.consent.files.title'),
                        message: t(
                            `setupPage.consent.files.${eReader.hasNickelMenu ? 'uploaderOnly' : 'withNickelMenu'}`,
                        ),
                    },
                    { icon: CloudUpload, ...t('setupPage.consent.data', { returnObjects: true }) },
                    {
                        icon: TriangleAlert,
                        tone: 'warning',
                        title: t('setupPage.consent.risk.title'),
                        message: riskMessage,
                    },
                    { icon: RefreshCw, ...t('setupPage.consent.updates', { returnObjects: true }) },
                ]}
            />
            <CardActions failure={setup.failure}>
                <Checkbox
                    label={t('setupPage.consent.accept')}
                    isChecked={hasConsent}
                    onChange={setHasConsent}
                />
                <Button
                    disabled={!hasConsent}
                    onClick={() => setup.runAction((flow) => flow.acceptRisks(eReader))}
                >
                    {t('setupPage.consent.continue')}
                </Button>
                <RestartButton setup={setup} />
            </CardActions>
        </>
    );
}
