import { NO_ENTITLEMENT } from '@/services/entitlement/billing';
import { setUpFakeServer } from '@dev/testing/syncDevice';

import { createAccountBilling } from './accountBilling';

async function setUpBilling() {
    const { connectDevice, entitlement } = setUpFakeServer();
    const device = await connectDevice();
    return { device, entitlement, billing: createAccountBilling(device.cloud) };
}

it('grants and offers nothing in a build without a server', async () => {
    const billing = createAccountBilling(null);

    expect(await billing.getOffer()).toBeNull();
    expect(await billing.restore()).toEqual(NO_ENTITLEMENT);
});

it("reports the signed-in account's entitlement", async () => {
    const { billing, entitlement } = await setUpBilling();

    expect(await billing.getEntitlement()).toEqual(entitlement);
});

it('is inactive when signed out', async () => {
    const { billing, device } = await setUpBilling();
    await device.cloud.session.signOut();

    expect(await billing.getEntitlement()).toEqual(NO_ENTITLEMENT);
});

it('rejects instead of reporting inactive when offline', async () => {
    const { billing, device } = await setUpBilling();
    device.setOutcome('offline');

    await expect(billing.getEntitlement()).rejects.toMatchObject({ kind: 'offline' });
});

it('signs in before it restores', async () => {
    const { billing, device } = await setUpBilling();
    await device.cloud.session.signOut();

    expect(await billing.restore()).toMatchObject({ active: true });
});

it('reports a closed sign-in page as a cancelled restore', async () => {
    const { billing, device } = await setUpBilling();
    await device.cloud.session.signOut();
    device.identityProvider.loginId = null;

    await expect(billing.restore()).rejects.toMatchObject({ kind: 'cancelled' });
});
