import type { ImportRow } from '@carreta/domain/api/imports';
import type { ImportKind } from '@carreta/domain/models/import';
import { useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useActiveSession } from '../../context/SessionContext';
import { saveImport } from '../../services/imports/saveImport';

export interface ImportBatch {
  kind: ImportKind;
  /** The new and changed rows. */
  rows: readonly ImportRow[];
  faultyRowCount: number;
}

export interface ImportRun extends ImportBatch {
  status: 'saving' | 'finished' | 'stopped' | 'failed';
  savedRowCount: number;
  stop(): void;
}

export function useImportRun(): {
  run: ImportRun | null;
  startRun(batch: ImportBatch): Promise<void>;
  clearRun(): void;
} {
  const { session } = useActiveSession();
  const { haptics } = useServices();
  const [run, setRun] = useState<ImportRun | null>(null);

  async function startRun(batch: ImportBatch): Promise<void> {
    const controller = new AbortController();
    let savedRowCount = 0;
    const reportStatus = (status: ImportRun['status']): void =>
      setRun({ ...batch, status, savedRowCount, stop: () => controller.abort() });

    reportStatus('saving');
    try {
      await saveImport(session, batch.kind, batch.rows, {
        signal: controller.signal,
        onProgress(rowCount) {
          savedRowCount = rowCount;
          reportStatus('saving');
        },
      });
      haptics.playFeedback('success');
      reportStatus(savedRowCount === batch.rows.length ? 'finished' : 'stopped');
    } catch (error) {
      console.error('import failed', error);
      haptics.playFeedback('error');
      reportStatus('failed');
    }
  }

  return { run, startRun, clearRun: () => setRun(null) };
}
