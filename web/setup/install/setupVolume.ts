import {
    createDirectoryFromHandle,
    createDirectoryFromPaths,
    mapFilesByPath,
    type BrowserDirectory,
} from '../../export/browserDirectory';

export interface VolumeWriter {
    /** Creates the parent directories, and resolves to the file as it is read back. */
    writeFile(path: string, bytes: Uint8Array): Promise<Blob>;
    renameFile(path: string, newPath: string): Promise<void>;
    /** Removes a file or a whole directory. A missing `path` is not an error. */
    removeEntry(path: string): Promise<void>;
}

export interface SetupVolume {
    directory: BrowserDirectory;
    /** Null for a volume from a file input. The page then offers a ZIP file. */
    writer: VolumeWriter | null;
}

export function createVolumeFromHandle(rootHandle: FileSystemDirectoryHandle): SetupVolume {
    async function openParent(path: string, options?: FileSystemGetDirectoryOptions) {
        const nameIndex = path.lastIndexOf('/') + 1;
        let parent = rootHandle;
        for (const directoryName of path.split('/').slice(0, -1)) {
            parent = await parent.getDirectoryHandle(directoryName, options);
        }
        return { parent, name: path.slice(nameIndex) };
    }

    const writer: VolumeWriter = {
        async writeFile(path, bytes) {
            const { parent, name } = await openParent(path, { create: true });
            const fileHandle = await parent.getFileHandle(name, { create: true });
            // pipeTo closes the stream, or aborts it on failure, which removes Chromium's swap file.
            await new Blob([bytes.slice()]).stream().pipeTo(await fileHandle.createWritable());
            return fileHandle.getFile();
        },
        async renameFile(path, newPath) {
            const source = await openParent(path);
            const target = await openParent(newPath);
            await (await source.parent.getFileHandle(source.name)).move(target.parent, target.name);
        },
        async removeEntry(path) {
            try {
                const { parent, name } = await openParent(path);
                await parent.removeEntry(name, { recursive: true });
            } catch (error) {
                if (!(error instanceof DOMException && error.name === 'NotFoundError')) throw error;
                // An unplugged volume also reports NotFoundError, and then lacks .kobo as well.
                await rootHandle.getDirectoryHandle('.kobo');
            }
        },
    };
    return { directory: createDirectoryFromHandle(rootHandle), writer };
}

/** For the files of an `<input webkitdirectory>`. */
export function createVolumeFromFiles(files: readonly File[]): SetupVolume {
    return { directory: createDirectoryFromPaths(mapFilesByPath(files)), writer: null };
}
