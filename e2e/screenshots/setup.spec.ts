import { capturePage } from '../support/desktopScreenshots';
import { test } from '../support/setupPage';
import { visitSetupStates } from '../support/setupStates';

test.use({ viewport: { width: 1180, height: 760 }, contextOptions: { reducedMotion: 'reduce' } });

test('setup page', async ({ page, setupSite, account }, testInfo) => {
    await visitSetupStates(page, {
        url: setupSite.url,
        createCode: account.createCode,
        volumeDirectory: testInfo.outputPath('KOBOeReader'),
        async onState(name) {
            await capturePage(page, `setup-${name}`);
            if (name !== 'consent') return;
            const languageSelect = page.getByRole('combobox');
            await languageSelect.selectOption('zh-Hant');
            await capturePage(page, 'setup-consent-zh-Hant');
            await languageSelect.selectOption('en');
        },
    });
});
