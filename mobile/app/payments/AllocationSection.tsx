import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/cards/Avatar';
import { MoneyField } from '../../components/forms/TextField';
import { Section } from '../../components/layout/Section';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { useFormatters } from '../../hooks/core/useFormatters';
import type { AllocationPreview, PaymentForm } from '../../hooks/payments/usePaymentForm';

function AllocationIcon({ preview }: { preview: AllocationPreview }): ReactElement {
  if (preview.remainingDueCents === 0) {
    return <Avatar icon="check" tone="success" />;
  }
  return preview.allocatedCents > 0 ? (
    <Avatar icon="circle-slice-3" tone="warning" />
  ) : (
    <Avatar icon="receipt-text-outline" tone="neutral" />
  );
}

/** How the payment spreads over the open invoices: a live preview, or one field per invoice. */
export function AllocationSection({ paymentForm }: { paymentForm: PaymentForm }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { form, isManual, previews, toggleManualAllocation, setAmountToAllocatedSum } = paymentForm;

  function describeOutcome({ remainingDueCents }: AllocationPreview): string {
    return remainingDueCents === 0
      ? t('payments.paidInFull')
      : t('payments.stillDue', { amount: formatMoney(remainingDueCents) });
  }

  if (isManual) {
    return (
      <Section
        title={t('payments.manualTitle')}
        action={{ label: t('payments.allocateAutomatically'), onPress: toggleManualAllocation }}
      >
        {previews
          .filter((preview) => preview.fieldIndex !== -1)
          .map((preview) => (
            <MoneyField
              key={preview.invoice.id}
              control={form.control}
              name={`manualAllocations.${preview.fieldIndex}.amountCents`}
              label={preview.invoice.number}
              hint={describeOutcome(preview)}
              onChangeText={setAmountToAllocatedSum}
            />
          ))}
      </Section>
    );
  }
  return (
    <Section
      title={t('payments.automaticTitle')}
      action={{ label: t('payments.allocateManually'), onPress: toggleManualAllocation }}
    >
      <RowGroup>
        {previews.map((preview) => (
          <ListRow
            key={preview.invoice.id}
            leading={<AllocationIcon preview={preview} />}
            title={preview.invoice.number}
            subtitle={describeOutcome(preview)}
            value={preview.allocatedCents > 0 ? formatMoney(preview.allocatedCents) : undefined}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
