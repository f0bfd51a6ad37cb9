import { SKIPPED_TYPES, type SkippedByType } from '@/types/import';

export function addSkippedCounts(first: SkippedByType, second: SkippedByType): SkippedByType {
    const total: SkippedByType = {};
    for (const type of SKIPPED_TYPES) {
        const count = (first[type] ?? 0) + (second[type] ?? 0);
        if (count > 0) total[type] = count;
    }
    return total;
}

export function countSkipped(skippedByType: SkippedByType): number {
    return Object.values(skippedByType).reduce((total, count) => total + count, 0);
}
