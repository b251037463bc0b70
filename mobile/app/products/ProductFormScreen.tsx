import { unitSchema, type Unit } from '@carreta/domain/models/product';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BarcodeField } from './form/BarcodeField';
import { CategoryField } from './form/CategoryField';
import { PriceFields } from './form/PriceFields';
import { FieldRow } from '../../components/forms/FieldFrame';
import { FormScreen } from '../../components/forms/FormScreen';
import { SelectField } from '../../components/forms/Select';
import { NumberField, TextField } from '../../components/forms/TextField';
import { QueryScreen } from '../../components/layout/QueryView';
import { Row } from '../../components/layout/Row';
import { SectionHeader } from '../../components/layout/Section';
import { PhotoField } from '../../components/photos/PhotoField';
import { useFeedback } from '../../context/FeedbackContext';
import { useProfile } from '../../context/SessionContext';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useFormatters } from '../../hooks/core/useFormatters';
import { useZodForm } from '../../hooks/core/useZodForm';
import {
  buildProductFormValues,
  createProductFormSchema,
  type ProductFormHandle,
} from '../../hooks/products/productFormSchema';
import { useOptionalProduct, useSaveProduct } from '../../hooks/products/useProducts';
import type { ProductWithCost } from '../../services/queries/catalogQueries';
import type { ProductInput } from '../../services/entities/productService';
import type { ScreenProps } from '../navigation/types';

function NameAndPhotoFields({ form }: { form: ProductFormHandle }): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'photoId' });
  return (
    <Row gap="md" align="flex-start">
      <PhotoField purpose="product" photoId={field.value} onChange={field.onChange} />
      <TextField control={form.control} name="name" label={t('common.fields.name')} isFlexible />
    </Row>
  );
}

function ProductForm({
  product,
  barcode,
}: {
  product: ProductWithCost | null;
  barcode?: string;
}): ReactElement {
  const { t } = useTranslation();
  const { company } = useProfile();
  const { showSuccess } = useFeedback();
  const navigation = useAppNavigation();
  const saveProduct = useSaveProduct();
  // Changes are measured against the row that the form opened with, not one that a sync delivers meanwhile.
  const [original] = useState(product);
  const defaultValues = buildProductFormValues(original, barcode, company, useFormatters());
  const [unit, setUnit] = useState(defaultValues.unit);
  const form = useZodForm(createProductFormSchema(unit), defaultValues);
  const { control } = form;
  const unitOptions = unitSchema.options.map((value) => ({ value, label: t(`common.units.${value}`) }));

  async function submitProduct(input: ProductInput): Promise<void> {
    // The field shows the average cost rounded to cents, which must not be saved as a manual edit.
    const isCostUnchanged = original !== null && form.getValues('unitCost') === defaultValues.unitCost;
    const unitCost = isCostUnchanged ? original.unitCost : input.unitCost;
    const result = await saveProduct({ ...input, unitCost }, original);
    if (!result.ok) {
      const { field, productName: name } = result.error;
      const message =
        field === 'sku'
          ? t('catalog.form.duplicateSku', { name })
          : t('catalog.form.duplicateBarcode', { name });
      form.setError(field, { message }, { shouldFocus: true });
      return;
    }
    navigation.goBack();
    showSuccess(t('catalog.form.saved'));
  }

  return (
    <FormScreen
      title={original ? t('catalog.form.editTitle') : t('catalog.form.newTitle')}
      form={form}
      submitLabel={t('catalog.form.submit')}
      onSubmit={submitProduct}
    >
      <NameAndPhotoFields form={form} />
      <FieldRow>
        <TextField
          control={control}
          name="sku"
          label={t('catalog.fields.sku')}
          placeholder={t('catalog.form.skuPlaceholder')}
          autoCapitalize="characters"
          autoCorrect={false}
          isFlexible
        />
        <CategoryField form={form} />
      </FieldRow>
      <BarcodeField form={form} name="barcode" />
      <FieldRow>
        <SelectField
          control={control}
          name="unit"
          label={t('catalog.fields.unit')}
          options={unitOptions}
          isFlexible
          onChange={(value: Unit) => setUnit(value)}
        />
        <NumberField
          control={control}
          name="caseSize"
          label={t('catalog.fields.caseSize')}
          placeholder={t('common.optional')}
          inputMode="numeric"
          isFlexible
        />
      </FieldRow>
      <PriceFields form={form} />
      <SectionHeader title={t('catalog.form.stockSection')} />
      <NumberField
        control={control}
        name="minimumQuantity"
        label={t('catalog.fields.minimumQuantity')}
        hint={t('catalog.form.minimumHint')}
      />
      <BarcodeField form={form} name="caseBarcode" />
    </FormScreen>
  );
}

export function ProductFormScreen({ route }: ScreenProps<'ProductForm'>): ReactElement {
  const { t } = useTranslation();
  const { productId, barcode } = route.params;
  return (
    <QueryScreen title={t('catalog.product')} query={useOptionalProduct(productId)} skeleton="longForm">
      {(product) => <ProductForm product={product} barcode={barcode} />}
    </QueryScreen>
  );
}
