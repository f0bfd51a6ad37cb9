/** Shares one result of `loadResult` among all callers. After a rejection, the next call loads again. */
export function memoizeAsync<Result>(loadResult: () => Promise<Result>): () => Promise<Result> {
    let result: Promise<Result> | undefined;
    return () =>
        (result ??= loadResult().catch((error: unknown) => {
            result = undefined;
            throw error;
        }));
}
