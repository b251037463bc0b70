import { IVA_RATES, ivaRateIdSchema, type IvaRateId } from '@carreta/domain/countries/ivaRates';
import type { ReactElement, ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CabysField } from './CabysField';
import { FieldRow } from '../../../components/forms/FieldFrame';
import { SelectField } from '../../../components/forms/Select';
import { MoneyField, NumberField } from '../../../components/forms/TextField';
import { SectionHeader } from '../../../components/layout/Section';
import { useProfile } from '../../../context/SessionContext';
import type { ProductFormHandle } from '../../../hooks/products/productFormSchema';
import { usePriceConversion } from '../../../hooks/products/usePriceConversion';
import { unitAmountInput } from '../../../utils/formSchemas';
import { MarginBanner } from '../MarginBanner';

function LiveMargin({ form }: { form: ProductFormHandle }): ReactNode {
  const [priceText, costText] = useWatch({ control: form.control, name: ['price', 'unitCost'] });
  const price = unitAmountInput.safeParse(priceText);
  const unitCost = unitAmountInput.safeParse(costText);
  return price.success && unitCost.success && <MarginBanner price={price.data} unitCost={unitCost.data} />;
}

/** The two prices follow each other. A change of tax keeps the one that the user typed last. */
export function PriceFields({ form }: { form: ProductFormHandle }): ReactElement {
  const { t } = useTranslation();
  const isCostaRica = useProfile().company.country === 'CR';
  const { addTaxToInput, removeTaxFromInput } = usePriceConversion();
  const { control } = form;
  const { isSubmitted } = useFormState({ control });

  function updatePrices(isTaxInclusive = form.getValues('isTaxInclusive')): void {
    const { price, priceWithTax, taxPercent } = form.getValues();
    form.setValue('isTaxInclusive', isTaxInclusive);
    if (isTaxInclusive) {
      form.setValue('price', removeTaxFromInput(priceWithTax, taxPercent), { shouldValidate: isSubmitted });
    } else {
      form.setValue('priceWithTax', addTaxToInput(price, taxPercent), { shouldValidate: isSubmitted });
    }
  }

  function applyIvaRate(id: IvaRateId): void {
    form.setValue('taxPercent', IVA_RATES[id].taxPercent);
    updatePrices();
  }

  return (
    <>
      <SectionHeader title={t('catalog.form.priceSection')} />
      <FieldRow>
        <MoneyField
          control={control}
          name="price"
          label={t('catalog.fields.price')}
          isFlexible
          onChangeText={() => updatePrices(false)}
        />
        <MoneyField control={control} name="unitCost" label={t('catalog.fields.unitCost')} isFlexible />
      </FieldRow>
      <FieldRow>
        {isCostaRica ? (
          <SelectField
            control={control}
            name="ivaRateId"
            label={t('catalog.fields.tax')}
            options={ivaRateIdSchema.options.map((id) => ({ value: id, label: t(`catalog.ivaRates.${id}`) }))}
            isFlexible
            onChange={applyIvaRate}
          />
        ) : (
          <NumberField
            control={control}
            name="taxPercent"
            label={t('catalog.fields.taxPercent')}
            isFlexible
            onChangeText={() => updatePrices()}
          />
        )}
        <MoneyField
          control={control}
          name="priceWithTax"
          label={t('catalog.fields.priceWithTax')}
          isFlexible
          onChangeText={() => updatePrices(true)}
        />
      </FieldRow>
      <LiveMargin form={form} />
      {isCostaRica && <CabysField form={form} onRateChange={applyIvaRate} />}
    </>
  );
}
