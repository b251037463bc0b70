import type { NavigatorScreenParams, ParamListBase, RouteProp } from '@react-navigation/native';
import type { ComponentType } from 'react';
import type { AccountParamList } from './screens/accountScreens';
import type { CustomerParamList } from './screens/customerScreens';
import type { EBillingParamList } from './screens/eBillingScreens';
import type { InventoryParamList } from './screens/inventoryScreens';
import type { ReportParamList } from './screens/reportScreens';
import type { RouteParamList } from './screens/routeScreens';
import type { SalesParamList } from './screens/salesScreens';
import type { TrackingParamList } from './screens/trackingScreens';

export type TabName =
  'Dashboard' | 'Route' | 'Customers' | 'Inventory' | 'Trucks' | 'Truck' | 'Sales' | 'More';
export type TabParamList = Record<TabName, undefined>;

export type AppParamList = { Tabs: NavigatorScreenParams<TabParamList> | undefined } & AccountParamList &
  CustomerParamList &
  EBillingParamList &
  InventoryParamList &
  ReportParamList &
  RouteParamList &
  SalesParamList &
  TrackingParamList;

export interface ScreenProps<Name extends keyof AppParamList> {
  route: RouteProp<AppParamList, Name>;
}

export interface ScreenDefinition<ParamList extends ParamListBase> {
  name: keyof ParamList;
  component: ComponentType<never>;
  /** The screen is not registered for sellers, so nothing can navigate them to it. */
  isAdminOnly?: boolean;
}
