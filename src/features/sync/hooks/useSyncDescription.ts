import { millisecondsInMinute } from 'date-fns/constants';
import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';

import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFormatters } from '@/hooks/useFormatters';

import type { useSyncStatus } from './useSyncStatus';

export function useSyncDescription(status: ReturnType<typeof useSyncStatus>): string {
    const { phase, progress, outcome, finishedAt } = status;
    const { t } = useTranslation();
    const { formatTime, formatRelativeDay } = useFormatters();
    const now = useCurrentTime();

    if (phase === 'unavailable') return t('sync.unavailable');
    if (phase === 'syncing' && progress?.phase === 'download') {
        return t('sync.downloading', { count: progress.noteCount });
    }
    if (phase === 'syncing' && progress?.phase === 'upload') {
        return t('sync.uploading', { done: progress.noteCount, total: progress.totalNoteCount });
    }
    if (phase !== 'synced') return t(`sync.phase.${phase}`);

    if (outcome?.state === 'synced' && outcome.rejectedCount > 0) {
        const key = outcome.isStorageFull ? 'sync.storageFull' : 'sync.rejected';
        return t(key, { count: outcome.rejectedCount });
    }
    if (now - finishedAt < millisecondsInMinute) return t('sync.syncedJustNow');
    const formatWhen = isSameDay(finishedAt, now) ? formatTime : formatRelativeDay;
    return t('sync.syncedAt', { time: formatWhen(finishedAt) });
}
