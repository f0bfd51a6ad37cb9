import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { clearTimeZoneCache } from './clearTimeZoneCache';

const TASK_NAME = 'refresh-schedules';

const MINIMUM_INTERVAL_MINUTES = 60;

/**
 * Runs `task`, which resolves to whether it succeeded, periodically while the app is closed. Call
 * this at an entry's module scope: the system starts the bundle without mounting a component.
 */
export function defineBackgroundTask(task: () => Promise<boolean>): void {
    defineTask(TASK_NAME, async () => {
        clearTimeZoneCache();
        return (await task()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed;
    });
    registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch(
        (error: unknown) => console.warn(`Registering task ${TASK_NAME} failed:`, error),
    );
}
