import { ExternalLink, FileCheck, Package } from 'lucide-react';
import { useTranslation } from 'react-i18next';

import { CardHeading } from '../../components/CardHeading';
import { FileButton } from '../../components/FileButton';
import { NICKEL_MENU_RELEASE } from '../install/nickelMenu';
import type { InstallationPlan } from '../setupFlow';
import type { Setup } from '../useSetup';
import { CardActions, RestartButton } from './CardActions';

export function ArchiveCard({ setup, plan }: { setup: Setup; plan: InstallationPlan }) {
    const { t } = useTranslation();
    const { url, version } = NICKEL_MENU_RELEASE;

    function submitArchive([file]: File[]) {
        if (file) void setup.runAction((flow) => flow.submitArchive(plan, file));
    }

    return (
        <>
            <CardHeading icon={Package} title={t('setupPage.chooseArchive.title')}>
                {t('setupPage.chooseArchive.message')}
            </CardHeading>
            <CardActions failure={setup.failure}>
                <a className="button button-secondary" href={url} target="_blank" rel="noreferrer">
                    <ExternalLink size={18} aria-hidden />
                    {t('setupPage.chooseArchive.open', { version })}
                </a>
                <FileButton icon={FileCheck} onFilesSelected={submitArchive}>
                    {t('setupPage.chooseArchive.choose')}
                </FileButton>
                <RestartButton setup={setup} />
            </CardActions>
        </>
    );
}
