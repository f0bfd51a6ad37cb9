import { useMutation } from '@tanstack/react-query';

import { useMyLibrary } from '@/hooks/useLibrary';
import { useServices } from '@/hooks/useServices';
import { clearLocalLibrary } from '@/stores/syncEngines';
import { useSyncStore } from '@/stores/useSyncStore';

import { useSyncEngine } from './useSyncEngine';

/** The mutation's argument is the account whose cloud library is deleted too, or null. */
export function useDeleteLibrary(callbacks: { onSuccess: () => void; onError: () => void }) {
    const services = useServices();
    const library = useMyLibrary();
    const engine = useSyncEngine();
    return useMutation({
        meta: { showsOwnError: true },
        async mutationFn(cloudAccountId: string | null) {
            // With sync on, the library would download again.
            const { isEnabled } = useSyncStore.getState();
            useSyncStore.setState({ isEnabled: false });
            try {
                if (engine) await engine.deleteLibrary(cloudAccountId);
                else await clearLocalLibrary(library, services);
            } catch (error) {
                useSyncStore.setState({ isEnabled });
                throw error;
            }
        },
        ...callbacks,
    });
}
