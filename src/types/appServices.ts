import type { ComponentType } from 'react';

import type { Cloud } from '@/services/account/cloud';
import type { Connectivity } from '@/services/api/connectivity';
import type { CoverStore } from '@/services/covers/coverStore';
import type { Library } from '@/services/database/library';
import type { SqlConnection } from '@/services/database/sqlDatabase';
import type { Billing } from '@/services/entitlement/billing';
import type { Files } from '@/services/files/files';
import type { EReaderPicker } from '@/services/kobo/eReaderVolume';
import type { IncomingLinks } from '@/services/links/links';
import type { Notifier } from '@/services/reminders/notifier';
import type { Clock, Hasher, RandomSource } from '@/services/system';
import type { Widgets } from '@/services/widgets/widgets';

import type { HtmlViewProps } from './htmlView';
import type { TimePickerProps } from './timePicker';

/** Everything outside the app. An entry point builds it once and hands it to `App`. */
export interface AppServices {
    clock: Clock;
    random: RandomSource;
    hasher: Hasher;
    /** Opens My Library on the first call, and resolves to the same instance afterwards. */
    getLibrary: () => Promise<Library>;
    openMemoryConnection: () => Promise<SqlConnection>;
    billing: Billing;
    /** Null in a build without a server. */
    cloud: Cloud | null;
    connectivity: Connectivity;
    coverStore: CoverStore;
    eReaderPicker: EReaderPicker;
    files: Files;
    HtmlView: ComponentType<HtmlViewProps>;
    /** The address of the desktop pages; null in a build that has none. */
    webUrl: string | null;
    links: IncomingLinks;
    notifier: Notifier;
    widgets: Widgets;
    TimePicker: ComponentType<TimePickerProps>;
    /** Applies to what the system draws for the app: pickers, the share sheet and scroll bars. */
    setNativeColorScheme: (colorScheme: 'auto' | 'light' | 'dark') => void;
}
