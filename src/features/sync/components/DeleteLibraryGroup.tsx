import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toast';
import { Toggle } from '@/components/Toggle';
import { useSession } from '@/features/account/hooks/useSession';
import { useSignIn } from '@/features/account/hooks/useSignIn';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLibrary } from '@/hooks/useLibrary';
import { toCloudFailure } from '@/services/api/apiError';

import { useDeleteLibrary } from '../hooks/useDeleteLibrary';

function DeletionFailure({ error, onSignedIn }: { error: Error; onSignedIn: () => void }) {
    const { t } = useTranslation();
    const { signIn } = useSignIn();
    const failure = toCloudFailure(error);
    const needsSignIn = failure === 'unauthenticated';
    const message = t(`sync.delete.${needsSignIn || failure === 'offline' ? failure : 'failed'}`);
    const action = {
        label: t('account.signIn'),
        onPress: () => signIn({ isForced: true, onSignedIn }),
    };
    useAnnouncement(message);
    return <Banner message={message} action={needsSignIn ? action : undefined} />;
}

interface DeleteLibraryFormProps {
    deletion: ReturnType<typeof useDeleteLibrary>;
    onClose: () => void;
}

function DeleteLibraryForm({ deletion, onClose }: DeleteLibraryFormProps) {
    const { t } = useTranslation();
    const { account } = useSession();
    const { mutate: deleteLibrary, isPending, error, reset, variables: cloudAccountId } = deletion;
    const [includesCloud, setIncludesCloud] = useState(Boolean(cloudAccountId));

    return (
        <>
            <Text color="contentSecondary">{t('sync.delete.message')}</Text>
            {account && (
                <RowGroup>
                    <Row
                        label={t('sync.delete.cloud')}
                        description={t(`sync.delete.${includesCloud ? 'cloudOn' : 'cloudOff'}`)}
                        trailing={
                            <Toggle
                                label={t('sync.delete.cloud')}
                                isOn={includesCloud}
                                isDisabled={isPending}
                                onChange={setIncludesCloud}
                            />
                        }
                    />
                </RowGroup>
            )}
            {error && <DeletionFailure error={error} onSignedIn={reset} />}
            <Button
                variant="danger"
                label={t(includesCloud ? 'sync.delete.confirmWithCloud' : 'sync.delete.confirm')}
                isLoading={isPending}
                onPress={() => deleteLibrary(includesCloud && account ? account.id : null)}
            />
            <Button
                variant="plain"
                label={t('common.cancel')}
                isDisabled={isPending}
                onPress={onClose}
            />
        </>
    );
}

/** Hidden in the sample library, where it would seem to apply to the sample. */
export function DeleteLibraryGroup() {
    const { t } = useTranslation();
    const { isReadOnly } = useLibrary();
    const [isOpen, setIsOpen] = useState(false);
    const closeSheet = () => setIsOpen(false);
    const deletion = useDeleteLibrary({
        onSuccess() {
            closeSheet();
            showToast(t('sync.delete.done'));
        },
        // The user may have swiped the sheet away while waiting.
        onError: () => setIsOpen(true),
    });
    if (isReadOnly) return null;

    function openSheet(): void {
        if (!deletion.isPending) deletion.reset();
        setIsOpen(true);
    }

    return (
        <Box marginTop="l">
            <RowGroup>
                <Row
                    icon={Trash}
                    isDestructive
                    hasChevron={false}
                    label={t('sync.delete.row')}
                    onPress={openSheet}
                />
            </RowGroup>
            <Sheet title={t('sync.delete.title')} isOpen={isOpen} onClose={closeSheet}>
                <DeleteLibraryForm deletion={deletion} onClose={closeSheet} />
            </Sheet>
        </Box>
    );
}
