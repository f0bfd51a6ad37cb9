const DEVICE_SIZES = {
    Phone: [390, 844],
    'Small phone': [320, 640],
    'Tablet, portrait': [820, 1180],
    'Tablet, landscape': [1180, 820],
} as const;

/** The app runs in this window when the address has `?frame=off`. */
export function isFrameRequested(): boolean {
    return new URLSearchParams(location.search).get('frame') !== 'off';
}

/** Shows the app in an iframe, so that its window has a device's size. */
export function renderDeviceFrame(): void {
    const appUrl = new URL(location.href);
    appUrl.searchParams.set('frame', 'off');
    const iframe = document.createElement('iframe');
    Object.assign(iframe, { src: appUrl.href, title: 'Linekept', allow: 'clipboard-write' });

    const select = document.createElement('select');
    select.ariaLabel = 'Device';
    select.append(...Object.keys(DEVICE_SIZES).map((name) => new Option(name)));
    function resizeFrame() {
        const [width, height] = DEVICE_SIZES[select.value as keyof typeof DEVICE_SIZES];
        Object.assign(iframe, { width, height });
    }
    select.addEventListener('change', resizeFrame);
    resizeFrame();

    const frame = Object.assign(document.createElement('main'), { id: 'device-frame' });
    frame.append(select, iframe);
    document.body.replaceChildren(frame);
}
