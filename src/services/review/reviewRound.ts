import type { Library } from '@/services/database/library';

import { createReviewRepository, type ReviewEntry, type ReviewSummary } from './reviewRepository';
import { ROUND_SIZE } from './reviewSchedule';

type ReviewStep =
    | { kind: 'card'; entry: ReviewEntry; cardNumber: number; cardCount: number }
    | { kind: 'end'; summary: ReviewSummary };

/**
 * Reads what follows the first `shownCount` cards of a round. Each card is the most overdue note at
 * that moment, so a note that was paused or removed during the round never appears.
 */
export async function readReviewStep(
    library: Library,
    shownCount: number,
    time: number,
): Promise<ReviewStep> {
    const { listDueEntries, getSummary } = createReviewRepository(library);
    const entries = await listDueEntries({ time, limit: ROUND_SIZE - shownCount });
    const [entry] = entries;
    if (!entry) return { kind: 'end', summary: await getSummary(time) };
    return {
        kind: 'card',
        entry,
        cardNumber: shownCount + 1,
        cardCount: shownCount + entries.length,
    };
}
