import { normalizeText } from '@/services/database/search/normalizeText';

/** How a note relates to the import that has just been merged. */
export type ImportPresence = 'added' | 'present' | 'absent';

export interface CandidateNote {
    id: string;
    bookId: string;
    passage: string;
    locationKey: string;
    presence: ImportPresence;
}

export interface DuplicatePairIds {
    olderNoteId: string;
    newerNoteId: string;
}

interface ComparableNote extends CandidateNote {
    text: string;
    /** 0 is the newest note. */
    ageIndex: number;
}

/** A shorter normalized text may occur several times in a book, so its location must agree too. */
const MIN_DISTINCTIVE_LENGTH = 30;

/** The first three integers of a `locationKey`: a paragraph of a KEPUB, or a file of an EPUB. */
const PARAGRAPH_KEY_LENGTH = 26;

/**
 * Pairs each note with the newest note that repeats its passage. `notes` belong to books with one
 * title and author, and are sorted newest first.
 */
export function matchDuplicates(notes: readonly CandidateNote[]): DuplicatePairIds[] {
    const comparableNotes = notes.map((note, ageIndex) => ({
        ...note,
        ageIndex,
        text: normalizeText(note.passage) || note.passage,
    }));
    const notesByText = Object.groupBy(comparableNotes, (note) => note.text);
    const { added = [], absent = [] } = Object.groupBy(comparableNotes, (note) => note.presence);
    // A resize replaces a bookmark. Nested passages that one import holds both of are distinct.
    const resizeCandidates = { added: absent, absent: added, present: [] };

    return comparableNotes.flatMap((older) => {
        const isNewer = (note: ComparableNote) => note.ageIndex < older.ageIndex;
        const newer =
            notesByText[older.text]?.find((note) => isNewer(note) && isCopy(older, note)) ??
            resizeCandidates[older.presence].find(
                (note) => isNewer(note) && (isPartOf(older, note) || isPartOf(note, older)),
            );
        return newer ? [{ olderNoteId: older.id, newerNoteId: newer.id }] : [];
    });
}

/** Decides for two notes with equal text. Within one book, an import that has both repeats a line. */
function isCopy(left: ComparableNote, right: ComparableNote): boolean {
    const presences = [left.presence, right.presence];
    return (
        presences.includes('added') &&
        (presences.includes('absent') || left.bookId !== right.bookId) &&
        isPartOf(left, right)
    );
}

function isPartOf(part: ComparableNote, whole: ComparableNote): boolean {
    return (
        whole.text.includes(part.text) &&
        (part.text.length >= MIN_DISTINCTIVE_LENGTH ||
            getParagraphKey(part) === getParagraphKey(whole))
    );
}

function getParagraphKey(note: CandidateNote): string {
    return note.locationKey.slice(0, PARAGRAPH_KEY_LENGTH);
}
