// Plain JavaScript in old syntax, so that any Node version can report that it is too old.
import { readFileSync } from 'fs';

const manifest = JSON.parse(readFileSync(new URL('../../package.json', import.meta.url), 'utf8'));
const requiredVersion = manifest.engines.node.replace('>=', '');

if (process.versions.node.localeCompare(requiredVersion, 'en', { numeric: true }) < 0) {
    console.error(
        `Linekept needs Node ${requiredVersion} or later; this is ${process.versions.node}.`,
    );
    process.exit(1);
}

import('tsx').then(() => import('./startProcesses.ts'));
