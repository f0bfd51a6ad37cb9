import { formatError, runCommand } from './commands';

runCommand(process.argv.slice(2), process.stdout).catch((error: unknown) => {
    // EPIPE means that the consumer, such as `head`, has read enough.
    if ((error as NodeJS.ErrnoException).code === 'EPIPE') return;
    console.error(formatError(error));
    process.exitCode = 1;
});
