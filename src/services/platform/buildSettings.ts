import type { CloudSettings } from '@/services/account/identityProvider';

const DEFAULT_SCOPES = 'openid email offline_access';

/** Returns null in a build without a server. Expo inlines each `process.env` access. */
export function readCloudSettings(): CloudSettings | null {
    const apiUrl = process.env.EXPO_PUBLIC_API_URL;
    const issuer = process.env.EXPO_PUBLIC_OIDC_ISSUER;
    const clientId = process.env.EXPO_PUBLIC_OIDC_CLIENT_ID;
    if (!apiUrl || !issuer || !clientId) return null;
    return {
        apiUrl,
        issuer,
        clientId,
        scopes: process.env.EXPO_PUBLIC_OIDC_SCOPES || DEFAULT_SCOPES,
        audience: process.env.EXPO_PUBLIC_OIDC_AUDIENCE || undefined,
    };
}
