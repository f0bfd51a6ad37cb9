import { Platform } from 'react-native';

// Each start module imports packages that throw on the other's platform, so only one is evaluated.
/* eslint-disable @typescript-eslint/no-require-imports */
if (Platform.OS === 'web') require('./preview/start');
else require('./phone/start');
