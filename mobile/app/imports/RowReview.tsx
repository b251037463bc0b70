import type { ImportPreview } from '@carreta/domain/api/imports';
import type { ImportKind } from '@carreta/domain/models/import';
import { groupBy } from '@carreta/domain/utils/collections';
import { sumImportValueCents } from '@carreta/domain/rules/importTotals';
import { useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard, type ReviewedRow } from './RowCard';
import { Button } from '../../components/buttons/Button';
import { Chip, ChipRow } from '../../components/buttons/Chip';
import { DetailRow } from '../../components/cards/DetailRow';
import { Screen } from '../../components/layout/Screen';
import type { HeaderProps } from '../../components/layout/ScreenHeader';
import { ListControls, VirtualList } from '../../components/lists/VirtualList';
import { AppText } from '../../components/text/AppText';
import { useFormatters } from '../../hooks/core/useFormatters';
import type { ImportBatch } from '../../hooks/imports/useImportRun';

/** What needs the most attention comes first. */
const STATUSES: ReviewedRow['status'][] = ['faulty', 'changed', 'new', 'unchanged'];

function listReviewedRows({ rows, errors }: ImportPreview): ReviewedRow[] {
  const faultyRows = [...groupBy(errors, (error) => error.rowNumber)].map(([rowNumber, issues]) => ({
    rowNumber,
    status: 'faulty' as const,
    name: issues[0]?.name,
    issues,
  }));
  return [...faultyRows, ...rows].map((row) => ({ ...row, id: String(row.rowNumber) }));
}

interface RowReviewProps extends PropsWithChildren {
  header: HeaderProps;
  kind: ImportKind;
  preview: ImportPreview;
  onPickFile(): Promise<void>;
  onSave(batch: ImportBatch): Promise<void>;
}

/** Lists what saving would do with each row. Its children head the list. */
export function RowReview({
  header,
  kind,
  preview,
  onPickFile,
  onSave,
  children,
}: RowReviewProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatMoney } = useFormatters();
  const rowsByStatus = useMemo(() => groupBy(listReviewedRows(preview), (row) => row.status), [preview]);
  const valueCents = useMemo(() => sumImportValueCents(preview.rows), [preview]);
  const statuses = STATUSES.filter((status) => rowsByStatus.has(status));
  const [selectedStatus, setSelectedStatus] = useState(statuses[0] ?? 'new');
  const listRows = (status: ReviewedRow['status']): ReviewedRow[] => rowsByStatus.get(status) ?? [];
  const rows = preview.rows.filter((row) => row.status !== 'unchanged');
  const faultyRowCount = listRows('faulty').length;

  const footer =
    rows.length === 0 ? (
      <>
        <AppText variant="caption" color="onSurfaceVariant" align="center">
          {faultyRowCount > 0 ? t('imports.review.nothingValid') : t('imports.review.nothingNew')}
        </AppText>
        <Button variant="tonal" label={t('imports.pickOtherFile')} onPress={onPickFile} />
      </>
    ) : (
      <>
        {(kind === 'stock' || kind === 'balances') && (
          <DetailRow label={t(`imports.kinds.${kind}.total`)} value={formatMoney(valueCents)} isTotal />
        )}
        {faultyRowCount > 0 && (
          <AppText variant="caption" color="onSurfaceVariant">
            {t('imports.review.leftOut', { count: faultyRowCount, total: formatNumber(faultyRowCount) })}
          </AppText>
        )}
        <Button
          label={t(`imports.kinds.${kind}.save`, { count: rows.length, total: formatNumber(rows.length) })}
          onPress={() => onSave({ kind, rows, faultyRowCount })}
        />
      </>
    );
  return (
    <Screen {...header} footer={footer}>
      <ListControls>
        <ChipRow>
          {statuses.map((status) => (
            <Chip
              key={status}
              label={`${t(`imports.filters.${status}`)} ${formatNumber(listRows(status).length)}`}
              isSelected={status === selectedStatus}
              onPress={() => setSelectedStatus(status)}
            />
          ))}
        </ChipRow>
      </ListControls>
      <VirtualList
        key={selectedStatus}
        items={listRows(selectedStatus)}
        layout="cards"
        header={children}
        renderItem={(row) => <RowCard row={row} />}
        emptyState={null}
      />
    </Screen>
  );
}
