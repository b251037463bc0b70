import {
  fiscalStatusEndpoint,
  sendFiscalDocumentEndpoint,
  type FiscalStatusResponse,
} from '@carreta/domain/api/eBilling';
import { isPending } from '@carreta/domain/ebilling/status';
import type { FiscalDocument, FiscalSource } from '@carreta/domain/models/fiscalDocument';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useActiveSession } from '../../context/SessionContext';
import {
  getFiscalDraft,
  issueFiscalDocument,
  type FiscalDraft,
} from '../../services/eBilling/fiscalDocumentService';
import {
  getEBillingAlerts,
  getFiscalState,
  searchFiscalDocuments,
  type EBillingAlerts,
  type FiscalDocumentFilter,
  type FiscalState,
} from '../../services/eBilling/fiscalQueries';
import { useIsOnline } from '../core/useIsOnline';
import { useLocalQuery, usePagedQuery, type PagedQuery } from '../core/useLocalQuery';
import { useServerRequest } from '../core/useServerRequest';
import { useSessionAction, type SessionAction } from '../core/useSessionAction';

const STATUS_POLL_INTERVAL_MS = 3_000;

/** Syncs as soon as the server has news of a pending document, so that its screen need not wait for the periodic sync. */
function useStatusPolling(document: FiscalDocument | null): void {
  const { session, syncScheduler } = useActiveSession();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const sourceId = document?.sourceId ?? '';
  useQuery({
    queryKey: ['fiscalStatus', sourceId],
    async queryFn() {
      const response = await session.api.sendRequest(fiscalStatusEndpoint, { id: sourceId });
      if (response.eStatus !== document?.status || response.reason !== document.reason) {
        await syncScheduler.requestSync();
      }
      return response;
    },
    enabled: isFocused && isOnline && document !== null && isPending(document),
    refetchInterval: STATUS_POLL_INTERVAL_MS,
  });
}

export function useFiscalState(source: FiscalSource): UseQueryResult<FiscalState> {
  const query = useLocalQuery(['fiscalState', source.sourceId], (session) => getFiscalState(session, source));
  useStatusPolling(query.data?.document ?? null);
  return query;
}

export function useFiscalDraft(source: FiscalSource): UseQueryResult<FiscalState & FiscalDraft> {
  return useLocalQuery(['fiscalDraft', source.sourceId], async (session) => ({
    ...(await getFiscalState(session, source)),
    ...(await getFiscalDraft(session.reader, source)),
  }));
}

/** Null while loading. A seller gets the alerts of their own and their customers' documents. */
export function useEBillingAlerts(): EBillingAlerts | null {
  return useLocalQuery(['eBillingAlerts'], getEBillingAlerts).data ?? null;
}

export function useFiscalDocuments(filter: FiscalDocumentFilter): PagedQuery<FiscalDocument> {
  return usePagedQuery(['fiscalDocuments', filter], (session, limit) =>
    searchFiscalDocuments(session, filter, limit),
  );
}

export function useIssueFiscalDocument(): SessionAction<typeof issueFiscalDocument> {
  return useSessionAction(issueFiscalDocument);
}

export function useSendFiscalDocument(): (sourceId: string) => Promise<FiscalStatusResponse> {
  const { syncScheduler } = useActiveSession();
  const sendRequest = useServerRequest();
  return async (sourceId) => {
    // The document may still be in the outbox.
    await syncScheduler.requestSync();
    return sendRequest(sendFiscalDocumentEndpoint, { id: sourceId });
  };
}
