export interface Tokens {
    accessToken: string;
    /** Null when the provider issued none, or did not rotate the one in use. */
    refreshToken: string | null;
}

/** An OpenID Connect provider. A method rejects when the provider cannot be reached. */
export interface IdentityProvider {
    /** Shows the provider's sign-in page. Resolves to null when the user closes it. */
    requestAuthorization(): Promise<Tokens | null>;
    /** Resolves to null when `refreshToken` has expired or was revoked. */
    refreshTokens(refreshToken: string): Promise<Tokens | null>;
    revokeToken(refreshToken: string): Promise<void>;
}

export interface CloudSettings {
    apiUrl: string;
    issuer: string;
    clientId: string;
    /** Separated by spaces. */
    scopes: string;
    audience?: string;
}
