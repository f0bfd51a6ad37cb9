import type { Files, PickedFile } from '@/services/files/files';

function toPickedFile(file: File): PickedFile {
    return {
        name: file.name,
        byteCount: file.size,
        readHeader: async (byteCount) =>
            new Uint8Array(await file.slice(0, byteCount).arrayBuffer()),
        readText: () => file.text(),
        deleteCopy() {},
    };
}

function downloadFile(uri: string, name: string): void {
    const link = document.createElement('a');
    link.href = uri;
    link.download = name;
    link.click();
}

/** A file input stands in for the picker, and a download for the share sheet. */
export const browserFiles: Files = {
    pickFile: () =>
        new Promise((resolve) => {
            const input = document.createElement('input');
            input.type = 'file';
            input.onchange = () => {
                const file = input.files?.[0];
                resolve(file ? toPickedFile(file) : null);
            };
            input.oncancel = () => resolve(null);
            input.click();
        }),

    async writeCacheFile(_name, chunks) {
        const parts: string[] = [];
        for await (const chunk of chunks) parts.push(chunk);
        return URL.createObjectURL(new Blob(parts));
    },

    // A blob is released with the page.
    deleteCacheFiles() {},

    async shareFile({ uri, name }) {
        downloadFile(uri, name);
    },

    async shareText(text) {
        downloadFile(URL.createObjectURL(new Blob([text])), 'Shared text.txt');
    },
};
