import { type ReactNode, useState } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

import { useBottomInset } from '@/hooks/useBottomInset';
import { sizes } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

import { Box } from './Box';
import { Column } from './Column';
import { Screen } from './Screen';
import { useToastOffset } from './toast';

function Footer({ hasDivider, children }: { hasDivider: boolean; children: ReactNode }) {
    const bottomInset = useBottomInset();
    const [height, setHeight] = useState(0);
    useToastOffset(height);
    return (
        <Box
            borderTopWidth={sizes.border}
            borderColor={hasDivider ? 'outline' : 'transparent'}
            onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        >
            <Column
                gap="s"
                paddingTop="s"
                style={{ paddingBottom: Math.max(bottomInset, spacing.m) }}
            >
                {children}
            </Column>
        </Box>
    );
}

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
    const [viewportHeight, setViewportHeight] = useState(Infinity);
    const [contentHeight, setContentHeight] = useState(0);
    const isContentClipped = contentHeight - paddingBottom > viewportHeight;
    return (
        <Screen>
            {bar}
            <ScrollView
                key={contentKey}
                contentContainerStyle={{ flexGrow: 1, paddingBottom }}
                keyboardShouldPersistTaps="handled"
                onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
                onContentSizeChange={(_width, height) => setContentHeight(height)}
                refreshControl={refreshControl}
            >
                <Column flexGrow={1}>{children}</Column>
            </ScrollView>
            {footer && <Footer hasDivider={isContentClipped}>{footer}</Footer>}
        </Screen>
    );
}
