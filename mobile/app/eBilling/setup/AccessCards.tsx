import { environmentSchema, type Environment } from '@carreta/domain/models/eBillingSettings';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CertificateField } from './CertificateField';
import { FormCard } from './FormCard';
import { SegmentedControl } from '../../../components/forms/SegmentedControl';
import { NumberField, PasswordField, TextField } from '../../../components/forms/TextField';
import type { SetupForm } from '../../../hooks/eBilling/setupFormSchema';

interface AccessCardsProps {
  form: SetupForm;
  /** The environment whose secrets the server holds. */
  storedEnvironment: Environment | undefined;
}

export function AccessCards({ form, storedEnvironment }: AccessCardsProps): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const { value: environment, onChange: changeEnvironment } = useController({
    control,
    name: 'settings.environment',
  }).field;
  const isStored = environment === storedEnvironment;
  return (
    <>
      <FormCard
        icon="server-network"
        title={t('eBilling.setup.environment')}
        subtitle={t(`eBilling.setup.environmentHints.${environment}`)}
      >
        <SegmentedControl
          label={t('eBilling.setup.environment')}
          options={environmentSchema.options.map((value) => ({
            value,
            label: t(`eBilling.environments.${value}`),
          }))}
          value={environment}
          onChange={changeEnvironment}
        />
        <NumberField
          control={control}
          name="settings.firstTerminalNumber"
          label={t('eBilling.setup.firstTerminal')}
          hint={t('eBilling.setup.firstTerminalHint')}
          inputMode="numeric"
        />
      </FormCard>
      <FormCard
        icon="account-key-outline"
        title={t('eBilling.setup.apiAccess')}
        subtitle={isStored ? t('eBilling.setup.storedHint') : t('eBilling.setup.apiAccessHint')}
      >
        <TextField
          control={control}
          name="credentials.username"
          label={t('eBilling.setup.username')}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="off"
        />
        <PasswordField
          control={control}
          name="credentials.password"
          label={t('eBilling.setup.password')}
          autoComplete="off"
        />
      </FormCard>
      <FormCard
        icon="key-outline"
        title={t('eBilling.setup.certificate')}
        subtitle={isStored ? t('eBilling.setup.storedHint') : t('eBilling.setup.certificateHint')}
      >
        <CertificateField form={form} isStored={isStored} />
        <PasswordField
          control={control}
          name="credentials.pin"
          label={t('eBilling.setup.pin')}
          autoComplete="off"
        />
      </FormCard>
    </>
  );
}
