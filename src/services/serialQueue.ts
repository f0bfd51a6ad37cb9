/** Returns a function that starts each operation after the previous one has settled. */
export function createSerialQueue() {
    let lastOperation: Promise<unknown> = Promise.resolve();

    return function enqueue<Result>(operation: () => Promise<Result>): Promise<Result> {
        const result = lastOperation.then(operation);
        lastOperation = result.catch(() => undefined);
        return result;
    };
}
