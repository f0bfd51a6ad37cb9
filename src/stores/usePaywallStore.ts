import { create } from 'zustand';

/** Holds the locked action that opened the paywall, since route parameters must be serializable. */
export const usePaywallStore = create<{ pendingAction: (() => void) | null }>(() => ({
    pendingAction: null,
}));
