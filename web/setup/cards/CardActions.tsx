import { CircleAlert, Hammer } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import type { SetupFailureKind } from '../setupError';
import type { Setup } from '../useSetup';

function FailureNotice({ failure }: { failure: SetupFailureKind }) {
    const { t } = useTranslation();
    if (failure === 'uploaderMissing' && import.meta.env.DEV) {
        return (
            <Notice icon={Hammer} tone="danger" title="The uploader is not built">
                Run <code>npm run build:uploader</code>, then try again. It needs the ARM toolchain
                that docs/wireless.md describes.
            </Notice>
        );
    }
    return (
        <Notice icon={CircleAlert} tone="danger" title={t(`setupPage.failure.${failure}.title`)}>
            {t(`setupPage.failure.${failure}.message`)}
        </Notice>
    );
}

/** A card's buttons, below the reason that the last action failed. */
export function CardActions({
    failure,
    children,
}: {
    failure: SetupFailureKind | null;
    children: ReactNode;
}) {
    return (
        <div className="stack">
            {failure && <FailureNotice failure={failure} />}
            {children}
        </div>
    );
}

export function RestartButton({ setup }: { setup: Setup }) {
    const { t } = useTranslation();
    return (
        <Button variant="plain" onClick={() => setup.showStep({ kind: 'chooseVolume' })}>
            {t('setupPage.restart')}
        </Button>
    );
}
