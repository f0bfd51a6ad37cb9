import { createPlatformServices } from '@/services/platform/platformServices';

import { createFakeBilling } from '../billing/fakeBilling';
import { developmentClock } from '../clock/developmentClock';
import { registerDevelopmentApp } from '../DevelopmentApp';

registerDevelopmentApp({
    ...createPlatformServices(developmentClock),
    billing: createFakeBilling(developmentClock),
});
