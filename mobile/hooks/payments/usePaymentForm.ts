import type { Order } from '@carreta/domain/models/order';
import { paymentMethodSchema, tenderSchema, type PaymentMethod } from '@carreta/domain/models/payment';
import { centsSchema, idSchema, positiveCentsSchema } from '@carreta/domain/models/primitives';
import { allocateOldestFirst, checkAllocations, checkPaymentAmount } from '@carreta/domain/rules/allocation';
import { sumBy } from '@carreta/domain/utils/collections';
import { roundCash } from '@carreta/domain/rules/tender';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { useProfile } from '../../context/SessionContext';
import type { CustomerAccount } from '../../services/queries/customerQueries';
import type { PaymentInput } from '../../services/entities/paymentService';
import { allowEmpty, centsInput, defaultToZero, parseCentsOrZero } from '../../utils/formSchemas';
import { useFormatters } from '../core/useFormatters';
import { useZodForm } from '../core/useZodForm';
import { useSalesErrorText, type DescribeSalesError } from '../salesDocuments/useSalesErrorText';

interface PaymentValues {
  amountCents: string;
  method: PaymentMethod;
  reference: string;
  /** One entry per open invoice, or none while the allocation is automatic. */
  manualAllocations: { orderId: string; amountCents: string }[];
}

function createPaymentSchema(
  { customer, openInvoices }: CustomerAccount,
  describeError: DescribeSalesError,
): z.ZodType<PaymentInput, PaymentValues> {
  return z
    .object({
      amountCents: centsInput.pipe(positiveCentsSchema),
      method: paymentMethodSchema,
      reference: allowEmpty(tenderSchema.shape.reference),
      manualAllocations: z.array(
        z.object({ orderId: idSchema, amountCents: defaultToZero(centsInput.pipe(centsSchema)) }),
      ),
    })
    .transform(({ manualAllocations, ...tender }, context) => {
      const allocations =
        manualAllocations.length > 0
          ? manualAllocations.filter(({ amountCents }) => amountCents > 0)
          : undefined;
      const allocationError = allocations && checkAllocations(openInvoices, allocations, tender.amountCents);
      const error = allocationError ?? checkPaymentAmount(customer.balanceCents, tender.amountCents);
      if (!error) {
        return { ...tender, customerId: customer.id, allocations };
      }
      const path =
        error.code === 'allocation_exceeds_due'
          ? [
              'manualAllocations',
              manualAllocations.findIndex(({ orderId }) => orderId === error.orderId),
              'amountCents',
            ]
          : ['amountCents'];
      context.addIssue({ code: 'custom', path, message: describeError(error) });
      return z.NEVER;
    });
}

export interface AllocationPreview {
  invoice: Order;
  allocatedCents: number;
  remainingDueCents: number;
  /** The invoice's index in manualAllocations, or -1. */
  fieldIndex: number;
}

export interface PaymentForm {
  form: UseFormReturn<PaymentValues, unknown, PaymentInput>;
  amountCents: number;
  /** The cash to take, where rounding to the smallest coin makes it differ from the amount. */
  roundedCashCents: number | null;
  balanceAfterCents: number;
  /** Cash has no reference, but one that was already typed stays in view. */
  showsReference: boolean;
  isManual: boolean;
  previews: AllocationPreview[];
  setAmount(amountCents: number): void;
  toggleManualAllocation(): void;
  setAmountToAllocatedSum(): void;
}

export function usePaymentForm(account: CustomerAccount): PaymentForm {
  const { customer, openInvoices } = account;
  const { company } = useProfile();
  const { formatCentsInput } = useFormatters();
  const form = useZodForm(createPaymentSchema(account, useSalesErrorText()), {
    amountCents: '',
    method: 'cash',
    reference: '',
    manualAllocations: [],
  });
  const [amountText, method, reference, manualAllocations] = useWatch({
    control: form.control,
    name: ['amountCents', 'method', 'reference', 'manualAllocations'],
  });
  const amountCents = parseCentsOrZero(amountText);
  const cashCents = roundCash(amountCents, company.cashRoundingCents);
  const isManual = manualAllocations.length > 0;

  function getAutomaticAmounts(cents: number): Map<string, number> {
    return new Map(
      allocateOldestFirst(openInvoices, cents).map((allocation) => [
        allocation.orderId,
        allocation.amountCents,
      ]),
    );
  }

  function setAmountField(cents: number): void {
    form.setValue('amountCents', formatCentsInput(cents), { shouldDirty: true });
    form.clearErrors('amountCents');
  }

  function prefillManualAllocations(cents: number): void {
    const amounts = getAutomaticAmounts(cents);
    form.setValue(
      'manualAllocations',
      openInvoices.map(({ id }) => ({ orderId: id, amountCents: formatCentsInput(amounts.get(id) ?? 0) })),
    );
  }

  const automaticAmounts = getAutomaticAmounts(amountCents);
  const previews = openInvoices.map((invoice) => {
    const fieldIndex = manualAllocations.findIndex(({ orderId }) => orderId === invoice.id);
    const allocatedCents = isManual
      ? parseCentsOrZero(manualAllocations[fieldIndex]?.amountCents ?? '')
      : (automaticAmounts.get(invoice.id) ?? 0);
    return {
      invoice,
      fieldIndex,
      allocatedCents,
      remainingDueCents: Math.max(0, invoice.balanceDueCents - allocatedCents),
    };
  });

  return {
    form,
    amountCents,
    roundedCashCents: method === 'cash' && cashCents !== amountCents ? cashCents : null,
    balanceAfterCents: Math.max(0, customer.balanceCents - amountCents),
    showsReference: method !== 'cash' || reference !== '',
    isManual,
    previews,
    setAmount(cents) {
      setAmountField(cents);
      if (isManual) {
        prefillManualAllocations(cents);
      }
    },
    toggleManualAllocation: () =>
      isManual ? form.setValue('manualAllocations', []) : prefillManualAllocations(amountCents),
    setAmountToAllocatedSum: () =>
      setAmountField(
        sumBy(form.getValues('manualAllocations'), (allocation) => parseCentsOrZero(allocation.amountCents)),
      ),
  };
}
