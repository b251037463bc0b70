import { convertCentsToDecimal } from '@carreta/domain/rules/money';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DenominationSheet } from './DenominationSheet';
import { DepositsSection } from './DepositsSection';
import { StepScreen, type StepProps } from './StepScreen';
import { AmountField } from '../../../components/forms/AmountField';
import { TextField } from '../../../components/forms/TextField';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { useFormatters } from '../../../hooks/core/useFormatters';
import { useZodForm } from '../../../hooks/core/useZodForm';
import { cashCountSchema } from '../../../hooks/settlements/useSettlementForm';
import { CashFlowCard, CashResultBanner } from '../CashSummary';
import { NonCashPaymentsSection } from '../SettlementSections';

export function CashStep({ form }: StepProps): ReactElement {
  const { t } = useTranslation();
  const { formatInput } = useFormatters();
  const { preview, draft, depositsCents, expectedCashCents, countedCashCents, updateDraft } = form;
  const [isCountingBills, setIsCountingBills] = useState(false);
  const schema = cashCountSchema.refine(
    (values) => values.countedCashCents === expectedCashCents || values.note !== null,
    {
      path: ['note'],
      message: t('settlements.cash.noteRequired'),
    },
  );
  const { control, handleSubmit, setValue, subscribe } = useZodForm(schema, {
    countedCashCents: draft.countedCashText,
    note: draft.note,
  });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) =>
          updateDraft({ countedCashText: values.countedCashCents, note: values.note }),
      }),
    [subscribe, updateDraft],
  );

  function applyDenominationTotal(totalCents: number): void {
    setValue('countedCashCents', formatInput(convertCentsToDecimal(totalCents)), { shouldValidate: true });
    setIsCountingBills(false);
  }

  return (
    <StepScreen
      form={form}
      action={{ label: t('common.continue'), onPress: handleSubmit(() => updateDraft({ step: 'confirm' })) }}
    >
      <ScrollContent>
        <CashFlowCard cash={{ ...preview.cashFlow, depositsCents, expectedCashCents }} />
        <AmountField
          control={control}
          name="countedCashCents"
          label={t('settlements.cash.counted')}
          action={{ label: t('settlements.cash.countByBills'), onPress: () => setIsCountingBills(true) }}
        />
        {countedCashCents !== null && (
          <CashResultBanner
            cash={{ expectedCashCents, countedCashCents }}
            message={
              countedCashCents === expectedCashCents ? undefined : t('settlements.cash.differenceHint')
            }
          />
        )}
        <TextField control={control} name="note" label={t('common.fields.note')} />
        <DepositsSection deposits={draft.deposits} onChange={(deposits) => updateDraft({ deposits })} />
        <NonCashPaymentsSection payments={preview.nonCashPayments} />
      </ScrollContent>
      {isCountingBills && (
        <DenominationSheet
          counts={draft.denominationCounts}
          onChange={(denominationCounts) => updateDraft({ denominationCounts })}
          onSubmit={applyDenominationTotal}
          onClose={() => setIsCountingBills(false)}
        />
      )}
    </StepScreen>
  );
}
