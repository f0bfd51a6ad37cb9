/**
 * `undetermined`: the system can still show its prompt. `denied`: only system settings can allow
 * notifications. `inexact`: notifications are allowed, but Android may deliver them late.
 */
export type NotificationPermission = 'undetermined' | 'denied' | 'inexact' | 'granted';

export interface LocalNotification {
    /** Unique to one occurrence of one slot. */
    id: string;
    fireAt: number;
    title: string;
    body: string;
    /** Arrives through `IncomingLinks` when the user taps the notification. */
    url: string;
}

export interface Notifier {
    getPermission(): Promise<NotificationPermission>;
    requestPermission(): Promise<NotificationPermission>;
    /** Opens the system screen that resolves a `denied` or `inexact` permission. */
    openSettings(): Promise<void>;
    schedule(items: readonly LocalNotification[]): Promise<void>;
    cancelAll(): Promise<void>;
}

export function canNotify(permission: NotificationPermission): boolean {
    return permission === 'granted' || permission === 'inexact';
}
