import { CustomerDetailScreen } from '../../customers/CustomerDetailScreen';
import { CustomerFormScreen } from '../../customers/CustomerFormScreen';
import type { ScreenDefinition } from '../types';

export type CustomerParamList = {
  CustomerDetail: { customerId: string };
  CustomerForm: { customerId?: string; routeId?: string };
};

export const customerScreens: ScreenDefinition<CustomerParamList>[] = [
  { name: 'CustomerDetail', component: CustomerDetailScreen },
  { name: 'CustomerForm', component: CustomerFormScreen },
];
