import type { BusinessDate } from '@carreta/domain/models/primitives';
import type { DateRange } from '@carreta/domain/reports/reportRequest';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateInput } from './DateInput';
import { FieldRow } from './FieldFrame';
import { useProfile } from '../../context/SessionContext';

interface DateRangeFieldsProps {
  value: DateRange;
  minimumDate?: BusinessDate;
  onChange(value: DateRange): void;
}

/** The first and last day of a range that ends today at the latest. */
export function DateRangeFields({ value, minimumDate, onChange }: DateRangeFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { today } = useProfile();
  return (
    <FieldRow>
      <DateInput
        label={t('common.fields.startDate')}
        value={value.startDate}
        minimumDate={minimumDate}
        maximumDate={value.endDate}
        isFlexible
        onChange={(startDate) => onChange({ ...value, startDate })}
      />
      <DateInput
        label={t('common.fields.endDate')}
        value={value.endDate}
        minimumDate={value.startDate}
        maximumDate={today}
        isFlexible
        onChange={(endDate) => onChange({ ...value, endDate })}
      />
    </FieldRow>
  );
}
