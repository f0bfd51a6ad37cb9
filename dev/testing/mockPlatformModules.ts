/** Replaces the native packages under src/services/platform. Import it before an entry point. */
import { createHash as mockCreateHash } from 'node:crypto';
import { join as mockJoin } from 'node:path';

import type { SqlValue } from '@/services/database/sqlDatabase';

import { openNodeDatabase as mockOpenNodeDatabase } from '../node/nodeDatabase';
import { Paths as mockPaths } from './fakeExpoFileSystem';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-file-system', () => jest.requireActual('./fakeExpoFileSystem'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

jest.mock('expo-sqlite', () => ({
    async openDatabaseAsync(name: string, _options: object, directory = mockPaths.document) {
        const path = name === ':memory:' ? name : mockJoin(directory, name);
        const connection = mockOpenNodeDatabase(path);
        return {
            execAsync: connection.executeScript,
            runAsync: async (sql: string, parameters: SqlValue[]) => ({
                changes: await connection.execute(sql, parameters),
            }),
            getAllAsync: connection.selectAll,
            closeAsync: connection.close,
        };
    },
}));

jest.mock('expo-crypto', () => ({
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digest: async (algorithm: string, bytes: Uint8Array) =>
        Uint8Array.from(mockCreateHash(algorithm).update(bytes).digest()).buffer,
}));

jest.mock('expo-linking', () => ({
    addEventListener: () => ({ remove() {} }),
    getLinkingURL: jest.fn(),
    clearInitialURL() {},
}));

jest.mock('expo-background-task', () => ({
    BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
    registerTaskAsync: async () => {},
}));

jest.mock('expo-notifications', () => {
    const getGrantedPermission = async () => ({ status: 'granted', granted: true });
    return {
        ...jest.requireActual('expo-notifications/build/Notifications.types'),
        ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
        getPermissionsAsync: getGrantedPermission,
        requestPermissionsAsync: getGrantedPermission,
        getExactAlarmPermissionsAsync: getGrantedPermission,
        getNotificationChannelAsync() {},
        setNotificationChannelAsync() {},
        scheduleNotificationAsync: jest.fn(),
        cancelAllScheduledNotificationsAsync() {},
        getLastNotificationResponse() {},
        addNotificationResponseReceivedListener: () => ({ remove() {} }),
    };
});

export const mockUpdateWidget = jest.fn();

jest.mock('expo-widgets', () => ({
    createWidget: () => ({ updateSnapshot: mockUpdateWidget, updateTimeline: mockUpdateWidget }),
    get widgetsDirectory() {
        return mockPaths.cache;
    },
}));
