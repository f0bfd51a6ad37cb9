import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSignIn } from '@/features/account/hooks/useSignIn';
import { useConflictPromptStore } from '@/stores/useSyncStore';

import { useSyncEngine } from './useSyncEngine';
import type { SyncPhase } from './useSyncStatus';

/** Returns a function that gives the user's next step in a phase, where there is one. */
export function useSyncAction() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const engine = useSyncEngine();
    const { signIn } = useSignIn();

    return (phase: SyncPhase): { label: string; onPress: () => void } | undefined => {
        switch (phase) {
            case 'unauthenticated':
                return { label: t('account.signIn'), onPress: () => signIn({ isForced: true }) };
            case 'subscriptionRequired':
                return {
                    label: t('sync.seePlus'),
                    onPress: () => navigation.navigate('Paywall', { feature: 'sync' }),
                };
            case 'conflict':
                return {
                    label: t('sync.conflict.choose'),
                    onPress: () => useConflictPromptStore.setState({ isDismissed: false }),
                };
            case 'offline':
            case 'unexpected':
                return { label: t('common.tryAgain'), onPress: () => void engine?.syncNow() };
            default:
                return undefined;
        }
    };
}
