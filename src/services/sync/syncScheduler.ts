import type { CloudFailure } from '@/services/api/apiError';
import type { Connectivity } from '@/services/api/connectivity';
import type { EventListeners } from '@/services/api/transport';
import type { Library } from '@/services/database/library';
import type { RandomSource, Unsubscribe } from '@/services/system';

import type { SyncResult } from './syncLibrary';

/** Collects a burst of changes into one sync. */
const CHANGE_DELAY_MS = 300;
const MIN_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

export type SyncOutcome = SyncResult | { state: 'failed'; failure: CloudFailure };

interface SchedulerOptions {
    /** Never rejects. */
    runSync(): Promise<SyncOutcome>;
    openEvents(listeners: EventListeners): Promise<Unsubscribe>;
    library: Pick<Library, 'subscribe'>;
    connectivity: Connectivity;
    random: RandomSource;
}

export type SyncScheduler = ReturnType<typeof startSyncScheduler>;

/** Syncs at once, and then after each local change, server event and reconnect until stopped. */
export function startSyncScheduler(options: SchedulerOptions) {
    const { runSync, openEvents, library, connectivity, random } = options;
    let isStopped = false;
    let isWaitingForUser = false;
    let failureCount = 0;
    let disconnectCount = 0;
    let syncTimer: ReturnType<typeof setTimeout> | undefined;
    let pollTimer: ReturnType<typeof setTimeout> | undefined;
    let events: Promise<Unsubscribe | void> | null = null;
    let runningSync: Promise<unknown> = Promise.resolve();
    let queuedSync: Promise<SyncOutcome> | null = null;

    function getRetryDelay(retryIndex: number): number {
        const delayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** retryIndex, MAX_RETRY_DELAY_MS);
        return delayMs * (1 - random() / 2);
    }

    /** Keeps a timer that is already set, so that changes do not defeat the backoff. */
    function scheduleSync(delayMs: number): void {
        if (!isStopped && !isWaitingForUser) syncTimer ??= setTimeout(syncNow, delayMs);
    }

    function cancelTimers(): void {
        clearTimeout(syncTimer);
        clearTimeout(pollTimer);
        syncTimer = undefined;
    }

    /** Unlike a retry, a poll does not hold back the sync of a change. */
    function schedulePoll(delayMs: number): void {
        clearTimeout(pollTimer);
        if (!isStopped) pollTimer = setTimeout(() => scheduleSync(0), delayMs);
    }

    /** Reconnecting through a sync turns a network that blocks WebSockets into slow polling. */
    function handleDisconnect(): void {
        events = null;
        schedulePoll(getRetryDelay(disconnectCount++));
    }

    function connectEvents(): void {
        events ??= openEvents({
            onChange() {
                disconnectCount = 0;
                scheduleSync(0);
            },
            onClose: handleDisconnect,
        }).catch(handleDisconnect);
    }

    function closeEvents(): void {
        void events?.then((closeConnection) => closeConnection?.());
        events = null;
    }

    function handleOutcome(outcome: SyncOutcome): void {
        isWaitingForUser =
            outcome.state === 'conflict' ||
            (outcome.state === 'failed' && outcome.failure === 'unauthenticated');
        if (outcome.state === 'synced') {
            connectEvents();
            if (outcome.hasPendingCovers) schedulePoll(getRetryDelay(failureCount++));
            else failureCount = 0;
        } else {
            closeEvents();
            cancelTimers();
            scheduleSync(getRetryDelay(failureCount++));
        }
    }

    /** Resolves to the outcome of a sync that starts after this call. */
    function syncNow(): Promise<SyncOutcome> {
        queuedSync ??= runningSync.then(async () => {
            runningSync = queuedSync ?? runningSync;
            queuedSync = null;
            cancelTimers();
            const outcome = await runSync();
            if (!isStopped) handleOutcome(outcome);
            return outcome;
        });
        return queuedSync;
    }

    /** The event connection may be dead without having closed, so it is replaced. */
    function reconnectAndSync(): void {
        closeEvents();
        void syncNow();
    }

    const subscriptions = [
        library.subscribe(({ origin }) => origin !== 'sync' && scheduleSync(CHANGE_DELAY_MS)),
        connectivity.subscribeToReconnect(reconnectAndSync),
    ];
    void syncNow();

    return {
        syncNow,
        reconnectAndSync,
        stopScheduler(): void {
            isStopped = true;
            subscriptions.forEach((unsubscribe) => unsubscribe());
            cancelTimers();
            closeEvents();
        },
    };
}
