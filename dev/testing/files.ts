import type { Files, PickedFile, SharedFile } from '@/services/files/files';

export function createPickedFile(content: string | Uint8Array, name = 'export.json'): PickedFile {
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    return {
        name,
        byteCount: bytes.length,
        readHeader: async (byteCount) => bytes.subarray(0, byteCount),
        // Android's File.text() keeps a byte order mark.
        readText: async () => new TextDecoder('utf-8', { ignoreBOM: true }).decode(bytes),
        deleteCopy() {},
    };
}

export async function joinChunks(chunks: AsyncIterable<string>): Promise<string> {
    let text = '';
    for await (const chunk of chunks) text += chunk;
    return text;
}

export interface FakeFiles extends Files {
    /** What pickFile resolves to; null is a cancelled picker. */
    pickedFile: PickedFile | null;
    /** `text` is set for a file that writeCacheFile wrote. */
    sharedFiles: (SharedFile & { text?: string })[];
    sharedTexts: string[];
}

export function createFakeFiles(): FakeFiles {
    const textByUri = new Map<string, string>();
    const files: FakeFiles = {
        pickedFile: null,
        sharedFiles: [],
        sharedTexts: [],
        pickFile: async () => files.pickedFile,
        async writeCacheFile(name, chunks) {
            const uri = `file:///cache/${name}`;
            textByUri.set(uri, await joinChunks(chunks));
            return uri;
        },
        deleteCacheFiles: () => textByUri.clear(),
        async shareFile(file) {
            files.sharedFiles.push({ ...file, text: textByUri.get(file.uri) });
        },
        async shareText(text) {
            files.sharedTexts.push(text);
        },
    };
    return files;
}
