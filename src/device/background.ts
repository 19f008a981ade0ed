import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'brimlog-sync';

export interface Background {
  /** Has the system run `task` from time to time while the app is not on screen. */
  schedule(task: () => Promise<void>): void;
}

export const background: Background = {
  schedule(task) {
    defineTask(TASK, () =>
      task().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    );
    void registerTaskAsync(TASK, { minimumInterval: 15 });
  },
};
