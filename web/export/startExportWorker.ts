import type { ExportSource } from './exportSource';
import workerUrl from './exportWorker?worker&url';
import type { WorkerMessage } from './workerMessages';

// A worker that is started from a blob: URL inherits the page's Content-Security-Policy. One that
// is started from its own URL would have only the policy in the host's response headers.
const loaderUrl = URL.createObjectURL(
    new Blob([`import ${JSON.stringify(new URL(workerUrl, location.href))};`], {
        type: 'text/javascript',
    }),
);

/** Exports `source` in a new worker, and returns a function that cancels the export. */
export function startExportWorker(
    source: ExportSource,
    onMessage: (message: WorkerMessage) => void,
): () => void {
    const worker = new Worker(loaderUrl, { type: 'module' });

    function handleMessage(message: WorkerMessage) {
        // Terminating also frees the copy of the database, which holds the user's account tokens.
        if (message.status !== 'reading') worker.terminate();
        onMessage(message);
    }

    worker.onmessage = ({ data }: MessageEvent<WorkerMessage>) => handleMessage(data);
    worker.onerror = () => handleMessage({ status: 'failed', failureKind: 'unexpected' });
    worker.postMessage(source);
    return () => worker.terminate();
}
