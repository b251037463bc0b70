import {
  percentSchema,
  unitAmountSchema,
  type Decimal,
  type Quantity,
} from '@carreta/domain/models/primitives';
import type { Unit } from '@carreta/domain/models/product';
import { parseDecimalInput } from '@carreta/domain/rules/decimalInput';
import { convertDecimalToQuantity, roundToCents } from '@carreta/domain/rules/money';
import { isFractionalUnit } from '@carreta/domain/rules/quantity';
import { z } from 'zod';

// These schemas turn a field's text into a value. Pipe them into the domain's schema for its limits.

function createDecimalInput(maxDecimals: number): z.ZodType<Decimal, string> {
  return z.string().transform((text, context) => {
    const result = parseDecimalInput(text, maxDecimals);
    if (result.ok) {
      return result.value;
    }
    const code = result.error === 'too_many_decimals' && maxDecimals === 0 ? 'not_integer' : result.error;
    context.issues.push({ code: 'custom', input: text, params: { code, maxDecimals } });
    return z.NEVER;
  });
}

export const centsInput = createDecimalInput(2).transform(roundToCents);
export const integerInput = createDecimalInput(0).transform(Number);
export const unitAmountInput = createDecimalInput(5).pipe(unitAmountSchema);
export const percentInput = createDecimalInput(2)
  .refine((percent) => Number(percent) <= 100, { params: { code: 'invalid_percent' } })
  .pipe(percentSchema);

export function createQuantityInput(unit: Unit): z.ZodType<Quantity, string> {
  return createDecimalInput(isFractionalUnit(unit) ? 3 : 0).transform(convertDecimalToQuantity);
}

/** An empty field becomes null. */
export function allowEmpty<Output, Input extends string>(
  schema: z.ZodType<Output, Input | null>,
): z.ZodType<Output | null, string> {
  return z.preprocess((text: string) => (text.trim() === '' ? null : text), schema.nullable());
}

/** An empty field counts as "0". */
export function defaultToZero<Output>(schema: z.ZodType<Output, string>): z.ZodType<Output, string> {
  return z.preprocess((text: string) => (text.trim() === '' ? '0' : text), schema);
}

/** For a live preview of an amount that is still being typed. */
export function parseCentsOrZero(text: string): number {
  return centsInput.safeParse(text).data ?? 0;
}
