import type { Taxpayer } from '@carreta/domain/api/eBilling';
import { findProvinceName } from '@carreta/domain/countries/provinces';
import { issuerFieldsSchema } from '@carreta/domain/ebilling/validation';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormCard } from './FormCard';
import { FieldRow } from '../../../components/forms/FieldFrame';
import { TaxIdFields } from '../../../components/forms/TaxIdFields';
import { EmailField, TextField } from '../../../components/forms/TextField';
import type { SetupForm } from '../../../hooks/eBilling/setupFormSchema';
import { TaxpayerLookup } from '../TaxpayerLookup';

const POSTAL_CODE_LENGTH = 5;
const EDIT_OPTIONS = { shouldDirty: true, shouldValidate: true };

export function TaxpayerCard({ form }: { form: SetupForm }): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const taxIdText = useWatch({ control, name: 'issuer.taxId' });

  function applyTaxpayer({ name, taxIdType }: Taxpayer): void {
    form.setValue('issuer.legalName', name, EDIT_OPTIONS);
    if (taxIdType !== null) {
      form.setValue('issuer.taxIdType', taxIdType, EDIT_OPTIONS);
    }
  }

  return (
    <FormCard icon="domain" title={t('eBilling.setup.taxpayer')} subtitle={t('eBilling.setup.taxpayerHint')}>
      <TaxIdFields
        control={control}
        name="issuer.taxId"
        typeName="issuer.taxIdType"
        types={issuerFieldsSchema.shape.taxIdType.options}
      />
      <TaxpayerLookup
        taxIdText={taxIdText}
        onFind={applyTaxpayer}
        onSelectActivity={(code) => form.setValue('issuer.activityCode', code, EDIT_OPTIONS)}
      />
      <TextField
        control={control}
        name="issuer.legalName"
        label={t('eBilling.setup.legalName')}
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="issuer.activityCode"
        label={t('eBilling.setup.activityCode')}
        hint={t('eBilling.setup.activityCodeHint')}
        keyboardType="numbers-and-punctuation"
      />
      <EmailField control={control} name="issuer.email" label={t('common.fields.email')} />
    </FormCard>
  );
}

export function AddressCard({ form }: { form: SetupForm }): ReactElement {
  const { t } = useTranslation();
  const { control } = form;

  function fillProvinceName(postalCode: string): void {
    const provinceName = findProvinceName(postalCode);
    if (provinceName) {
      form.setValue('settings.provinceName', provinceName, EDIT_OPTIONS);
    }
  }

  return (
    <FormCard
      icon="map-marker-outline"
      title={t('eBilling.setup.location')}
      subtitle={t('eBilling.setup.locationHint')}
    >
      <TextField
        control={control}
        name="issuer.postalCode"
        label={t('eBilling.setup.postalCode')}
        hint={t('eBilling.setup.postalCodeHint')}
        inputMode="numeric"
        maxLength={POSTAL_CODE_LENGTH}
        onChangeText={fillProvinceName}
      />
      <TextField
        control={control}
        name="settings.provinceName"
        label={t('eBilling.setup.province')}
        autoCapitalize="words"
      />
      <FieldRow>
        <TextField
          control={control}
          name="settings.cantonName"
          label={t('eBilling.setup.canton')}
          autoCapitalize="words"
          isFlexible
        />
        <TextField
          control={control}
          name="settings.districtName"
          label={t('eBilling.setup.district')}
          autoCapitalize="words"
          isFlexible
        />
      </FieldRow>
      <TextField control={control} name="issuer.address" label={t('eBilling.setup.address')} />
    </FormCard>
  );
}
