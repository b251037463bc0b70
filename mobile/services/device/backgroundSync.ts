import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { nativeSessionManager } from './nativeRuntime';

const TASK_NAME = 'carreta-sync';
/** The shortest interval that Android allows. */
const INTERVAL_MINUTES = 15;

// The OS runs the task without mounting the app, so it is defined at module scope.
defineTask(TASK_NAME, async () => {
  await nativeSessionManager.restoreSession();
  const state = nativeSessionManager.authState.getValue();
  if (state.status === 'signed_in') {
    await state.syncScheduler.requestSync();
  }
  return BackgroundTaskResult.Success;
});

export function registerBackgroundSync(): Promise<void> {
  return registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES });
}
