import { ActivityIndicator } from 'react-native';

import { Banner } from '@/components/Banner';
import { Box } from '@/components/Box';
import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { useLibrary } from '@/hooks/useLibrary';
import { useAppTheme } from '@/theme/theme';

import { useSyncAction } from '../hooks/useSyncAction';
import { useSyncDescription } from '../hooks/useSyncDescription';
import { useSyncStatus } from '../hooks/useSyncStatus';

/** Shows a long transfer, or a problem that stops sync until the user acts. */
export function SyncNotice() {
    const { colors } = useAppTheme();
    const { isReadOnly } = useLibrary();
    const status = useSyncStatus();
    const { phase, progress } = status;
    const description = useSyncDescription(status);
    const action = useSyncAction()(phase);
    if (isReadOnly) return null;

    if (phase === 'unauthenticated' || phase === 'conflict') {
        return (
            <Box marginBottom="l">
                <Banner message={description} action={action} />
            </Box>
        );
    }
    if (!progress) return null;
    return (
        <Card gap="sm" padding="m" marginBottom="l">
            <Box flexDirection="row" alignItems="center" gap="sm">
                <ActivityIndicator aria-hidden color={colors.accent} />
                <Text variant="captionStrong" flex={1}>
                    {description}
                </Text>
            </Box>
            {progress.phase === 'upload' && (
                <ProgressBar
                    label={description}
                    fraction={progress.noteCount / progress.totalNoteCount}
                />
            )}
        </Card>
    );
}
