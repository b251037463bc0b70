import { applyCreditNote, refundCreditNote, voidCreditNote } from '../../services/entities/creditNoteService';
import { cancelInvoiceByCreditNote, recordReturn } from '../../services/entities/returnService';
import {
  listReturnableInvoices,
  listReturnableLines,
  type ListedOrder,
  type ReturnableLine,
  type ReturnSearch,
} from '../../services/queries/salesListQueries';
import { usePagedQuery, type PagedQuery } from '../core/useLocalQuery';
import { useSessionAction, type SessionAction } from '../core/useSessionAction';

export function useReturnableInvoices(search: ReturnSearch): PagedQuery<ListedOrder> {
  return usePagedQuery(['returnableInvoices', search], (session, limit) =>
    listReturnableInvoices(session, search, limit),
  );
}

export function useReturnableLines(search: ReturnSearch): PagedQuery<ReturnableLine> {
  return usePagedQuery(['returnableLines', search], (session, limit) =>
    listReturnableLines(session, search, limit),
  );
}

export function useRecordReturn(): SessionAction<typeof recordReturn> {
  return useSessionAction(recordReturn);
}

export function useCancelInvoiceByCreditNote(): SessionAction<typeof cancelInvoiceByCreditNote> {
  return useSessionAction(cancelInvoiceByCreditNote);
}

export function useApplyCreditNote(): SessionAction<typeof applyCreditNote> {
  return useSessionAction(applyCreditNote);
}

export function useRefundCreditNote(): SessionAction<typeof refundCreditNote> {
  return useSessionAction(refundCreditNote);
}

export function useVoidCreditNote(): SessionAction<typeof voidCreditNote> {
  return useSessionAction(voidCreditNote);
}
