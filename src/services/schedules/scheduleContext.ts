import type { TFunction } from 'i18next';

import type { Library } from '@/services/database/library';
import type { EntitlementCache } from '@/services/entitlement/permissions';
import type { DailyPick } from '@/types/library';

/** What one refresh gives to both reminders and widgets, so that they agree. */
export interface ScheduleContext {
    /** Always My Library. */
    library: Library;
    /** Today's pick and the planned ones, in date order. */
    picks: readonly DailyPick[];
    entitlement: EntitlementCache;
    now: number;
    t: TFunction;
}
