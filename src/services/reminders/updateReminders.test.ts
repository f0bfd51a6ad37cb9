import { formatLocalDate } from '@/services/dailyPick/localDate';
import { createReviewRepository } from '@/services/review/reviewRepository';
import type { Note } from '@/types/library';
import { buildEntitlementCache } from '@dev/billing/presets';
import { createTestClock, createTestLibrary } from '@dev/testing/library';
import { buildBook, buildNote, buildNotes } from '@dev/testing/libraryFactories';
import {
    buildScheduleContext,
    buildSettings,
    buildSlot,
    formatLocalTime,
    parseLocalTime,
} from '@dev/testing/reminders';
import { setTimeZone } from '@dev/testing/timeZone';

import type { Reminder } from './assignNotes';
import type { LocalNotification, NotificationPermission } from './notifier';
import type { ReminderSettings } from './reminderSettings';
import { updateReminders } from './updateReminders';

beforeEach(() => setTimeZone('Europe/London'));

const getNoteId = ({ url }: LocalNotification) => url.split('/').at(-1);
const getLocalTime = ({ fireAt }: LocalNotification) => formatLocalTime(fireAt);

function filterByDate(notifications: LocalNotification[], date: string) {
    return notifications.filter(({ fireAt }) => formatLocalDate(fireAt) === date);
}

/** A device at 06:00 on January 10. `updateNotifications` resolves to the pending ones. */
async function createDevice(notes: Note[] = buildNotes(40)) {
    const clock = createTestClock(parseLocalTime('2027-01-10 06:00'));
    const library = await createTestLibrary({ books: [buildBook()], notes, clock });
    const context = await buildScheduleContext(library, clock.getTime());
    let pending: LocalNotification[] = [];
    let reminders: Reminder[] = [];
    const notifier = {
        schedule: async (items: readonly LocalNotification[]) => void pending.push(...items),
        cancelAll: async () => void (pending = []),
    };
    const history = {
        getReminders: () => reminders,
        setReminders: (updated: Reminder[]) => void (reminders = updated),
    };
    return {
        context,
        library,
        review: createReviewRepository(library),
        setTime: (localTime: string) => clock.setTime(parseLocalTime(localTime)),
        async updateNotifications(
            settings: ReminderSettings,
            permission: NotificationPermission = 'granted',
        ) {
            const update = { notifier, permission, settings, history };
            await updateReminders({ ...context, now: clock.getTime() }, update);
            return pending;
        },
    };
}

const morningSettings = buildSettings([buildSlot('08:00')]);

test('a reminder carries the book and the passage, and links to the note', async () => {
    const note = buildNote({ highlight: 'The sea\nkeeps time.' });
    const device = await createDevice([note]);

    const [first] = await device.updateNotifications(morningSettings);

    expect(first).toMatchObject({
        fireAt: parseLocalTime('2027-01-10 08:00'),
        title: 'The Salt Road',
        body: 'The sea keeps time.',
        url: `linekept://note/${note.id}`,
    });
});

test('only the last reminder asks to open the app', async () => {
    const notifications = await (await createDevice()).updateNotifications(morningSettings);

    expect(notifications.map(({ title }) => title)).toEqual([
        ...Array(6).fill('The Salt Road'),
        'Open Linekept to keep reminders coming',
    ]);
});

test('a second update leaves the same notifications', async () => {
    const device = await createDevice();
    const settings = buildSettings([buildSlot('08:00'), buildSlot('12:00-14:00')]);
    const firstNotifications = await device.updateNotifications(settings);

    expect(await device.updateNotifications(settings)).toEqual(firstNotifications);
});

test.each([
    ['denied', 0],
    ['undetermined', 0],
    ['inexact', 7],
] as const)('a %s permission leaves %i notifications', async (permission, expectedCount) => {
    const device = await createDevice();
    await device.updateNotifications(morningSettings);

    expect(await device.updateNotifications(morningSettings, permission)).toHaveLength(
        expectedCount,
    );
});

describe('the note', () => {
    test("of each day's first all-notes slot is that day's pick", async () => {
        const device = await createDevice();

        const notifications = await device.updateNotifications(morningSettings);

        expect(notifications.map(getNoteId)).toEqual(
            device.context.picks.slice(0, 7).map((pick) => pick.noteId),
        );
    });

    test('of a reminder that waits for the morning is the pick of that morning', async () => {
        const device = await createDevice();
        device.setTime('2027-01-10 12:00');

        const [first] = await device.updateNotifications(
            buildSettings([buildSlot('23:00')], '22:00-07:00'),
        );

        expect(getNoteId(first!)).toBe(device.context.picks[1]!.noteId);
    });

    test('differs in each slot of a day', async () => {
        const device = await createDevice(buildNotes(5));
        const slots = ['08:00', '10:00', '12:00', '14:00', '16:00'].map((time) => buildSlot(time));

        const notifications = await device.updateNotifications(buildSettings(slots));

        expect(new Set(filterByDate(notifications, '2027-01-12').map(getNoteId)).size).toBe(5);
    });

    test('of a later slot stays the same after the first has fired', async () => {
        const device = await createDevice();
        const settings = buildSettings([buildSlot('08:00'), buildSlot('18:00')]);
        const [, evening] = await device.updateNotifications(settings);

        device.setTime('2027-01-10 09:00');

        expect((await device.updateNotifications(settings))[0]).toEqual(evening);
    });

    test('of a favorites slot is a favorite', async () => {
        const notes = buildNotes(40, (index) => ({ favorite: index === 3, favoriteChangedAt: 1 }));
        const device = await createDevice(notes);

        const notifications = await device.updateNotifications(
            buildSettings([buildSlot('08:00', 'favorites')]),
        );

        expect(notifications.map(getNoteId)).toEqual(Array(7).fill(notes[3]!.id));
    });

    test("of slot 1 is today's pick during a lapse, whatever its source", async () => {
        const device = await createDevice();
        device.context.entitlement = buildEntitlementCache('lapsed', device.context.now);

        const [first] = await device.updateNotifications(
            buildSettings([buildSlot('08:00', 'review')]),
        );

        expect(first!.url).toBe(`linekept://note/${device.context.picks[0]!.noteId}`);
    });
});

test.each(['favorites', 'review'] as const)('an empty %s source is silent', async (source) => {
    const device = await createDevice();

    expect(await device.updateNotifications(buildSettings([buildSlot('08:00', source)]))).toEqual(
        [],
    );
});

describe('a review slot', () => {
    const notes = buildNotes(3);
    const noteIds = notes.map((note) => note.id) as [string, string, string];
    const settings = buildSettings(
        ['08:00', '12:00', '18:00'].map((time) => buildSlot(time, 'review')),
    );

    async function createDeviceWithItems(addedNoteIds: string[]) {
        const device = await createDevice(notes);
        for (const [index, noteId] of addedNoteIds.entries()) {
            device.setTime(`2027-01-10 05:0${index}`);
            await device.review.addNotes({ kind: 'note', noteId });
        }
        return device;
    }

    test('carries the most overdue notes, each once a day', async () => {
        const device = await createDeviceWithItems([noteIds[2], noteIds[0]]);

        const today = filterByDate(await device.updateNotifications(settings), '2027-01-10');

        expect(today.map(({ url }) => url)).toEqual([
            `linekept://review/${noteIds[2]}`,
            `linekept://review/${noteIds[0]}`,
        ]);
    });

    test('does not repeat a note that has fired today', async () => {
        const device = await createDeviceWithItems([noteIds[0]]);
        await device.updateNotifications(settings);

        device.setTime('2027-01-10 09:00');

        expect(getLocalTime((await device.updateNotifications(settings))[0]!)).toBe(
            '2027-01-11 08:00',
        );
    });

    test('waits until a note is due', async () => {
        const device = await createDeviceWithItems([noteIds[0]]);
        device.setTime('2027-01-10 10:00');
        await device.review.markShown(noteIds[0]);

        expect(getLocalTime((await device.updateNotifications(settings))[0]!)).toBe(
            '2027-01-11 12:00',
        );
    });

    test('never carries a paused note', async () => {
        const device = await createDeviceWithItems([noteIds[0]]);
        await device.review.setState(noteIds[0], 'paused');

        expect(await device.updateNotifications(settings)).toEqual([]);
    });

    test('leaves the interval alone', async () => {
        const device = await createDeviceWithItems([noteIds[0]]);
        const item = await device.review.getItem(noteIds[0]);

        await device.updateNotifications(settings);

        expect(await device.review.getItem(noteIds[0])).toEqual(item);
    });
});

describe('a slot that has fired today', () => {
    async function createDeviceAfterFiring(settings = morningSettings) {
        const device = await createDevice();
        await device.updateNotifications(settings);
        device.setTime('2027-01-10 08:01');
        return device;
    }

    test('does not fire again after a move to an earlier time zone', async () => {
        const device = await createDeviceAfterFiring();

        setTimeZone('America/New_York');

        const [next] = await device.updateNotifications(morningSettings);
        expect(getLocalTime(next!)).toBe('2027-01-11 08:00');
    });

    test('does not fire again at the end of new quiet hours', async () => {
        const device = await createDeviceAfterFiring();

        const [next] = await device.updateNotifications(
            buildSettings(morningSettings.slots, '22:00-09:00'),
        );

        expect(getLocalTime(next!)).toBe('2027-01-11 09:00');
    });

    test('does not fire again in its window after subscribing', async () => {
        const device = await createDevice();
        const settings = buildSettings([buildSlot('08:00-20:00')]);
        const subscription = device.context.entitlement;
        device.context.entitlement = buildEntitlementCache('lapsed', device.context.now);
        await device.updateNotifications(settings);
        device.setTime('2027-01-10 08:00');

        device.context.entitlement = subscription;

        expect(filterByDate(await device.updateNotifications(settings), '2027-01-10')).toEqual([]);
    });

    test('fires at the new time that the user gives it', async () => {
        const device = await createDeviceAfterFiring();
        const editedSlot = { ...buildSlot('20:00'), id: morningSettings.slots[0]!.id };

        const [next] = await device.updateNotifications(buildSettings([editedSlot]));

        expect(getLocalTime(next!)).toBe('2027-01-10 20:00');
    });
});
