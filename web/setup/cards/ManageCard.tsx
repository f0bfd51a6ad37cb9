import { Wifi, Wrench } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { CardHeading } from '../../components/CardHeading';
import type { EReader } from '../install/inspectVolume';
import type { Setup } from '../useSetup';
import { CardActions, RestartButton } from './CardActions';
import { Checkbox } from './Checkbox';

export function ManageCard({ setup, eReader }: { setup: Setup; eReader: EReader }) {
    const { t } = useTranslation();
    const [reinstallsNickelMenu, setReinstallsNickelMenu] = useState(false);
    return (
        <>
            <CardHeading icon={Wifi} title={t('setupPage.manage.title')}>
                {t('setupPage.manage.message')}
            </CardHeading>
            <CardActions failure={setup.failure}>
                {eReader.hasNickelMenu && (
                    <Checkbox
                        label={t('setupPage.manage.reinstallNickelMenu')}
                        isChecked={reinstallsNickelMenu}
                        onChange={setReinstallsNickelMenu}
                    />
                )}
                <Button
                    icon={Wrench}
                    onClick={() =>
                        setup.runAction((flow) =>
                            flow.repairInstallation(eReader, reinstallsNickelMenu),
                        )
                    }
                >
                    {t('setupPage.manage.repair')}
                </Button>
                <Button
                    variant="secondary"
                    onClick={() => setup.runAction((flow) => flow.startSetup(eReader))}
                >
                    {t('setupPage.manage.pairAgain')}
                </Button>
                <Button
                    variant="danger"
                    onClick={() => setup.showStep({ kind: 'confirmUninstall', eReader })}
                >
                    {t('setupPage.manage.uninstall')}
                </Button>
                <RestartButton setup={setup} />
            </CardActions>
        </>
    );
}
