import { runInThisContext } from 'node:vm';

// Jest gives each test file a copy of `process.env`, and only the original controls `Date`.
const { env } = runInThisContext('process') as NodeJS.Process;
const initialTimeZone = env.TZ;

/** Changes the local time zone until the end of the current test. */
export function setTimeZone(timeZone: string): void {
    env.TZ = timeZone;
}

afterEach(() => {
    if (initialTimeZone === undefined) delete env.TZ;
    else env.TZ = initialTimeZone;
});
