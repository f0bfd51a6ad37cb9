import type { Note, NoteWithBook } from '@/types/library';

type NoteText = Pick<Note, 'highlight' | 'annotation'>;

/** The text that stands for a note: its highlight, or its annotation if it has no highlight. */
export function getPassage({ highlight, annotation }: NoteText): string {
    return highlight || (annotation ?? '');
}

/** The annotation, unless `getPassage` already returns it. */
export function getSecondaryText({ highlight, annotation }: NoteText): string | null {
    return highlight ? annotation : null;
}

/** The plain text that Copy and Share text produce. */
export function formatNoteAsText(
    note: NoteWithBook,
    { includesAnnotation }: { includesAnnotation: boolean },
): string {
    const source = [note.book.author, note.book.title].filter(Boolean).join(', ');
    const passage = note.highlight ? `“${note.highlight}”` : getPassage(note);
    const annotation = includesAnnotation ? getSecondaryText(note) : null;
    return [`${passage}\n— ${source}`, annotation].filter(Boolean).join('\n\n');
}
