const { AndroidConfig, withFinalizedMod } = require('expo/config-plugins');
const { readdir, readFile, writeFile } = require('node:fs/promises');
const { join } = require('node:path');

const UPDATE_PERIOD_MS = 60 * 60_000;

/**
 * Makes Android redraw the widgets periodically, which needs neither the app nor a network.
 * expo-widgets writes a period of 0, and has no option for it.
 */
module.exports = function withWidgetUpdatePeriod(appConfig) {
    return withFinalizedMod(appConfig, [
        'android',
        async (config) => {
            const { projectRoot } = config.modRequest;
            const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
            const xmlDirectory = join(resourceDirectory, 'xml');
            const fileNames = await readdir(xmlDirectory);
            for (const fileName of fileNames.filter((name) => name.endsWith('_widget_info.xml'))) {
                const path = join(xmlDirectory, fileName);
                const xml = await readFile(path, 'utf8');
                const attribute = `updatePeriodMillis="${UPDATE_PERIOD_MS}"`;
                await writeFile(path, xml.replace('updatePeriodMillis="0"', attribute));
            }
            return config;
        },
    ]);
};
