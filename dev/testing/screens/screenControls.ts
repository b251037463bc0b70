import { navigationRef } from '@carreta/mobile/app/navigation/navigationRef';
import { ALL_SCREENS } from '@carreta/mobile/app/navigation/screens';
import { TABS } from '@carreta/mobile/app/navigation/tabs';
import type { Role } from '@carreta/domain/models/user';

/** Opens screens without tapping through to them. The preview exposes it as window.screens. */
export const screenControls = {
  /** Each registered tab and screen belongs to one role here: the seller, unless only administrators have it. */
  listScreenNames(role: Role): string[] {
    const tabs = TABS.map(({ name, roles }) => ({ name, isAdminOnly: !roles.includes('seller') }));
    return [...tabs, ...ALL_SCREENS]
      .filter(({ isAdminOnly = false }) => isAdminOnly === (role === 'admin'))
      .map((screen) => screen.name);
  },

  /** The screens of the mounted stack, which before sign-in are the signed-out ones. */
  listStackScreenNames(): string[] {
    return navigationRef.getRootState()?.routeNames ?? [];
  },

  openScreen(name: string, params?: object): void {
    const isTab = TABS.some((tab) => tab.name === name);
    navigationRef.resetRoot({
      routes: [isTab ? { name: 'Tabs', params: { screen: name } } : { name, params }],
    });
  },

  getScreenName(): string | undefined {
    return navigationRef.getCurrentRoute()?.name;
  },
};
