import { registerDeviceEndpoint } from '@carreta/domain/api/sync';
import { requeueAcknowledgedCommands } from './outbox';
import { pullChanges } from './pullChanges';
import { pushCommands } from './pushCommands';
import { getSyncState, updateSyncState } from '../database/syncState';
import { uploadPhotos } from '../entities/photoService';
import { ApiError } from '../http/apiClient';
import type { Session } from '../session/session';
import { uploadTracks } from '../tracking/uploadTracks';

async function getOrRegisterDeviceNumber({ database, api, runtime }: Session): Promise<number> {
  const state = await getSyncState(database);
  if (state.deviceNumber !== null) {
    return state.deviceNumber;
  }
  const { deviceNumber } = await api.sendRequest(registerDeviceEndpoint, { name: runtime.deviceName });
  await updateSyncState(database, { deviceNumber });
  return deviceNumber;
}

/** Pushes and pulls until the phone equals the server. Only one call per session may run at a time. */
export async function synchronizeSession(
  session: Session,
  onProgress: (fraction: number) => void = () => {},
): Promise<void> {
  let isComplete = false;
  while (!isComplete) {
    try {
      const firstPage = await pushCommands(session, await getOrRegisterDeviceNumber(session));
      isComplete = await pullChanges(session, onProgress, firstPage);
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'history_mismatch')) {
        throw error;
      }
      await requeueAcknowledgedCommands(session.database);
    }
  }
  await uploadTracks(session);
  await uploadPhotos(session);
}
