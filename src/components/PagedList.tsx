import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef } from 'react';
import type { ScrollViewProps } from 'react-native';

import { useBottomInset } from '@/hooks/useBottomInset';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import { spacing } from '@/theme/tokens';

import { Column } from './Column';
import { QueryErrorState } from './QueryErrorState';
import { Skeleton } from './Skeleton';

interface PagedListProps<Item> {
    query: PagedQuery<Item>;
    getKey: (item: Item) => string;
    renderItem: (item: Item, previousItem: Item | undefined) => ReactNode;
    header?: ReactNode;
    emptyState: ReactNode;
    loadingState?: ReactNode;
    refreshControl?: ScrollViewProps['refreshControl'];
    /** A change scrolls back to the top. */
    scrollResetKey?: unknown;
}

/** A virtualized list that loads pages as it scrolls, with loading, empty and error states. */
export function PagedList<Item>({
    query,
    getKey,
    renderItem,
    header,
    emptyState,
    loadingState = <Skeleton />,
    refreshControl,
    scrollResetKey,
}: PagedListProps<Item>) {
    const bottomInset = useBottomInset();
    const items = query.data ?? [];
    const listRef = useRef<FlashListRef<Item>>(null);

    useScrollToTop(listRef);
    useEffect(() => listRef.current?.scrollToTop(), [scrollResetKey]);

    function renderFooter() {
        if (query.isError) return <QueryErrorState />;
        if (query.isPending) return loadingState;
        if (query.hasNextPage) return <Skeleton cardCount={1} />;
        return items.length === 0 ? emptyState : null;
    }

    function loadNextPage() {
        if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
    }

    return (
        <FlashList
            ref={listRef}
            data={items}
            keyExtractor={getKey}
            renderItem={({ item, index }) => <Column>{renderItem(item, items[index - 1])}</Column>}
            ListHeaderComponent={<Column>{header}</Column>}
            ListFooterComponent={<Column>{renderFooter()}</Column>}
            onEndReached={loadNextPage}
            onEndReachedThreshold={2}
            // Anchoring would follow the first visible item to its new index after a sort change.
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{ paddingBottom: bottomInset + spacing.l }}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
        />
    );
}
