import { expect, type Page, test } from '@playwright/test';

import { buildSlot } from '@dev/testing/reminders';

import { buyPlus } from '../support/plus';
import { chooseInMenu, pressControl, reopenPreview } from '../support/preview';
import { listScheduled, openReminderOffer, openReminders, pickTime } from '../support/reminders';

const listTimes = async (page: Page) => (await listScheduled(page)).map(({ time }) => time);

test('a second reminder shows a free user the paywall, and continues after buying', async ({
    page,
}) => {
    await openReminders(page, 'free', { slots: [buildSlot('08:00')] });

    await pressControl(page, /^Add a reminder/);

    await expect(page.getByRole('button', { name: 'Restore purchase' })).toBeVisible();
    await buyPlus(page);
    await pressControl(page, 'Save');
    await expect(page.getByText('2 of 5 reminders')).toBeVisible();
});

test('a window of 21:00-23:00 with quiet hours fires before 22:00 or at 07:00', async ({
    page,
}) => {
    await openReminders(page, 'subscriber');
    await pressControl(page, 'Quiet hours', 'switch');
    await pressControl(page, 'Add a reminder');
    await pressControl(page, 'Random time', 'radio');
    await pickTime(page, 'From', '21:00');
    await pickTime(page, 'Until', '23:00');

    await pressControl(page, 'Save');

    await expect.poll(async () => (await listTimes(page)).length).toBeGreaterThanOrEqual(6);
    expect((await listTimes(page)).filter((time) => !/^(21:\d\d|07:00)$/.test(time))).toEqual([]);
});

test('reopening the app keeps a random time', async ({ page }) => {
    await openReminders(page, 'subscriber', { slots: [buildSlot('09:00-21:00')] });
    await expect(page.getByText(/^Next:/)).toBeVisible();
    // The second, because the first can fire during the test.
    const { id, fireAt } = (await listScheduled(page))[1]!;
    // The fake notifier is persisted, and would hold the reminder without a new plan.
    await page.addInitScript(() => {
        const state = { permission: 'granted', scheduled: [] };
        localStorage['linekept.development.notifier'] = JSON.stringify({ state, version: 1 });
    });

    await reopenPreview(page);

    await expect
        .poll(() => listScheduled(page))
        .toContainEqual(expect.objectContaining({ id, fireAt }));
});

test('a reminder opens its note from a cold start', async ({ page }) => {
    await openReminders(page, 'free', { slots: [buildSlot('08:00')] });
    await expect(page.getByText(/^Next:/)).toBeVisible();
    const { url, body } = (await listScheduled(page))[0]!;
    await page.evaluate(() => window.linekept.saveLibrary());

    await page.goto(`/?frame=off&link=${encodeURIComponent(url)}`);

    await expect(page.getByRole('button', { name: 'Copy' })).toBeVisible();
    await expect(page.getByText(body.slice(0, 40)).filter({ visible: true })).toBeVisible();
});

test('the offer after the first import returns from the widget help and sets the reminder', async ({
    page,
}) => {
    await openReminderOffer(page);
    await pickTime(page, 'Remind me at', '07:30');
    await pressControl(page, 'Add the widget');
    await expect(page.getByText('How to add it')).toBeVisible();
    await expect(page.getByRole('dialog')).toBeHidden();
    await pressControl(page, 'Back');

    await pressControl(page, 'Turn on the reminder');

    await expect.poll(() => listTimes(page)).toEqual(Array(7).fill('07:30'));
    await expect(page.getByRole('dialog')).toBeHidden();
});

test('a double tap on Save adds one reminder', async ({ page }) => {
    await openReminders(page, 'subscriber');
    await pressControl(page, 'Add a reminder');

    await page.getByRole('button', { name: 'Save' }).dblclick();

    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(page.getByText('1 of 5 reminders')).toBeVisible();
});

test('a draft returns with its options after buying from the sheet', async ({ page }) => {
    await openReminders(page, 'free');
    await pressControl(page, 'Add a reminder');
    await pickTime(page, 'Remind me at', '19:00');
    await pressControl(page, /^Random times/);

    await buyPlus(page);

    await pressControl(page, 'Random time', 'radio');
    await expect(page.getByLabel('Until', { exact: true })).toHaveValue('21:00');
});

test('denying notifications shows the banner and cancels the reminders', async ({ page }) => {
    await openReminders(page, 'free', { slots: [buildSlot('08:00')] });
    await expect(page.getByText(/^Next:/)).toBeVisible();

    await chooseInMenu(page, 'Notification permission', 'denied');

    await expect(page.getByRole('button', { name: 'Open system settings' })).toBeVisible();
    await expect.poll(() => listTimes(page)).toEqual([]);
});
