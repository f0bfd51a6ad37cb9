import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createPlatformServices } from '@/services/platform/platformServices';

import { App } from './App';

const services = createPlatformServices();

registerRootComponent(() => createElement(App, { services }));
