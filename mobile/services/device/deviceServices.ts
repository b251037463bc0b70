import type { BusinessDate } from '@carreta/domain/models/primitives';
import type { ComponentType } from 'react';
import type { CameraService } from './cameraService';
import type { LocationService } from './locationService';
import type { MapViewProps } from './mapService';
import type { PrinterService } from './printerService';
import type { KeyValueStorage, SessionManager } from '../session/sessionManager';
import type { Runtime } from '../session/session';

export interface NetworkService {
  isConnected(): Promise<boolean>;
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export interface HapticsService {
  playFeedback(kind: 'selection' | 'success' | 'error'): void;
}

export interface BackButtonService {
  /** Sends presses of Android's back button to the listener until the returned function is called. */
  intercept(listener: () => void): () => void;
}

export interface LinkService {
  /** Rejects when no app handles the URL. */
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  /** Calls write once per chunk, so that a large export is never held in memory. Strings are written as UTF-8. */
  writeContent(write: (chunk: string | Uint8Array) => void): Promise<void> | void;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBase64(): Promise<string>;
  readBytes(): Promise<Uint8Array<ArrayBuffer>>;
}

export interface FileService {
  /** Writes the file and opens the system's share sheet. */
  shareFile(file: SharedFile): Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export interface DatePickerProps {
  title: string;
  value: BusinessDate;
  minimumDate?: BusinessDate;
  maximumDate?: BusinessDate;
  /** Exactly one of onSelect and onCancel is called. */
  onSelect(date: BusinessDate): void;
  onCancel(): void;
}

/** Everything that the app takes from the phone. The entry point passes it to App. */
export interface DeviceServices {
  runtime: Runtime;
  sessionManager: SessionManager;
  settingsStorage: KeyValueStorage;
  /** The device's language, such as "es". */
  languageCode: string | null;
  /** The device's region, such as "CR". */
  regionCode: string | null;
  network: NetworkService;
  haptics: HapticsService;
  backButton: BackButtonService;
  links: LinkService;
  files: FileService;
  camera: CameraService;
  printer: PrinterService;
  location: LocationService;
  /** Null in an Android build without a Maps key. */
  MapView: ComponentType<MapViewProps> | null;
  /** Open while it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
}
