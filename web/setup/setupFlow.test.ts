import { strFromU8, unzipSync } from 'fflate';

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
        install: async () => flow.submitCode(await reachCodeStep(), VALID_CODE),
        reopen: async () => expectStep(await flow.openVolume(volume), 'manage').eReader,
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
        const { volume, install } = createFixture({
            ...NICKEL_MENU_FILES,
            '.adds/nm/koreader': 'menu_item',
        });
        const originalPaths = volume.listPaths();

        await install();

        expect(volume.listPaths()).toEqual([...originalPaths, ...UPLOADER_PATHS].sort());
    });

    test.each(['ABCD-2345', ' ABCD 2345\n', 'ＡＢＣＤ－２３４５'])(
        'accepts the code typed as %j',
        async (code) => {
            const { flow, reachCodeStep } = createFixture();

            expectStep(await flow.submitCode(await reachCodeStep(), code), 'installed');
        },
    );

    test('does not spend an attempt on an incomplete code', async () => {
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
        const { volume, install } = createFixture({ '.adds/nm/uninstall': '' });

        await install();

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

            expectStep(await flow.continuePlan(failedPlan), 'installed');
            expect([...api.tokens]).toEqual(['token1']);
        },
    );

    test('the ZIP file has no .kobo directory that could replace the real one', async () => {
        const { volume, install } = createFixture();
        volume.writer = null;

        const { zip } = expectStep(await install(), 'zipReady');

        const files = unzipSync(new Uint8Array(await zip.arrayBuffer()));
        expect(Object.keys(files)).toEqual([...UPLOADER_PATHS, 'KoboRoot.tgz']);
        expect(strFromU8(files['.adds/linekept/config.json']!)).toContain('token1');
    });
});

describe('repairing', () => {
    test('restores the program and keeps the token', async () => {
        const { flow, volume, api, install, reopen } = createFixture(NICKEL_MENU_FILES);
        await install();
        volume.files.delete('.adds/linekept/uploader');

        expectStep(await flow.repair(await reopen(), false), 'installed');

        expect(volume.files.get('.adds/linekept/uploader')).toEqual(assets.executable);
        expect([...api.tokens]).toEqual(['token1']);
    });

    test('asks for a code after the eReader was unpaired', async () => {
        const { flow, api, install, reopen } = createFixture(NICKEL_MENU_FILES);
        await install();
        api.tokens.clear();

        expectStep(await flow.repair(await reopen(), false), 'enterCode');
    });

    test.each(['', '{"deviceToken":', 'null'])(
        'asks for a code when config.json is %j',
        async (text) => {
            const { flow, reopen } = createFixture({
                ...NICKEL_MENU_FILES,
                '.adds/linekept/config.json': text,
            });

            expectStep(await flow.repair(await reopen(), false), 'enterCode');
        },
    );

    test('reinstalling the NickelMenu that the user had does not make it ours to remove', async () => {
        const { flow, install, reopen, readConfiguration } = createFixture(NICKEL_MENU_FILES);
        await install();

        const plan = expectStep(await flow.repair(await reopen(), true), 'chooseArchive');
        expectStep(await flow.submitArchive(plan, archiveFile), 'installed');

        expect(readConfiguration().isNickelMenuInstalledBySetup).toBe(false);
    });

    test('pairing again revokes the earlier token', async () => {
        const { flow, api, install, reopen, readConfiguration } = createFixture();
        await install();

        await flow.submitCode(
            expectStep(await flow.acceptRisks(await reopen()), 'enterCode'),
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
        const { flow, volume, api, install, reopen } = createFixture();
        await install();

        await flow.uninstall(await reopen(), true);

        expect(volume.listPaths()).toEqual(['.kobo/version']);
        expect(api.tokens.size).toBe(0);
    });

    test('after the restart asks NickelMenu to remove itself', async () => {
        const { flow, volume, install, reopen } = createFixture();
        await install();
        volume.files.delete('.kobo/KoboRoot.tgz');
        volume.files.set('.adds/nm/doc', new Uint8Array());

        await flow.uninstall(await reopen(), true);

        expect(volume.listPaths()).toEqual(['.adds/nm/uninstall', '.kobo/version']);
    });

    test('works offline, and reports that the token is still valid', async () => {
        const { flow, volume, api, install, reopen } = createFixture(NICKEL_MENU_FILES);
        await install();
        jest.spyOn(api, 'fetchIneligibilityReason').mockRejectedValue(new SetupError('offline'));
        jest.spyOn(api, 'revokeToken').mockRejectedValue(new SetupError('offline'));

        const step = await flow.uninstall(await reopen(), false);

        expect(step).toMatchObject({ kind: 'uninstalled', isTokenRevoked: false });
        expect(volume.listPaths()).toEqual(['.adds/nm/doc', '.kobo/version']);
    });
});
