import type { Coordinates } from '@carreta/domain/models/tracking';
import { useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { findDevicePosition, type PositionWarning } from '../../services/tracking/findDevicePosition';

interface DevicePosition {
  /** What went wrong in the latest request. */
  warning: PositionWarning | null;
  clearWarning(): void;
  requestPosition(): Promise<void>;
}

export function useDevicePosition(onPosition: (position: Coordinates) => void): DevicePosition {
  const { location } = useServices();
  const [warning, setWarning] = useState<PositionWarning | null>(null);
  return {
    warning,
    clearWarning: () => setWarning(null),
    async requestPosition() {
      const result = await findDevicePosition(location);
      setWarning(result.warning);
      if (result.position) {
        onPosition(result.position);
      }
    },
  };
}
