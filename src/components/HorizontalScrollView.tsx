import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { spacing } from '@/theme/tokens';

/** A row inside a `Column` that scrolls through the column's margins, up to the screen's edges. */
export function HorizontalScrollView({ children }: { children: ReactNode }) {
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={{ flexGrow: 0, marginHorizontal: -spacing.m }}
            contentContainerStyle={{ paddingHorizontal: spacing.m }}
        >
            {children}
        </ScrollView>
    );
}
