import type { CreditOverride } from '@carreta/domain/models/creditOverride';
import type { UseQueryResult } from '@tanstack/react-query';
import { useProfile } from '../../context/SessionContext';
import {
  createCreditOverride,
  decideCreditOverride,
  listCreditOverrides,
} from '../../services/entities/creditOverrideService';
import { issueInvoice, voidInvoice } from '../../services/entities/invoiceService';
import { findOrderDraft, type OrderTarget } from '../../services/entities/orderDrafts';
import {
  getOrderCatalog,
  getOrderEditorData,
  type OrderCatalog,
  type OrderCatalogSource,
  type OrderEditorData,
} from '../../services/queries/orderEditorQueries';
import { cancelPreorder, savePreorder } from '../../services/entities/preorderService';
import { findSuggestedInvoice, type SuggestedInvoice } from '../../services/queries/suggestedInvoiceQueries';
import { useLocalQuery } from '../core/useLocalQuery';
import { useSessionAction, type SessionAction } from '../core/useSessionAction';

export function useOrderEditorData(
  target: OrderTarget,
  pickedTruckId: string | null,
): UseQueryResult<OrderEditorData> {
  return useLocalQuery(['orderEditor', target, pickedTruckId], (session) =>
    getOrderEditorData(session, target, pickedTruckId),
  );
}

export function useOrderCatalog(source: OrderCatalogSource): UseQueryResult<OrderCatalog> {
  return useLocalQuery(['orderCatalog', source], (session) => getOrderCatalog(session, source));
}

export function useSuggestedInvoice(customerId: string): UseQueryResult<SuggestedInvoice | null> {
  const { today } = useProfile();
  return useLocalQuery(['suggestedInvoice', customerId, today], (session) =>
    findSuggestedInvoice(session, customerId, today),
  );
}

export function useFindOrderDraft(): SessionAction<typeof findOrderDraft> {
  return useSessionAction(findOrderDraft);
}

export function useIssueInvoice(): SessionAction<typeof issueInvoice> {
  return useSessionAction(issueInvoice);
}

export function useVoidInvoice(): SessionAction<typeof voidInvoice> {
  return useSessionAction(voidInvoice);
}

export function useSavePreorder(): SessionAction<typeof savePreorder> {
  return useSessionAction(savePreorder);
}

export function useCancelPreorder(): SessionAction<typeof cancelPreorder> {
  return useSessionAction(cancelPreorder);
}

/** Newest first. Empty while loading, and for a walk-in customer. */
export function useCreditOverrides(customerId: string | null): CreditOverride[] {
  const query = useLocalQuery(['creditOverrides', customerId], async (session) =>
    customerId === null ? [] : listCreditOverrides(session, customerId),
  );
  return query.data ?? [];
}

export function useCreateCreditOverride(): SessionAction<typeof createCreditOverride> {
  return useSessionAction(createCreditOverride);
}

export function useDecideCreditOverride(): SessionAction<typeof decideCreditOverride> {
  return useSessionAction(decideCreditOverride);
}
