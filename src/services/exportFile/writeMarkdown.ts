import type { TFunction } from 'i18next';

import { formatLocalDate } from '@/services/dailyPick/localDate';
import type { Book, Note } from '@/types/library';

import { escapeParagraphs, escapeSingleLine } from './escapeMarkdown';

export interface MarkdownSource {
    books: readonly Book[];
    /** Grouped by book, in reading order. */
    notePages: AsyncIterable<readonly Note[]>;
    t: TFunction;
}

interface Labels {
    annotation: string;
    favorite: string;
    noChapter: string;
}

function formatBookHeading({ title, author }: Book): string {
    const escapedAuthor = escapeSingleLine(author);
    return `# ${escapeSingleLine(title)}\n\n${escapedAuthor && `_${escapedAuthor}_\n\n`}`;
}

function formatNote(note: Note, labels: Labels): string {
    let markdown = '';
    if (note.highlight) {
        const lines = escapeParagraphs(note.highlight).map((line) => (line ? `> ${line}` : '>'));
        markdown += `${lines.join('\n')}\n\n`;
    }
    if (note.annotation) {
        markdown += `**${labels.annotation}** ${escapeParagraphs(note.annotation).join('\n')}\n\n`;
    }

    const details = [];
    if (note.createdAt > 0) details.push(formatLocalDate(note.createdAt));
    if (note.favorite) details.push(labels.favorite);
    return details.length > 0 ? `${markdown}_${details.join(' · ')}_\n\n` : markdown;
}

/** Yields one chunk for each page of notes, with a heading for each book and chapter. */
export async function* writeMarkdown({
    books,
    notePages,
    t,
}: MarkdownSource): AsyncGenerator<string> {
    const labels: Labels = {
        annotation: t('export.markdown.annotation'),
        favorite: t('export.markdown.favorite'),
        noChapter: t('export.markdown.noChapter'),
    };
    const bookById = new Map(books.map((book) => [book.id, book]));
    let currentBookId: string | null = null;
    let currentChapter: string | null = null;

    for await (const notes of notePages) {
        let chunk = '';
        for (const note of notes) {
            if (note.bookId !== currentBookId) {
                const book = bookById.get(note.bookId);
                if (!book) throw new Error(`books has no entry for bookId ${note.bookId}`);
                chunk += formatBookHeading(book);
                currentBookId = note.bookId;
                currentChapter = null;
            }
            if (note.chapter !== currentChapter) {
                chunk += `## ${escapeSingleLine(note.chapter ?? labels.noChapter)}\n\n`;
                currentChapter = note.chapter;
            }
            chunk += formatNote(note, labels);
        }
        yield chunk;
    }
}
