import type { ReactNode } from 'react';

import type { TimeOfDay } from '@/services/reminders/timeOfDay';

export interface TimePickerProps {
    /** Read by screen readers. */
    label: string;
    value: TimeOfDay;
    onChange: (value: TimeOfDay) => void;
    isDark: boolean;
    /** The formatted `value`, for a platform whose picker is a dialog with no control of its own. */
    children: ReactNode;
}
