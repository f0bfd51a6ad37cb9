import { Check, RotateCw, Smartphone, Trash2, Unplug } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { CardHeading } from '../../components/CardHeading';
import type { EReader } from '../install/inspectVolume';
import { canRemoveNickelMenu } from '../install/installation';
import { MENU_PATH, UPLOADER_DIRECTORY } from '../install/volumeLayout';
import type { SetupStep } from '../setupFlow';
import type { Setup } from '../useSetup';
import { CardActions, RestartButton } from './CardActions';
import { Checkbox } from './Checkbox';
import { DetailList } from './DetailList';

export function ConfirmUninstallCard({ setup, eReader }: { setup: Setup; eReader: EReader }) {
    const { t } = useTranslation();
    const [removesNickelMenu, setRemovesNickelMenu] = useState(canRemoveNickelMenu(eReader));
    return (
        <>
            <CardHeading icon={Trash2} title={t('setupPage.confirmUninstall.title')}>
                {t('setupPage.confirmUninstall.message')}
            </CardHeading>
            <CardActions failure={setup.failure}>
                {canRemoveNickelMenu(eReader) && (
                    <Checkbox
                        label={t('setupPage.confirmUninstall.removeNickelMenu')}
                        isChecked={removesNickelMenu}
                        onChange={setRemovesNickelMenu}
                    />
                )}
                <Button
                    onClick={() =>
                        setup.runAction((flow) =>
                            flow.uninstallUploader(eReader, removesNickelMenu),
                        )
                    }
                >
                    {t('setupPage.manage.uninstall')}
                </Button>
                <Button variant="plain" onClick={() => setup.showStep({ kind: 'manage', eReader })}>
                    {t('setupPage.confirmUninstall.cancel')}
                </Button>
            </CardActions>
        </>
    );
}

interface UninstalledCardProps {
    setup: Setup;
    result: Extract<SetupStep, { kind: 'uninstalled' }>;
}

export function UninstalledCard({ setup, result }: UninstalledCardProps) {
    const { t } = useTranslation();
    const hasRemainingFiles = result.eReader.volume.writer === null;
    const remainingPaths = (
        <>
            <code>{UPLOADER_DIRECTORY}</code>
            <br />
            <code>{MENU_PATH}</code>
        </>
    );

    return (
        <>
            <CardHeading
                icon={hasRemainingFiles ? Trash2 : Check}
                tone={hasRemainingFiles ? 'neutral' : 'positive'}
                title={t(`setupPage.uninstalled.${hasRemainingFiles ? 'manualTitle' : 'title'}`)}
            >
                {t('setupPage.uninstalled.message')}
            </CardHeading>
            <DetailList
                details={[
                    hasRemainingFiles && {
                        icon: Trash2,
                        title: t('setupPage.uninstalled.deleteFiles'),
                        message: remainingPaths,
                    },
                    { icon: Unplug, ...t('setupPage.installed.eject', { returnObjects: true }) },
                    result.isNickelMenuRemoved && {
                        icon: RotateCw,
                        ...t('setupPage.uninstalled.restart', { returnObjects: true }),
                    },
                    !result.isTokenRevoked && {
                        icon: Smartphone,
                        tone: 'warning',
                        ...t('setupPage.uninstalled.unpair', { returnObjects: true }),
                    },
                ]}
            />
            <RestartButton setup={setup} />
        </>
    );
}
