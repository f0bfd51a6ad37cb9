import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

import { createHasher } from '@/services/createHasher';

// Unlike digestStringAsync, digest is one synchronous native call, with no thread switch per note.
export const expoHasher = createHasher((bytes) => digest(CryptoDigestAlgorithm.SHA256, bytes));
