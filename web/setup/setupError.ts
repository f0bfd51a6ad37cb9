export type SetupFailureKind =
    | 'notEReader'
    | 'accessDenied'
    | 'readFailed'
    | 'notWritable'
    | 'removeFailed'
    | 'updatePending'
    | 'wrongArchive'
    | 'uploaderMissing'
    | 'incompletePairingCode'
    | 'invalidPairingCode'
    | 'pairingLimitExceeded'
    | 'ineligibleDevice'
    | 'rateLimited'
    | 'offline'
    | 'unavailable';

/** An expected failure. `setupPage.failure` has the message for each kind. */
export class SetupError extends Error {
    constructor(
        readonly kind: SetupFailureKind,
        options?: ErrorOptions,
    ) {
        super(`setup failed with kind "${kind}"`, options);
    }
}

/** Returns a rejection handler that throws a `SetupError` of `kind`. */
export function rethrowAs(kind: SetupFailureKind): (cause: unknown) => never {
    return (cause) => {
        throw new SetupError(kind, { cause });
    };
}
