import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { globSync, openSync } from 'node:fs';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';

import { createKoboFixture } from '@dev/kobo/koboFixture';
import { getDatabasePath } from '@dev/kobo/writeKoboVolume';
import { createTemporaryDirectory, createTestVolume } from '@dev/testing/eReader';

const POLL_INTERVAL_MS = 20;

let volumeDirectory: string;
let temporaryDirectory: string;

beforeEach(async () => {
    const fixture = createKoboFixture();
    fixture.addBook({ title: 'Tides' }).addBookmark('wave '.repeat(100_000));
    volumeDirectory = (await createTestVolume(fixture)).rootDirectory;
    temporaryDirectory = createTemporaryDirectory();
});

/** Runs the CLI with its output in a file. `blockLimit` is the argument of `ulimit -f`. */
function startCli(commandArguments: string[], blockLimit = 'unlimited') {
    const command = [process.execPath, '--import', 'tsx', join(__dirname, 'index.ts')];
    const script = `ulimit -f ${blockLimit}; exec "$@"`;
    const child = spawn('sh', ['-c', script, 'sh', ...command, ...commandArguments], {
        env: { ...process.env, TMPDIR: temporaryDirectory, TSX_DISABLE_CACHE: '1' },
        stdio: ['ignore', openSync(join(temporaryDirectory, 'output'), 'w'), 'pipe'],
    });
    const result = Promise.all([once(child, 'exit'), text(child.stderr!)]).then(
        ([[exitCode, signal], errorOutput]) => ({ exitCode, signal, errorOutput }),
    );
    return { child, result };
}

const listDatabaseCopies = () => globSync('**/*.sqlite', { cwd: temporaryDirectory });

it.each(['SIGINT', 'SIGTERM'] as const)(
    'deletes its copy of the database on %s',
    async (signal) => {
        // Copying a FIFO blocks, which holds the CLI after it has copied the main file.
        execFileSync('mkfifo', [`${getDatabasePath(volumeDirectory)}-wal`]);
        const { child, result } = startCli(['convert', volumeDirectory]);
        while (listDatabaseCopies().length === 0 && child.exitCode === null) {
            await setTimeout(POLL_INTERVAL_MS);
        }

        child.kill(signal);

        expect(await result).toMatchObject({ signal });
        expect(listDatabaseCopies()).toEqual([]);
    },
);

describe('above the file size limit', () => {
    const expectedResult = {
        exitCode: 1,
        errorOutput: expect.stringMatching(/A file could not be written: .*\nCheck .*\n$/),
    };

    it('explains that it cannot copy the database', async () => {
        const { result } = startCli(['convert', volumeDirectory], '4');

        expect(await result).toMatchObject(expectedResult);
    });

    it('explains that it cannot write the library', async () => {
        const databasePath = join(temporaryDirectory, 'library.db');

        const { result } = startCli(['import', databasePath, volumeDirectory], '4');

        expect(await result).toMatchObject(expectedResult);
    });

    it('fails when the last write of its output is cut short', async () => {
        const databasePath = join(temporaryDirectory, 'library.db');
        await startCli(['import', databasePath, volumeDirectory]).result;

        const { result } = startCli(['search', databasePath, 'title', 'tides'], '200');

        expect(await result).toMatchObject(expectedResult);
    });
});
