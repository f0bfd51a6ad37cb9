import { createMemoryVolume, standInHasher } from '@dev/testing/setupPage';

import { inspectVolume } from './inspectVolume';
import { canRemoveNickelMenu } from './installation';

test.each([
    { isNickelMenuInstalledBySetup: true, menuFileName: 'linekept', expected: true },
    { isNickelMenuInstalledBySetup: true, menuFileName: '._linekept', expected: true },
    { isNickelMenuInstalledBySetup: true, menuFileName: 'koreader', expected: false },
    { isNickelMenuInstalledBySetup: false, menuFileName: 'linekept', expected: false },
])(
    'canRemoveNickelMenu is $expected with $menuFileName and isNickelMenuInstalledBySetup $isNickelMenuInstalledBySetup',
    async ({ isNickelMenuInstalledBySetup, menuFileName, expected }) => {
        const configuration = { apiUrl: '', deviceToken: 'token', isNickelMenuInstalledBySetup };
        const volume = createMemoryVolume({
            '.adds/linekept/config.json': JSON.stringify(configuration),
            '.adds/nm/doc': '',
            [`.adds/nm/${menuFileName}`]: '',
        });

        const eReader = await inspectVolume(volume, standInHasher);

        expect(canRemoveNickelMenu(eReader!)).toBe(expected);
    },
);
