import { addTax, removeTax } from '@carreta/domain/rules/money';
import { defaultToZero, percentInput, unitAmountInput } from '../../utils/formSchemas';
import { useFormatters } from '../core/useFormatters';

/** Each function maps one price field's text to the other's. Invalid text yields an empty field. */
interface PriceConversion {
  addTaxToInput(priceText: string, taxPercentText: string): string;
  removeTaxFromInput(priceText: string, taxPercentText: string): string;
}

export function usePriceConversion(): PriceConversion {
  const { formatInput } = useFormatters();

  function convertInput(convertPrice: typeof addTax, priceText: string, taxPercentText: string): string {
    const price = unitAmountInput.safeParse(priceText);
    const taxPercent = defaultToZero(percentInput).safeParse(taxPercentText);
    return price.success && taxPercent.success ? formatInput(convertPrice(price.data, taxPercent.data)) : '';
  }

  return {
    addTaxToInput: (priceText, taxPercentText) => convertInput(addTax, priceText, taxPercentText),
    removeTaxFromInput: (priceText, taxPercentText) => convertInput(removeTax, priceText, taxPercentText),
  };
}
