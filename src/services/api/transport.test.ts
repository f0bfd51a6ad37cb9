import { createHttpTransport } from './transport';

function openEvents() {
    const socket = { send: jest.fn(), close: jest.fn(), onopen: null as (() => void) | null };
    jest.spyOn(globalThis, 'WebSocket').mockReturnValue(socket as unknown as WebSocket);
    const listeners = { onChange: jest.fn(), onClose: jest.fn() };
    const closeEvents = createHttpTransport('https://api.test/').openEvents('token', listeners);
    return { socket, closeEvents };
}

afterEach(() => jest.restoreAllMocks());

it('authenticates the event connection when it opens', () => {
    const { socket } = openEvents();

    socket.onopen?.();

    expect(WebSocket).toHaveBeenCalledWith('wss://api.test/events');
    expect(socket.send.mock.calls).toEqual([['{"type":"authenticate","token":"token"}']]);
});

it('closes a connection that opens after it was closed, without sending the token', () => {
    const { socket, closeEvents } = openEvents();
    closeEvents();
    socket.close.mockClear();

    socket.onopen?.();

    expect(socket.send).not.toHaveBeenCalled();
    expect(socket.close).toHaveBeenCalledTimes(1);
});
