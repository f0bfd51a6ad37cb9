import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { MIME_TYPES, type Files, type PickedFile } from '@/services/files/files';

function toPickedFile(name: string, file: File): PickedFile {
    return {
        name,
        byteCount: file.size,
        async readHeader(byteCount) {
            const handle = file.open(FileMode.ReadOnly);
            try {
                return await handle.readBytes(Math.min(byteCount, file.size));
            } finally {
                handle.close();
            }
        },
        readText: () => file.text(),
        deleteCopy() {
            if (file.exists) file.delete();
        },
    };
}

const getExportDirectory = () => new Directory(Paths.cache, 'exports');

function deleteCacheFiles(): void {
    const directory = getExportDirectory();
    if (directory.exists) directory.delete();
}

export const expoFiles: Files = {
    async pickFile() {
        // No type filter: mail and chat apps often label a .json file application/octet-stream,
        // which the picker would then disable.
        const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
        const asset = result.assets?.[0];
        return asset ? toPickedFile(asset.name, new File(asset.uri)) : null;
    },

    async writeCacheFile(name, chunks) {
        // On Android the receiving app can read a file after shareAsync resolves, so each file is
        // kept until the next write.
        deleteCacheFiles();
        const directory = getExportDirectory();
        directory.create();

        const file = new File(directory, name);
        file.create();
        try {
            for await (const chunk of chunks) await file.write(chunk, { append: true });
        } catch (error) {
            // The partial file may be what filled the storage.
            if (file.exists) file.delete();
            throw error;
        }
        return file.uri;
    },

    deleteCacheFiles,

    async shareFile({ uri, name, format }) {
        await shareAsync(uri, { mimeType: MIME_TYPES[format], dialogTitle: name });
    },

    async shareText(text) {
        await Share.share({ message: text });
    },
};
