import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';

import { Box } from '@/components/Box';
import { coverPalettes, radii } from '@/theme/tokens';

const GRADIENT_COLORS = [coverPalettes[0].background, coverPalettes[2].dark] as const;

/** The background of a widget preview or a notification preview. */
export function Wallpaper({ minHeight, children }: { minHeight?: number; children: ReactNode }) {
    return (
        <LinearGradient
            colors={GRADIENT_COLORS}
            start={{ x: 0.2, y: 0 }}
            end={{ x: 0.8, y: 1 }}
            style={{ borderRadius: radii.tile }}
        >
            <Box
                minHeight={minHeight}
                alignItems="center"
                justifyContent="center"
                paddingHorizontal="sm"
                paddingVertical="l"
            >
                {children}
            </Box>
        </LinearGradient>
    );
}
