import type { LucideIcon } from 'lucide-react-native';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import FileX from 'lucide-react-native/icons/file-x';
import FolderSearch from 'lucide-react-native/icons/folder-search';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Lock from 'lucide-react-native/icons/lock';
import Tablet from 'lucide-react-native/icons/tablet';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { EmptyState } from '@/components/EmptyState';
import { NavigationBar } from '@/components/NavigationBar';
import { ScrollScreen } from '@/components/ScrollScreen';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { ImportFailure, ImportFailureKind } from '@/types/import';

const FAILURE_ICONS: Partial<Record<ImportFailureKind, LucideIcon>> = {
    storageFull: HardDrive,
    accessDenied: Lock,
    wrongDirectory: FolderSearch,
    unsupportedEReader: Tablet,
    disconnected: Unplug,
    invalidFile: FileX,
    newerSchema: CircleArrowUp,
    fileTooLarge: FileX,
    databaseFilePicked: Tablet,
    unreadableFile: FileX,
};

interface ImportFailureViewProps {
    failure: ImportFailure;
    onClose: () => void;
    /** The next actions. */
    children: ReactNode;
}

export function ImportFailureView({
    failure: { kind },
    onClose,
    children,
}: ImportFailureViewProps) {
    const { t } = useTranslation();
    const title = t(`import.failure.${kind}.title`);
    useAnnouncement(title);
    return (
        <ScrollScreen
            bar={<NavigationBar dismissIcon="close" onDismiss={onClose} />}
            footer={children}
        >
            <Box flexGrow={1} justifyContent="center">
                <EmptyState
                    icon={FAILURE_ICONS[kind] ?? TriangleAlert}
                    title={title}
                    message={t(`import.failure.${kind}.message`)}
                >
                    <Text variant="captionStrong" color="positive" textAlign="center">
                        {t('import.libraryUnchanged')}
                    </Text>
                </EmptyState>
            </Box>
        </ScrollScreen>
    );
}
