import { createSeededRandom } from '@/services/dailyPick/seededRandom';

import { BOOK_LAYOUTS, createKoboFixture, type KoboFixture } from './koboFixture';

const NOTES_PER_BOOK = 50;
const CHAPTERS_PER_BOOK = 30;
const VOCABULARY_SIZE = 30_000;
const LETTERS = 'eeettaaoinshrdlucmfwypvbg';
const FIRST_NOTE_TIME = Date.UTC(2019, 0, 1);
const NOTE_TIME_RANGE_MS = Date.UTC(2027, 0, 1) - FIRST_NOTE_TIME;

/** Has every layout, Zipf-distributed words and one unread book for each annotated one. */
export function createLargeFixture(noteCount: number, seed = 1): KoboFixture {
    const random = createSeededRandom(`volume ${seed}`);
    const pickInteger = (limit: number) => Math.floor(random() * limit);
    const words = Array.from({ length: VOCABULARY_SIZE }, (_, rank) => {
        const length = 2 + Math.min(Math.floor(rank / 40), 3) + pickInteger(4);
        return Array.from({ length }, () => LETTERS[pickInteger(LETTERS.length)]).join('');
    });
    const pickWord = () => words[Math.floor(VOCABULARY_SIZE ** random()) - 1];
    const generateText = (length: number) => Array.from({ length }, pickWord).join(' ');

    const fixture = createKoboFixture();
    for (let bookIndex = 0; bookIndex * NOTES_PER_BOOK < noteCount; bookIndex += 1) {
        const layout = BOOK_LAYOUTS[bookIndex % BOOK_LAYOUTS.length];
        const files = Array.from(
            { length: CHAPTERS_PER_BOOK },
            (_, index) => [`part${index}.xhtml`, generateText(3)] as const,
        );
        const title = `${generateText(3)} ${bookIndex}`;
        const book = fixture.addBook({ title, author: generateText(2), layout, files });
        fixture.addBook({ title: `Unread ${bookIndex}`, layout, files });

        const bookNoteCount = Math.min(NOTES_PER_BOOK, noteCount - bookIndex * NOTES_PER_BOOK);
        for (let noteIndex = 0; noteIndex < bookNoteCount; noteIndex += 1) {
            const annotation = random() < 0.15 ? generateText(12) : null;
            const date = new Date(FIRST_NOTE_TIME + pickInteger(NOTE_TIME_RANGE_MS)).toISOString();
            book.addBookmark(`${generateText(8 + pickInteger(73))}.`, {
                fileIndex: pickInteger(CHAPTERS_PER_BOOK),
                paragraph: 1 + pickInteger(200),
                columns: {
                    Annotation: annotation,
                    Type: annotation ? 'note' : 'highlight',
                    Color: pickInteger(4),
                    DateCreated: date.replace('Z', ''),
                    DateModified: date.replace(/\.\d+/, ''),
                },
            });
        }
    }
    return fixture;
}
