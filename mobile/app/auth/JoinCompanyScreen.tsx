import { redeemInviteEndpoint, type InviteRedemption } from '@carreta/domain/api/team';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '../../components/cards/Banner';
import { FormScreen } from '../../components/forms/FormScreen';
import { CodeField, EmailField, PasswordField, TextField } from '../../components/forms/TextField';
import { SectionHeader } from '../../components/layout/Section';
import { AppText } from '../../components/text/AppText';
import { useAuthActions } from '../../hooks/auth/useAuthActions';
import { useZodForm } from '../../hooks/core/useZodForm';

export function JoinCompanyScreen(): ReactElement {
  const { t } = useTranslation();
  const { redeemInvite } = useAuthActions();
  const form = useZodForm(redeemInviteEndpoint.input, { code: '', email: '', name: '', password: '' });
  const { control } = form;

  async function submitInvite(redemption: InviteRedemption): Promise<void> {
    const result = await redeemInvite(redemption);
    if (!result.ok) {
      const field = result.error === 'invalid_code' ? 'code' : 'password';
      form.setError(field, { message: t(`auth.refusals.${result.error}`) }, { shouldFocus: true });
    }
  }

  return (
    <FormScreen
      title={t('auth.join.title')}
      form={form}
      submitLabel={t('auth.join.submit')}
      onSubmit={submitInvite}
    >
      <OfflineBanner />
      <AppText color="onSurfaceVariant">{t('auth.join.explanation')}</AppText>
      <CodeField control={control} name="code" label={t('auth.join.code')} />
      <EmailField
        control={control}
        name="email"
        label={t('common.fields.email')}
        hint={t('auth.join.emailHint')}
        autoComplete="email"
      />
      <SectionHeader title={t('settings.account')} />
      <TextField
        control={control}
        name="name"
        label={t('auth.company.userName')}
        autoCapitalize="words"
        autoComplete="name"
      />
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
