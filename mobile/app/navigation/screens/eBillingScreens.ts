import type { ScreenDefinition } from '../types';

export type EBillingParamList = {
  EBilling: undefined;
};

export const eBillingScreens: ScreenDefinition<EBillingParamList>[] = [];
