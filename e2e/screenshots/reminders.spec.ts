import { test } from '@playwright/test';

import { buildSampleRecords } from '@/services/sample/sampleLibrary';
import { hardContentRecords } from '@dev/testing/hardContent';
import { buildSettings, buildSlot } from '@dev/testing/reminders';

import { buildEntitlementStores } from '../support/plus';
import { openPreview, openTab, pressControl } from '../support/preview';
import { openReminderOffer, openReminders, pickTime } from '../support/reminders';
import { captureScreen } from '../support/screenshots';

const settings = buildSettings(
    [buildSlot('08:00'), buildSlot('12:00-14:00', 'favorites')],
    '22:00-07:00',
);

test('reminders of a subscriber', async ({ page }) => {
    await openReminders(page, 'subscriber', settings);
    await captureScreen(page, 'reminders');
    await pressControl(page, /At a random time/);
    await captureScreen(page, 'reminders-edit-window');
    await pickTime(page, 'Until', '12:00');
    await captureScreen(page, 'reminders-edit-error');
    await pressControl(page, 'Close');
    await pressControl(page, /^From – until/);
    await captureScreen(page, 'reminders-quiet-hours');
});

test('reminders of a free user', async ({ page }) => {
    await openReminders(page, 'free');
    await captureScreen(page, 'reminders-empty');
    await pressControl(page, 'Add a reminder');
    await captureScreen(page, 'reminders-add-free');
    await pressControl(page, 'Save');
    await captureScreen(page, 'reminders-free');
});

test('reminders during a lapse', async ({ page }) => {
    await openReminders(page, 'lapsed', settings);
    await captureScreen(page, 'reminders-lapsed');
});

test('reminders without the permission', async ({ page }) => {
    const slots = [...settings.slots, buildSlot('23:00-01:00', 'review')];
    await openReminders(page, 'subscriber', { slots }, 'denied');
    await captureScreen(page, 'reminders-denied');
});

test('reminders without exact alarms', async ({ page }) => {
    await openReminders(page, 'subscriber', settings, 'inexact');
    await captureScreen(page, 'reminders-inexact');
});

test('the offer after the first import', async ({ page }) => {
    await openReminderOffer(page);
    await pressControl(page, 'Add the widget');
    await captureScreen(page, 'widgets-from-offer');
    await pressControl(page, 'Back');
    await captureScreen(page, 'reminders-offer');
});

test('widget help', async ({ page }) => {
    const { books, notes } = buildSampleRecords(Date.now());
    await openPreview(page);
    await openTab(page, 'Settings');
    await pressControl(page, 'Widgets');
    await captureScreen(page, 'widgets-empty');
    await page.evaluate((seed) => window.linekept.seedLibrary(seed), {
        books,
        notes: notes.filter((note) => note.highlight && note.annotation).slice(0, 1),
    });
    for (const size of ['Small', 'Medium', 'Large', 'Lock Screen']) {
        await pressControl(page, size, 'radio');
        await captureScreen(page, `widgets-${size.toLowerCase().replace(' ', '-')}`);
    }
});

test('widget help with hard content', async ({ page }) => {
    const { books, notes } = hardContentRecords;
    const stores = buildEntitlementStores('subscriber');
    await openPreview(page, { records: { books, notes: notes.slice(0, 1) }, stores });
    await openTab(page, 'Settings');
    await pressControl(page, 'Widgets');
    await pressControl(page, 'Large', 'radio');
    await captureScreen(page, 'widgets-hard');
});
