import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, type ReactNode, use, useEffect, useMemo, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Box } from './Box';

interface SheetHostValue {
    /** The window's inset. Below the sample library's banner, a screen's own top inset is 0. */
    topInset: number;
    setOpenCount: (update: (openCount: number) => number) => void;
}

const SheetHostContext = createContext<SheetHostValue | null>(null);

/** Counts the calling sheet as open while `isOpen`, and returns the window's top inset. */
export function useSheetHost(isOpen: boolean): { topInset: number } {
    const host = use(SheetHostContext);
    if (!host) throw new Error('useSheetHost requires a SheetHost ancestor.');
    const { topInset, setOpenCount } = host;

    useEffect(() => {
        if (!isOpen) return;
        setOpenCount((openCount) => openCount + 1);
        return () => setOpenCount((openCount) => openCount - 1);
    }, [isOpen, setOpenCount]);

    return { topInset };
}

/** Shows sheets above `children`, which VoiceOver and TalkBack skip while a sheet is open. */
export function SheetHost({ children }: { children: ReactNode }) {
    const { top: topInset } = useSafeAreaInsets();
    const [openCount, setOpenCount] = useState(0);
    const value = useMemo(() => ({ topInset, setOpenCount }), [topInset]);
    const isCovered = openCount > 0;
    return (
        <SheetHostContext value={value}>
            <BottomSheetModalProvider>
                {/* `aria-modal` hides only its view's siblings on iOS, and nothing on Android. */}
                <Box
                    flex={1}
                    collapsable={false}
                    accessibilityElementsHidden={isCovered}
                    importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
                >
                    {children}
                </Box>
            </BottomSheetModalProvider>
        </SheetHostContext>
    );
}
