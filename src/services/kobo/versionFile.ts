import { getModelName } from './models';

export interface EReaderVersion {
    kernel: string;
    firmware: string;
    hardwareId: string;
    model: string | null;
}

/** Parses `.kobo/version`. Its first field, the serial number, is personal and is dropped. */
export function parseVersionFile(text: string): EReaderVersion | null {
    const [, kernel, firmware, , , hardwareId] = text.split(',').map((field) => field.trim());
    if (kernel === undefined || firmware === undefined || hardwareId === undefined) return null;
    return { kernel, firmware, hardwareId, model: getModelName(hardwareId) };
}
