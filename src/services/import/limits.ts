const MEBIBYTE = 1024 * 1024;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

export const MAX_DATABASE_BYTES = 2048 * MEBIBYTE;
export const MAX_EXPORT_FILE_BYTES = 256 * MEBIBYTE;
export const MAX_PASSAGE_BYTES = MEBIBYTE;

/** Whether the UTF-8 encoding of a highlight or annotation exceeds `MAX_PASSAGE_BYTES`. */
export function exceedsPassageLimit(text: string): boolean {
    if (text.length * MAX_UTF8_BYTES_PER_CODE_UNIT <= MAX_PASSAGE_BYTES) return false;
    return (
        text.length > MAX_PASSAGE_BYTES || new TextEncoder().encode(text).length > MAX_PASSAGE_BYTES
    );
}
