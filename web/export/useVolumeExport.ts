import { useRef, useState } from 'react';

import type { ImportFailureKind } from '@/types/import';

import { createSourceFromLooseFiles, type ExportSource } from './exportSource';
import { startExportWorker } from './startExportWorker';
import type { WorkerMessage } from './workerMessages';

export type ExportFailureKind = ImportFailureKind | 'wrongFile';

export type ExportState =
    | { status: 'choosing'; isFallbackOpen: boolean }
    | { status: 'failed'; failureKind: ExportFailureKind }
    | WorkerMessage;

export type VolumeExport = ReturnType<typeof useVolumeExport>;

const INITIAL_STATE: ExportState = { status: 'choosing', isFallbackOpen: false };
/** Chromium reports a directory that it refuses, such as one in /run/media, like a cancellation. */
const REFUSED_STATE: ExportState = { status: 'choosing', isFallbackOpen: true };
const STARTED_STATE: ExportState = {
    status: 'reading',
    progress: { bookCount: 0, noteCount: 0, skippedCount: 0, fraction: null, previewBooks: [] },
};

export function useVolumeExport() {
    const [state, setState] = useState<ExportState>(INITIAL_STATE);
    const cancelWorkerRef = useRef<() => void>(null);

    function endExport(nextState: ExportState) {
        cancelWorkerRef.current?.();
        setState(nextState);
    }

    function exportSource(source: ExportSource) {
        endExport(STARTED_STATE);
        cancelWorkerRef.current = startExportWorker(source, setState);
    }

    async function exportLooseFiles(files: readonly File[]) {
        try {
            const source = await createSourceFromLooseFiles(files);
            if (source) exportSource(source);
            else endExport({ status: 'failed', failureKind: 'wrongFile' });
        } catch {
            endExport({ status: 'failed', failureKind: 'disconnected' });
        }
    }

    async function pickDirectory() {
        const handle = await window
            .showDirectoryPicker({ id: 'eReader', mode: 'read' })
            .catch(() => null);
        if (handle) exportSource({ kind: 'handle', handle });
        else endExport(REFUSED_STATE);
    }

    async function exportDrop({ items, files }: DataTransfer) {
        // A DataTransfer is emptied when its event handler returns, so it is read before any await.
        const directoryItem = [...items].find((item) => item.webkitGetAsEntry()?.isDirectory);
        if (!directoryItem) return exportLooseFiles([...files]);

        const handle = await directoryItem.getAsFileSystemHandle().catch(() => null);
        if (handle instanceof FileSystemDirectoryHandle) exportSource({ kind: 'handle', handle });
        else endExport(REFUSED_STATE);
    }

    return {
        state,
        exportSource,
        exportLooseFiles,
        exportDrop,
        pickDirectory,
        resetExport: () => endExport(INITIAL_STATE),
    };
}
