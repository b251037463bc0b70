import type { LocationObject } from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { convertLocationToFix, LOCATION_TASK_NAME, nativeLocation } from './nativeLocation';
import { nativeSessionManager } from './nativeRuntime';

// The OS runs the task without mounting the app, so it is defined at module scope.
defineTask<{ locations: LocationObject[] }>(LOCATION_TASK_NAME, async ({ data, error }) => {
  if (error) {
    console.warn(`task "${LOCATION_TASK_NAME}" received error ${error.code}: ${error.message}`);
    return;
  }
  await nativeSessionManager.restoreSession();
  const state = nativeSessionManager.authState.getValue();
  if (state.status === 'signed_in') {
    await state.routeTracker.recordFixes(data.locations.map(convertLocationToFix));
  } else {
    await nativeLocation.stopUpdates();
  }
});
