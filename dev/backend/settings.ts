import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');

/** An export file with five favorites, for the server's `import-wireless-favorites`. */
export const WIRELESS_FAVORITES_PATH = path.join(__dirname, 'wirelessFavorites.json');

/** The client that the development identity provider knows. */
export const OIDC_CLIENT = {
    clientId: 'linekept',
    scopes: 'openid email offline_access',
    audience: 'https://api.linekept.test',
    redirectUri: 'linekept://sign-in',
};

/** Read by both the local S3 server and the Linekept server. */
export const S3_ENVIRONMENT = {
    S3_BUCKET: 'linekept',
    S3_ACCESS_KEY_ID: 'development',
    S3_SECRET_ACCESS_KEY: 'development',
};

export const LOOPBACK_ADDRESS = '127.0.0.1';

/** The developer's own MySQL; by default a local root login without a password. */
export function getDatabaseUrl(): string {
    return process.env.DATABASE_URL || `mysql://root@${LOOPBACK_ADDRESS}:3306/linekept`;
}
