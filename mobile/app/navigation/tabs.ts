import type { Role } from '@carreta/domain/models/user';
import type { ComponentType } from 'react';
import type { TabName } from './types';
import type { IconName } from '../../components/text/Icon';
import { CustomerListScreen } from '../customers/CustomerListScreen';
import { DashboardScreen } from '../dashboard/DashboardScreen';
import { InventoryScreen } from '../inventory/InventoryScreen';
import { InvoiceListScreen } from '../invoices/InvoiceListScreen';
import { MoreScreen } from '../more/MoreScreen';
import { TodayRouteScreen } from '../routeRuns/TodayRouteScreen';
import { SellerTruckScreen } from '../trucks/SellerTruckScreen';
import { TruckMapScreen } from '../trucks/map/TruckMapScreen';

interface TabDefinition {
  name: TabName;
  component: ComponentType;
  icon: IconName;
  roles: Role[];
}

export const TABS: readonly TabDefinition[] = [
  { name: 'Dashboard', component: DashboardScreen, icon: 'view-dashboard-outline', roles: ['admin'] },
  { name: 'Route', component: TodayRouteScreen, icon: 'map-marker-path', roles: ['seller'] },
  {
    name: 'Customers',
    component: CustomerListScreen,
    icon: 'storefront-outline',
    roles: ['admin', 'seller'],
  },
  { name: 'Inventory', component: InventoryScreen, icon: 'package-variant-closed', roles: ['admin'] },
  { name: 'Trucks', component: TruckMapScreen, icon: 'truck-outline', roles: ['admin'] },
  { name: 'Truck', component: SellerTruckScreen, icon: 'truck-outline', roles: ['seller'] },
  { name: 'Sales', component: InvoiceListScreen, icon: 'receipt-text-outline', roles: ['seller'] },
  { name: 'More', component: MoreScreen, icon: 'menu', roles: ['admin', 'seller'] },
];
