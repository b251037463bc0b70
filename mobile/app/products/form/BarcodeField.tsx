import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/forms/TextField';
import { ScanButton } from '../../../components/scanner/ScanButton';
import type { ProductFormHandle } from '../../../hooks/products/productFormSchema';

export function BarcodeField({
  form,
  name,
}: {
  form: ProductFormHandle;
  name: 'barcode' | 'caseBarcode';
}): ReactElement {
  const { t } = useTranslation();
  const setBarcode = (barcode: string): void =>
    form.setValue(name, barcode, { shouldDirty: true, shouldValidate: true });
  return (
    <TextField
      control={form.control}
      name={name}
      label={t(`catalog.fields.${name}`)}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={<ScanButton onScan={setBarcode} />}
    />
  );
}
