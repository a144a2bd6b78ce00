// Work that the phone runs now and then while the app is closed, through expo-background-task.
import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK = 'catch-up';
const INTERVAL_MIN = 30;

export const backgroundTask = {
  /** Call it while the bundle loads, since a launch in the background mounts no screen. */
  define: (work) =>
    TaskManager.defineTask(TASK, () =>
      work().then(
        () => BackgroundTask.BackgroundTaskResult.Success,
        () => BackgroundTask.BackgroundTaskResult.Failed,
      ),
    ),
  start: () => BackgroundTask.registerTaskAsync(TASK, { minimumInterval: INTERVAL_MIN }),
  stop: () => BackgroundTask.unregisterTaskAsync(TASK),
};
