import {
  confirmPasswordResetEndpoint,
  requestPasswordResetEndpoint,
  type PasswordReset,
  type PasswordResetRequest,
} from '@carreta/domain/api/passwords';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AuthParamList } from './authParamList';
import { Button } from '../../components/buttons/Button';
import { Banner, OfflineBanner } from '../../components/cards/Banner';
import { FormScreen } from '../../components/forms/FormScreen';
import { CodeField, EmailField, PasswordField } from '../../components/forms/TextField';
import { AppText } from '../../components/text/AppText';
import { useFeedback } from '../../context/FeedbackContext';
import { usePreferences } from '../../context/PreferencesContext';
import { useAuthActions } from '../../hooks/auth/useAuthActions';
import { useZodForm } from '../../hooks/core/useZodForm';

function RequestCodeForm({
  email,
  onSent,
}: {
  email: string;
  onSent(request: PasswordResetRequest): void;
}): ReactElement {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const { requestPasswordReset } = useAuthActions();
  const form = useZodForm(requestPasswordResetEndpoint.input, { email, language });

  async function sendCode(request: PasswordResetRequest): Promise<void> {
    await requestPasswordReset(request);
    onSent(request);
  }

  return (
    <FormScreen
      title={t('auth.reset.title')}
      form={form}
      submitLabel={t('auth.reset.sendCode')}
      onSubmit={sendCode}
    >
      <OfflineBanner />
      <AppText color="onSurfaceVariant">{t('auth.reset.explanation')}</AppText>
      <EmailField
        control={form.control}
        name="email"
        label={t('common.fields.email')}
        icon="email-outline"
        autoComplete="email"
      />
    </FormScreen>
  );
}

function NewPasswordForm({ request }: { request: PasswordResetRequest }): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const { requestPasswordReset, confirmPasswordReset } = useAuthActions();
  const { email } = request;
  const form = useZodForm(confirmPasswordResetEndpoint.input, { email, code: '', password: '' });

  async function submitPassword(reset: PasswordReset): Promise<void> {
    const result = await confirmPasswordReset(reset);
    if (!result.ok) {
      const field = result.error === 'invalid_code' ? 'code' : 'password';
      form.setError(field, { message: t(`auth.refusals.${result.error}`) }, { shouldFocus: true });
    }
  }

  async function resendCode(): Promise<void> {
    await requestPasswordReset(request);
    showSuccess(t('auth.reset.sentTitle'));
  }

  return (
    <FormScreen
      title={t('auth.reset.title')}
      form={form}
      submitLabel={t('auth.reset.submit')}
      onSubmit={submitPassword}
    >
      <OfflineBanner />
      <Banner
        icon="email-check-outline"
        title={t('auth.reset.sentTitle')}
        message={t('auth.reset.sentMessage', { email })}
      />
      <CodeField control={form.control} name="code" label={t('auth.reset.code')} />
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth.newPassword')}
        hint={t('auth.passwordHint')}
        autoComplete="new-password"
      />
      <Button variant="text" label={t('auth.reset.resend')} onPress={resendCode} />
    </FormScreen>
  );
}

export function ResetPasswordScreen({
  route,
}: NativeStackScreenProps<AuthParamList, 'ResetPassword'>): ReactElement {
  const [sentRequest, setSentRequest] = useState<PasswordResetRequest | null>(null);
  return sentRequest ? (
    <NewPasswordForm request={sentRequest} />
  ) : (
    <RequestCodeForm email={route.params.email} onSent={setSentRequest} />
  );
}
