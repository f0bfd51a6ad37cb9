import type { Hasher } from '@/services/system';

import { inspectVolume, type EReader } from './install/inspectVolume';
import {
    checkWriteAccess,
    createInstallationZip,
    removeInstallation,
    removeNickelMenu,
    writeInstallation,
} from './install/installation';
import { readNickelMenuArchive } from './install/nickelMenu';
import type { SetupVolume } from './install/setupVolume';
import type { DeviceInfo, IneligibilityReason, SetupApi } from './setupApi';
import { rethrowAs, SetupError } from './setupError';
import type { UploaderAssets } from './uploaderAssets';

/** An installation in progress. It is written once it has a token and any archive that it needs. */
export interface InstallationPlan {
    eReader: EReader;
    assets: UploaderAssets;
    needsArchive: boolean;
    archive: Uint8Array | null;
    deviceToken: string | null;
}

export type SetupStep =
    | { kind: 'chooseVolume' | 'chooseZipVolume' }
    | { kind: 'manage' | 'consent' | 'confirmUninstall'; eReader: EReader }
    | { kind: 'ineligible'; eReader: EReader; reason: IneligibilityReason }
    | ({ kind: 'chooseArchive' | 'enterCode' | 'writeFailed' | 'installed' } & InstallationPlan)
    | ({ kind: 'zipReady'; zip: Blob } & InstallationPlan)
    | {
          kind: 'uninstalled';
          eReader: EReader;
          isTokenRevoked: boolean;
          isNickelMenuRemoved: boolean;
      };

export interface SetupDependencies {
    api: SetupApi;
    hasher: Hasher;
    fetchUploaderAssets(): Promise<UploaderAssets>;
}

export type SetupFlow = ReturnType<typeof createSetupFlow>;

const PAIRING_CODE_LENGTH = 8;

function isSameDevice(first: DeviceInfo, second: DeviceInfo): boolean {
    return first.hardwareId === second.hardwareId && first.firmware === second.firmware;
}

/** Each action resolves to the next step, or rejects with a `SetupError` and can be repeated. */
export function createSetupFlow({ api, hasher, fetchUploaderAssets }: SetupDependencies) {
    async function openVolume(volume: SetupVolume): Promise<SetupStep> {
        const eReader = await inspectVolume(volume, hasher).catch(rethrowAs('readFailed'));
        if (!eReader) throw new SetupError('notEReader');
        // Uninstalling needs neither the server nor an eligible firmware.
        return eReader.hasUploaderFiles ? { kind: 'manage', eReader } : startSetup(eReader);
    }

    async function startSetup(eReader: EReader): Promise<SetupStep> {
        const reason = await api.fetchIneligibilityReason(eReader.device);
        return reason ? { kind: 'ineligible', eReader, reason } : { kind: 'consent', eReader };
    }

    /**
     * Precedes each write. A directory handle is only a path: between two steps the eReader can be
     * ejected, download a firmware update, or be replaced by another at the same mount point.
     */
    async function reinspectEReader(eReader: EReader): Promise<EReader> {
        if (!eReader.volume.writer) return eReader;
        const current = await inspectVolume(eReader.volume, hasher).catch(rethrowAs('readFailed'));
        if (!current || !isSameDevice(current.device, eReader.device)) {
            throw new SetupError('readFailed');
        }
        return current;
    }

    async function checkPlan({ eReader, needsArchive }: InstallationPlan): Promise<void> {
        const { pendingArchive } = await reinspectEReader(eReader);
        if (needsArchive && pendingArchive === 'other') throw new SetupError('updatePending');
    }

    /** Checks everything that can fail before the single-use pairing code is used. */
    async function createPlan(
        chosenEReader: EReader,
        reinstallsNickelMenu: boolean,
    ): Promise<InstallationPlan> {
        const assets = await fetchUploaderAssets();
        const eReader = await reinspectEReader(chosenEReader);
        const { hasNickelMenu, pendingArchive, volume } = eReader;
        const needsArchive =
            (reinstallsNickelMenu || !hasNickelMenu) && pendingArchive !== 'nickelMenu';
        if (needsArchive && pendingArchive) throw new SetupError('updatePending');
        if (volume.writer) await checkWriteAccess(volume.writer).catch(rethrowAs('notWritable'));
        return { eReader, assets, needsArchive, archive: null, deviceToken: null };
    }

    async function acceptRisks(eReader: EReader): Promise<SetupStep> {
        return continuePlan(await createPlan(eReader, false));
    }

    /** Rewrites the files. It keeps the device token while the server still accepts it. */
    async function repairInstallation(
        eReader: EReader,
        reinstallsNickelMenu: boolean,
    ): Promise<SetupStep> {
        const reason = await api.fetchIneligibilityReason(eReader.device);
        if (reason) return { kind: 'ineligible', eReader, reason };
        const plan = await createPlan(eReader, reinstallsNickelMenu);
        const deviceToken = plan.eReader.configuration?.deviceToken;
        const isPaired = deviceToken !== undefined && (await api.checkIsPaired(deviceToken));
        return continuePlan(isPaired ? { ...plan, deviceToken } : plan);
    }

    async function submitArchive(plan: InstallationPlan, file: Blob): Promise<SetupStep> {
        const archive = await readNickelMenuArchive(file, hasher).catch(rethrowAs('wrongArchive'));
        if (!archive) throw new SetupError('wrongArchive');
        await checkPlan(plan);
        return continuePlan({ ...plan, archive });
    }

    async function submitCode(plan: InstallationPlan, typedCode: string): Promise<SetupStep> {
        // NFKC turns the full-width characters of a Chinese input method into ASCII.
        const code = typedCode.normalize('NFKC').replace(/[^0-9a-z]/gi, '');
        if (code.length !== PAIRING_CODE_LENGTH) throw new SetupError('incompletePairingCode');
        await checkPlan(plan);
        const deviceToken = await api.pairDevice(code, plan.eReader.device);
        return continuePlan({ ...plan, deviceToken });
    }

    async function retryWrite(plan: InstallationPlan): Promise<SetupStep> {
        await checkPlan(plan);
        return continuePlan(plan);
    }

    async function continuePlan(plan: InstallationPlan): Promise<SetupStep> {
        const { eReader, assets, needsArchive, archive, deviceToken } = plan;
        if (needsArchive && !archive) return { ...plan, kind: 'chooseArchive' };
        if (!deviceToken) return { ...plan, kind: 'enterCode' };

        const isNickelMenuInstalledBySetup =
            eReader.configuration?.isNickelMenuInstalledBySetup ||
            (archive !== null && !eReader.hasNickelMenu);
        const configuration = { apiUrl: api.url, deviceToken, isNickelMenuInstalledBySetup };
        const installation = { assets, archive, configuration };
        const { writer } = eReader.volume;
        try {
            if (writer) await writeInstallation(writer, installation);
        } catch {
            // The step keeps the token, so a second attempt needs no new code.
            return { ...plan, kind: 'writeFailed' };
        }
        if (eReader.configuration?.deviceToken !== deviceToken) await tryRevokeToken(eReader);
        return writer
            ? { ...plan, kind: 'installed' }
            : { ...plan, kind: 'zipReady', zip: createInstallationZip(installation) };
    }

    /** Revokes the token that was found on the volume. The app can also unpair the eReader. */
    async function tryRevokeToken({ configuration }: EReader): Promise<boolean> {
        if (!configuration) return false;
        return api.revokeToken(configuration.deviceToken).then(
            () => true,
            () => false,
        );
    }

    async function uninstallUploader(
        eReader: EReader,
        isNickelMenuRemoved: boolean,
    ): Promise<SetupStep> {
        const { writer } = eReader.volume;
        try {
            const current = await reinspectEReader(eReader);
            if (writer && isNickelMenuRemoved) await removeNickelMenu(writer, current);
            if (writer) await removeInstallation(writer);
        } catch (cause) {
            throw new SetupError('removeFailed', { cause });
        }
        const isTokenRevoked = await tryRevokeToken(eReader);
        return { kind: 'uninstalled', eReader, isTokenRevoked, isNickelMenuRemoved };
    }

    return {
        openVolume,
        startSetup,
        acceptRisks,
        repairInstallation,
        submitArchive,
        submitCode,
        retryWrite,
        uninstallUploader,
    };
}
