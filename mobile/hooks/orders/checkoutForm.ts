import { termsSchema, type Terms } from '@carreta/domain/models/order';
import { paymentMethodSchema, tenderSchema, type PaymentMethod } from '@carreta/domain/models/payment';
import { centsSchema, noteSchema, positiveCentsSchema } from '@carreta/domain/models/primitives';
import { sumBy } from '@carreta/domain/utils/collections';
import { buildTender, roundCash, type TenderInput } from '@carreta/domain/rules/tender';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { allowEmpty, centsInput, parseCentsOrZero } from '../../utils/formSchemas';
import type { DescribeSalesError } from '../salesDocuments/useSalesErrorText';

/**
 * The user types the amounts of partialTenders only. The remainder of the total is financed on credit terms,
 * and paid in the main method on cash terms.
 */
export interface CheckoutValues {
  terms: Terms;
  partialTenders: { method: PaymentMethod; amountCents: string; reference: string }[];
  method: PaymentMethod;
  tenderedCents: string;
  reference: string;
  note: string;
}

export interface CheckoutOutput {
  terms: Terms;
  tenders: TenderInput[];
  note: string | null;
}

export type CheckoutForm = UseFormReturn<CheckoutValues, unknown, CheckoutOutput>;

export const EXACT_CASH_VALUES: CheckoutValues = {
  terms: 'cash',
  partialTenders: [],
  method: 'cash',
  tenderedCents: '',
  reference: '',
  note: '',
};

interface CheckoutAmounts {
  totalCents: number;
  cashRoundingCents: number;
}

const referenceInput = allowEmpty(tenderSchema.shape.reference);

export function createCheckoutSchema(
  { totalCents, cashRoundingCents }: CheckoutAmounts,
  describeError: DescribeSalesError,
): z.ZodType<CheckoutOutput, CheckoutValues> {
  return z
    .object({
      terms: termsSchema,
      partialTenders: z.array(
        z.object({
          method: paymentMethodSchema,
          amountCents: centsInput.pipe(positiveCentsSchema),
          reference: referenceInput,
        }),
      ),
      method: paymentMethodSchema,
      tenderedCents: allowEmpty(centsInput.pipe(centsSchema)),
      reference: referenceInput,
      note: allowEmpty(noteSchema),
    })
    .transform(({ terms, partialTenders, note, ...mainTender }, context) => {
      const remainderCents = totalCents - sumBy(partialTenders, (tender) => tender.amountCents);
      if (partialTenders.length > 0 && remainderCents <= 0) {
        const message = describeError({ code: 'tender_mismatch', totalCents });
        context.addIssue({
          code: 'custom',
          path: ['partialTenders', partialTenders.length - 1, 'amountCents'],
          message,
        });
        return z.NEVER;
      }
      if (terms === 'credit' || remainderCents === 0) {
        return { terms, note, tenders: partialTenders };
      }
      const remainderTender = { ...mainTender, amountCents: remainderCents };
      const tender = buildTender(remainderTender, cashRoundingCents);
      if (!tender.ok) {
        context.addIssue({ code: 'custom', path: ['tenderedCents'], message: describeError(tender.error) });
        return z.NEVER;
      }
      return { terms, note, tenders: [...partialTenders, remainderTender] };
    });
}

export interface CheckoutPreview {
  remainderCents: number;
  /** The remainder rounded to the smallest coin. */
  cashDueCents: number;
  changeCents: number;
  hasTypedInput: boolean;
}

/** The live figures of a form that may be incomplete. */
export function previewCheckout(
  values: CheckoutValues,
  { totalCents, cashRoundingCents }: CheckoutAmounts,
): CheckoutPreview {
  const partialCents = sumBy(values.partialTenders, (tender) => parseCentsOrZero(tender.amountCents));
  const remainderCents = Math.max(0, totalCents - partialCents);
  const cashDueCents = roundCash(remainderCents, cashRoundingCents);
  return {
    remainderCents,
    cashDueCents,
    changeCents: Math.max(0, parseCentsOrZero(values.tenderedCents) - cashDueCents),
    hasTypedInput: partialCents > 0 || values.reference !== '' || values.note !== '',
  };
}
