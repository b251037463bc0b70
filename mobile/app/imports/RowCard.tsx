import type { ImportRow, ReviewedRow } from '@carreta/domain/api/imports';
import { importFieldSchema, type ImportField } from '@carreta/domain/models/import';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/cards/Badge';
import { Card } from '../../components/cards/Card';
import { DetailRow } from '../../components/cards/DetailRow';
import { Divider } from '../../components/layout/Divider';
import { Column, Row } from '../../components/layout/Row';
import { AppText } from '../../components/text/AppText';
import { Icon } from '../../components/text/Icon';
import { useImportText } from '../../hooks/imports/useImportText';

const STATUS_TONES = { faulty: 'error', changed: 'info', new: 'success', unchanged: 'neutral' } as const;
const TITLE_FIELDS: ImportField[] = ['name', 'customer', 'product'];

/** All values of a new row, or the old and new ones of a changed row. */
function RowValues({ row: { values, previousValues } }: { row: ImportRow }): ReactNode {
  const { t } = useTranslation();
  const { formatValue } = useImportText();
  const details = importFieldSchema.options.flatMap((field) => {
    const value = values[field];
    const isShown = previousValues ? field in previousValues : !TITLE_FIELDS.includes(field);
    if (value === undefined || !isShown) {
      return [];
    }
    const previousValue = previousValues?.[field];
    const prefix = previousValue ? `${formatValue(field, previousValue)} → ` : '';
    return (
      <DetailRow
        key={field}
        label={t(`imports.fields.${field}`)}
        value={prefix + formatValue(field, value)}
      />
    );
  });
  return (
    details.length > 0 && (
      <>
        <Divider />
        <Column gap="xs">{details}</Column>
      </>
    )
  );
}

export function RowCard({ row }: { row: ReviewedRow }): ReactElement {
  const { t } = useTranslation();
  const { describeIssue } = useImportText();
  const rowLabel = t('imports.review.row', { rowNumber: row.rowNumber });
  return (
    <Card>
      <Row align="flex-start">
        <Column gap="none" isFlexible>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {row.name ?? rowLabel}
          </AppText>
          {row.name !== undefined && (
            <AppText variant="caption" color="onSurfaceVariant">
              {rowLabel}
            </AppText>
          )}
        </Column>
        <Badge label={t(`imports.statuses.${row.status}`)} tone={STATUS_TONES[row.status]} />
      </Row>
      {row.status === 'faulty' &&
        row.issues.map((issue) => (
          <Row key={issue.field ?? issue.code} align="flex-start">
            <Icon name="alert-circle-outline" size={20} color="error" />
            <AppText variant="caption" isFlexible>
              {describeIssue(issue)}
            </AppText>
          </Row>
        ))}
      {(row.status === 'new' || row.status === 'changed') && <RowValues row={row} />}
    </Card>
  );
}
