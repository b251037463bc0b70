import type { ImportReview } from '@carreta/domain/api/imports';
import { countSavableRows } from '@carreta/domain/rules/importTotals';
import { useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useActiveSession } from '../../context/SessionContext';
import { saveImport } from '../../services/imports/saveImport';

export interface ImportRun {
  review: ImportReview;
  status: 'saving' | 'finished' | 'stopped' | 'failed';
  savedRowCount: number;
  stop(): void;
}

export function useImportRun(): {
  run: ImportRun | null;
  startRun(review: ImportReview): Promise<void>;
  clearRun(): void;
} {
  const { session } = useActiveSession();
  const { haptics } = useServices();
  const [run, setRun] = useState<ImportRun | null>(null);

  async function startRun(review: ImportReview): Promise<void> {
    const controller = new AbortController();
    let savedRowCount = 0;
    const reportStatus = (status: ImportRun['status']): void =>
      setRun({ review, status, savedRowCount, stop: () => controller.abort() });

    reportStatus('saving');
    try {
      await saveImport(session, review, {
        signal: controller.signal,
        onProgress(rowCount) {
          savedRowCount = rowCount;
          reportStatus('saving');
        },
      });
      haptics.playFeedback('success');
      reportStatus(savedRowCount === countSavableRows(review) ? 'finished' : 'stopped');
    } catch (error) {
      console.error('import failed', error);
      haptics.playFeedback('error');
      reportStatus('failed');
    }
  }

  return { run, startRun, clearRun: () => setRun(null) };
}
