import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/toast';
import { useServices } from '@/hooks/useServices';
import { isApiError } from '@/services/api/apiError';
import { refreshEntitlement } from '@/stores/useEntitlementStore';

interface SignInRequest {
    /** Shows the sign-in page even if there is a session, because the server has refused it. */
    isForced?: boolean;
    onSignedIn?: () => void;
}

export function useSignIn() {
    const { t } = useTranslation();
    const services = useServices();
    const { mutate, isPending } = useMutation({
        meta: { showsOwnError: true },
        async mutationFn({ isForced }: SignInRequest) {
            const session = services.cloud?.session;
            const account = await (isForced ? session?.signIn() : session?.ensureSignedIn());
            if (account) await refreshEntitlement(services);
            return account;
        },
        onSuccess: (account, { onSignedIn }) => account && onSignedIn?.(),
        onError: (error) =>
            showToast(t(isApiError(error, 'offline') ? 'common.offline' : 'account.signInFailed')),
    });

    return {
        signIn(request: SignInRequest = {}): void {
            if (!isPending) mutate(request);
        },
        isSigningIn: isPending,
    };
}
