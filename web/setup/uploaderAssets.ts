import { SetupError } from './setupError';

/** Relative to the setup page. */
export const UPLOADER_ASSET_PATHS = { executable: 'uploader.bin', licenses: 'licenses.txt' };

export interface UploaderAssets {
    executable: Uint8Array;
    licenses: Uint8Array;
}

const DOWNLOAD_TIMEOUT_MS = 120_000;

async function fetchAsset(path: string): Promise<Uint8Array> {
    try {
        const signal = AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS);
        const response = await fetch(path, { cache: 'no-cache', signal });
        // Some static hosts answer an unknown path with a page and status 200.
        if (!response.ok || response.headers.get('Content-Type')?.startsWith('text/html')) {
            throw new SetupError('uploaderMissing');
        }
        return new Uint8Array(await response.arrayBuffer());
    } catch (cause) {
        throw cause instanceof SetupError ? cause : new SetupError('offline', { cause });
    }
}

export async function fetchUploaderAssets(): Promise<UploaderAssets> {
    const [executable, licenses] = await Promise.all([
        fetchAsset(UPLOADER_ASSET_PATHS.executable),
        fetchAsset(UPLOADER_ASSET_PATHS.licenses),
    ]);
    return { executable, licenses };
}
