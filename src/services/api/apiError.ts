type ApiFailureKind =
    /** No response, a timeout, 429 or 5xx. The request may have taken effect. */
    | 'offline'
    | 'unauthenticated'
    | 'subscriptionRequired'
    | 'notFound'
    | 'libraryGenerationMismatch'
    /** Any other 4xx. Repeating the request cannot succeed. */
    | 'refused'
    /** The caller's signal was aborted, or its account is no longer signed in. */
    | 'aborted';

export class ApiError extends Error {
    readonly kind: ApiFailureKind;

    constructor(kind: ApiFailureKind, options?: ErrorOptions) {
        super(`API request failed: ${kind}`, options);
        this.name = 'ApiError';
        this.kind = kind;
    }
}

const FAILURE_KIND_BY_STATUS: Record<number, ApiFailureKind> = {
    401: 'unauthenticated',
    402: 'subscriptionRequired',
    403: 'subscriptionRequired',
    404: 'notFound',
    408: 'offline',
    409: 'libraryGenerationMismatch',
    429: 'offline',
};

export function classifyStatus(status: number): ApiFailureKind {
    return FAILURE_KIND_BY_STATUS[status] ?? (status >= 500 ? 'offline' : 'refused');
}

export function isApiError(error: unknown, ...kinds: ApiFailureKind[]): error is ApiError {
    return error instanceof ApiError && kinds.includes(error.kind);
}

/** The failures that have their own message and next action. */
export type CloudFailure = 'offline' | 'unauthenticated' | 'subscriptionRequired' | 'unexpected';

export function toCloudFailure(error: unknown): CloudFailure {
    return isApiError(error, 'offline', 'unauthenticated', 'subscriptionRequired')
        ? (error.kind as CloudFailure)
        : 'unexpected';
}
