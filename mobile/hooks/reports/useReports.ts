import { MAX_DOCUMENT_ROWS, type ReportRequest } from '@carreta/domain/reports/reportRequest';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { isCustomerOnPhone, loadReport, type LoadedReport } from '../../services/reports/reportService';
import { useLocalQuery } from '../core/useLocalQuery';
import { useSessionAction, type SessionAction } from '../core/useSessionAction';

const INITIAL_DOCUMENT_LIMIT = 200;

/** Loads documents in growing pages, whatever request.documentLimit is. */
export function useReport(request: ReportRequest): { query: UseQueryResult<LoadedReport>; loadMore(): void } {
  const [documentLimit, setDocumentLimit] = useState(INITIAL_DOCUMENT_LIMIT);
  const pageRequest = { ...request, documentLimit };
  const query = useLocalQuery(['report', pageRequest], (session) => loadReport(session, pageRequest));
  return {
    query,
    loadMore() {
      if (query.data?.hasMoreRows && !query.isPlaceholderData) {
        setDocumentLimit(Math.min(documentLimit * 2, MAX_DOCUMENT_ROWS));
      }
    },
  };
}

export function useIsCustomerOnPhone(): SessionAction<typeof isCustomerOnPhone> {
  return useSessionAction(isCustomerOnPhone);
}
