import type { ComponentType } from 'react';

export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface ScannerViewProps {
  isTorchOn: boolean;
  /** Called for every camera frame that shows a barcode. */
  onBarcode(barcode: string): void;
}

export interface CameraService {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Resolves to a Base64 JPEG whose longer side is at most maxSize pixels, or to null when the user cancels. */
  pickPhoto(source: 'camera' | 'library', maxSize: number): Promise<string | null>;
  /** Fills its parent with the camera's picture. */
  ScannerView: ComponentType<ScannerViewProps>;
}
