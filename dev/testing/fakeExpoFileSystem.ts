/** The part of expo-file-system that the app uses, over node:fs. */
import * as fs from 'node:fs';
import { basename, join } from 'node:path';

type PathPart = string | Entry;

class Entry {
    uri: string;
    name: string;

    constructor(...parts: PathPart[]) {
        this.uri = Paths.join(...parts);
        this.name = basename(this.uri);
    }

    get exists(): boolean {
        return fs.existsSync(this.uri);
    }

    delete(): void {
        fs.rmSync(this.uri, { recursive: true });
    }
}

export const FileMode = { ReadOnly: 'r' };

export class File extends Entry {
    /** 0 on failure, as on both platforms. */
    get size(): number {
        return this.exists ? fs.statSync(this.uri).size : 0;
    }

    async bytes(): Promise<Uint8Array> {
        return Uint8Array.from(fs.readFileSync(this.uri));
    }

    async text(): Promise<string> {
        return fs.readFileSync(this.uri, 'utf8');
    }

    open() {
        return {
            readBytes: async (length: number) => (await this.bytes()).slice(0, length),
            close() {},
        };
    }

    create(): void {
        fs.writeFileSync(this.uri, '', { flag: 'wx' });
    }

    async write(content: Uint8Array | string, { append = false } = {}): Promise<void> {
        fs.writeFileSync(this.uri, content, { flag: append ? 'a' : 'w' });
    }

    async copy(destination: File): Promise<void> {
        fs.copyFileSync(this.uri, destination.uri, fs.constants.COPYFILE_EXCL);
    }

    async move(destination: File): Promise<void> {
        fs.renameSync(this.uri, destination.uri);
    }
}

export class Directory extends Entry {
    static pickDirectoryAsync: () => Promise<Directory>;

    create({ intermediates = false, idempotent = false } = {}): void {
        if (!(idempotent && this.exists)) fs.mkdirSync(this.uri, { recursive: intermediates });
    }

    list(): (File | Directory)[] {
        return fs
            .readdirSync(this.uri, { withFileTypes: true })
            .map((entry) => new (entry.isDirectory() ? Directory : File)(this, entry.name));
    }
}

/** The root of a volume as Android's Storage Access Framework presents it. */
export class AndroidVolumeRoot extends Directory {
    override list(): (File | Directory)[] {
        const entries = this.exists ? super.list() : [];
        return entries.map((entry) => Object.assign(entry, { name: `1A2B-3C4D:${entry.name}` }));
    }
}

/** A test sets `cache` and `document` to temporary directories. */
export const Paths = {
    cache: '',
    document: '',
    availableDiskSpace: Infinity,
    join: (...parts: PathPart[]): string =>
        join(...parts.map((part) => (typeof part === 'string' ? part : part.uri))),
};
