import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';
import type { DeviceServices } from '../services/device/deviceServices';

export const ServicesContext = createContext<DeviceServices | null>(null);

export function useServices(): DeviceServices {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
