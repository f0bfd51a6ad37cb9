import Cloud from 'lucide-react-native/icons/cloud';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/Row';
import { Toggle } from '@/components/Toggle';
import { useSignIn } from '@/features/account/hooks/useSignIn';
import { usePermissions } from '@/features/plus/hooks/usePermissions';
import { usePlusGuard } from '@/features/plus/hooks/usePlusGuard';
import { useSyncStore } from '@/stores/useSyncStore';

import { useSyncAction } from '../hooks/useSyncAction';
import { useSyncDescription } from '../hooks/useSyncDescription';
import { useSyncStatus } from '../hooks/useSyncStatus';

export function CloudSyncRow() {
    const { t } = useTranslation();
    const status = useSyncStatus();
    const description = useSyncDescription(status);
    const action = useSyncAction()(status.phase);
    const isLocked = !usePermissions().sync && status.phase === 'off';
    const guardPlus = usePlusGuard();
    const { signIn, isSigningIn } = useSignIn();
    const label = t('sync.title');

    function handleToggle(isOn: boolean): void {
        const applyToggle = () => void useSyncStore.setState({ isEnabled: isOn });
        if (isOn) guardPlus('sync', () => signIn({ onSignedIn: applyToggle }));
        else applyToggle();
    }

    return (
        <Row
            icon={action ? CloudAlert : Cloud}
            label={label}
            description={isLocked ? t('sync.locked') : description}
            onPress={action?.onPress}
            trailing={
                status.phase !== 'unavailable' && (
                    <Toggle
                        label={label}
                        isOn={status.phase !== 'off'}
                        isDisabled={isSigningIn}
                        onChange={handleToggle}
                    />
                )
            }
        />
    );
}
