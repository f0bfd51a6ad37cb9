import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { QueryErrorState } from './QueryErrorState';
import { Skeleton } from './Skeleton';

interface QueryViewProps<Data> {
    query: UseQueryResult<Data>;
    loadingState?: ReactNode;
    children: (data: Data) => ReactNode;
}

/** Renders the loading or error state of `query`, or `children` with its data. */
export function QueryView<Data>({
    query,
    loadingState = <Skeleton />,
    children,
}: QueryViewProps<Data>) {
    if (query.isPending) return loadingState;
    if (query.isError) return <QueryErrorState />;
    return children(query.data);
}
