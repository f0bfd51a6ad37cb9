const MEBIBYTE = 1024 * 1024;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

export const MAX_DATABASE_BYTES = 2048 * MEBIBYTE;
export const MAX_EXPORT_FILE_BYTES = 256 * MEBIBYTE;
export const MAX_PASSAGE_BYTES = MEBIBYTE;
/** Also the limit of the sync server. */
export const MAX_COVER_BYTES = 8 * MEBIBYTE;
/**
 * In code units, for every text of a record other than its passages. With it, any record fits one
 * sync request even if JSON escapes all its characters.
 */
export const MAX_METADATA_LENGTH = 100_000;

/** Whether the UTF-8 encoding of a highlight or annotation exceeds `MAX_PASSAGE_BYTES`. */
export function exceedsPassageLimit(text: string): boolean {
    if (text.length * MAX_UTF8_BYTES_PER_CODE_UNIT <= MAX_PASSAGE_BYTES) return false;
    return (
        text.length > MAX_PASSAGE_BYTES || new TextEncoder().encode(text).length > MAX_PASSAGE_BYTES
    );
}
