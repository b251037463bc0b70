import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { nativeCamera } from './nativeCamera';
import { nativeFiles } from './nativeFiles';
import { NativeDatePicker } from './NativeDatePicker';
import { nativeLocation } from './nativeLocation';
import { nativeMapView } from './nativeMap';
import { nativePrinter } from './nativePrinter';
import { nativeRuntime, nativeSessionManager } from './nativeRuntime';
import { nativeBackButton, nativeHaptics, nativeLinks, nativeNetwork } from './nativeSystem';
import type { DeviceServices } from './deviceServices';

export const nativeServices: DeviceServices = {
  runtime: nativeRuntime,
  sessionManager: nativeSessionManager,
  settingsStorage: AsyncStorage,
  languageCode: getLocales()[0].languageCode,
  regionCode: getLocales()[0].regionCode,
  network: nativeNetwork,
  haptics: nativeHaptics,
  backButton: nativeBackButton,
  links: nativeLinks,
  files: nativeFiles,
  camera: nativeCamera,
  printer: nativePrinter,
  location: nativeLocation,
  MapView: nativeMapView,
  DatePicker: NativeDatePicker,
};
