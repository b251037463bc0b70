import { MAX_DOCUMENT_ROWS, type ReportRequest } from '@carreta/domain/reports/reportRequest';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../context/FeedbackContext';
import { usePreferences } from '../../context/PreferencesContext';
import { useServices } from '../../context/ServicesContext';
import { buildReportCsv } from '../../services/reports/reportCsv';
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

/** Shares every row of the report, also those that the screen has not loaded. */
export function useExportReport(): (request: ReportRequest) => Promise<void> {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const { files } = useServices();
  const { showError } = useFeedback();
  const loadSessionReport = useSessionAction(loadReport);
  return async (request) => {
    const report = await loadSessionReport({ ...request, documentLimit: MAX_DOCUMENT_ROWS });
    if (report.hasMoreRows) {
      showError(t('reports.csv.tooManyRows'));
      return;
    }
    await files.shareFile(buildReportCsv({ t, language }, request, report));
  };
}

export function useIsCustomerOnPhone(): SessionAction<typeof isCustomerOnPhone> {
  return useSessionAction(isCustomerOnPhone);
}
