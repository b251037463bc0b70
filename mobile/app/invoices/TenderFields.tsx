import { MAX_TENDERS_PER_INVOICE } from '@carreta/domain/commands/sales/invoicePayload';
import type { PaymentMethod } from '@carreta/domain/models/payment';
import { suggestTenderedAmounts } from '@carreta/domain/rules/tender';
import type { PropsWithChildren, ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Chip, ChipRow } from '../../components/buttons/Chip';
import { Banner } from '../../components/cards/Banner';
import { FieldRow } from '../../components/forms/FieldFrame';
import { SelectField } from '../../components/forms/Select';
import { MoneyField, TextField } from '../../components/forms/TextField';
import { Section, SectionHeader } from '../../components/layout/Section';
import { useFormatters } from '../../hooks/core/useFormatters';
import type { Checkout } from '../../hooks/orders/useCheckout';
import { usePaymentMethodOptions } from '../../hooks/payments/usePayments';

interface TenderFieldsProps {
  checkout: Checkout;
}

function CashFields({
  checkout: { form, remainderCents, cashDueCents, changeCents },
}: TenderFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatShortMoney, formatCentsInput } = useFormatters();
  const setTendered = (text: string): void => form.setValue('tenderedCents', text, { shouldValidate: true });
  return (
    <>
      <MoneyField
        control={form.control}
        name="tenderedCents"
        label={t('orders.checkout.tendered')}
        placeholder={formatCentsInput(cashDueCents)}
        hint={
          cashDueCents === remainderCents
            ? undefined
            : t('payments.cashRounding', { amount: formatShortMoney(cashDueCents) })
        }
      />
      <ChipRow>
        <Chip label={t('orders.checkout.exact')} onPress={() => setTendered('')} />
        {suggestTenderedAmounts(cashDueCents).map((amountCents) => (
          <Chip
            key={amountCents}
            label={formatShortMoney(amountCents)}
            onPress={() => setTendered(formatCentsInput(amountCents))}
          />
        ))}
      </ChipRow>
      {changeCents > 0 && (
        <Banner title={t('orders.checkout.change')} value={formatShortMoney(changeCents)} />
      )}
    </>
  );
}

/** The method that pays whatever the partial tenders leave of a cash invoice. */
export function MainTenderFields({ checkout }: TenderFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { form, values, remainderCents } = checkout;

  function changeMethod(method: PaymentMethod): void {
    form.setValue('method', method);
    form.setValue(method === 'cash' ? 'reference' : 'tenderedCents', '');
  }

  return (
    <>
      <SectionHeader
        title={
          values.partialTenders.length > 0
            ? t('orders.checkout.remainder', { amount: formatMoney(remainderCents) })
            : t('payments.method')
        }
      />
      <ChipRow>
        {usePaymentMethodOptions().map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            isSelected={values.method === value}
            onPress={() => changeMethod(value)}
          />
        ))}
      </ChipRow>
      {values.method === 'cash' ? (
        <CashFields checkout={checkout} />
      ) : (
        <TextField
          control={form.control}
          name="reference"
          label={t('payments.reference')}
          autoCorrect={false}
        />
      )}
    </>
  );
}

/** The parts of a split payment, or a down payment. The children come between them and the button that adds one. */
export function PartialTenderFields({
  checkout: { form, values, totalCents },
  children,
}: PropsWithChildren<TenderFieldsProps>): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const methodOptions = usePaymentMethodOptions();
  const { fields, append, remove } = useFieldArray({ control, name: 'partialTenders' });

  function addTender(): void {
    const usedTenders = values.terms === 'cash' ? [values, ...values.partialTenders] : values.partialTenders;
    const unusedOption = methodOptions.find((option) =>
      usedTenders.every(({ method }) => method !== option.value),
    );
    form.setValue('tenderedCents', '');
    append(
      { method: unusedOption?.value ?? 'cash', amountCents: '', reference: '' },
      { focusName: `partialTenders.${fields.length}.amountCents` },
    );
  }

  return (
    <>
      {fields.map((field, index) => (
        <Section
          key={field.id}
          title={t(`orders.checkout.partialTender.${values.terms}`, { position: index + 1 })}
          action={{ label: t('orders.checkout.removeTender'), onPress: () => remove(index) }}
        >
          <FieldRow>
            <SelectField
              control={control}
              name={`partialTenders.${index}.method`}
              label={t('payments.method')}
              options={methodOptions}
              isFlexible
            />
            <MoneyField
              control={control}
              name={`partialTenders.${index}.amountCents`}
              label={t('payments.amount')}
              isFlexible
            />
          </FieldRow>
          {(values.partialTenders[index]?.method !== 'cash' ||
            values.partialTenders[index].reference !== '') && (
            <TextField
              control={control}
              name={`partialTenders.${index}.reference`}
              label={t('payments.reference')}
              autoCorrect={false}
            />
          )}
        </Section>
      ))}
      {children}
      {totalCents > 0 && fields.length + 1 < MAX_TENDERS_PER_INVOICE && (
        <Button
          variant="text"
          icon="plus"
          label={t(`orders.checkout.addTender.${values.terms}`)}
          onPress={addTender}
        />
      )}
    </>
  );
}
