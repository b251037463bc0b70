import type { UseQueryResult } from '@tanstack/react-query';
import {
  getSettlementDetails,
  getSettlementPreview,
  listBalancedSettlementIds,
  listSettlements,
  type SettlementDetails,
  type SettlementListItem,
  type SettlementPreview,
} from '../../services/queries/settlementQueries';
import { sumUnapprovedCash, type UnapprovedCash } from '../../services/queries/summaryQueries';
import {
  approveSettlement,
  approveSettlements,
  closeRouteRun,
} from '../../services/entities/settlementService';
import { useLocalQuery, usePagedQuery, type PagedQuery } from '../core/useLocalQuery';
import { useSessionAction, type SessionAction } from '../core/useSessionAction';
import { useDocumentQuery } from '../sync/useHistory';

export function useSettlementList(): PagedQuery<SettlementListItem> {
  return usePagedQuery(['settlements'], listSettlements);
}

export function useUnapprovedCash(): UseQueryResult<UnapprovedCash> {
  return useLocalQuery(['unapprovedCash'], sumUnapprovedCash);
}

export function useBalancedSettlementIds(): UseQueryResult<string[]> {
  return useLocalQuery(['balancedSettlementIds'], listBalancedSettlementIds);
}

export function useSettlementDetails(settlementId: string): UseQueryResult<SettlementDetails> {
  return useDocumentQuery('routeSettlements', settlementId, getSettlementDetails);
}

export function useSettlementPreview(routeRunId: string): UseQueryResult<SettlementPreview> {
  return useLocalQuery(['settlementPreview', routeRunId], (session) =>
    getSettlementPreview(session, routeRunId),
  );
}

export function useCloseRouteRun(): SessionAction<typeof closeRouteRun> {
  return useSessionAction(closeRouteRun);
}

export function useApproveSettlement(): SessionAction<typeof approveSettlement> {
  return useSessionAction(approveSettlement);
}

export function useApproveSettlements(): SessionAction<typeof approveSettlements> {
  return useSessionAction(approveSettlements);
}
