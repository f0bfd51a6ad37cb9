import { refreshSchedulesInBackground } from '@/features/schedules/refreshSchedules';
import { defineBackgroundTask } from '@/services/platform/backgroundTask';
import { readCloudSettings } from '@/services/platform/buildSettings';
import { expoTokenStore } from '@/services/platform/expoTokenStore';
import { createPlatformServices } from '@/services/platform/platformServices';

import { createDevelopmentCloud } from '../account/developmentCloud';
import { developmentClock } from '../clock/developmentClock';
import { registerDevelopmentApp } from '../DevelopmentApp';

const services = {
    ...createPlatformServices(developmentClock),
    ...createDevelopmentCloud(readCloudSettings(), expoTokenStore),
};

defineBackgroundTask(() => refreshSchedulesInBackground(services));
registerDevelopmentApp(services);
