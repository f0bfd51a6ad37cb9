/** Shares one result of `load` among all callers. After a rejection, the next call loads again. */
export function memoizeAsync<Result>(load: () => Promise<Result>): () => Promise<Result> {
    let result: Promise<Result> | undefined;
    return () =>
        (result ??= load().catch((error: unknown) => {
            result = undefined;
            throw error;
        }));
}
