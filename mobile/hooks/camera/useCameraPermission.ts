import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import type { PermissionStatus } from '../../services/device/cameraService';

// As a local query it is read again when the app returns from the system settings.
const QUERY_KEY = ['local', 'cameraPermission'];

interface CameraPermission {
  /** Undefined while loading. */
  status: PermissionStatus | undefined;
  requestPermission(): Promise<PermissionStatus>;
}

export function useCameraPermission(): CameraPermission {
  const { camera } = useServices();
  const queryClient = useQueryClient();
  const { data: status } = useQuery({ queryKey: QUERY_KEY, queryFn: camera.getPermission });
  return {
    status,
    async requestPermission() {
      const newStatus = await camera.requestPermission();
      queryClient.setQueryData(QUERY_KEY, newStatus);
      return newStatus;
    },
  };
}
