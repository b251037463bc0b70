import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PrinterFailureNotice } from './PrinterFailureNotice';
import { usePrinting, type DocumentSource } from '../../hooks/printing/usePrinting';
import type { PrinterFailure } from '../../services/device/printerService';
import { Button } from '../buttons/Button';
import { Sheet } from '../dialogs/Sheet';
import { Row } from '../layout/Row';

/** The Print and Share buttons of a document. */
export function DocumentActions(source: DocumentSource): ReactElement {
  const { t } = useTranslation();
  const { printSource, shareSource } = usePrinting();
  const [failure, setFailure] = useState<PrinterFailure | null>(null);

  async function printDocument(target?: 'system'): Promise<void> {
    const result = await printSource(source, target);
    setFailure(result.ok ? null : result.error);
  }

  return (
    <Row gap="md">
      <Button
        variant="tonal"
        icon="printer-outline"
        label={t('printing.print')}
        failureMessage={t('printing.outputFailed')}
        onPress={printDocument}
        isFlexible
      />
      <Button
        variant="tonal"
        icon="share-variant-outline"
        label={t('printing.share')}
        failureMessage={t('printing.outputFailed')}
        onPress={() => shareSource(source)}
        isFlexible
      />
      {failure && (
        <Sheet
          title={t('printing.failedTitle')}
          subtitle={t('printing.failedMessage')}
          onClose={() => setFailure(null)}
        >
          <PrinterFailureNotice failure={failure} />
          <Button
            label={t('common.retry')}
            failureMessage={t('printing.outputFailed')}
            onPress={printDocument}
          />
          <Button
            variant="text"
            label={t('printing.useSystem')}
            failureMessage={t('printing.outputFailed')}
            onPress={() => printDocument('system')}
          />
        </Sheet>
      )}
    </Row>
  );
}
