import type { ReportRequest } from '@carreta/domain/reports/reportRequest';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../context/FeedbackContext';
import { usePreferences } from '../../context/PreferencesContext';
import { useServices } from '../../context/ServicesContext';
import { useProfile } from '../../context/SessionContext';
import { createReportExport, ReportExportError } from '../../services/reports/reportExport';
import { getDecimalMark } from '../../utils/formatters';
import { useSessionAction } from '../core/useSessionAction';

interface ReportExport {
  /** Null unless an export of several pages is running. */
  progressPercent: number | null;
  /** Shares every row of the report, also those that the screen has not loaded. */
  exportReport(request: ReportRequest): Promise<void>;
}

/** Unmounting cancels a running export. */
export function useReportExport(): ReportExport {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const { company } = useProfile();
  const { files } = useServices();
  const { showError } = useFeedback();
  const createExport = useSessionAction(createReportExport);
  const [progressPercent, setProgressPercent] = useState<number | null>(null);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function exportReport(request: ReportRequest): Promise<void> {
    const decimalMark = getDecimalMark(language, company.country);
    controllerRef.current = new AbortController();
    const options = { signal: controllerRef.current.signal, onProgress: setProgressPercent };
    try {
      await files.shareFile(await createExport({ t, decimalMark }, request, options));
    } catch (error) {
      if (!(error instanceof ReportExportError)) {
        throw error;
      }
      if (error.reason !== 'aborted') {
        showError(t(`reports.csv.${error.reason}`));
      }
    } finally {
      setProgressPercent(null);
    }
  }

  return { progressPercent, exportReport };
}
