/** A read-only directory tree. Paths are joined by `/`, and the empty path is the root. */
export interface BrowserDirectory {
    listNames(directoryPath: string): Promise<string[]>;
    getFile(filePath: string): Promise<Blob>;
}

function splitPath(path: string): { parentPath: string; name: string } {
    const separatorIndex = path.lastIndexOf('/');
    return {
        parentPath: path.slice(0, Math.max(0, separatorIndex)),
        name: path.slice(separatorIndex + 1),
    };
}

/** For a directory from the native picker or a drop. */
export function createDirectoryFromHandle(rootHandle: FileSystemDirectoryHandle): BrowserDirectory {
    async function getDirectoryHandle(path: string): Promise<FileSystemDirectoryHandle> {
        if (path === '') return rootHandle;
        const { parentPath, name } = splitPath(path);
        return (await getDirectoryHandle(parentPath)).getDirectoryHandle(name);
    }

    return {
        listNames: async (directoryPath) =>
            Array.fromAsync((await getDirectoryHandle(directoryPath)).keys()),
        async getFile(filePath) {
            const { parentPath, name } = splitPath(filePath);
            const fileHandle = await (await getDirectoryHandle(parentPath)).getFileHandle(name);
            return fileHandle.getFile();
        },
    };
}

/** Maps the files of a directory input by their paths below the chosen directory. */
export function mapFilesByPath(files: Iterable<File>): Map<string, Blob> {
    return new Map(
        Array.from(files, (file) => [file.webkitRelativePath.replace(/^[^/]*\//, ''), file]),
    );
}

/** For the files from a file input. */
export function createDirectoryFromPaths(fileByPath: ReadonlyMap<string, Blob>): BrowserDirectory {
    const namesByDirectoryPath = new Map([['', new Set<string>()]]);
    for (const filePath of fileByPath.keys()) {
        for (let path = filePath; path !== '';) {
            const { parentPath, name } = splitPath(path);
            const names = namesByDirectoryPath.get(parentPath) ?? new Set();
            namesByDirectoryPath.set(parentPath, names.add(name));
            path = parentPath;
        }
    }

    return {
        async listNames(directoryPath) {
            const names = namesByDirectoryPath.get(directoryPath);
            if (!names) throw new Error(`no directory at directoryPath "${directoryPath}"`);
            return [...names];
        },
        async getFile(filePath) {
            const file = fileByPath.get(filePath);
            if (!file) throw new Error(`no file at filePath "${filePath}"`);
            return file;
        },
    };
}
