import { expect, type Page } from '@playwright/test';

import type { LocalNotification } from '@/services/reminders/notifier';
import type { ReminderSettings } from '@/services/reminders/reminderSettings';
import { buildSampleRecords } from '@/services/sample/sampleLibrary';
import type { EntitlementPreset } from '@dev/billing/presets';

import { importVolume } from './import';
import { buildEntitlementStores } from './plus';
import { openPreview, openTab, pressControl } from './preview';

/** Opens the Reminders screen on a library with notes and favorites. */
export async function openReminders(
    page: Page,
    preset: EntitlementPreset,
    settings: Partial<ReminderSettings> = {},
    permission = 'granted',
): Promise<void> {
    await openPreview(page, {
        records: buildSampleRecords(Date.now()),
        stores: {
            ...buildEntitlementStores(preset),
            reminders: settings,
            'development.notifier': { permission },
        },
    });
    await openTab(page, 'Settings');
    await pressControl(page, /^Reminders/);
}

/** Imports the sample eReader into an empty app, and waits for the offer on Home. */
export async function openReminderOffer(page: Page): Promise<void> {
    await openPreview(page);
    await pressControl(page, 'Import my highlights');
    await importVolume(page, 'Sample eReader');
    await pressControl(page, 'See today’s pick');
    await expect(page.getByText('One highlight, every morning?')).toBeVisible();
}

export function pickTime(page: Page, label: string, time: string): Promise<void> {
    return page.getByLabel(label, { exact: true }).fill(time);
}

/** The notifications that the fake notifier holds, each with its local `HH:mm`. */
export function listScheduled(page: Page): Promise<(LocalNotification & { time: string })[]> {
    return page.evaluate(() =>
        (JSON.parse(localStorage['linekept.development.notifier']).state.scheduled ?? []).map(
            (item: LocalNotification) => ({
                ...item,
                time: new Date(item.fireAt).toTimeString().slice(0, 5),
            }),
        ),
    );
}
