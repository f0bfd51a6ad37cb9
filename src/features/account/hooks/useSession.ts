import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { useServices } from '@/hooks/useServices';
import type { SessionState } from '@/services/account/session';

const signedOutStore = createStore<SessionState>(() => ({
    isLoaded: true,
    account: null,
    isExpired: false,
}));

export function useSession(): SessionState {
    return useStore(useServices().cloud?.session.store ?? signedOutStore);
}
