import { PrinterSettingsScreen } from '../../settings/PrinterSettingsScreen';
import { SettingsScreen } from '../../settings/SettingsScreen';
import { SyncStatusScreen } from '../../sync/SyncStatusScreen';
import type { ScreenDefinition } from '../types';

export type AccountParamList = {
  Settings: undefined;
  PrinterSettings: undefined;
  SyncStatus: undefined;
  TeamList: undefined;
};

export const accountScreens: ScreenDefinition<AccountParamList>[] = [
  { name: 'Settings', component: SettingsScreen },
  { name: 'PrinterSettings', component: PrinterSettingsScreen },
  { name: 'SyncStatus', component: SyncStatusScreen },
];
