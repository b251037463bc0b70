import { pickChangedFields } from '@carreta/domain/commands/fieldChanges';
import { getCompanyTaxIdTypes, getTimeZones } from '@carreta/domain/countries/countries';
import type { CompanyFields } from '@carreta/domain/models/company';
import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/cards/Card';
import { DetailRow } from '../../components/cards/DetailRow';
import { FormScreen } from '../../components/forms/FormScreen';
import { SelectField } from '../../components/forms/Select';
import { TaxIdFields } from '../../components/forms/TaxIdFields';
import { EmailField, MoneyField, NumberField, TextField } from '../../components/forms/TextField';
import { SectionHeader } from '../../components/layout/Section';
import { useFeedback } from '../../context/FeedbackContext';
import { useProfile } from '../../context/SessionContext';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useFormatters } from '../../hooks/core/useFormatters';
import { useZodForm } from '../../hooks/core/useZodForm';
import { buildCompanyFormValues, createCompanyFormSchema } from '../../hooks/settings/companyFormSchema';
import { useUpdateCompany } from '../../hooks/settings/useSettings';

/** "America/New_York" becomes "Nueva York". A city without a translation keeps its name in the identifier. */
function getCityName(t: TFunction, timeZone: string): string {
  const city = timeZone.replace(/^.*\//, '');
  return t(`settings.company.timeZoneCities.${city}`, { defaultValue: city });
}

export function CompanyFormScreen(): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const navigation = useAppNavigation();
  const updateCompany = useUpdateCompany();
  const [original] = useState(useProfile().company);
  const { country, currency } = original;
  const form = useZodForm(
    createCompanyFormSchema(country),
    buildCompanyFormValues(original, useFormatters()),
  );
  const { control } = form;
  const timeZoneOptions = getTimeZones(country).map((timeZone) => ({
    value: timeZone,
    label: getCityName(t, timeZone),
  }));

  async function saveCompany(fields: CompanyFields): Promise<void> {
    await updateCompany(pickChangedFields(original, fields));
    navigation.goBack();
    showSuccess(t('settings.company.saved'));
  }

  return (
    <FormScreen
      title={t('settings.company.title')}
      form={form}
      submitLabel={t('settings.company.submit')}
      onSubmit={saveCompany}
    >
      <TextField control={control} name="name" label={t('auth.company.name')} autoCapitalize="words" />
      <TextField
        control={control}
        name="legalName"
        label={t('customers.form.legalName')}
        autoCapitalize="words"
      />
      <TaxIdFields
        control={control}
        name="taxId"
        typeName="taxIdType"
        types={getCompanyTaxIdTypes(country)}
      />
      <SectionHeader title={t('settings.company.contactSection')} />
      <TextField control={control} name="address" label={t('common.fields.address')} />
      <TextField control={control} name="phone" label={t('common.fields.phone')} inputMode="tel" />
      <EmailField control={control} name="email" label={t('common.fields.email')} />
      <SectionHeader title={t('settings.company.regionSection')} />
      <Card>
        <DetailRow label={t('auth.company.country')} value={t(`auth.countries.${country}`)} />
        <DetailRow label={t('auth.company.currency')} value={currency} />
      </Card>
      {timeZoneOptions.length > 1 && (
        <SelectField
          control={control}
          name="timeZone"
          label={t('settings.company.timeZone')}
          options={timeZoneOptions}
        />
      )}
      {country !== 'CR' && (
        <NumberField control={control} name="defaultTaxPercent" label={t('settings.company.defaultTax')} />
      )}
      <MoneyField
        control={control}
        name="cashRoundingCents"
        label={t('settings.company.smallestCoin')}
        hint={t('settings.company.smallestCoinHint')}
      />
    </FormScreen>
  );
}
