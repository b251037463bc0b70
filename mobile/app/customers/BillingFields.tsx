import type { Taxpayer } from '@carreta/domain/api/eBilling';
import { getTaxIdTypes } from '@carreta/domain/countries/countries';
import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TaxIdFields } from '../../components/forms/TaxIdFields';
import { EmailField, TextField } from '../../components/forms/TextField';
import { SectionHeader } from '../../components/layout/Section';
import { useProfile } from '../../context/SessionContext';
import type { CustomerFormOutput, CustomerFormValues } from '../../hooks/customers/customerFormSchema';
import { TaxpayerLookup } from '../eBilling/TaxpayerLookup';

interface BillingFieldsProps {
  form: UseFormReturn<CustomerFormValues, unknown, CustomerFormOutput>;
}

export function BillingFields({ form }: BillingFieldsProps): ReactElement {
  const { control } = form;
  const { t } = useTranslation();
  const { company } = useProfile();
  const taxIdText = useWatch({ control, name: 'taxIdNumber' });
  const isCostaRica = company.country === 'CR';

  function applyTaxpayer({ name, taxIdType }: Taxpayer): void {
    form.setValue('legalName', name, { shouldDirty: true });
    if (taxIdType !== null) {
      form.setValue('taxIdType', taxIdType, { shouldDirty: true });
    }
  }

  return (
    <>
      <SectionHeader title={t('customers.form.billingSection')} />
      <TaxIdFields
        control={control}
        name="taxIdNumber"
        typeName="taxIdType"
        types={getTaxIdTypes(company.country)}
      />
      {isCostaRica && (
        <TaxpayerLookup
          taxIdText={taxIdText}
          onFind={applyTaxpayer}
          onSelectActivity={(code) => form.setValue('activityCode', code, { shouldDirty: true })}
        />
      )}
      <TextField
        control={control}
        name="legalName"
        label={t('customers.form.legalName')}
        autoCapitalize="words"
      />
      {isCostaRica && (
        <TextField
          control={control}
          name="activityCode"
          label={t('eBilling.setup.activityCode')}
          keyboardType="numbers-and-punctuation"
        />
      )}
      <EmailField control={control} name="email" label={t('common.fields.email')} />
    </>
  );
}
