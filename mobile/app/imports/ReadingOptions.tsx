import type { ImportOptions, ImportReview } from '@carreta/domain/api/imports';
import { dateOrderSchema, decimalMarkSchema, getDefaultDateOrder } from '@carreta/domain/models/import';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/cards/Banner';
import { OptionSheet } from '../../components/dialogs/OptionSheet';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { useProfile } from '../../context/SessionContext';

interface ReadingOptionsProps {
  review: ImportReview;
  options: ImportOptions;
  onChange(changes: Partial<ImportOptions>): void;
  onEditColumns(): void;
}

/** Says how the file was read and what was left out, and lets the user change it. */
export function ReadingOptions({
  review,
  options,
  onChange,
  onEditColumns,
}: ReadingOptionsProps): ReactElement {
  const { t } = useTranslation();
  const { company } = useProfile();
  const [openSheet, setOpenSheet] = useState<'decimalMark' | 'dateOrder' | null>(null);
  const { columns, sheetName, sheetNames, skippedRowNumbers, ambiguousNumber, ambiguousDate } = review;
  const { decimalMark = null, dateOrder = getDefaultDateOrder(company.country) } = options;
  const ignoredNames = columns.flatMap(({ header, sample, field }, index) =>
    field === null && sample !== ''
      ? [header || t('imports.columns.unnamed', { columnNumber: index + 1 })]
      : [],
  );
  const hasIgnoredColumns = ignoredNames.length > 0;

  return (
    <>
      {ambiguousNumber !== undefined && decimalMark === null && (
        <Banner
          tone="warning"
          icon="help-circle-outline"
          title={t('imports.reading.question', { value: ambiguousNumber })}
          message={t('imports.reading.decimalMarkHint')}
          onPress={() => setOpenSheet('decimalMark')}
        />
      )}
      <RowGroup>
        <ListRow
          icon="table-column"
          title={
            sheetNames.length > 1
              ? t('imports.columns.sheetTitle', { sheetName })
              : t('imports.columns.title')
          }
          subtitle={
            hasIgnoredColumns
              ? t('imports.columns.ignored', { names: ignoredNames.join(', ') })
              : t('imports.columns.allUsed')
          }
          subtitleColor={hasIgnoredColumns ? 'warning' : undefined}
          onPress={onEditColumns}
        />
        {ambiguousNumber !== undefined && decimalMark !== null && (
          <ListRow
            icon="numeric"
            title={t(`imports.reading.${decimalMark}.name`)}
            subtitle={t(`imports.reading.${decimalMark}.example`)}
            onPress={() => setOpenSheet('decimalMark')}
          />
        )}
        {ambiguousDate !== undefined && (
          <ListRow
            icon="calendar-outline"
            title={t(`imports.reading.${dateOrder}.name`)}
            subtitle={t(`imports.reading.${dateOrder}.example`)}
            onPress={() => setOpenSheet('dateOrder')}
          />
        )}
        {skippedRowNumbers.length > 0 && (
          <ListRow
            icon="table-row-remove"
            title={t('imports.reading.skipped')}
            subtitle={t('imports.reading.skippedRows', {
              count: skippedRowNumbers.length,
              rowNumbers: skippedRowNumbers.join(', '),
            })}
          />
        )}
      </RowGroup>
      {openSheet === 'decimalMark' && (
        <OptionSheet
          title={t('imports.reading.question', { value: ambiguousNumber })}
          options={decimalMarkSchema.options.map((value) => ({
            value,
            label: t(`imports.reading.${value}.name`),
            description: t(`imports.reading.${value}.example`),
          }))}
          value={decimalMark}
          onSelect={(value) => onChange({ decimalMark: value })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'dateOrder' && (
        <OptionSheet
          title={t('imports.reading.question', { value: ambiguousDate })}
          options={dateOrderSchema.options.map((value) => ({
            value,
            label: t(`imports.reading.${value}.name`),
            description: t(`imports.reading.${value}.example`),
          }))}
          value={dateOrder}
          onSelect={(value) => onChange({ dateOrder: value })}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
