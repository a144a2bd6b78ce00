// The real background task on expo-background-task's own JavaScript.
import nativeTask from 'expo-background-task/build/ExpoBackgroundTaskModule';
import * as TaskManager from 'expo-task-manager';

import { backgroundTask } from '../../../src/services/backgroundTask';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-background-task/build/ExpoBackgroundTaskModule', () => ({
  getStatusAsync: async () => 2,
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => {
  const defineTask = jest.fn();
  return {
    defineTask,
    isTaskDefined: (name) => defineTask.mock.calls.some(([defined]) => defined === name),
    isTaskRegisteredAsync: async () => false,
  };
});

const [SUCCESS, FAILED] = [1, 2];

test('the task is registered in minutes, and tells the phone how its work went', async () => {
  const work = jest.fn().mockResolvedValueOnce().mockRejectedValueOnce(new Error('offline'));
  backgroundTask.define(work);
  await backgroundTask.start();

  const [name, run] = TaskManager.defineTask.mock.lastCall;
  expect(nativeTask.registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 30 });
  expect([await run(), await run()]).toEqual([SUCCESS, FAILED]);
});
