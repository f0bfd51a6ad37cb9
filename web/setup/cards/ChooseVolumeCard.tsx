import { FileArchive, FolderOpen, Usb } from 'lucide-react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { CardHeading } from '../../components/CardHeading';
import { FileButton } from '../../components/FileButton';
import { UnsupportedBrowser } from '../../components/UnsupportedBrowser';
import { isBrowserSupported } from '../../frame/browser';
import { createVolumeFromFiles, createVolumeFromHandle } from '../install/setupVolume';
import { rethrowAs } from '../setupError';
import type { Setup } from '../useSetup';
import { CardActions, RestartButton } from './CardActions';

export function ChooseVolumeCard({ setup }: { setup: Setup }) {
    const { t } = useTranslation();

    const chooseVolume = () =>
        setup.runAction(async (flow) => {
            // Chromium rejects alike for Cancel, a denied permission and a volume that it refuses.
            const handle = await window
                .showDirectoryPicker({ id: 'eReader', mode: 'readwrite' })
                .catch(rethrowAs('accessDenied'));
            return flow.openVolume(createVolumeFromHandle(handle));
        });

    return (
        <>
            {isBrowserSupported() ? (
                <CardHeading icon={Usb} title={t('setupPage.chooseVolume.title')}>
                    {t('setupPage.chooseVolume.message')}
                </CardHeading>
            ) : (
                <UnsupportedBrowser />
            )}
            <CardActions failure={setup.failure}>
                {isBrowserSupported() && (
                    <Button icon={FolderOpen} onClick={chooseVolume}>
                        {t('setupPage.chooseVolume.choose')}
                    </Button>
                )}
                <Button variant="plain" onClick={() => setup.showStep({ kind: 'chooseZipVolume' })}>
                    {t('setupPage.chooseVolume.useZip')}
                </Button>
            </CardActions>
        </>
    );
}

export function ChooseZipVolumeCard({ setup }: { setup: Setup }) {
    const { t } = useTranslation();
    return (
        <>
            <CardHeading icon={FileArchive} title={t('setupPage.chooseZipVolume.title')}>
                {t('setupPage.chooseZipVolume.message')}
            </CardHeading>
            <CardActions failure={setup.failure}>
                <FileButton
                    icon={FolderOpen}
                    selection="directory"
                    onFilesSelected={(files) =>
                        setup.runAction((flow) => flow.openVolume(createVolumeFromFiles(files)))
                    }
                >
                    {t('setupPage.chooseVolume.choose')}
                </FileButton>
                <RestartButton setup={setup} />
            </CardActions>
        </>
    );
}
