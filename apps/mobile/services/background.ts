import * as BackgroundTask from "expo-background-task";
import * as TaskManager from "expo-task-manager";
import { reportCrash } from "./crash-reports";

const TASK = "sync";
/** The least that Android allows. Both systems wait longer when they see fit. */
const EVERY_MINUTES = 15;

/** As the code loads: the system may start it with no screen, only to run this. */
export function defineBackgroundWork(work: () => Promise<void>): void {
  TaskManager.defineTask(TASK, () =>
    work().then(
      () => BackgroundTask.BackgroundTaskResult.Success,
      (error: unknown) => {
        reportCrash(error);
        return BackgroundTask.BackgroundTaskResult.Failed;
      },
    ),
  );
}

export function wantBackgroundWork(wanted: boolean): Promise<void> {
  return wanted
    ? BackgroundTask.registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES })
    : BackgroundTask.unregisterTaskAsync(TASK);
}
