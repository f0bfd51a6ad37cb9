import { lightFormat } from 'date-fns/lightFormat';

/** Formats `time` as `YYYY-MM-DD` in the device's time zone. */
export function formatLocalDate(time: number | Date): string {
    return lightFormat(time, 'yyyy-MM-dd');
}
