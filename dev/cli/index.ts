import { createWriteStream, fstatSync } from 'node:fs';

import { formatError, runCommand } from './commands';

const { fd } = process.stdout;
// When it is a file, process.stdout ignores a short write, which would truncate the output silently.
const output = fstatSync(fd).isFile() ? createWriteStream('', { fd }) : process.stdout;

runCommand(process.argv.slice(2), output).catch((error: unknown) => {
    // EPIPE means that the consumer, such as `head`, has read enough.
    if ((error as NodeJS.ErrnoException).code === 'EPIPE') return;
    console.error(formatError(error));
    process.exitCode = 1;
});
