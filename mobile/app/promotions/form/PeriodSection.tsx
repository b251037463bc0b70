import type { BusinessDate } from '@carreta/domain/models/primitives';
import { addDays } from '@carreta/domain/utils/dates';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateInput } from '../../../components/forms/DateInput';
import { FieldRow } from '../../../components/forms/FieldFrame';
import { SwitchRow } from '../../../components/forms/SwitchRow';
import { Section } from '../../../components/layout/Section';
import { RowGroup } from '../../../components/lists/RowGroup';
import { useProfile } from '../../../context/SessionContext';
import type { PromotionForm } from '../../../hooks/promotions/promotionForm';

const DEFAULT_DURATION_DAYS = 30;

export function PeriodSection({ form: { control } }: { form: PromotionForm }): ReactElement {
  const { t } = useTranslation();
  const { today } = useProfile();
  const { value: startDate, onChange: setStartDate } = useController({ control, name: 'startDate' }).field;
  const { value: endDate, onChange: setEndDate } = useController({ control, name: 'endDate' }).field;
  const defaultEndDate = addDays(startDate > today ? startDate : today, DEFAULT_DURATION_DAYS);

  function changeStartDate(date: BusinessDate): void {
    setStartDate(date);
    if (endDate !== null && endDate < date) {
      setEndDate(addDays(date, DEFAULT_DURATION_DAYS));
    }
  }

  return (
    <Section title={t('promotions.form.period')}>
      <FieldRow>
        <DateInput
          label={t('common.fields.startDate')}
          value={startDate}
          isFlexible
          onChange={changeStartDate}
        />
        {endDate !== null && (
          <DateInput
            label={t('common.fields.endDate')}
            value={endDate}
            minimumDate={startDate}
            isFlexible
            onChange={setEndDate}
          />
        )}
      </FieldRow>
      <RowGroup>
        <SwitchRow
          title={t('promotions.form.hasEndDate')}
          value={endDate !== null}
          onChange={(hasEndDate) => setEndDate(hasEndDate ? defaultEndDate : null)}
        />
      </RowGroup>
    </Section>
  );
}
