import { LOOPBACK_ADDRESS } from '../backend/settings';

function readPort(name: string, defaultPort: number): number {
    const port = Number(process.env[name] || defaultPort);
    if (!Number.isInteger(port) || port < 1 || port > 65_535) {
        console.error(`${name} must be a port number from 1 to 65535.`);
        process.exit(1);
    }
    return port;
}

export const ports = {
    app: readPort('DEV_APP_PORT', 8081),
    web: readPort('DEV_WEB_PORT', 5173),
    api: readPort('DEV_API_PORT', 8470),
    issuer: readPort('DEV_ISSUER_PORT', 8471),
    inbox: readPort('DEV_INBOX_PORT', 8472),
};

/** With DEV_LAN_ADDRESS, anyone on the network can use the test logins. */
export const backendHost = process.env.DEV_LAN_ADDRESS || LOOPBACK_ADDRESS;

export const urls = {
    app: `http://localhost:${ports.app}`,
    web: `http://localhost:${ports.web}`,
    api: `http://${backendHost}:${ports.api}`,
    issuer: `http://${backendHost}:${ports.issuer}`,
};
