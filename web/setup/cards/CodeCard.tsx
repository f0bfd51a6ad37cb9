import { Smartphone } from 'lucide-react';
import { useEffect, useId, useRef, useState, type FormEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { CardHeading } from '../../components/CardHeading';
import type { InstallationPlan } from '../setupFlow';
import type { Setup } from '../useSetup';
import { CardActions, RestartButton } from './CardActions';

export function CodeCard({ setup, plan }: { setup: Setup; plan: InstallationPlan }) {
    const { t } = useTranslation();
    const [code, setCode] = useState('');
    const inputRef = useRef<HTMLInputElement>(null);
    const errorId = useId();
    const { failure, isBusy } = setup;
    const isCodeInvalid = failure === 'incompletePairingCode' || failure === 'invalidPairingCode';

    useEffect(() => {
        if (!isBusy) inputRef.current?.focus();
    }, [isBusy]);

    function submitCode(event: FormEvent) {
        event.preventDefault();
        void setup.runAction((flow) => flow.submitCode(plan, code));
    }

    return (
        <form onSubmit={submitCode}>
            <CardHeading icon={Smartphone} title={t('setupPage.enterCode.title')}>
                {t('setupPage.enterCode.message')}
            </CardHeading>
            <div className="stack">
                <label className="field">
                    {t('setupPage.enterCode.label')}
                    <input
                        ref={inputRef}
                        className="pairing-code"
                        value={code}
                        onChange={({ target }) => setCode(target.value)}
                        autoComplete="off"
                        spellCheck={false}
                        aria-invalid={isCodeInvalid}
                        aria-describedby={isCodeInvalid ? errorId : undefined}
                    />
                </label>
                {isCodeInvalid && (
                    <p id={errorId} className="field-error" role="alert">
                        <strong>{t(`setupPage.failure.${failure}.title`)}</strong>
                        <br />
                        {t(`setupPage.failure.${failure}.message`)}
                    </p>
                )}
            </div>
            <CardActions failure={isCodeInvalid ? null : failure}>
                <Button type="submit">
                    {t(
                        `setupPage.enterCode.${plan.eReader.volume.writer ? 'install' : 'createZip'}`,
                    )}
                </Button>
                <RestartButton setup={setup} />
            </CardActions>
        </form>
    );
}
