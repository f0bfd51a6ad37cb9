import { existsSync, statSync } from 'node:fs';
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

import { withVolume } from './withVolume';

const EXPORT_FORMATS = ['json', 'markdown'] as const;

const USAGE = `Usage: npm run -s cli -- COMMAND

  import DATABASE_PATH VOLUME_DIRECTORY|EXPORT_FILE
  export DATABASE_PATH ${EXPORT_FORMATS.join('|')}
  search DATABASE_PATH ${SEARCH_SCOPES.join('|')} QUERY
  convert VOLUME_DIRECTORY`;

const WRITE_FAILURE_PATTERN = /EFBIG|EDQUOT|disk I\/O error/;
const DATABASE_PATH_FAILURE_PATTERN =
    /unable to open database file|file is not a database|database is locked|readonly database/;

class UsageError extends Error {}

const { t } = createI18n('en');

/** Writes the command's result to `output`, and ends it. */
export async function runCommand(
    commandArguments: readonly string[],
    output: NodeJS.WritableStream,
): Promise<void> {
    const [command, path = '', option = '', query = ''] = commandArguments;
    const argumentCount = commandArguments.length - 1;
    const format = EXPORT_FORMATS.find((name) => name === option);
    const scope = SEARCH_SCOPES.find((name) => name === option);
    const writeChunks = (chunks: Iterable<string> | AsyncIterable<string>) =>
        pipeline(chunks, output);
    const writeJson = (value: unknown) => writeChunks([`${JSON.stringify(value, null, 2)}\n`]);

    if (command === 'import' && argumentCount === 2) {
        const sourcePath = requirePath(option);
        await withServices(path, async (services) =>
            writeJson(await importPath(services, sourcePath)),
        );
    } else if (command === 'export' && argumentCount === 2 && format) {
        await withServices(requirePath(path), (services) =>
            writeChunks(writeLibraryExport(services, { format, scope: { kind: 'all' }, t })),
        );
    } else if (command === 'search' && argumentCount === 3 && scope) {
        await withServices(requirePath(path), async ({ library }) => {
            const page = await library.search.searchNotes({ text: query, scope }, null);
            await writeJson(page.items);
        });
    } else if (command === 'convert' && argumentCount === 1) {
        if (!statSync(requirePath(path)).isDirectory()) throw new ImportError('wrongDirectory');
        await withVolume(path, (volume) =>
            writeChunks(convertVolume(volume, { hasher: nodeHasher, clock: systemClock })),
        );
    } else {
        throw new UsageError(USAGE);
    }
}

/** Returns the app's message for a refusal, and a stack trace only for an unexpected error. */
export function formatError(error: unknown): string {
    if (error instanceof UsageError) return error.message;
    // The importer reports every failure to copy the database as a disconnection.
    const cause = error instanceof ImportError ? error.cause : error;
    const { message = '', stack } = (cause ?? {}) as Partial<Error>;
    if (WRITE_FAILURE_PATTERN.test(message)) {
        return `A file could not be written: ${message}\nCheck the file size limit (ulimit -f), the disk quota and the disk.`;
    }
    const { kind } = toImportFailure(error);
    if (kind !== 'unexpected') {
        return `${t(`import.failure.${kind}.title`)}\n${t(`import.failure.${kind}.message`)}`;
    }
    if (DATABASE_PATH_FAILURE_PATTERN.test(message)) return `Cannot use DATABASE_PATH: ${message}`;
    return stack ?? String(error);
}

function requirePath(path: string): string {
    if (!existsSync(path)) throw new UsageError(`No such file or directory: ${path}`);
    return path;
}

async function importPath(services: ImportServices, sourcePath: string) {
    return statSync(sourcePath).isDirectory()
        ? withVolume(sourcePath, (volume) => importFromEReader(services, volume))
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
