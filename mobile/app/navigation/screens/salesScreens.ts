import type { DraftLine } from '@carreta/domain/rules/orderPricing';
import { CreditNoteDetailScreen } from '../../creditNotes/CreditNoteDetailScreen';
import { CreditNoteListScreen } from '../../creditNotes/CreditNoteListScreen';
import { InvoiceCheckoutScreen } from '../../invoices/InvoiceCheckoutScreen';
import { InvoiceDetailScreen } from '../../invoices/InvoiceDetailScreen';
import { InvoiceListScreen } from '../../invoices/InvoiceListScreen';
import { OrderEditorScreen } from '../../orders/OrderEditorScreen';
import { OrderResultScreen } from '../../orders/OrderResultScreen';
import { PaymentDetailScreen } from '../../payments/PaymentDetailScreen';
import { PaymentFormScreen } from '../../payments/PaymentFormScreen';
import { PaymentListScreen } from '../../payments/PaymentListScreen';
import { PaymentResultScreen } from '../../payments/PaymentResultScreen';
import { PreorderDetailScreen } from '../../preorders/PreorderDetailScreen';
import { PreorderListScreen } from '../../preorders/PreorderListScreen';
import { ReturnFormScreen } from '../../returns/ReturnFormScreen';
import { CustomerHistoryScreen } from '../../salesDocuments/CustomerHistoryScreen';
import { CustomerPickerScreen } from '../../salesDocuments/CustomerPickerScreen';
import type { ScreenDefinition } from '../types';

export type SalesParamList = {
  /** A null customerId is a walk-in sale. A preorderId edits that pre-order, or converts it to an invoice. */
  OrderEditor: {
    kind: 'invoice' | 'preorder';
    customerId: string | null;
    preorderId?: string;
    /** Opens with the suggested order instead of the stored draft. */
    startsWithSuggestion?: boolean;
  };
  InvoiceCheckout: { customerId: string | null; truckId: string; lines: DraftLine[]; preorderId?: string };
  OrderResult: { orderId: string };
  InvoiceList: undefined;
  InvoiceDetail: { orderId: string };
  PreorderList: undefined;
  PreorderDetail: { orderId: string };
  PaymentList: undefined;
  PaymentDetail: { paymentId: string };
  PaymentForm: { customerId: string };
  PaymentResult: { paymentId: string };
  ReturnForm: { customerId: string | null; orderId?: string; productId?: string };
  CreditNoteList: undefined;
  CreditNoteDetail: { creditNoteId: string };
  CustomerPicker: { purpose: 'invoice' | 'preorder' | 'payment' | 'return' };
  CustomerHistory: { customerId: string };
};

export const salesScreens: ScreenDefinition<SalesParamList>[] = [
  { name: 'OrderEditor', component: OrderEditorScreen },
  { name: 'OrderResult', component: OrderResultScreen },
  { name: 'InvoiceCheckout', component: InvoiceCheckoutScreen },
  { name: 'InvoiceList', component: InvoiceListScreen },
  { name: 'InvoiceDetail', component: InvoiceDetailScreen },
  { name: 'PreorderList', component: PreorderListScreen },
  { name: 'PreorderDetail', component: PreorderDetailScreen },
  { name: 'PaymentList', component: PaymentListScreen },
  { name: 'PaymentDetail', component: PaymentDetailScreen },
  { name: 'PaymentForm', component: PaymentFormScreen },
  { name: 'PaymentResult', component: PaymentResultScreen },
  { name: 'ReturnForm', component: ReturnFormScreen },
  { name: 'CreditNoteList', component: CreditNoteListScreen },
  { name: 'CreditNoteDetail', component: CreditNoteDetailScreen },
  { name: 'CustomerPicker', component: CustomerPickerScreen },
  { name: 'CustomerHistory', component: CustomerHistoryScreen },
];
