import type { RandomSource } from '@/services/system';

/** Returns the same sequence for the same `seed`: an FNV-1a hash that seeds SplitMix32. */
export function createSeededRandom(seed: string): RandomSource {
    let state = 0x811c9dc5;
    for (let index = 0; index < seed.length; index += 1) {
        state = Math.imul(state ^ seed.charCodeAt(index), 0x01000193);
    }

    return () => {
        state = (state + 0x9e3779b9) | 0;
        let bits = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
        bits = Math.imul(bits ^ (bits >>> 15), 0x735a2d97);
        return ((bits ^ (bits >>> 15)) >>> 0) / 2 ** 32;
    };
}
