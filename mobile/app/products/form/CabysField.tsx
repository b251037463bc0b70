import type { CabysEntry } from '@carreta/domain/api/eBilling';
import type { IvaRateId } from '@carreta/domain/countries/ivaRates';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/buttons/IconButton';
import { TextField } from '../../../components/forms/TextField';
import type { ProductFormHandle } from '../../../hooks/products/productFormSchema';
import { CabysSheet } from '../../eBilling/CabysSheet';

const CABYS_LENGTH = 13;

interface CabysFieldProps {
  form: ProductFormHandle;
  /** Called after a search result has changed the form's ivaRateId. */
  onRateChange(id: IvaRateId): void;
}

/** The product's code in Costa Rica's catalog of goods and services. Typing it works without signal. */
export function CabysField({ form, onRateChange }: CabysFieldProps): ReactElement {
  const { t } = useTranslation();
  const [initialQuery, setInitialQuery] = useState<string | null>(null);

  // The rest of a product's name is usually a brand and a size, which the catalog does not have.
  function openSearch(): void {
    const [firstWord = ''] = form.getValues('name').trim().split(' ');
    setInitialQuery(firstWord);
  }

  function selectEntry({ code, ivaRateId }: CabysEntry): void {
    setInitialQuery(null);
    form.setValue('cabys', code, { shouldDirty: true, shouldValidate: true });
    if (ivaRateId !== null) {
      form.setValue('ivaRateId', ivaRateId, { shouldDirty: true });
      onRateChange(ivaRateId);
    }
  }

  return (
    <>
      <TextField
        control={form.control}
        name="cabys"
        label={t('catalog.fields.cabys')}
        hint={t('catalog.form.cabysHint')}
        inputMode="numeric"
        maxLength={CABYS_LENGTH}
        trailing={
          <IconButton icon="magnify" color="primary" label={t('eBilling.cabys.title')} onPress={openSearch} />
        }
      />
      {initialQuery !== null && (
        <CabysSheet
          initialQuery={initialQuery}
          onSelect={selectEntry}
          onClose={() => setInitialQuery(null)}
        />
      )}
    </>
  );
}
