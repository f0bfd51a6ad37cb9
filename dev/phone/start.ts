import { createPlatformServices } from '@/services/platform/platformServices';

import { developmentClock } from '../clock/developmentClock';
import { registerDevelopmentApp } from '../DevelopmentApp';

registerDevelopmentApp(createPlatformServices(developmentClock));
