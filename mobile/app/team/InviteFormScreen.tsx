import { createInviteEndpoint, type NewInvite } from '@carreta/domain/api/team';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RoleOptions } from './RoleOptions';
import { OfflineBanner } from '../../components/cards/Banner';
import { FormScreen } from '../../components/forms/FormScreen';
import { EmailField } from '../../components/forms/TextField';
import { usePreferences } from '../../context/PreferencesContext';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useZodForm } from '../../hooks/core/useZodForm';
import { useTeamActions } from '../../hooks/team/useTeam';

export function InviteFormScreen(): ReactElement {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const navigation = useAppNavigation();
  const { createInvite } = useTeamActions();
  const form = useZodForm(createInviteEndpoint.input, { email: '', role: 'seller', language });
  const { field: roleField } = useController({ control: form.control, name: 'role' });

  async function sendInvite(newInvite: NewInvite): Promise<void> {
    const result = await createInvite(newInvite);
    if (result.ok) {
      navigation.replace('InviteDetail', { invite: result.value });
    } else {
      form.setError('email', { message: t('team.invite.alreadyMember') }, { shouldFocus: true });
    }
  }

  return (
    <FormScreen
      title={t('team.invite.title')}
      form={form}
      submitLabel={t('team.invite.submit')}
      onSubmit={sendInvite}
    >
      <OfflineBanner />
      <EmailField
        control={form.control}
        name="email"
        label={t('common.fields.email')}
        icon="email-outline"
        hint={t('team.invite.emailHint')}
      />
      <RoleOptions value={roleField.value} onSelect={roleField.onChange} />
    </FormScreen>
  );
}
