import type { Customer } from '@carreta/domain/models/customer';
import type { Order } from '@carreta/domain/models/order';
import { noteSchema } from '@carreta/domain/models/primitives';
import { addDays } from '@carreta/domain/utils/dates';
import type { DraftLine } from '@carreta/domain/rules/orderPricing';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../components/buttons/Button';
import { Chip, ChipGroup } from '../../components/buttons/Chip';
import { DetailRow } from '../../components/cards/DetailRow';
import { Sheet } from '../../components/dialogs/Sheet';
import { DateInput } from '../../components/forms/DateInput';
import { TextField } from '../../components/forms/TextField';
import { useFeedback } from '../../context/FeedbackContext';
import { useProfile } from '../../context/SessionContext';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useFormatters } from '../../hooks/core/useFormatters';
import { useZodForm } from '../../hooks/core/useZodForm';
import { useSavePreorder } from '../../hooks/orders/useOrders';
import { useSalesErrorText } from '../../hooks/salesDocuments/useSalesErrorText';
import { allowEmpty } from '../../utils/formSchemas';

const DATE_SHORTCUTS = [
  { name: 'tomorrow', dayCount: 1 },
  { name: 'nextWeek', dayCount: 7 },
] as const;

const noteFormSchema = z.object({ note: allowEmpty(noteSchema) });

interface DeliverySheetProps {
  customer: Customer;
  /** The pre-order that is being edited. */
  preorder: Order | null;
  lines: DraftLine[];
  totalCents: number;
  onClose(): void;
}

/** The last step of a pre-order: its delivery date and note. */
export function DeliverySheet({
  customer,
  preorder,
  lines,
  totalCents,
  onClose,
}: DeliverySheetProps): ReactElement {
  const { t } = useTranslation();
  const { today } = useProfile();
  const { formatMoney, formatLongDate } = useFormatters();
  const { showSuccess, showError } = useFeedback();
  const navigation = useAppNavigation();
  const describeError = useSalesErrorText();
  const savePreorder = useSavePreorder();
  const [deliveryDate, setDeliveryDate] = useState(preorder?.deliveryDate ?? addDays(today, 1));
  const { control, handleSubmit } = useZodForm(noteFormSchema, { note: preorder?.note ?? '' });

  const submitForm = handleSubmit(async ({ note }) => {
    const result = await savePreorder({
      customerId: customer.id,
      preorderId: preorder?.id,
      lines,
      deliveryDate,
      note,
    });
    onClose();
    if (!result.ok) {
      showError(describeError(result.error));
    } else if (preorder) {
      navigation.goBack();
      showSuccess(t('orders.result.saved.preorder', { number: preorder.number }));
    } else {
      navigation.replace('OrderResult', { orderId: result.value });
    }
  });

  return (
    <Sheet title={t('orders.preorders.delivery')} subtitle={customer.name} onClose={onClose}>
      <DateInput
        label={t('orders.preorders.deliveryDate')}
        hint={formatLongDate(deliveryDate)}
        value={deliveryDate}
        minimumDate={today}
        onChange={setDeliveryDate}
      />
      <ChipGroup>
        {DATE_SHORTCUTS.map(({ name, dayCount }) => (
          <Chip
            key={name}
            label={t(`orders.preorders.${name}`)}
            isSelected={deliveryDate === addDays(today, dayCount)}
            onPress={() => setDeliveryDate(addDays(today, dayCount))}
          />
        ))}
      </ChipGroup>
      <TextField control={control} name="note" label={t('common.fields.note')} />
      <DetailRow label={t('orders.total')} value={formatMoney(totalCents)} isTotal />
      <Button label={t('orders.preorders.submit')} onPress={submitForm} />
    </Sheet>
  );
}
