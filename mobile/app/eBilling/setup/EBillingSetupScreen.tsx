import type { EBillingSetup, SetupErrorCode } from '@carreta/domain/api/eBilling';
import type { EBillingSettings } from '@carreta/domain/models/eBillingSettings';
import type { ReactElement } from 'react';
import type { FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccessCards } from './AccessCards';
import { AddressCard, TaxpayerCard } from './IssuerCards';
import { OfflineBanner } from '../../../components/cards/Banner';
import { FormScreen } from '../../../components/forms/FormScreen';
import { QueryScreen } from '../../../components/layout/QueryView';
import { useFeedback } from '../../../context/FeedbackContext';
import { useProfile } from '../../../context/SessionContext';
import { useAppNavigation } from '../../../hooks/core/useAppNavigation';
import { useZodForm } from '../../../hooks/core/useZodForm';
import {
  buildSetupFormValues,
  createSetupFormSchema,
  type SetupFormValues,
} from '../../../hooks/eBilling/setupFormSchema';
import { useEBillingSettings, useSaveEBillingSetup } from '../../../hooks/eBilling/useEBillingSetup';

const ERROR_FIELDS: Record<SetupErrorCode, FieldPath<SetupFormValues> | null> = {
  credentials_required: 'credentials.username',
  invalid_certificate: 'credentials.certificateBase64',
  wrong_certificate_owner: 'credentials.certificateBase64',
  certificate_expired: 'credentials.certificateBase64',
  wrong_pin: 'credentials.pin',
  sign_in_failed: 'credentials.password',
  terminal_in_use: 'settings.firstTerminalNumber',
  hacienda_unreachable: null,
};

function EBillingSetupForm({ settings }: { settings: EBillingSettings | null }): ReactElement {
  const { t } = useTranslation();
  const { company } = useProfile();
  const { showSuccess, showError } = useFeedback();
  const navigation = useAppNavigation();
  const saveEBillingSetup = useSaveEBillingSetup();
  const form = useZodForm(
    createSetupFormSchema(settings?.environment),
    buildSetupFormValues(company, settings),
  );

  function reportError(code: SetupErrorCode): void {
    const message = t(`eBilling.setup.errors.${code}`);
    const fieldName = ERROR_FIELDS[code];
    if (fieldName !== null) {
      form.setError(fieldName, { message }, { shouldFocus: true });
    }
    // The file button cannot take the focus, so its error may be scrolled out of view.
    if (fieldName === null || fieldName === 'credentials.certificateBase64') {
      showError(message);
    }
  }

  async function saveSetup(setup: EBillingSetup): Promise<void> {
    const result = await saveEBillingSetup(setup);
    if (!result.ok) {
      reportError(result.error);
      return;
    }
    navigation.goBack();
    showSuccess(t('eBilling.setup.saved'));
  }

  return (
    <FormScreen
      title={t('eBilling.setup.title')}
      subtitle={t('eBilling.title')}
      form={form}
      submitLabel={t('eBilling.setup.submit')}
      onSubmit={saveSetup}
    >
      <OfflineBanner />
      <TaxpayerCard form={form} />
      <AddressCard form={form} />
      <AccessCards form={form} storedEnvironment={settings?.environment} />
    </FormScreen>
  );
}

export function EBillingSetupScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('eBilling.setup.title')} query={useEBillingSettings()} skeleton="longForm">
      {(settings) => <EBillingSetupForm settings={settings} />}
    </QueryScreen>
  );
}
