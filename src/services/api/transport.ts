import type { Unsubscribe } from '@/services/system';

import type { components } from './schema.generated';

export interface EventListeners {
    /** The account has changed on the server. Also called once after the connection opens. */
    onChange(): void;
    onClose(closeCode: number): void;
}

/** The connection to one server. */
export interface Transport {
    baseUrl: string;
    fetch(request: Request): Promise<Response>;
    /** No listener is called after the returned function has closed the connection. */
    openEvents(accessToken: string, listeners: EventListeners): Unsubscribe;
}

export function createHttpTransport(apiUrl: string): Transport {
    const baseUrl = apiUrl.replace(/\/$/, '');
    return {
        baseUrl,
        fetch: (request) => fetch(request),
        openEvents(token, { onChange, onClose }) {
            const message: components['schemas']['ClientMessage'] = { type: 'authenticate', token };
            const socket = new WebSocket(`${baseUrl.replace(/^http/, 'ws')}/events`);
            socket.onopen = () => socket.send(JSON.stringify(message));
            socket.onmessage = () => onChange();
            socket.onclose = ({ code }) => onClose(code);
            return () => {
                // Android ignores `close` during the handshake, and opens the connection anyway.
                socket.onopen = () => socket.close();
                socket.onmessage = null;
                socket.onclose = null;
                socket.close();
            };
        },
    };
}
