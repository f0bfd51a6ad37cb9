import { useMutation } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useSession } from '@/features/account/hooks/useSession';
import type { ConflictResolution } from '@/services/sync/syncEngine';
import type { SyncConflict } from '@/services/sync/syncLibrary';
import { useConflictPromptStore, useSyncStore } from '@/stores/useSyncStore';

import { useSyncEngine } from '../hooks/useSyncEngine';

const dismissPrompt = () => useConflictPromptStore.setState({ isDismissed: true });

/** Asks what to do with this device's library. Nothing syncs until the user chooses. */
export function ConflictSheet({ conflict }: { conflict: SyncConflict }) {
    const { t } = useTranslation();
    const engine = useSyncEngine();
    const { account } = useSession();
    const isDismissed = useConflictPromptStore((state) => state.isDismissed);
    const { mutate: resolveConflict } = useMutation({
        onMutate: dismissPrompt,
        mutationFn: async (resolution: ConflictResolution) => engine?.resolveConflict(resolution),
    });
    // The sheet opens by itself, so a single stray tap must not delete the library.
    const [isConfirming, setIsConfirming] = useState(false);
    useEffect(() => useConflictPromptStore.setState({ isDismissed: false }), []);

    const keyPrefix = `sync.conflict.${conflict}` as const;
    const confirmation = (
        <>
            <Text color="contentSecondary">{t('sync.delete.message')}</Text>
            <Button
                variant="danger"
                label={t('sync.delete.confirm')}
                onPress={() => resolveConflict('replace')}
            />
            <Button
                variant="plain"
                label={t('common.back')}
                onPress={() => setIsConfirming(false)}
            />
        </>
    );
    const choices = (
        <>
            <Text color="contentSecondary">
                {t(`${keyPrefix}.message`, { account: account?.email ?? t('account.thisAccount') })}
            </Text>
            <RowGroup>
                <Row
                    icon={CloudUpload}
                    label={t(`${keyPrefix}.merge`)}
                    description={t(`${keyPrefix}.mergeDetail`)}
                    hasChevron={false}
                    onPress={() => resolveConflict('merge')}
                />
                <Row
                    icon={CloudOff}
                    label={t('sync.conflict.turnOff')}
                    description={t('sync.conflict.turnOffDetail')}
                    hasChevron={false}
                    onPress={() => useSyncStore.setState({ isEnabled: false })}
                />
                <Row
                    icon={Trash}
                    isDestructive
                    label={t(`${keyPrefix}.replace`)}
                    description={t(`${keyPrefix}.replaceDetail`)}
                    hasChevron={false}
                    onPress={() => setIsConfirming(true)}
                />
            </RowGroup>
        </>
    );

    function closeSheet(): void {
        dismissPrompt();
        setIsConfirming(false);
    }

    return (
        <Sheet
            title={t(isConfirming ? 'sync.delete.title' : `${keyPrefix}.title`)}
            isOpen={!isDismissed}
            onClose={closeSheet}
        >
            {isConfirming ? confirmation : choices}
        </Sheet>
    );
}
