import { accountScreens } from './accountScreens';
import { customerScreens } from './customerScreens';
import { eBillingScreens } from './eBillingScreens';
import { inventoryScreens } from './inventoryScreens';
import { reportScreens } from './reportScreens';
import { routeScreens } from './routeScreens';
import { salesScreens } from './salesScreens';
import { trackingScreens } from './trackingScreens';
import type { AppParamList, ScreenDefinition } from '../types';

export const ALL_SCREENS: readonly ScreenDefinition<AppParamList>[] = [
  ...accountScreens,
  ...customerScreens,
  ...eBillingScreens,
  ...inventoryScreens,
  ...reportScreens,
  ...routeScreens,
  ...salesScreens,
  ...trackingScreens,
];
