import { SettingsScreen } from '../../settings/SettingsScreen';
import { SyncStatusScreen } from '../../sync/SyncStatusScreen';
import type { ScreenDefinition } from '../types';

export type AccountParamList = {
  Settings: undefined;
  SyncStatus: undefined;
  TeamList: undefined;
};

export const accountScreens: ScreenDefinition<AccountParamList>[] = [
  { name: 'Settings', component: SettingsScreen },
  { name: 'SyncStatus', component: SyncStatusScreen },
];
