import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';

import type { EReaderVolume } from '@/services/kobo/eReaderVolume';
import { createNodeVolume } from '@dev/node/nodeVolume';

const EXIT_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

/** node:sqlite is synchronous, so a signal handler would otherwise run after the whole import. */
function yieldBeforeReads(volume: EReaderVolume): EReaderVolume {
    return {
        ...volume,
        async openDatabaseCopy(databasePath, sidecarSuffixes) {
            const connection = await volume.openDatabaseCopy(databasePath, sidecarSuffixes);
            return {
                ...connection,
                async selectAll(sql, parameters) {
                    await setImmediate();
                    return connection.selectAll(sql, parameters);
                },
            };
        },
    };
}

/** The copy of the database holds account tokens, so it is deleted on an exit signal too. */
export async function withVolume<Result>(
    rootDirectory: string,
    operation: (volume: EReaderVolume) => Promise<Result>,
): Promise<Result> {
    const cacheDirectory = mkdtempSync(join(tmpdir(), 'linekept-cli-'));

    function releaseResources(): void {
        rmSync(cacheDirectory, { recursive: true, force: true, maxRetries: 2 });
        for (const signal of EXIT_SIGNALS) process.off(signal, exitWithSignal);
    }

    function exitWithSignal(signal: NodeJS.Signals): void {
        releaseResources();
        process.kill(process.pid, signal);
    }

    for (const signal of EXIT_SIGNALS) process.on(signal, exitWithSignal);
    try {
        return await operation(yieldBeforeReads(createNodeVolume(rootDirectory, cacheDirectory)));
    } finally {
        releaseResources();
    }
}
