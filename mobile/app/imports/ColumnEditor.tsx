import type { ImportReview } from '@carreta/domain/api/imports';
import {
  getImportFields,
  listMissingFields,
  type ImportField,
  type ImportKind,
} from '@carreta/domain/models/import';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/cards/Banner';
import { Select, type Option } from '../../components/forms/Select';
import { Screen } from '../../components/layout/Screen';
import type { HeaderProps } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { AppText } from '../../components/text/AppText';
import { useProfile } from '../../context/SessionContext';
import { useImportText } from '../../hooks/imports/useImportText';

interface ColumnEditorProps {
  header: HeaderProps;
  kind: ImportKind;
  review: ImportReview;
  onSelectSheet(sheetName: string): void;
  onConfirm(fields: readonly (ImportField | null)[]): void;
}

export function ColumnEditor({
  header,
  kind,
  review,
  onSelectSheet,
  onConfirm,
}: ColumnEditorProps): ReactElement {
  const { t } = useTranslation();
  const { company } = useProfile();
  const { describeIssue } = useImportText();
  const [fields, setFields] = useState(review.columns.map((column) => column.field));
  const [missingField] = listMissingFields(kind, fields);
  const duplicateErrors = review.headerErrors.filter((error) => error.code === 'duplicate_column');
  const fieldOptions: Option<ImportField | 'ignored'>[] = [
    { value: 'ignored', label: t('imports.columns.ignore') },
    ...getImportFields(kind, company.country).map((value) => ({
      value,
      label: t(`imports.fields.${value}`),
    })),
  ];

  function assignField(columnIndex: number, field: ImportField | null): void {
    const otherFields = fields.map((current) => (current === field ? null : current));
    setFields(otherFields.map((current, index) => (index === columnIndex ? field : current)));
  }

  const footer = (
    <>
      {missingField && (
        <AppText variant="captionMedium" color="warning" align="center">
          {describeIssue({ code: 'missing_column', field: missingField })}
        </AppText>
      )}
      <Button
        label={t('imports.columns.confirm')}
        isDisabled={missingField !== undefined}
        onPress={() => onConfirm(fields)}
      />
    </>
  );
  return (
    <Screen {...header} footer={footer}>
      <ScrollContent>
        <Banner
          icon="table-column"
          title={t('imports.columns.question')}
          message={t('imports.columns.headerRow', { rowNumber: review.headerRowNumber })}
        />
        {duplicateErrors.map((error) => (
          <Banner key={error.field} tone="warning" title={describeIssue(error)} />
        ))}
        {review.sheetNames.length > 1 && (
          <Select
            label={t('imports.columns.sheet')}
            options={review.sheetNames.map((name) => ({ value: name, label: name }))}
            value={review.sheetName}
            onChange={onSelectSheet}
          />
        )}
        {review.columns.map(
          (column, index) =>
            (column.header !== '' || column.sample !== '') && (
              <Select
                key={index}
                label={column.header || t('imports.columns.unnamed', { columnNumber: index + 1 })}
                hint={column.sample ? t('imports.columns.sample', { sample: column.sample }) : undefined}
                options={fieldOptions}
                value={fields[index] ?? 'ignored'}
                onChange={(value) => assignField(index, value === 'ignored' ? null : value)}
              />
            ),
        )}
      </ScrollContent>
    </Screen>
  );
}
