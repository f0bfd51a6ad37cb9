import Cloud from 'lucide-react-native/icons/cloud';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/Sheet';
import { usePlusGuard } from '@/features/plus/hooks/usePlusGuard';
import { useOpenMyLibrary } from '@/features/sample/hooks/useOpenMyLibrary';
import { useServices } from '@/hooks/useServices';
import { useSyncStore } from '@/stores/useSyncStore';

import { useSignIn } from '../hooks/useSignIn';

/** Offers the two ways to bring a library from another device: sync, or a backup file. */
export function ExistingLibraryButton() {
    const { t } = useTranslation();
    const { cloud } = useServices();
    const { signIn, isSigningIn } = useSignIn();
    const guardPlus = usePlusGuard();
    const openMyLibrary = useOpenMyLibrary();
    const [isOpen, setIsOpen] = useState(false);

    function startSync(): void {
        useSyncStore.setState({ isEnabled: true });
        openMyLibrary('Tabs');
    }

    function signInAndSync(): void {
        setIsOpen(false);
        signIn({ onSignedIn: () => guardPlus('sync', startSync) });
    }

    function importBackup(): void {
        setIsOpen(false);
        openMyLibrary('FileImport');
    }

    return (
        <>
            <Button
                variant="plain"
                label={t('account.existing.button')}
                isLoading={isSigningIn}
                onPress={() => setIsOpen(true)}
            />
            <Sheet
                title={t('account.existing.title')}
                isOpen={isOpen}
                onClose={() => setIsOpen(false)}
            >
                <RowGroup>
                    <Row
                        icon={Cloud}
                        label={t('account.existing.signIn')}
                        description={t(
                            cloud ? 'account.existing.signInDetail' : 'sync.unavailable',
                        )}
                        onPress={cloud ? signInAndSync : undefined}
                    />
                    <Row
                        icon={FileUp}
                        label={t('account.existing.backup')}
                        description={t('account.existing.backupDetail')}
                        onPress={importBackup}
                    />
                </RowGroup>
            </Sheet>
        </>
    );
}
