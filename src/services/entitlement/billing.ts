export interface Entitlement {
    active: boolean;
    trial: boolean;
    /** The end of the current or last period; null without a subscription or without an end. */
    expiresAt: number | null;
}

export const NO_ENTITLEMENT: Entitlement = { active: false, trial: false, expiresAt: null };

/** The monthly subscription. */
export interface Offer {
    /** Formatted by the store, in the user's currency. */
    price: string;
    /** True when the first month is free for this user. */
    isTrialEligible: boolean;
}

export type BillingFailureKind = 'offline' | 'cancelled' | 'failed';

export class BillingError extends Error {
    readonly kind: BillingFailureKind;

    constructor(kind: BillingFailureKind) {
        super(`Billing request ended with outcome "${kind}"`);
        this.name = 'BillingError';
        this.kind = kind;
    }
}

/** A method that cannot answer rejects with a `BillingError`; it never guesses "inactive". */
export interface Billing {
    /** Resolves to null when nothing can be purchased. */
    getOffer(): Promise<Offer | null>;
    purchase(): Promise<Entitlement>;
    restore(): Promise<Entitlement>;
    getEntitlement(): Promise<Entitlement>;
}

export function getBillingFailureKind(error: unknown): BillingFailureKind {
    return error instanceof BillingError ? error.kind : 'failed';
}
