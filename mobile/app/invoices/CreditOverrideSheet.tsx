import { creditOverrideFieldsSchema } from '@carreta/domain/models/creditOverride';
import type { Customer } from '@carreta/domain/models/customer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../components/buttons/Button';
import { Sheet } from '../../components/dialogs/Sheet';
import { MoneyField, TextField } from '../../components/forms/TextField';
import { useProfile } from '../../context/SessionContext';
import { useFormatters } from '../../hooks/core/useFormatters';
import { useZodForm } from '../../hooks/core/useZodForm';
import { useCreateCreditOverride } from '../../hooks/orders/useOrders';
import { centsInput } from '../../utils/formSchemas';

const { shape } = creditOverrideFieldsSchema;
const overrideFormSchema = z.object({
  amountCents: centsInput.pipe(shape.amountCents),
  reason: shape.reason,
});

interface CreditOverrideSheetProps {
  customer: Customer;
  /** What the sale at hand needs above the limit. */
  excessCents?: number;
  onClose(): void;
}

/** An administrator grants the override; a seller requests it. */
export function CreditOverrideSheet({
  customer,
  excessCents,
  onClose,
}: CreditOverrideSheetProps): ReactElement {
  const { t } = useTranslation();
  const { role } = useProfile().user;
  const { formatCentsInput } = useFormatters();
  const createOverride = useCreateCreditOverride();
  const { control, handleSubmit } = useZodForm(overrideFormSchema, {
    amountCents: excessCents ? formatCentsInput(excessCents) : '',
    reason: '',
  });
  const submitForm = handleSubmit(async (fields) => {
    await createOverride({ ...fields, customerId: customer.id });
    onClose();
  });
  return (
    <Sheet title={t(`orders.override.action.${role}`)} subtitle={customer.name} onClose={onClose}>
      <MoneyField
        control={control}
        name="amountCents"
        label={t('orders.override.amount')}
        hint={t('orders.override.hint')}
      />
      <TextField control={control} name="reason" label={t('common.fields.reason')} />
      <Button label={t(`orders.override.submit.${role}`)} onPress={submitForm} />
    </Sheet>
  );
}
