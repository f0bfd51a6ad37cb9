import type { CoverStore } from '@/services/covers/coverStore';
import type { Library } from '@/services/database/library';
import type { SqlConnection } from '@/services/database/sqlDatabase';
import type { Files } from '@/services/files/files';
import type { IncomingLinks } from '@/services/links/links';
import type { Clock, Hasher, RandomSource } from '@/services/system';

/** Everything outside the app. An entry point builds it once and hands it to `App`. */
export interface AppServices {
    clock: Clock;
    random: RandomSource;
    hasher: Hasher;
    /** Opens My Library on the first call, and resolves to the same instance afterwards. */
    getLibrary: () => Promise<Library>;
    openMemoryConnection: () => Promise<SqlConnection>;
    coverStore: CoverStore;
    files: Files;
    links: IncomingLinks;
}
