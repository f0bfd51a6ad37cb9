/// <reference lib="dom.asynciterable" />
/// <reference lib="dom.iterable" />

interface ImportMeta {
    readonly env: { readonly EXPO_PUBLIC_API_URL?: string; readonly DEV: boolean };
}

declare module '*?worker&url' {
    const url: string;
    export default url;
}

declare module '*?url&inline' {
    const dataUrl: string;
    export default dataUrl;
}

// File System Access API members that TypeScript's DOM library lacks.
interface Window {
    showDirectoryPicker(options?: {
        id?: string;
        mode?: 'read' | 'readwrite';
    }): Promise<FileSystemDirectoryHandle>;
}

interface FileSystemFileHandle {
    move(directory: FileSystemDirectoryHandle, name: string): Promise<void>;
}

interface DataTransferItem {
    getAsFileSystemHandle(): Promise<FileSystemHandle | null>;
}
