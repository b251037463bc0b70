import type { ScreenDefinition } from '../types';

export type SalesParamList = {
  /** A null customerId is a walk-in sale. A preorderId edits that pre-order, or converts it to an invoice. */
  OrderEditor: { kind: 'invoice' | 'preorder'; customerId: string | null; preorderId?: string };
  InvoiceList: undefined;
  InvoiceDetail: { orderId: string };
  PreorderList: undefined;
  PreorderDetail: { orderId: string };
  PaymentList: undefined;
  PaymentDetail: { paymentId: string };
  PaymentForm: { customerId: string };
  ReturnForm: { customerId: string | null; orderId?: string };
  CreditNoteList: undefined;
  CreditNoteDetail: { creditNoteId: string };
  CustomerHistory: { customerId: string };
};

export const salesScreens: ScreenDefinition<SalesParamList>[] = [];
