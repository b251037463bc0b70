import type { CreditNote } from '@carreta/domain/models/creditNote';
import type { UseQueryResult } from '@tanstack/react-query';
import { useProfile } from '../../context/SessionContext';
import {
  getCreditNoteDetail,
  getOrderDetail,
  getPaymentDetail,
  type CreditNoteDetail,
  type OrderDetail,
  type PaymentDetail,
} from '../../services/queries/salesDetailQueries';
import {
  getInvoicedTotal,
  listCreditNotes,
  listCustomerHistory,
  listInvoices,
  listPayments,
  listPendingDocuments,
  listPreorders,
  type DocumentFilter,
  type InvoicedTotal,
  type InvoiceStatusFilter,
  type PaymentStatusFilter,
  type PreorderStatusFilter,
  type SalesDocument,
} from '../../services/queries/salesListQueries';
import { useLocalQuery, usePagedQuery, type PagedQuery } from '../core/useLocalQuery';
import { useDocumentQuery } from '../sync/useHistory';

const RECENT_DOCUMENT_COUNT = 4;

export function useInvoiceList(filter: DocumentFilter<InvoiceStatusFilter>): PagedQuery<SalesDocument> {
  const { today } = useProfile();
  return usePagedQuery(['invoices', filter, today], (session, limit) =>
    listInvoices(session, filter, today, limit),
  );
}

/** The whole company's for an administrator, and their own for a seller. */
export function useInvoicedToday(): UseQueryResult<InvoicedTotal> {
  const { today, isAdmin, user } = useProfile();
  return useLocalQuery(['invoicedTotal', today], (session) =>
    getInvoicedTotal(session, today, isAdmin ? null : user.id),
  );
}

export function usePreorderList(filter: DocumentFilter<PreorderStatusFilter>): PagedQuery<SalesDocument> {
  return usePagedQuery(['preorders', filter], (session, limit) => listPreorders(session, filter, limit));
}

export function usePaymentList(filter: DocumentFilter<PaymentStatusFilter>): PagedQuery<SalesDocument> {
  const { today } = useProfile();
  return usePagedQuery(['payments', filter, today], (session, limit) =>
    listPayments(session, filter, today, limit),
  );
}

export function useCreditNoteList(filter: DocumentFilter<CreditNote['status']>): PagedQuery<SalesDocument> {
  return usePagedQuery(['creditNotes', filter], (session, limit) => listCreditNotes(session, filter, limit));
}

export function useCustomerHistory(customerId: string): PagedQuery<SalesDocument> {
  return usePagedQuery(['customerHistory', customerId], (session, limit) =>
    listCustomerHistory(session, customerId, limit),
  );
}

export function useRecentDocuments(customerId: string): UseQueryResult<SalesDocument[]> {
  return useLocalQuery(['recentDocuments', customerId], (session) =>
    listCustomerHistory(session, customerId, RECENT_DOCUMENT_COUNT),
  );
}

export function usePendingDocuments(customerId: string): UseQueryResult<SalesDocument[]> {
  return useLocalQuery(['pendingDocuments', customerId], (session) =>
    listPendingDocuments(session, customerId),
  );
}

export function useOrderDetail(orderId: string): UseQueryResult<OrderDetail> {
  return useDocumentQuery('orders', orderId, getOrderDetail);
}

export function usePaymentDetail(paymentId: string): UseQueryResult<PaymentDetail> {
  return useDocumentQuery('payments', paymentId, getPaymentDetail);
}

export function useCreditNoteDetail(creditNoteId: string): UseQueryResult<CreditNoteDetail> {
  return useDocumentQuery('creditNotes', creditNoteId, getCreditNoteDetail);
}
