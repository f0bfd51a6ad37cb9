import { createHasher } from '@/services/createHasher';

export const webCryptoHasher = createHasher((bytes) => crypto.subtle.digest('SHA-256', bytes));
