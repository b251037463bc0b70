import type { Decimal } from '@carreta/domain/models/primitives';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Sheet } from '../../components/dialogs/Sheet';
import { FieldRow } from '../../components/forms/FieldFrame';
import { MoneyField } from '../../components/forms/TextField';
import { useFeedback } from '../../context/FeedbackContext';
import { useFormatters } from '../../hooks/core/useFormatters';
import { useZodForm } from '../../hooks/core/useZodForm';
import { useSetPriceOverride } from '../../hooks/priceLists/usePriceLists';
import { buildPriceInputs, priceInputsSchema, resolveStoredPrice } from '../../hooks/products/priceInputs';
import { usePriceConversion } from '../../hooks/products/usePriceConversion';
import type { PriceListProduct } from '../../services/queries/priceListQueries';

interface PriceOverrideSheetProps {
  priceListId: string;
  product: PriceListProduct;
  onClose(): void;
}

export function PriceOverrideSheet({ priceListId, product, onClose }: PriceOverrideSheetProps): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const formatters = useFormatters();
  const { addTaxToInput, removeTaxFromInput } = usePriceConversion();
  const setPriceOverride = useSetPriceOverride();
  const { taxPercent } = product;
  const { control, formState, handleSubmit, setValue } = useZodForm(
    priceInputsSchema,
    buildPriceInputs(product.overridePrice ?? product.price, taxPercent, formatters),
  );
  const updateOptions = { shouldValidate: formState.isSubmitted };

  function applyPriceBeforeTax(text: string): void {
    setValue('isTaxInclusive', false);
    setValue('priceWithTax', addTaxToInput(text, taxPercent), updateOptions);
  }

  function applyPriceWithTax(text: string): void {
    setValue('isTaxInclusive', true);
    setValue('price', removeTaxFromInput(text, taxPercent), updateOptions);
  }

  async function savePrice(price: Decimal | null): Promise<void> {
    await setPriceOverride({ priceListId, productId: product.id, price });
    onClose();
    showSuccess(t('catalog.priceLists.priceSaved'));
  }

  return (
    <Sheet
      title={product.name}
      subtitle={t('catalog.priceLists.basePrice', { amount: formatters.formatUnitPrice(product.price) })}
      onClose={onClose}
    >
      <FieldRow>
        <MoneyField
          control={control}
          name="price"
          label={t('catalog.fields.price')}
          autoFocus
          isFlexible
          onChangeText={applyPriceBeforeTax}
        />
        <MoneyField
          control={control}
          name="priceWithTax"
          label={t('catalog.fields.priceWithTax')}
          isFlexible
          onChangeText={applyPriceWithTax}
        />
      </FieldRow>
      <Button
        label={t('catalog.priceLists.savePrice')}
        onPress={handleSubmit((inputs) => savePrice(resolveStoredPrice(inputs, taxPercent)))}
      />
      {product.overridePrice !== null && (
        <Button variant="text" label={t('catalog.priceLists.removePrice')} onPress={() => savePrice(null)} />
      )}
    </Sheet>
  );
}
