import { useQueryClient } from '@tanstack/react-query';

import { ErrorState } from './ErrorState';

/** Retries every mounted query that failed, including those of a header with no error state. */
export function QueryErrorState() {
    const queryClient = useQueryClient();
    const retryFailedQueries = () =>
        queryClient.refetchQueries({
            type: 'active',
            predicate: (query) => query.state.status === 'error',
        });
    return <ErrorState onRetry={retryFailedQueries} />;
}
