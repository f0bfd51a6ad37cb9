import { Check, Copy, Globe } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { CardHeading } from './CardHeading';

export function UnsupportedBrowser() {
    const { t } = useTranslation();
    const [isCopied, setIsCopied] = useState(false);

    async function copyAddress() {
        await navigator.clipboard.writeText(location.href);
        setIsCopied(true);
    }

    return (
        <>
            <CardHeading icon={Globe} title={t('exportPage.unsupportedBrowser.title')}>
                {t('exportPage.unsupportedBrowser.message')}
            </CardHeading>
            <p className="address">{location.href}</p>
            {isSecureContext && (
                <Button icon={isCopied ? Check : Copy} onClick={copyAddress} aria-live="polite">
                    {t(`exportPage.unsupportedBrowser.${isCopied ? 'copied' : 'copy'}`)}
                </Button>
            )}
        </>
    );
}
