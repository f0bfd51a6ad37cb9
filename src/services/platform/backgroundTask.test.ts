import { registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { defineBackgroundTask } from './backgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
    BackgroundTaskResult: { Success: 'Success', Failed: 'Failed' },
    registerTaskAsync: jest.fn(async () => undefined),
}));

const getDefinedTask = () => jest.mocked(defineTask).mock.lastCall!;

test('registers the task that it defines, hourly', () => {
    defineBackgroundTask(async () => true);

    const [taskName] = getDefinedTask();
    expect(registerTaskAsync).toHaveBeenLastCalledWith(taskName, { minimumInterval: 60 });
});

test.each([
    [true, 'Success'],
    [false, 'Failed'],
])('reports the result %s as %s', async (hasSucceeded, expectedResult) => {
    defineBackgroundTask(async () => hasSucceeded);

    const [, executeTask] = getDefinedTask();
    expect(await executeTask({} as never)).toBe(expectedResult);
});
