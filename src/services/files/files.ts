/** A file that the user chose, of any type and size. */
export interface PickedFile {
    name: string;
    byteCount: number;
    /** Reads the first `byteCount` bytes, or the whole file when it is shorter. */
    readHeader(byteCount: number): Promise<Uint8Array>;
    /** Decodes the whole file as UTF-8. */
    readText(): Promise<string>;
    /** Deletes the app's temporary copy. The user's own file is not touched. */
    deleteCopy(): void;
}

type SharedFileFormat = 'json' | 'markdown' | 'png';

export const MIME_TYPES: Record<SharedFileFormat, string> = {
    json: 'application/json',
    markdown: 'text/markdown',
    png: 'image/png',
};

export interface SharedFile {
    uri: string;
    /** With its extension. */
    name: string;
    format: SharedFileFormat;
}

/** The system's file picker and share sheet. Dismissing either one is not an error. */
export interface Files {
    /** Resolves to null when the user cancels. */
    pickFile(): Promise<PickedFile | null>;
    /** Writes `chunks` as UTF-8, one at a time, and resolves to the file's URI. */
    writeCacheFile(name: string, chunks: AsyncIterable<string>): Promise<string>;
    /** Deletes what `writeCacheFile` has written. */
    deleteCacheFiles(): void;
    shareFile(file: SharedFile): Promise<void>;
    shareText(text: string): Promise<void>;
}
