import type { ComponentProps } from 'react';

import { Box } from '@/components/Box';
import { ErrorState } from '@/components/ErrorState';
import { ScrollScreen } from '@/components/ScrollScreen';

/** Replaces the whole app, so it has no navigation. */
export function ErrorScreen(props: ComponentProps<typeof ErrorState>) {
    return (
        <ScrollScreen>
            <Box flexGrow={1} justifyContent="center">
                <ErrorState {...props} />
            </Box>
        </ScrollScreen>
    );
}
