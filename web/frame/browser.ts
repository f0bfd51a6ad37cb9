/** The directory picker exists only in Chromium-based browsers, on HTTPS or localhost. */
export function isBrowserSupported(): boolean {
    return 'showDirectoryPicker' in window;
}

/** Long enough for a "Save as" dialog, during which the browser has not read the blob yet. */
const OBJECT_URL_LIFETIME_MS = 10 * 60_000;

/** Saves `blob` as a download, which needs no write permission. */
export function downloadBlob(blob: Blob, fileName: string): void {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(blob);
    link.download = fileName;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}
