import type { Decimal } from '@carreta/domain/models/primitives';
import { addTax, removeTax, roundToCents } from '@carreta/domain/rules/money';
import { z } from 'zod';
import type { Formatters } from '../../utils/formatters';
import { allowEmpty, unitAmountInput } from '../../utils/formSchemas';

/** The form values of a price that can be typed with or without tax. */
export const priceInputsSchema = z.object({
  price: unitAmountInput,
  priceWithTax: allowEmpty(unitAmountInput),
  /** True when priceWithTax was typed, so that price is only a rounded preview. */
  isTaxInclusive: z.boolean(),
});

export function buildPriceInputs(
  price: Decimal | null,
  taxPercent: Decimal,
  { formatInput, formatCentsInput }: Formatters,
): z.input<typeof priceInputsSchema> {
  if (price === null) {
    return { price: '', priceWithTax: '', isTaxInclusive: false };
  }
  const priceWithTax = addTax(price, taxPercent);
  const exactText = formatInput(price);
  const roundedText = formatCentsInput(roundToCents(price));
  const isTaxInclusive = exactText !== roundedText && removeTax(priceWithTax, taxPercent) === price;
  return {
    price: isTaxInclusive ? roundedText : exactText,
    priceWithTax: formatInput(priceWithTax),
    isTaxInclusive,
  };
}

/** The price before tax, with all the decimals that it needs to reproduce a price typed with tax. */
export function resolveStoredPrice(
  { price, priceWithTax, isTaxInclusive }: z.output<typeof priceInputsSchema>,
  taxPercent: Decimal,
): Decimal {
  return isTaxInclusive && priceWithTax !== null ? removeTax(priceWithTax, taxPercent) : price;
}
