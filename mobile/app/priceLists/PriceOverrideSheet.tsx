import type { Decimal } from '@carreta/domain/models/primitives';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../components/buttons/Button';
import { Sheet } from '../../components/dialogs/Sheet';
import { FieldRow } from '../../components/forms/FieldFrame';
import { MoneyField } from '../../components/forms/TextField';
import { useFeedback } from '../../context/FeedbackContext';
import { useFormatters } from '../../hooks/core/useFormatters';
import { useZodForm } from '../../hooks/core/useZodForm';
import { useSetPriceOverride } from '../../hooks/priceLists/usePriceLists';
import { usePriceConversion } from '../../hooks/products/usePriceConversion';
import type { PriceListProduct } from '../../services/queries/priceListQueries';
import { allowEmpty, unitAmountInput } from '../../utils/formSchemas';

const priceFormSchema = z.object({ price: unitAmountInput, priceWithTax: allowEmpty(unitAmountInput) });

interface PriceOverrideSheetProps {
  priceListId: string;
  product: PriceListProduct;
  onClose(): void;
}

export function PriceOverrideSheet({ priceListId, product, onClose }: PriceOverrideSheetProps): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const { formatInput, formatUnitPrice } = useFormatters();
  const { addTaxToInput, removeTaxFromInput } = usePriceConversion();
  const setPriceOverride = useSetPriceOverride();
  const priceText = formatInput(product.overridePrice ?? product.price);
  const { control, formState, handleSubmit, setValue } = useZodForm(priceFormSchema, {
    price: priceText,
    priceWithTax: addTaxToInput(priceText, product.taxPercent),
  });
  const updateOptions = { shouldValidate: formState.isSubmitted };

  async function savePrice(price: Decimal | null): Promise<void> {
    await setPriceOverride({ priceListId, productId: product.id, price });
    onClose();
    showSuccess(t('catalog.priceLists.priceSaved'));
  }

  return (
    <Sheet
      title={product.name}
      subtitle={t('catalog.priceLists.basePrice', { amount: formatUnitPrice(product.price) })}
      onClose={onClose}
    >
      <FieldRow>
        <MoneyField
          control={control}
          name="price"
          label={t('catalog.fields.price')}
          autoFocus
          isFlexible
          onChangeText={(text) =>
            setValue('priceWithTax', addTaxToInput(text, product.taxPercent), updateOptions)
          }
        />
        <MoneyField
          control={control}
          name="priceWithTax"
          label={t('catalog.fields.priceWithTax')}
          isFlexible
          onChangeText={(text) =>
            setValue('price', removeTaxFromInput(text, product.taxPercent), updateOptions)
          }
        />
      </FieldRow>
      <Button
        label={t('catalog.priceLists.savePrice')}
        onPress={handleSubmit(({ price }) => savePrice(price))}
      />
      {product.overridePrice !== null && (
        <Button variant="text" label={t('catalog.priceLists.removePrice')} onPress={() => savePrice(null)} />
      )}
    </Sheet>
  );
}
