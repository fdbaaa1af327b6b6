import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundTask } from '../backgroundTask';

const TASK_NAME = 'waypost-sync';
const MINIMUM_INTERVAL_MINUTES = 15;

export function createNativeBackgroundTask(): BackgroundTask {
  return {
    register(runTask) {
      defineTask(TASK_NAME, () =>
        runTask().then(
          () => BackgroundTaskResult.Success,
          () => BackgroundTaskResult.Failed,
        ),
      );
      return registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
    },
  };
}
