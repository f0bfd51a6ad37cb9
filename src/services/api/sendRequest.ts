import { ApiError, classifyStatus, isApiError } from './apiError';

export interface AccessTokens {
    /** Resolves to the current token, and refreshes it if there is none. */
    getAccessToken(): Promise<string>;
    /** Makes the next `getAccessToken` refresh, unless `accessToken` is already replaced. */
    discardAccessToken(accessToken: string): void;
}

export interface RequestContext {
    tokens: AccessTokens;
    signal?: AbortSignal;
}

type RequestFunction<Data> = (init: {
    headers: { Authorization: string };
    signal: AbortSignal;
}) => Promise<{ data?: Data; error?: unknown; response: Response }>;

async function sendWithTimeout<Data>(
    request: RequestFunction<Data>,
    accessToken: string,
    timeoutMs: number,
    signal: AbortSignal | undefined,
): Promise<Data> {
    if (signal?.aborted) throw new ApiError('aborted');
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    const timer = setTimeout(abortRequest, timeoutMs);
    signal?.addEventListener('abort', abortRequest);

    const headers = { Authorization: `Bearer ${accessToken}` };
    const { data, error, response } = await request({ headers, signal: controller.signal })
        .catch((cause: unknown) => {
            throw new ApiError(signal?.aborted ? 'aborted' : 'offline', { cause });
        })
        .finally(() => {
            clearTimeout(timer);
            signal?.removeEventListener('abort', abortRequest);
        });
    if (signal?.aborted) throw new ApiError('aborted');
    if (!response.ok) throw new ApiError(classifyStatus(response.status), { cause: error });
    return data as Data;
}

/**
 * Sends `request` with a bearer token. After 401, 402 or 403 it refreshes the token and sends it
 * once more, because the token may have expired or may predate a renewal. Rejects with `ApiError`.
 */
export async function sendRequest<Data>(
    { tokens, signal }: RequestContext,
    timeoutMs: number,
    request: RequestFunction<Data>,
): Promise<Data> {
    const accessToken = await tokens.getAccessToken();
    try {
        return await sendWithTimeout(request, accessToken, timeoutMs, signal);
    } catch (error) {
        if (!isApiError(error, 'unauthenticated', 'subscriptionRequired')) throw error;
        tokens.discardAccessToken(accessToken);
        return sendWithTimeout(request, await tokens.getAccessToken(), timeoutMs, signal);
    }
}
