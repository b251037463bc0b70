import { addTax, removeTax, roundToCents } from '@carreta/domain/rules/money';
import { defaultToZero, percentInput, unitAmountInput } from '../../utils/formSchemas';
import { useFormatters } from '../core/useFormatters';

/** Each function maps one price field's text to the other's, rounded to cents. Invalid text yields an empty field. */
interface PriceConversion {
  addTaxToInput(priceText: string, taxPercentText: string): string;
  removeTaxFromInput(priceText: string, taxPercentText: string): string;
}

export function usePriceConversion(): PriceConversion {
  const { formatCentsInput } = useFormatters();

  function convertInput(convertPrice: typeof addTax, priceText: string, taxPercentText: string): string {
    const price = unitAmountInput.safeParse(priceText);
    const taxPercent = defaultToZero(percentInput).safeParse(taxPercentText);
    return price.success && taxPercent.success
      ? formatCentsInput(roundToCents(convertPrice(price.data, taxPercent.data)))
      : '';
  }

  return {
    addTaxToInput: (priceText, taxPercentText) => convertInput(addTax, priceText, taxPercentText),
    removeTaxFromInput: (priceText, taxPercentText) => convertInput(removeTax, priceText, taxPercentText),
  };
}
