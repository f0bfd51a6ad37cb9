import type { ReactNode } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

import { useBottomInset } from '@/hooks/useBottomInset';
import { spacing } from '@/theme/tokens';

import { Column } from './Column';
import { Screen } from './Screen';

interface ScrollScreenProps {
    /** Stays above the scrolling content; usually a `NavigationBar`. */
    bar?: ReactNode;
    /** Stays below the scrolling content; usually the screen's buttons. */
    footer?: ReactNode;
    refreshControl?: ScrollViewProps['refreshControl'];
    /** A change scrolls back to the top. */
    contentKey?: string;
    children: ReactNode;
}

export function ScrollScreen({
    bar,
    footer,
    refreshControl,
    contentKey,
    children,
}: ScrollScreenProps) {
    const bottomInset = useBottomInset();
    const paddingBottom = spacing.l + (footer ? 0 : bottomInset);
    return (
        <Screen>
            {bar}
            <ScrollView
                key={contentKey}
                contentContainerStyle={{ flexGrow: 1, paddingBottom }}
                keyboardShouldPersistTaps="handled"
                refreshControl={refreshControl}
            >
                <Column flexGrow={1}>{children}</Column>
            </ScrollView>
            {footer && (
                <Column
                    gap="s"
                    paddingTop="s"
                    style={{ paddingBottom: Math.max(bottomInset, spacing.m) }}
                >
                    {footer}
                </Column>
            )}
        </Screen>
    );
}
