export interface PolicyOptions {
    /** The origin of the API, for the one page that calls it. */
    apiOrigin?: string;
    /** True under the Vite development server, which reloads pages over a WebSocket. */
    isDevelopment: boolean;
}

/**
 * Without `apiOrigin`, the page can load its own code and fonts and send no request with a body,
 * not even to its own origin. The export worker reads SQLite's wasm file from a data: URL.
 */
export function buildContentSecurityPolicy({ apiOrigin, isDevelopment }: PolicyOptions): string {
    const sourcesByDirective = {
        'default-src': ["'none'"],
        'script-src': ["'self'", "'wasm-unsafe-eval'"],
        'worker-src': ["'self'", 'blob:'],
        'style-src': ["'self'", "'unsafe-inline'"],
        'font-src': ["'self'"],
        'img-src': ['blob:', 'data:'],
        'connect-src': [
            ...(apiOrigin ? ["'self'", apiOrigin] : ['data:']),
            ...(isDevelopment ? ['ws://localhost:*', 'ws://127.0.0.1:*'] : []),
        ],
        'base-uri': ["'none'"],
        'form-action': ["'none'"],
    };
    return Object.entries(sourcesByDirective)
        .map(([directive, sources]) => `${directive} ${sources.join(' ')}`)
        .join('; ');
}
