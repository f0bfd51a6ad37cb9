import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

import { REPOSITORY_DIRECTORY } from './settings';

export type RustProgram = 'linekept-server' | 'examples/local_s3' | 'examples/drop_database';

export type Environment = Record<string, string>;

export interface RunningProgram {
    /** The address that the program printed once it was listening. */
    address: string;
    stopProgram(signal: NodeJS.Signals): Promise<void>;
}

const SERVER_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'server');

function getProgramPath(program: RustProgram): string {
    const debugDirectory = path.join(process.env.CARGO_TARGET_DIR || 'target', 'debug');
    const directory = process.env.SERVER_BUILD_DIRECTORY || debugDirectory;
    return path.resolve(SERVER_DIRECTORY, directory, program);
}

/** Does nothing when SERVER_BUILD_DIRECTORY names an existing build. */
export async function buildRustPrograms({ isQuiet }: { isQuiet: boolean }): Promise<void> {
    if (process.env.SERVER_BUILD_DIRECTORY) return;
    // One command, because separate ones select different features and compile dependencies twice.
    const cargoArguments = ['build', '--bins', '--examples', ...(isQuiet ? ['--quiet'] : [])];
    const cargo = spawn('cargo', cargoArguments, { cwd: SERVER_DIRECTORY, stdio: 'inherit' });
    const [exitCode] = await once(cargo, 'close').catch((cause: unknown) => {
        throw new Error('cannot run cargo; install Rust 1.95 or later', { cause });
    });
    if (exitCode !== 0) throw new Error('cargo build failed in server/');
}

/** Resolves with stdout, or rejects with an error that includes stderr. */
export async function runRustProgram(
    program: RustProgram,
    programArguments: string[],
    environment: Environment,
): Promise<string> {
    const env = { ...process.env, ...environment };
    return (await promisify(execFile)(getProgramPath(program), programArguments, { env })).stdout;
}

/** Resolves when the program logs `listening address=HOST:PORT`; rejects if it exits first. */
export async function startRustProgram(
    program: RustProgram,
    programArguments: string[],
    environment: Environment,
    logLine: (line: string) => void,
): Promise<RunningProgram> {
    const env = { ...process.env, ...environment };
    const child = spawn(getProgramPath(program), programArguments, { env });
    const closed = once(child, 'close');
    let errorOutput = '';
    child.stderr.on('data', (chunk) => (errorOutput += chunk));
    const address = await new Promise<string>((resolve, reject) => {
        createInterface(child.stdout).on('line', (line) => {
            logLine(line);
            const match = line.match(/listening address=(\S+)/);
            if (match?.[1]) resolve(match[1]);
        });
        closed.then(() => reject(new Error(`${program}: ${errorOutput.trim()}`)), reject);
    });
    child.stderr.removeAllListeners('data').pipe(process.stderr);
    return {
        address,
        async stopProgram(signal) {
            child.kill(signal);
            await closed;
        },
    };
}
