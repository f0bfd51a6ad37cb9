import type { EReaderPicker, EReaderVolume } from '@/services/kobo/eReaderVolume';

import { mapFilesByPath } from '../../../web/export/browserDirectory';
import { createSampleVolume, createVolume, TEST_CASE_VOLUMES } from './sampleVolumes';

type OpenVolume = () => Promise<EReaderVolume | null>;

const DIALOG_STYLE = `width: 280px; padding: 16px; border: 0; border-radius: 16px; gap: 8px;
    display: grid; grid-template-columns: 1fr 1fr; font: 14px system-ui; color-scheme: light dark`;

function pickDirectory(): Promise<EReaderVolume | null> {
    return new Promise((resolve) => {
        const input = document.createElement('input');
        input.type = 'file';
        input.webkitdirectory = true;
        input.oncancel = () => resolve(null);
        input.onchange = () => resolve(createVolume(mapFilesByPath(input.files ?? [])));
        input.click();
    });
}

/** A dialog stands in for the system's directory picker. */
export const previewEReaderPicker: EReaderPicker = {
    pickVolume: () =>
        new Promise((resolve) => {
            const dialog = document.createElement('dialog');
            dialog.ariaLabel = 'Choose a volume';
            dialog.style.cssText = DIALOG_STYLE;
            dialog.oncancel = () => resolve(null);
            dialog.onclose = () => dialog.remove();

            function addHeading(text: string): void {
                const heading = dialog.appendChild(document.createElement('strong'));
                heading.textContent = text;
                heading.style.gridColumn = 'span 2';
            }

            function addChoice(label: string, openVolume: OpenVolume, columnSpan = 1): void {
                const button = dialog.appendChild(document.createElement('button'));
                button.textContent = label;
                button.style.cssText = `min-height: 40px; font: inherit; grid-column: span ${columnSpan}`;
                button.onclick = () => {
                    dialog.close();
                    resolve(openVolume());
                };
            }

            addHeading('Choose a volume');
            addChoice('Sample eReader', createSampleVolume, 2);
            addChoice('A directory on this computer', pickDirectory, 2);
            addHeading('Test cases');
            for (const entry of Object.entries(TEST_CASE_VOLUMES)) addChoice(...entry);
            addChoice('Cancel', async () => null, 2);
            document.body.appendChild(dialog).showModal();
        }),
};
