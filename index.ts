import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { refreshSchedulesInBackground } from '@/features/schedules/refreshSchedules';
import { defineBackgroundTask } from '@/services/platform/backgroundTask';
import { createPlatformServices } from '@/services/platform/platformServices';

import { App } from './App';

const services = createPlatformServices();

defineBackgroundTask(() => refreshSchedulesInBackground(services));
registerRootComponent(() => createElement(App, { services }));
