import type { Role } from '@carreta/domain/models/user';
import type { ComponentType } from 'react';
import type { TabName } from './types';
import type { IconName } from '../../components/text/Icon';
import { CustomerListScreen } from '../customers/CustomerListScreen';
import { MoreScreen } from '../more/MoreScreen';

interface TabDefinition {
  name: TabName;
  component: ComponentType;
  icon: IconName;
  roles: Role[];
}

export const TABS: readonly TabDefinition[] = [
  {
    name: 'Customers',
    component: CustomerListScreen,
    icon: 'storefront-outline',
    roles: ['admin', 'seller'],
  },
  { name: 'More', component: MoreScreen, icon: 'menu', roles: ['admin', 'seller'] },
];
