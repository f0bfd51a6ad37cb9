import { createHash, randomBytes } from 'node:crypto';

import { OIDC_CLIENT } from './settings';

export interface Tokens {
    accessToken: string;
    refreshToken: string;
}

const { clientId, redirectUri, scopes } = OIDC_CLIENT;

/** Follows the provider's redirects as a browser would, and selects the login on its page. */
async function requestAuthorizationCode(authorizationUrl: URL, accountId: string): Promise<string> {
    const cookies = new Map<string, string>();
    let url = authorizationUrl;
    while (!url.href.startsWith(redirectUri)) {
        if (url.pathname.startsWith('/interaction/')) url.searchParams.set('sub', accountId);
        const headers = { cookie: [...cookies.values()].join('; ') };
        const response = await fetch(url, { headers, redirect: 'manual' });
        await response.arrayBuffer();
        for (const header of response.headers.getSetCookie()) {
            const cookie = header.replace(/;.*/, '');
            cookies.set(cookie.replace(/=.*/, ''), cookie);
        }
        const location = response.headers.get('location');
        if (!location) throw new Error(`no test login has the account id "${accountId}"`);
        url = new URL(location, url);
    }
    const code = url.searchParams.get('code');
    if (!code) throw new Error(`authorization failed: ${url.search}`);
    return code;
}

/** Runs the authorization code flow with PKCE against the development identity provider. */
export async function signIn(issuer: string, accountId: string): Promise<Tokens> {
    const codeVerifier = randomBytes(32).toString('base64url');
    const client = { client_id: clientId, redirect_uri: redirectUri };
    const query = new URLSearchParams({
        ...client,
        response_type: 'code',
        scope: scopes,
        prompt: 'consent',
        code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
        code_challenge_method: 'S256',
    });
    const code = await requestAuthorizationCode(new URL(`${issuer}/auth?${query}`), accountId);

    const grant = { grant_type: 'authorization_code', code, code_verifier: codeVerifier };
    const response = await fetch(`${issuer}/token`, {
        method: 'POST',
        body: new URLSearchParams({ ...client, ...grant }),
    });
    if (!response.ok) throw new Error(`token request failed: ${await response.text()}`);
    const body: { access_token: string; refresh_token: string } = await response.json();
    return { accessToken: body.access_token, refreshToken: body.refresh_token };
}
