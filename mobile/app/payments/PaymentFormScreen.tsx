import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AllocationSection } from './AllocationSection';
import { Chip, ChipGroup } from '../../components/buttons/Chip';
import { DetailRow } from '../../components/cards/DetailRow';
import { AmountField } from '../../components/forms/AmountField';
import { FormScreen } from '../../components/forms/FormScreen';
import { SelectField } from '../../components/forms/Select';
import { TextField } from '../../components/forms/TextField';
import { QueryScreen } from '../../components/layout/QueryView';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/lists/EmptyState';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useFormatters } from '../../hooks/core/useFormatters';
import { useCustomerAccount } from '../../hooks/customers/useCustomers';
import { usePaymentForm } from '../../hooks/payments/usePaymentForm';
import { usePaymentMethodOptions, useRecordPayment } from '../../hooks/payments/usePayments';
import { useSalesErrorText } from '../../hooks/salesDocuments/useSalesErrorText';
import type { CustomerAccount } from '../../services/queries/customerQueries';
import type { PaymentInput } from '../../services/entities/paymentService';
import type { ScreenProps } from '../navigation/types';

function CollectionForm({ account }: { account: CustomerAccount }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatShortMoney } = useFormatters();
  const navigation = useAppNavigation();
  const describeError = useSalesErrorText();
  const recordPayment = useRecordPayment();
  const paymentForm = usePaymentForm(account);
  const { form, amountCents, roundedCashCents, balanceAfterCents, showsReference, setAmount } = paymentForm;
  const { customer, overdueCents } = account;

  async function savePayment(input: PaymentInput): Promise<void> {
    const result = await recordPayment(input);
    if (result.ok) {
      navigation.replace('PaymentResult', { paymentId: result.value });
    } else {
      form.setError('amountCents', { message: describeError(result.error) }, { shouldFocus: true });
    }
  }

  return (
    <FormScreen
      title={t('orders.start.payment')}
      subtitle={customer.name}
      form={form}
      summary={<DetailRow label={t('payments.balanceAfter')} value={formatMoney(balanceAfterCents)} />}
      submitLabel={
        amountCents > 0
          ? t('payments.collectAmount', { amount: formatMoney(amountCents) })
          : t('payments.collect')
      }
      onSubmit={savePayment}
    >
      <AmountField control={form.control} name="amountCents" label={t('payments.amount')} autoFocus>
        <ChipGroup>
          {overdueCents > 0 && (
            <Chip
              label={t('payments.overdueShortcut', { amount: formatShortMoney(overdueCents) })}
              onPress={() => setAmount(overdueCents)}
            />
          )}
          <Chip
            label={t('payments.allShortcut', { amount: formatShortMoney(customer.balanceCents) })}
            onPress={() => setAmount(customer.balanceCents)}
          />
        </ChipGroup>
      </AmountField>
      <SelectField
        control={form.control}
        name="method"
        label={t('payments.method')}
        options={usePaymentMethodOptions()}
        hint={
          roundedCashCents === null
            ? undefined
            : t('payments.cashRounding', { amount: formatShortMoney(roundedCashCents) })
        }
      />
      {showsReference && (
        <TextField
          control={form.control}
          name="reference"
          label={t('payments.reference')}
          autoCorrect={false}
        />
      )}
      <AllocationSection paymentForm={paymentForm} />
    </FormScreen>
  );
}

export function PaymentFormScreen({ route }: ScreenProps<'PaymentForm'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <QueryScreen
      title={t('orders.start.payment')}
      query={useCustomerAccount(route.params.customerId)}
      skeleton="amountForm"
    >
      {(account) =>
        account.customer.balanceCents > 0 ? (
          <CollectionForm account={account} />
        ) : (
          <Screen title={t('orders.start.payment')} subtitle={account.customer.name}>
            <EmptyState
              icon="check-circle-outline"
              tone="success"
              title={t('payments.nothingDueTitle')}
              message={t('payments.nothingDueMessage')}
              secondaryAction={{ label: t('common.done'), onPress: () => navigation.goBack() }}
            />
          </Screen>
        )
      }
    </QueryScreen>
  );
}
