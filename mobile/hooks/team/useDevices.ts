import { listDevicesEndpoint, revokeDeviceEndpoint, type Device } from '@carreta/domain/api/devices';
import type { UseQueryResult } from '@tanstack/react-query';
import { useServerQuery } from '../core/useServerQuery';
import { useServerRequest } from '../core/useServerRequest';

export function useDevices(): UseQueryResult<Device[]> {
  return useServerQuery(['devices'], ({ api }) => api.sendRequest(listDevicesEndpoint, {}));
}

export function useRevokeDevice(): (deviceNumber: number) => Promise<unknown> {
  const sendRequest = useServerRequest();
  return (deviceNumber) => sendRequest(revokeDeviceEndpoint, { deviceNumber });
}
