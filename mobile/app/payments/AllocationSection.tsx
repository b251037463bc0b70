import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/cards/Avatar';
import { MoneyField } from '../../components/forms/TextField';
import { Column, Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { RowGroup } from '../../components/lists/RowGroup';
import { AppText } from '../../components/text/AppText';
import { useFormatters } from '../../hooks/core/useFormatters';
import type { AllocationPreview, PaymentForm } from '../../hooks/payments/usePaymentForm';
import { spacing } from '../../styles/tokens';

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
          <Row key={preview.invoice.id} gap="md" style={styles.row}>
            <AllocationIcon preview={preview} />
            <Column gap="none" isFlexible>
              <Row gap="none" justify="space-between" isWrapping>
                <AppText variant="bodyStrong">{preview.invoice.number}</AppText>
                {preview.allocatedCents > 0 && (
                  <AppText variant="bodyStrong" isNumeric>
                    {formatMoney(preview.allocatedCents)}
                  </AppText>
                )}
              </Row>
              <AppText variant="caption" color="onSurfaceVariant">
                {describeOutcome(preview)}
              </AppText>
            </Column>
          </Row>
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
