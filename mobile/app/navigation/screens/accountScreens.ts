import type { Invite } from '@carreta/domain/api/team';
import { DeleteAccountScreen } from '../../privacy/DeleteAccountScreen';
import { PrivacyScreen } from '../../privacy/PrivacyScreen';
import { ChangePasswordScreen } from '../../settings/ChangePasswordScreen';
import { CompanyFormScreen } from '../../settings/CompanyFormScreen';
import { PrinterSettingsScreen } from '../../settings/PrinterSettingsScreen';
import { SettingsScreen } from '../../settings/SettingsScreen';
import { SyncStatusScreen } from '../../sync/SyncStatusScreen';
import { DeviceListScreen } from '../../team/DeviceListScreen';
import { InviteDetailScreen } from '../../team/InviteDetailScreen';
import { InviteFormScreen } from '../../team/InviteFormScreen';
import { TeamListScreen } from '../../team/TeamListScreen';
import { TeamMemberScreen } from '../../team/TeamMemberScreen';
import type { ScreenDefinition } from '../types';

export type AccountParamList = {
  Settings: undefined;
  ChangePassword: undefined;
  CompanyForm: undefined;
  PrinterSettings: undefined;
  Privacy: undefined;
  DeleteAccount: undefined;
  SyncStatus: undefined;
  TeamList: undefined;
  TeamMember: { userId: string };
  DeviceList: undefined;
  InviteForm: undefined;
  InviteDetail: { invite: Invite };
};

export const accountScreens: ScreenDefinition<AccountParamList>[] = [
  { name: 'Settings', component: SettingsScreen },
  { name: 'ChangePassword', component: ChangePasswordScreen },
  { name: 'CompanyForm', component: CompanyFormScreen, isAdminOnly: true },
  { name: 'PrinterSettings', component: PrinterSettingsScreen },
  { name: 'Privacy', component: PrivacyScreen },
  { name: 'DeleteAccount', component: DeleteAccountScreen },
  { name: 'SyncStatus', component: SyncStatusScreen },
  { name: 'TeamList', component: TeamListScreen, isAdminOnly: true },
  { name: 'TeamMember', component: TeamMemberScreen, isAdminOnly: true },
  { name: 'DeviceList', component: DeviceListScreen, isAdminOnly: true },
  { name: 'InviteForm', component: InviteFormScreen, isAdminOnly: true },
  { name: 'InviteDetail', component: InviteDetailScreen, isAdminOnly: true },
];
