import { Download, FileArchive, FolderInput, PackageOpen, Trash2 } from 'lucide-react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { CardHeading } from '../../components/CardHeading';
import { downloadBlob } from '../../frame/browser';
import { NICKEL_MENU_UNINSTALL_PATH } from '../install/volumeLayout';
import type { InstallationPlan } from '../setupFlow';
import type { Setup } from '../useSetup';
import { RestartButton } from './CardActions';
import { DetailList } from './DetailList';
import { useFirstSyncDetails } from './InstalledCard';

const ZIP_FILE_NAME = 'linekept-setup.zip';

interface ZipCardProps {
    setup: Setup;
    plan: InstallationPlan;
    zip: Blob;
}

export function ZipCard({ setup, plan, zip }: ZipCardProps) {
    const { t } = useTranslation();
    const firstSyncDetails = useFirstSyncDetails(plan);
    const extractMessage = (
        <>
            {t('setupPage.zipReady.extract.message')}
            <br />
            <code>unzip -o {ZIP_FILE_NAME} -d /path/to/KOBOeReader</code>
        </>
    );

    return (
        <>
            <CardHeading icon={FileArchive} tone="positive" title={t('setupPage.zipReady.title')}>
                {t('setupPage.zipReady.message')}
            </CardHeading>
            <Button icon={Download} onClick={() => downloadBlob(zip, ZIP_FILE_NAME)}>
                {t('setupPage.zipReady.save')}
            </Button>
            <DetailList
                details={[
                    {
                        icon: PackageOpen,
                        title: t('setupPage.zipReady.extract.title'),
                        message: extractMessage,
                    },
                    plan.archive !== null && {
                        icon: FolderInput,
                        ...t('setupPage.zipReady.moveArchive', { returnObjects: true }),
                    },
                    plan.eReader.hasNickelMenuUninstallFlag && {
                        icon: Trash2,
                        title: t('setupPage.zipReady.deleteFlag'),
                        message: <code>{NICKEL_MENU_UNINSTALL_PATH}</code>,
                    },
                    ...firstSyncDetails,
                ]}
            />
            <RestartButton setup={setup} />
        </>
    );
}
