import { Database, FolderOpen, FolderSearch, TriangleAlert, Usb } from 'lucide-react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { CardHeading } from '../components/CardHeading';
import { FileButton } from '../components/FileButton';
import { getPageUrl } from '../frame/pages';
import { createSourceFromDirectoryFiles } from './exportSource';
import type { ExportFailureKind, VolumeExport } from './useVolumeExport';

function getFailureKey(kind: ExportFailureKind) {
    // The app's messages for these two speak of the phone, and it has none for `wrongFile`.
    return kind === 'accessDenied' || kind === 'unexpected' || kind === 'wrongFile'
        ? (`exportPage.failure.${kind}` as const)
        : (`import.failure.${kind}` as const);
}

function FailureHeading({ failureKind }: { failureKind: ExportFailureKind }) {
    const { t } = useTranslation();
    const failureKey = getFailureKey(failureKind);
    return (
        <CardHeading icon={TriangleAlert} tone="danger" title={t(`${failureKey}.title`)}>
            {t(`${failureKey}.message`)}{' '}
            <a href={getPageUrl('export', 'compatibility')}>
                {t('exportPage.frame.pages.compatibility')}
            </a>
        </CardHeading>
    );
}

export function SourceChooser({ volumeExport }: { volumeExport: VolumeExport }) {
    const { t } = useTranslation();
    const { state, pickDirectory, exportSource, exportLooseFiles } = volumeExport;
    const isFallbackOpen =
        state.status === 'failed'
            ? state.failureKind === 'accessDenied' || state.failureKind === 'wrongFile'
            : state.status === 'choosing' && state.isFallbackOpen;

    return (
        <>
            <div className="drop-zone">
                {state.status === 'failed' ? (
                    <FailureHeading failureKind={state.failureKind} />
                ) : (
                    <CardHeading icon={Usb} title={t('exportPage.choose.title')}>
                        {t('exportPage.choose.message')}
                    </CardHeading>
                )}
            </div>
            <div className="stack">
                <Button icon={FolderOpen} onClick={pickDirectory}>
                    {t('exportPage.choose.action')}
                </Button>
                <details open={isFallbackOpen}>
                    <summary>{t('exportPage.fallback.title')}</summary>
                    <div className="stack">
                        <p className="caption">{t('exportPage.fallback.directoryHint')}</p>
                        <FileButton
                            variant="secondary"
                            icon={FolderSearch}
                            selection="directory"
                            onFilesSelected={(files) =>
                                exportSource(createSourceFromDirectoryFiles(files))
                            }
                        >
                            {t('exportPage.fallback.directoryAction')}
                        </FileButton>
                        <p className="caption">{t('exportPage.fallback.fileHint')}</p>
                        <FileButton
                            variant="secondary"
                            icon={Database}
                            selection="files"
                            onFilesSelected={exportLooseFiles}
                        >
                            {t('exportPage.fallback.fileAction')}
                        </FileButton>
                    </div>
                </details>
            </div>
        </>
    );
}
