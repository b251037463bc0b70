import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/forms/TextField';
import type { ProductFormHandle } from '../../../hooks/products/productFormSchema';

const CABYS_LENGTH = 13;

/** The product's code in Costa Rica's catalog of goods and services. */
export function CabysField({ form }: { form: ProductFormHandle }): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      control={form.control}
      name="cabys"
      label={t('catalog.fields.cabys')}
      hint={t('catalog.form.cabysHint')}
      inputMode="numeric"
      maxLength={CABYS_LENGTH}
    />
  );
}
