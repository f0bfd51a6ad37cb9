import type { EReaderPicker, EReaderVolume } from '@/services/kobo/eReaderVolume';

/** Returns each of `volumes` in turn, and then behaves as if the user cancelled. */
export function createFakeEReaderPicker(...volumes: EReaderVolume[]): EReaderPicker {
    return { pickVolume: async () => volumes.shift() ?? null };
}
