import { changePasswordEndpoint, type PasswordChange } from '@carreta/domain/api/passwords';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '../../components/cards/Banner';
import { FormScreen } from '../../components/forms/FormScreen';
import { PasswordField } from '../../components/forms/TextField';
import { AppText } from '../../components/text/AppText';
import { useFeedback } from '../../context/FeedbackContext';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useZodForm } from '../../hooks/core/useZodForm';
import { useChangePassword } from '../../hooks/settings/useSettings';

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const navigation = useAppNavigation();
  const changePassword = useChangePassword();
  const form = useZodForm(changePasswordEndpoint.input, { currentPassword: '', newPassword: '' });

  async function submitChange(change: PasswordChange): Promise<void> {
    const result = await changePassword(change);
    if (!result.ok) {
      const field = result.error === 'wrong_password' ? 'currentPassword' : 'newPassword';
      form.setError(field, { message: t(`auth.refusals.${result.error}`) }, { shouldFocus: true });
      return;
    }
    navigation.goBack();
    showSuccess(t('settings.password.changed'));
  }

  return (
    <FormScreen
      title={t('settings.password.title')}
      form={form}
      submitLabel={t('settings.password.title')}
      onSubmit={submitChange}
    >
      <OfflineBanner />
      <AppText color="onSurfaceVariant">{t('settings.password.explanation')}</AppText>
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('settings.password.current')}
        autoComplete="current-password"
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        label={t('auth.newPassword')}
        hint={t('auth.passwordHint')}
        autoComplete="new-password"
      />
    </FormScreen>
  );
}
