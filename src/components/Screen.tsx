import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Box } from './Box';

/** The background and the top and side safe areas. Scrolling content adds `useBottomInset()`. */
export function Screen({ children }: { children: ReactNode }) {
    const { top, left, right } = useSafeAreaInsets();
    return (
        <Box
            flex={1}
            backgroundColor="surfaceBase"
            style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
        >
            {children}
        </Box>
    );
}
