import type { ReportRow } from '@carreta/domain/reports/report';
import { listRowMeasures } from '@carreta/domain/reports/reportColumns';
import type { ReportRequest } from '@carreta/domain/reports/reportRequest';
import type { ReactElement } from 'react';
import { usePresenterContext } from './presenters/presenter';
import { Banner } from '../../components/cards/Banner';
import { Card } from '../../components/cards/Card';
import { DetailRow } from '../../components/cards/DetailRow';
import { Sheet } from '../../components/dialogs/Sheet';
import { getRowLabel } from '../../utils/reportLabels';

interface DocumentFiguresSheetProps {
  request: ReportRequest;
  row: ReportRow;
  onClose(): void;
}

/** Replaces the detail screen of a document that is not on the phone. */
export function DocumentFiguresSheet({ request, row, onClose }: DocumentFiguresSheetProps): ReactElement {
  const { t, buildNonZeroLines, formatDocument } = usePresenterContext(request);
  const lines = buildNonZeroLines(row.figures, listRowMeasures(request));
  return (
    <Sheet
      title={getRowLabel(t, 'document', row)}
      subtitle={row.document && formatDocument(row.document)}
      onClose={onClose}
    >
      {lines.length > 0 && (
        <Card>
          {lines.map((line) => (
            <DetailRow key={line.label} {...line} />
          ))}
        </Card>
      )}
      <Banner
        tone="neutral"
        icon="cloud-outline"
        title={t('reports.remoteDocument.title')}
        message={t('reports.remoteDocument.message')}
      />
    </Sheet>
  );
}
