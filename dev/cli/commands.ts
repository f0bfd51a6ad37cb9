import { existsSync, statSync } from 'node:fs';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { createI18n } from '@/i18n';
import { openLibrary } from '@/services/database/library';
import { convertVolume } from '@/services/exportFile/convertVolume';
import { importExportFile } from '@/services/exportFile/importExportFile';
import { writeLibraryExport } from '@/services/exportFile/writeLibraryExport';
import { ImportError, toImportFailure } from '@/services/import/importError';
import { importFromEReader } from '@/services/import/importFromEReader';
import type { ImportServices } from '@/services/import/runImport';
import { systemClock } from '@/services/system';
import { SEARCH_SCOPES } from '@/types/query';
import { createNodeCoverStore } from '@dev/node/nodeCoverStore';
import { openNodeDatabase } from '@dev/node/nodeDatabase';
import { nodeHasher } from '@dev/node/nodeHasher';
import { openNodePickedFile } from '@dev/node/nodePickedFile';
import { createNodeVolume } from '@dev/node/nodeVolume';

const EXPORT_FORMATS = ['json', 'markdown'] as const;

const USAGE = `Usage: npm run -s cli -- COMMAND

  import DATABASE_PATH VOLUME_DIRECTORY|EXPORT_FILE
  export DATABASE_PATH ${EXPORT_FORMATS.join('|')}
  search DATABASE_PATH ${SEARCH_SCOPES.join('|')} QUERY
  convert VOLUME_DIRECTORY`;

class UsageError extends Error {}

const { t } = createI18n('en');

/** Writes the command's result to `output`. */
export async function runCommand(
    commandArguments: readonly string[],
    output: NodeJS.WritableStream,
): Promise<void> {
    const [command, path = '', option = '', query = ''] = commandArguments;
    const argumentCount = commandArguments.length - 1;
    const format = EXPORT_FORMATS.find((name) => name === option);
    const scope = SEARCH_SCOPES.find((name) => name === option);
    const write = (chunks: Iterable<string> | AsyncIterable<string>) =>
        pipeline(Readable.from(chunks), output, { end: false });
    const writeJson = (value: unknown) => write([`${JSON.stringify(value, null, 2)}\n`]);

    if (command === 'import' && argumentCount === 2) {
        const sourcePath = requirePath(option);
        await withServices(path, async (services) =>
            writeJson(await importPath(services, sourcePath)),
        );
    } else if (command === 'export' && argumentCount === 2 && format) {
        await withServices(requirePath(path), (services) =>
            write(writeLibraryExport(services, { format, scope: { kind: 'all' }, t })),
        );
    } else if (command === 'search' && argumentCount === 3 && scope) {
        await withServices(requirePath(path), async ({ library }) => {
            const page = await library.search.searchNotes({ text: query, scope }, null);
            await writeJson(page.items);
        });
    } else if (command === 'convert' && argumentCount === 1) {
        if (!statSync(requirePath(path)).isDirectory()) throw new ImportError('wrongDirectory');
        const volume = createNodeVolume(path);
        await write(convertVolume(volume, { hasher: nodeHasher, clock: systemClock }));
    } else {
        throw new UsageError(USAGE);
    }
}

/** Returns the app's message for a refusal, and the error's own text otherwise. */
export function formatError(error: unknown): string {
    if (error instanceof UsageError) return error.message;
    const { kind } = toImportFailure(error);
    if (kind === 'unexpected') return (error instanceof Error && error.stack) || String(error);
    return `${t(`import.failure.${kind}.title`)}\n${t(`import.failure.${kind}.message`)}`;
}

function requirePath(path: string): string {
    if (!existsSync(path)) throw new UsageError(`No such file or directory: ${path}`);
    return path;
}

async function importPath(services: ImportServices, sourcePath: string) {
    return statSync(sourcePath).isDirectory()
        ? importFromEReader(services, createNodeVolume(sourcePath))
        : importExportFile(services, await openNodePickedFile(sourcePath));
}

async function withServices(
    databasePath: string,
    operation: (services: ImportServices) => Promise<void>,
): Promise<void> {
    const connection = openNodeDatabase(databasePath);
    try {
        const clock = systemClock;
        await operation({
            library: await openLibrary({ id: 'cli', connection, clock, isReadOnly: false }),
            coverStore: createNodeCoverStore(`${databasePath}-covers`),
            hasher: nodeHasher,
            clock,
        });
    } finally {
        await connection.close();
    }
}
