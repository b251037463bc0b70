import { createCompanyEndpoint, type NewCompany } from '@carreta/domain/api/auth';
import {
  COUNTRY_DEFAULTS,
  countryCodeSchema,
  CURRENCY_SYMBOLS,
  currencyCodeSchema,
  getCompanyTaxIdTypes,
  type CountryCode,
} from '@carreta/domain/countries/countries';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '../../components/cards/Banner';
import { FieldRow } from '../../components/forms/FieldFrame';
import { FormScreen } from '../../components/forms/FormScreen';
import { SelectField } from '../../components/forms/Select';
import { TaxIdFields } from '../../components/forms/TaxIdFields';
import { EmailField, PasswordField, TextField } from '../../components/forms/TextField';
import { SectionHeader } from '../../components/layout/Section';
import { useServices } from '../../context/ServicesContext';
import { useAuthActions } from '../../hooks/auth/useAuthActions';
import { useZodForm } from '../../hooks/core/useZodForm';

const CURRENCY_OPTIONS = currencyCodeSchema.options.map((code) => ({
  value: code,
  label: `${code} (${CURRENCY_SYMBOLS[code]})`,
}));

export function CreateCompanyScreen(): ReactElement {
  const { t } = useTranslation();
  const { createCompany } = useAuthActions();
  const { regionCode } = useServices();
  const defaultCountry = countryCodeSchema.safeParse(regionCode).data ?? 'CR';
  const form = useZodForm(createCompanyEndpoint.input, {
    name: '',
    country: defaultCountry,
    currency: COUNTRY_DEFAULTS[defaultCountry].currency,
    taxIdType: 'legal',
    taxId: '',
    userName: '',
    email: '',
    password: '',
  });
  const { control } = form;
  const country = useWatch({ control, name: 'country' });
  const countryOptions = countryCodeSchema.options.map((code) => ({
    value: code,
    label: t(`auth.countries.${code}`),
  }));

  function applyCountryDefaults(code: CountryCode): void {
    form.setValue('currency', COUNTRY_DEFAULTS[code].currency);
    form.setValue('taxIdType', 'legal');
  }

  async function submitCompany(company: NewCompany): Promise<void> {
    const result = await createCompany(company);
    if (!result.ok) {
      form.setError('password', { message: t(`auth.refusals.${result.error}`) }, { shouldFocus: true });
    }
  }

  return (
    <FormScreen
      title={t('auth.company.title')}
      form={form}
      submitLabel={t('auth.company.submit')}
      onSubmit={submitCompany}
    >
      <OfflineBanner />
      <SectionHeader title={t('auth.company.companySection')} />
      <TextField
        control={control}
        name="name"
        label={t('auth.company.name')}
        autoCapitalize="words"
        autoComplete="organization"
      />
      <FieldRow>
        <SelectField
          control={control}
          name="country"
          label={t('auth.company.country')}
          options={countryOptions}
          onChange={applyCountryDefaults}
          isFlexible
        />
        <SelectField
          control={control}
          name="currency"
          label={t('auth.company.currency')}
          options={CURRENCY_OPTIONS}
          isFlexible
        />
      </FieldRow>
      <TaxIdFields
        control={control}
        name="taxId"
        typeName="taxIdType"
        types={getCompanyTaxIdTypes(country)}
      />
      <SectionHeader title={t('auth.company.accountSection')} />
      <TextField
        control={control}
        name="userName"
        label={t('auth.company.userName')}
        autoCapitalize="words"
        autoComplete="name"
      />
      <EmailField control={control} name="email" label={t('common.fields.email')} autoComplete="email" />
      <PasswordField
        control={control}
        name="password"
        label={t('auth.password')}
        hint={t('auth.passwordHint')}
        autoComplete="new-password"
      />
    </FormScreen>
  );
}
