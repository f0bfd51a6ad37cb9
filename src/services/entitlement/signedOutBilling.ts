import { type Billing, BillingError, NO_ENTITLEMENT } from './billing';

/** Has no store and no account, so it offers nothing and grants nothing. */
export const signedOutBilling: Billing = {
    getOffer: async () => null,
    purchase: () => Promise.reject(new BillingError('failed')),
    restore: async () => NO_ENTITLEMENT,
    getEntitlement: async () => NO_ENTITLEMENT,
};
