import { existsSync } from 'node:fs';
import path from 'node:path';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];
const MACOS_PATHS = ['Chromium', 'Google Chrome'].map(
    (name) => `/Applications/${name}.app/Contents/MacOS/${name}`,
);

/** Returns CHROMIUM_PATH, or else the first Chromium or Chrome that is installed. */
export function findChromium(): string {
    const searchPath: string = process.env.PATH ?? '';
    const commandPaths = searchPath
        .split(path.delimiter)
        .flatMap((directory) => COMMAND_NAMES.map((name) => path.join(directory, name)));
    const executablePath =
        process.env.CHROMIUM_PATH ?? [...commandPaths, ...MACOS_PATHS].find(existsSync);
    if (!executablePath) throw new Error('Chromium is not on PATH. Set CHROMIUM_PATH.');
    return executablePath;
}
