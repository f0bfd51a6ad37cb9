import { Button } from '@/components/Button';

import { MenuSection } from '../menu/MenuSection';
import { createSampleFixture } from '../preview/eReader/sampleVolumes';
import type { createFakeBackend } from './fakeBackend';

type FakeBackend = ReturnType<typeof createFakeBackend>;

/** Does to the fake server what an eReader, another device or the provider would do. */
export function createFakeServerSection({ server, identityProvider, cloud }: FakeBackend) {
    const actions: Record<string, (accountId: string) => void> = {
        'Pair an eReader': (accountId) => server.pairEReader(accountId),
        'Sync the eReader': (accountId) =>
            server.uploadBooks(accountId, createSampleFixture().books),
        'Delete the cloud library': (accountId) => server.getAccount(accountId).deleteLibrary(),
        'Expire the sign-in': (accountId) => {
            identityProvider.expireSession();
            cloud.refreshClaims(accountId).catch(() => undefined);
            server.getAccount(accountId).notifyChange();
        },
        'Use another login next': (accountId) => {
            identityProvider.loginId = accountId === 'reader' ? 'partner' : 'reader';
        },
    };

    function runAction(action: (accountId: string) => void): void {
        const { account } = cloud.session.store.getState();
        if (account) action(account.id);
    }

    return function FakeServerSection() {
        return (
            <MenuSection title="Fake server, when signed in">
                {Object.entries(actions).map(([label, action]) => (
                    <Button
                        key={label}
                        shape="pill"
                        variant="secondary"
                        label={label}
                        onPress={() => runAction(action)}
                    />
                ))}
            </MenuSection>
        );
    };
}
