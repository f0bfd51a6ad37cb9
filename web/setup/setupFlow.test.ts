import { strFromU8, strToU8, unzipSync } from 'fflate';

import {
    createFakeSetupApi,
    createMemoryVolume,
    NICKEL_MENU_STAND_IN,
    standInHasher,
    VALID_CODE,
} from '@dev/testing/setupPage';

import { SetupError } from './setupError';
import { createSetupFlow, type SetupStep } from './setupFlow';

const NICKEL_MENU_FILES = { '.adds/nm/doc': 'NickelMenu' };
const UPLOADER_PATHS = [
    '.adds/linekept/uploader',
    '.adds/linekept/LICENSES',
    '.adds/linekept/config.json',
    '.adds/nm/linekept',
];
const assets = { executable: Uint8Array.of(1, 2, 3), licenses: Uint8Array.of(4) };
const archiveFile = new Blob([NICKEL_MENU_STAND_IN]);

function expectStep<Kind extends SetupStep['kind']>(step: SetupStep, kind: Kind) {
    expect(step.kind).toBe(kind);
    return step as SetupStep & { kind: Kind };
}

function createFixture(files: Record<string, string | Uint8Array> = {}) {
    const api = createFakeSetupApi();
    const volume = createMemoryVolume(files);
    const flow = createSetupFlow({
        api,
        hasher: standInHasher,
        fetchUploaderAssets: async () => assets,
    });

    async function acceptRisks() {
        return flow.acceptRisks(expectStep(await flow.openVolume(volume), 'consent').eReader);
    }

    async function reachCodeStep() {
        const step = await acceptRisks();
        const nextStep =
            step.kind === 'chooseArchive' ? await flow.submitArchive(step, archiveFile) : step;
        return expectStep(nextStep, 'enterCode');
    }

    return {
        api,
        volume,
        flow,
        acceptRisks,
        reachCodeStep,
        installUploader: async () => flow.submitCode(await reachCodeStep(), VALID_CODE),
        reopenVolume: async () => expectStep(await flow.openVolume(volume), 'manage').eReader,
        readConfiguration: () => JSON.parse(volume.readText('.adds/linekept/config.json')),
    };
}

describe('checking an eReader', () => {
    test.each([
        ['an empty file', ''],
        ['another file named version', '1.2.3'],
    ])('refuses %s', async (_name, version) => {
        const { flow, volume } = createFixture({ '.kobo/version': version });

        await expect(flow.openVolume(volume)).rejects.toMatchObject({ kind: 'notEReader' });
    });

    test('sends the model, firmware and kernel, and not the serial number', async () => {
        const { flow, volume, api } = createFixture();
        const request = jest.spyOn(api, 'fetchIneligibilityReason');

        await flow.openVolume(volume);

        expect(request).toHaveBeenCalledWith({
            hardwareId: '00000000-0000-0000-0000-000000000390',
            firmware: '4.45.23640',
            kernel: '4.9.77',
        });
    });

    test('writes nothing before consent', async () => {
        const { flow, volume } = createFixture();

        expectStep(await flow.openVolume(volume), 'consent');

        expect(volume.writtenPaths).toEqual([]);
    });

    test('finds a read-only volume before asking for a code', async () => {
        const { volume, acceptRisks } = createFixture();
        volume.damagedPath = '.kobo/linekept.partial';

        await expect(acceptRisks()).rejects.toMatchObject({ kind: 'notWritable' });
    });
});

describe('installing', () => {
    test('writes the menu entries after the program, and the archive last', async () => {
        const { flow, volume, reachCodeStep } = createFixture();
        const plan = await reachCodeStep();
        volume.writtenPaths.length = 0;

        expectStep(await flow.submitCode(plan, VALID_CODE), 'installed');

        expect(volume.writtenPaths).toEqual([
            ...UPLOADER_PATHS,
            '.kobo/linekept.partial',
            '.kobo/KoboRoot.tgz',
        ]);
    });

    test('keeps an existing NickelMenu and its other entries', async () => {
        const { volume, installUploader } = createFixture({
            ...NICKEL_MENU_FILES,
            '.adds/nm/koreader': 'menu_item',
        });
        const originalPaths = volume.listPaths();

        await installUploader();

        expect(volume.listPaths()).toEqual([...originalPaths, ...UPLOADER_PATHS].sort());
    });

    test.each(['ABCD-2345', ' ABCD 2345\n', 'ＡＢＣＤ－２３４５'])(
        'accepts the code typed as %j',
        async (code) => {
            const { flow, reachCodeStep } = createFixture();

            expectStep(await flow.submitCode(await reachCodeStep(), code), 'installed');
        },
    );

    test('refuses an incomplete code without asking the server', async () => {
        const { flow, reachCodeStep } = createFixture();

        await expect(flow.submitCode(await reachCodeStep(), 'ABCD')).rejects.toMatchObject({
            kind: 'incompletePairingCode',
        });
    });

    test.each([
        ['another size', new Uint8Array(10)],
        ['one changed byte', NICKEL_MENU_STAND_IN.with(0, 0)],
    ])('refuses an archive with %s', async (_name, bytes) => {
        const { flow, acceptRisks } = createFixture();
        const plan = expectStep(await acceptRisks(), 'chooseArchive');

        await expect(flow.submitArchive(plan, new Blob([bytes]))).rejects.toMatchObject({
            kind: 'wrongArchive',
        });
    });

    test('does not replace a pending firmware update', async () => {
        const { acceptRisks } = createFixture({ '.kobo/KoboRoot.tgz': 'firmware' });

        await expect(acceptRisks()).rejects.toMatchObject({ kind: 'updatePending' });
    });

    test('needs no archive when NickelMenu is already pending', async () => {
        const { acceptRisks } = createFixture({ '.kobo/KoboRoot.tgz': NICKEL_MENU_STAND_IN });

        expectStep(await acceptRisks(), 'enterCode');
    });

    test('cancels a pending removal of NickelMenu', async () => {
        const { volume, installUploader } = createFixture({ '.adds/nm/uninstall': '' });

        await installUploader();

        expect(volume.listPaths()).not.toContain('.adds/nm/uninstall');
    });

    test.each([...UPLOADER_PATHS, '.kobo/linekept.partial'])(
        'a damaged %s leaves no archive, and a retry needs no new code',
        async (path) => {
            const { flow, volume, api, reachCodeStep } = createFixture();
            const plan = await reachCodeStep();
            volume.damagedPath = path;

            const failedPlan = expectStep(await flow.submitCode(plan, VALID_CODE), 'writeFailed');
            expect(volume.listPaths()).not.toContain('.kobo/KoboRoot.tgz');
            volume.damagedPath = null;

            expectStep(await flow.retryWrite(failedPlan), 'installed');
            expect([...api.tokens]).toEqual(['token1']);
        },
    );

    test('the ZIP file has no .kobo directory that could replace the real one', async () => {
        const { volume, installUploader } = createFixture();
        volume.writer = null;

        const { zip } = expectStep(await installUploader(), 'zipReady');

        const files = unzipSync(new Uint8Array(await zip.arrayBuffer()));
        expect(Object.keys(files)).toEqual([...UPLOADER_PATHS, 'KoboRoot.tgz']);
        expect(strFromU8(files['.adds/linekept/config.json']!)).toContain('token1');
    });
});

describe('when the volume changes after it was chosen', () => {
    const FIRMWARE_UPDATE = Uint8Array.of(9, 9);
    const OTHER_VERSION = strToU8('N0,4.9.77,5.18.0,0,0,00000000-0000-0000-0000-000000000390');

    test('a firmware update that arrived is not replaced, and the code stays unused', async () => {
        const { flow, volume, api, reachCodeStep } = createFixture();
        const plan = await reachCodeStep();
        volume.files.set('.kobo/KoboRoot.tgz', FIRMWARE_UPDATE);

        await expect(flow.submitCode(plan, VALID_CODE)).rejects.toMatchObject({
            kind: 'updatePending',
        });

        expect(volume.files.get('.kobo/KoboRoot.tgz')).toEqual(FIRMWARE_UPDATE);
        expect([...api.tokens]).toEqual([]);
    });

    test('a repair does not replace a firmware update that arrived', async () => {
        const { flow, volume, installUploader, reopenVolume } = createFixture(NICKEL_MENU_FILES);
        await installUploader();
        const plan = expectStep(
            await flow.repairInstallation(await reopenVolume(), true),
            'chooseArchive',
        );
        volume.files.set('.kobo/KoboRoot.tgz', FIRMWARE_UPDATE);

        await expect(flow.submitArchive(plan, archiveFile)).rejects.toMatchObject({
            kind: 'updatePending',
        });
    });

    test('uninstalling keeps a firmware update that replaced the pending NickelMenu', async () => {
        const { flow, volume, installUploader, reopenVolume } = createFixture();
        await installUploader();
        const eReader = await reopenVolume();
        volume.files.set('.kobo/KoboRoot.tgz', FIRMWARE_UPDATE);

        await flow.uninstallUploader(eReader, true);

        expect(volume.listPaths()).toEqual(['.kobo/KoboRoot.tgz', '.kobo/version']);
    });

    test('a retry writes nothing to another eReader at the same mount point', async () => {
        const { flow, volume, reachCodeStep } = createFixture();
        const plan = await reachCodeStep();
        volume.damagedPath = '.adds/linekept/uploader';
        const failedPlan = expectStep(await flow.submitCode(plan, VALID_CODE), 'writeFailed');
        volume.damagedPath = null;
        volume.files.clear();
        volume.files.set('.kobo/version', OTHER_VERSION);

        await expect(flow.retryWrite(failedPlan)).rejects.toMatchObject({ kind: 'readFailed' });

        expect(volume.listPaths()).toEqual(['.kobo/version']);
    });

    test('nothing is written to the empty mount point of an ejected eReader', async () => {
        const { flow, volume } = createFixture();
        const { eReader } = expectStep(await flow.openVolume(volume), 'consent');
        volume.files.clear();

        await expect(flow.acceptRisks(eReader)).rejects.toMatchObject({ kind: 'readFailed' });

        expect(volume.writtenPaths).toEqual([]);
    });
});

describe('after a write of the menu entries was interrupted', () => {
    const SWAP_PATH = '.adds/nm/linekept.crswap';
    const interruptedFiles = {
        ...NICKEL_MENU_FILES,
        '.adds/nm/linekept': '',
        [SWAP_PATH]: 'menu_',
    };

    test('a repair removes the swap file, which NickelMenu would parse', async () => {
        const { flow, volume, reopenVolume } = createFixture(interruptedFiles);
        const plan = expectStep(
            await flow.repairInstallation(await reopenVolume(), false),
            'enterCode',
        );

        await flow.submitCode(plan, VALID_CODE);

        expect(volume.listPaths()).not.toContain(SWAP_PATH);
    });

    test('uninstalling removes the swap file', async () => {
        const { flow, volume, reopenVolume } = createFixture(interruptedFiles);

        await flow.uninstallUploader(await reopenVolume(), false);

        expect(volume.listPaths()).toEqual(['.adds/nm/doc', '.kobo/version']);
    });
});

describe('repairing', () => {
    test('restores the program and keeps the token', async () => {
        const { flow, volume, api, installUploader, reopenVolume } =
            createFixture(NICKEL_MENU_FILES);
        await installUploader();
        volume.files.delete('.adds/linekept/uploader');

        expectStep(await flow.repairInstallation(await reopenVolume(), false), 'installed');

        expect(volume.files.get('.adds/linekept/uploader')).toEqual(assets.executable);
        expect([...api.tokens]).toEqual(['token1']);
    });

    test('asks for a code after the eReader was unpaired', async () => {
        const { flow, api, installUploader, reopenVolume } = createFixture(NICKEL_MENU_FILES);
        await installUploader();
        api.tokens.clear();

        expectStep(await flow.repairInstallation(await reopenVolume(), false), 'enterCode');
    });

    test.each(['', '{"deviceToken":', 'null'])(
        'asks for a code when config.json is %j',
        async (text) => {
            const { flow, reopenVolume } = createFixture({
                ...NICKEL_MENU_FILES,
                '.adds/linekept/config.json': text,
            });

            expectStep(await flow.repairInstallation(await reopenVolume(), false), 'enterCode');
        },
    );

    test('reinstalling the NickelMenu that the user had does not make it ours to remove', async () => {
        const { flow, installUploader, reopenVolume, readConfiguration } =
            createFixture(NICKEL_MENU_FILES);
        await installUploader();

        const plan = expectStep(
            await flow.repairInstallation(await reopenVolume(), true),
            'chooseArchive',
        );
        expectStep(await flow.submitArchive(plan, archiveFile), 'installed');

        expect(readConfiguration().isNickelMenuInstalledBySetup).toBe(false);
    });

    test('pairing again revokes the earlier token', async () => {
        const { flow, api, installUploader, reopenVolume, readConfiguration } = createFixture();
        await installUploader();

        await flow.submitCode(
            expectStep(await flow.acceptRisks(await reopenVolume()), 'enterCode'),
            VALID_CODE,
        );

        expect([...api.tokens]).toEqual(['token2']);
        expect(readConfiguration()).toEqual({
            apiUrl: api.url,
            deviceToken: 'token2',
            isNickelMenuInstalledBySetup: true,
        });
    });
});

describe('uninstalling', () => {
    test('before the first restart leaves the volume as it was', async () => {
        const { flow, volume, api, installUploader, reopenVolume } = createFixture();
        await installUploader();

        await flow.uninstallUploader(await reopenVolume(), true);

        expect(volume.listPaths()).toEqual(['.kobo/version']);
        expect(api.tokens.size).toBe(0);
    });

    test('after the restart asks NickelMenu to remove itself', async () => {
        const { flow, volume, installUploader, reopenVolume } = createFixture();
        await installUploader();
        volume.files.delete('.kobo/KoboRoot.tgz');
        volume.files.set('.adds/nm/doc', new Uint8Array());

        await flow.uninstallUploader(await reopenVolume(), true);

        expect(volume.listPaths()).toEqual(['.adds/nm/uninstall', '.kobo/version']);
    });

    test('works offline, and reports that the token is still valid', async () => {
        const { flow, volume, api, installUploader, reopenVolume } =
            createFixture(NICKEL_MENU_FILES);
        await installUploader();
        jest.spyOn(api, 'fetchIneligibilityReason').mockRejectedValue(new SetupError('offline'));
        jest.spyOn(api, 'revokeToken').mockRejectedValue(new SetupError('offline'));

        const step = await flow.uninstallUploader(await reopenVolume(), false);

        expect(step).toMatchObject({ kind: 'uninstalled', isTokenRevoked: false });
        expect(volume.listPaths()).toEqual(['.adds/nm/doc', '.kobo/version']);
    });
});
