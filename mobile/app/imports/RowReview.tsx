import { REVIEW_STATUSES, type ImportReview, type ReviewedRow } from '@carreta/domain/api/imports';
import { countSavableRows } from '@carreta/domain/rules/importTotals';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from './RowCard';
import { Button } from '../../components/buttons/Button';
import { Chip, ChipRow } from '../../components/buttons/Chip';
import { DetailRow } from '../../components/cards/DetailRow';
import { Screen } from '../../components/layout/Screen';
import type { HeaderProps } from '../../components/layout/ScreenHeader';
import { ListControls, PagedList } from '../../components/lists/VirtualList';
import { AppText } from '../../components/text/AppText';
import { useFormatters } from '../../hooks/core/useFormatters';
import { useImportRowList } from '../../hooks/imports/useImports';

function RowList({
  reviewId,
  status,
  children,
}: PropsWithChildren<{ reviewId: string; status: ReviewedRow['status'] }>): ReactElement {
  return (
    <PagedList
      list={useImportRowList(reviewId, status)}
      layout="cards"
      header={children}
      renderItem={(row) => <RowCard row={row} />}
      emptyState={null}
    />
  );
}

interface RowReviewProps extends PropsWithChildren {
  header: HeaderProps;
  review: ImportReview;
  onPickFile(): Promise<void>;
  onSave(review: ImportReview): Promise<void>;
}

/** Lists what saving would do with each row. Its children head the list. */
export function RowReview({ header, review, onPickFile, onSave, children }: RowReviewProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatMoney } = useFormatters();
  const { kind, rowCounts, valueCents } = review;
  const statuses = REVIEW_STATUSES.filter((status) => rowCounts[status] > 0);
  const [selectedStatus, setSelectedStatus] = useState(statuses[0] ?? 'new');
  const rowCount = countSavableRows(review);
  const faultyRowCount = rowCounts.faulty;

  const footer =
    rowCount === 0 ? (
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
          label={t(`imports.kinds.${kind}.save`, { count: rowCount, total: formatNumber(rowCount) })}
          onPress={() => onSave(review)}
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
              label={`${t(`imports.filters.${status}`)} ${formatNumber(rowCounts[status])}`}
              isSelected={status === selectedStatus}
              onPress={() => setSelectedStatus(status)}
            />
          ))}
        </ChipRow>
      </ListControls>
      <RowList key={selectedStatus} reviewId={review.id} status={selectedStatus}>
        {children}
      </RowList>
    </Screen>
  );
}
