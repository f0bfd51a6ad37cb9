import { LOOPBACK_ADDRESS } from './settings';

export interface MailInbox {
    smtpUrl: string;
    inboxUrl: string;
}

/** Accepts any mail and shows it at `inboxUrl`, until the process exits. */
export async function startMailInbox(inboxPort: number, mailDirectory: string): Promise<MailInbox> {
    // maildev exports only an ES module, and this file is loaded as CommonJS.
    const { MailDev } = await import('maildev');
    const { smtp, api } = await new MailDev({
        ip: LOOPBACK_ADDRESS,
        smtp: 0,
        webIp: LOOPBACK_ADDRESS,
        web: inboxPort,
        mailDirectory,
        silent: true,
    }).start();
    return {
        smtpUrl: `smtp://${LOOPBACK_ADDRESS}:${smtp.getPort()}`,
        inboxUrl: `http://${LOOPBACK_ADDRESS}:${api?.getPort()}`,
    };
}
