import assert from 'node:assert/strict';

import { millisecondsInDay } from 'date-fns/constants';

import { isApiError } from '@/services/api/apiError';
import { createSeededRandom } from '@/services/dailyPick/seededRandom';
import type { Clock } from '@/services/system';
import type { Note } from '@/types/library';

import type { ApiOutcome } from '../api/apiOutcome';
import { mergeIntoLibrary } from './library';
import { buildBook, buildNotes } from './libraryFactories';
import { type DeviceOptions, offsetClock, type SyncDevice } from './syncDevice';

const CLOCK_OFFSETS_MS = [0, millisecondsInDay, -millisecondsInDay];
const FAILURES: ApiOutcome[] = ['offline', 'responseLost', 'responseLost', '500'];
const FAILURE_RATE = 0.15;
const FLAGS = ['favorite', 'deleted'] as const;
/** Edits go to few notes, so that they conflict often. */
const EDITED_NOTE_COUNT = 6;

interface SimulationOptions {
    seed: string;
    stepCount: number;
    clock: Clock;
    connectDevice(options: DeviceOptions): Promise<SyncDevice>;
    /** Called before each step, while syncs may be in flight. */
    beforeStep(stepIndex: number): void | Promise<void>;
}

interface Edit {
    noteId: string;
    flag: (typeof FLAGS)[number];
    value: boolean;
    /** A device changed the same flag again after it had received this edit. */
    isSuperseded: boolean;
}

interface Participant {
    device: SyncDevice;
    knownEdits: Set<Edit>;
    runningSync: Promise<void> | null;
}

/**
 * Three devices import, edit and sync concurrently over a failing network. They must then converge
 * on the newest imported text of every note, and on flags set by edits that nobody has overruled.
 */
export async function runSyncSimulation(
    options: SimulationOptions,
): Promise<{ editCount: number }> {
    const { seed, stepCount, clock, connectDevice, beforeStep } = options;
    const random = createSeededRandom(seed);
    const networkRandom = createSeededRandom(`${seed} network`);
    const pickItem = <Item>(items: readonly Item[], source = random) =>
        items[Math.floor(source() * items.length)] as Item;

    const eReaderNotes = buildNotes(40);
    const importedNotes = new Map<string, Note>();
    const edits: Edit[] = [];
    const uploadedEdits = new Set<Edit>();
    const participants: Participant[] = [];
    for (const offsetMs of CLOCK_OFFSETS_MS) {
        const device = await connectDevice({ clock: offsetClock(clock, offsetMs) });
        device.setOutcome(() =>
            networkRandom() < FAILURE_RATE ? pickItem(FAILURES, networkRandom) : 'normal',
        );
        participants.push({ device, knownEdits: new Set(), runningSync: null });
    }

    async function importNotes({ device }: Participant): Promise<void> {
        const editedNote = pickItem(eReaderNotes);
        editedNote.modifiedAt += 1_000;
        editedNote.annotation = `Edited at ${editedNote.modifiedAt}`;
        const importedAt = device.clock.getTime();
        const notes = eReaderNotes
            .filter(() => random() < 0.4)
            .map((note) => ({ ...note, importedAt }));
        const books = [buildBook({ updatedAt: importedAt })];
        await mergeIntoLibrary(device.library, { books, notes }, 'cable');
        for (const note of notes) importedNotes.set(note.id, note);
    }

    async function toggleFlag({ device, knownEdits }: Participant): Promise<void> {
        const flag = pickItem(FLAGS);
        const noteId = pickItem(eReaderNotes.slice(0, EDITED_NOTE_COUNT)).id;
        const editsSeen = [...knownEdits];
        const note = await device.readNote(noteId);
        if (!note) return;
        const { notes } = device.library;
        await (flag === 'favorite' ? notes.setFavorite : notes.setRemoved)(noteId, !note[flag]);
        for (const edit of editsSeen) {
            if (edit.noteId === noteId && edit.flag === flag) edit.isSuperseded = true;
        }
        const edit = { noteId, flag, value: !note[flag], isSuperseded: false };
        edits.push(edit);
        knownEdits.add(edit);
    }

    async function syncDevice(participant: Participant): Promise<void> {
        const sentEdits = [...participant.knownEdits];
        const receivedEdits = [...uploadedEdits];
        try {
            await participant.device.runSync();
            sentEdits.forEach((edit) => uploadedEdits.add(edit));
            receivedEdits.forEach((edit) => participant.knownEdits.add(edit));
        } catch (error) {
            if (!isApiError(error, 'offline')) throw error;
        }
        participant.runningSync = null;
    }

    for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
        await beforeStep(stepIndex);
        const participant = pickItem(participants);
        const randomValue = random();
        if (randomValue < 0.15) await importNotes(participant);
        else if (randomValue < 0.55) await toggleFlag(participant);
        else if (randomValue < 0.85) participant.runningSync ??= syncDevice(participant);
        else await participant.runningSync;
    }

    await Promise.all(participants.map(({ runningSync }) => runningSync));
    const devices = [...participants.map(({ device }) => device), await connectDevice({ clock })];
    for (const device of [...devices, ...devices]) {
        device.setOutcome('normal');
        await device.runSync();
    }

    const [records, ...otherRecords] = await Promise.all(
        devices.map((device) => device.readRecords()),
    );
    const context = `seed "${seed}"`;
    for (const other of otherRecords) assert.deepEqual(other, records, `${context}: diverged`);
    assert.equal(records?.notes.length, importedNotes.size, `${context}: a note was lost`);
    for (const note of records.notes) {
        const expectedAnnotation = importedNotes.get(note.id)?.annotation;
        assert.equal(note.annotation, expectedAnnotation, `${context}: stale text in ${note.id}`);
        for (const flag of FLAGS) {
            const allowedValues = edits
                .filter((edit) => edit.noteId === note.id && edit.flag === flag)
                .flatMap((edit) => (edit.isSuperseded ? [] : edit.value));
            const isAllowed = allowedValues.length
                ? allowedValues.includes(note[flag])
                : !note[flag];
            assert.ok(isAllowed, `${context}: an edit of ${flag} was lost in ${note.id}`);
        }
    }
    return { editCount: edits.length };
}
