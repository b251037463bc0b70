import type { Coordinates } from '@carreta/domain/models/tracking';
import { CustomerDetailScreen } from '../../customers/CustomerDetailScreen';
import { CustomerFormScreen } from '../../customers/CustomerFormScreen';
import type { ScreenDefinition } from '../types';

export type CustomerParamList = {
  CustomerDetail: { customerId: string };
  /** PinPicker returns its result in pickedPin. With startsVisit, saving a new customer opens their visit. */
  CustomerForm: { customerId?: string; routeId?: string; pickedPin?: Coordinates; startsVisit?: boolean };
};

export const customerScreens: ScreenDefinition<CustomerParamList>[] = [
  { name: 'CustomerDetail', component: CustomerDetailScreen },
  { name: 'CustomerForm', component: CustomerFormScreen },
];
