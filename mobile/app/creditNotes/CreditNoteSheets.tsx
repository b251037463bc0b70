import { positiveCentsSchema } from '@carreta/domain/models/primitives';
import { calculateApplicableCents } from '@carreta/domain/rules/allocation';
import { roundCash } from '@carreta/domain/rules/tender';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../components/buttons/Button';
import { DetailRow } from '../../components/cards/DetailRow';
import { Sheet } from '../../components/dialogs/Sheet';
import { MoneyField } from '../../components/forms/TextField';
import { OptionList } from '../../components/lists/OptionList';
import { useFeedback } from '../../context/FeedbackContext';
import { useProfile } from '../../context/SessionContext';
import { useFormatters } from '../../hooks/core/useFormatters';
import { useZodForm } from '../../hooks/core/useZodForm';
import { useApplyCreditNote, useRefundCreditNote } from '../../hooks/returns/useReturns';
import { useSalesErrorText } from '../../hooks/salesDocuments/useSalesErrorText';
import type { CreditNoteDetail } from '../../services/queries/salesDetailQueries';
import { centsInput, parseCentsOrZero } from '../../utils/formSchemas';

const amountFormSchema = z.object({ amountCents: centsInput.pipe(positiveCentsSchema) });

interface CreditNoteSheetProps {
  detail: CreditNoteDetail;
  onClose(): void;
}

export function ApplyCreditSheet({
  detail: { creditNote, openInvoices },
  onClose,
}: CreditNoteSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatCentsInput } = useFormatters();
  const { showSuccess } = useFeedback();
  const describeError = useSalesErrorText();
  const applyCreditNote = useApplyCreditNote();
  // Null stands for the balance. The note's own invoice is preselected while it has an amount due.
  const [orderId, setOrderId] = useState(
    openInvoices.find(({ id }) => id === creditNote.orderId)?.id ?? null,
  );

  function formatMaximum(targetId: string | null): string {
    const invoices = openInvoices.filter(({ id }) => targetId === null || id === targetId);
    return formatCentsInput(calculateApplicableCents(invoices, creditNote.remainingCents));
  }

  const form = useZodForm(amountFormSchema, { amountCents: formatMaximum(orderId) });

  function selectTarget(targetId: string | null): void {
    setOrderId(targetId);
    form.reset({ amountCents: formatMaximum(targetId) });
  }

  const submitForm = form.handleSubmit(async ({ amountCents }) => {
    const result = await applyCreditNote({ creditNoteId: creditNote.id, orderId, amountCents });
    if (result.ok) {
      onClose();
      showSuccess(t('returns.apply.done', { amount: formatMoney(amountCents) }));
    } else {
      form.setError('amountCents', { message: describeError(result.error) });
    }
  });

  const options = [
    { value: null, label: t('returns.apply.balance'), description: t('returns.apply.oldestFirst') },
    ...openInvoices.map(({ id, number, balanceDueCents }) => ({
      value: id,
      label: number,
      description: t('payments.stillDue', { amount: formatMoney(balanceDueCents) }),
    })),
  ];
  return (
    <Sheet title={t('returns.apply.action')} subtitle={creditNote.number} onClose={onClose}>
      <OptionList options={options} value={orderId} onSelect={selectTarget} />
      <MoneyField control={form.control} name="amountCents" label={t('payments.amount')} />
      <Button label={t('returns.apply.action')} onPress={submitForm} />
    </Sheet>
  );
}

export function RefundSheet({ detail: { creditNote }, onClose }: CreditNoteSheetProps): ReactElement {
  const { t } = useTranslation();
  const { company } = useProfile();
  const { formatShortMoney, formatCentsInput } = useFormatters();
  const { showSuccess } = useFeedback();
  const describeError = useSalesErrorText();
  const refundCreditNote = useRefundCreditNote();
  const form = useZodForm(amountFormSchema, { amountCents: formatCentsInput(creditNote.remainingCents) });
  const amountText = useWatch({ control: form.control, name: 'amountCents' });
  const cashText = formatShortMoney(roundCash(parseCentsOrZero(amountText), company.cashRoundingCents));

  const submitForm = form.handleSubmit(async ({ amountCents }) => {
    const result = await refundCreditNote({ creditNoteId: creditNote.id, amountCents });
    if (result.ok) {
      onClose();
      showSuccess(t('returns.refund.done', { amount: cashText }));
    } else {
      form.setError('amountCents', { message: describeError(result.error) });
    }
  });

  return (
    <Sheet title={t('returns.refund.action')} subtitle={creditNote.number} onClose={onClose}>
      <MoneyField
        control={form.control}
        name="amountCents"
        label={t('payments.amount')}
        hint={t('returns.refund.hint')}
      />
      <DetailRow label={t('returns.refund.cashToGive')} value={cashText} isTotal />
      <Button label={t('returns.refund.action')} onPress={submitForm} />
    </Sheet>
  );
}
