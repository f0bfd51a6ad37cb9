import { hash } from 'node:crypto';

import type { Hasher } from '@/services/system';

export const nodeHasher: Hasher = {
    hashTexts: async (texts) => texts.map((text) => hash('sha256', text)),
    hashBytes: async (bytes) => hash('sha256', bytes),
};
