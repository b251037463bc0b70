import type { FiscalSource } from '@carreta/domain/models/fiscalDocument';
import type { FiscalDocumentFilter } from '../../../services/eBilling/fiscalQueries';
import { EBillingScreen } from '../../eBilling/EBillingScreen';
import { FiscalDocumentFormScreen } from '../../eBilling/FiscalDocumentFormScreen';
import { FiscalDocumentListScreen } from '../../eBilling/FiscalDocumentListScreen';
import { ReadinessScreen } from '../../eBilling/ReadinessScreen';
import { EBillingSetupScreen } from '../../eBilling/setup/EBillingSetupScreen';
import type { ScreenDefinition } from '../types';

export type EBillingParamList = {
  EBilling: undefined;
  EBillingSetup: undefined;
  EBillingReadiness: undefined;
  FiscalDocumentList: { filter: FiscalDocumentFilter };
  FiscalDocumentForm: FiscalSource;
};

export const eBillingScreens: ScreenDefinition<EBillingParamList>[] = [
  { name: 'EBilling', component: EBillingScreen, isAdminOnly: true },
  { name: 'EBillingSetup', component: EBillingSetupScreen, isAdminOnly: true },
  { name: 'EBillingReadiness', component: ReadinessScreen, isAdminOnly: true },
  { name: 'FiscalDocumentList', component: FiscalDocumentListScreen },
  { name: 'FiscalDocumentForm', component: FiscalDocumentFormScreen },
];
