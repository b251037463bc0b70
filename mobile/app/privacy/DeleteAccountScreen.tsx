import { passwordSchema } from '@carreta/domain/api/auth';
import type { User } from '@carreta/domain/models/user';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { FactCard } from './FactCard';
import { Button } from '../../components/buttons/Button';
import { Banner, OfflineBanner } from '../../components/cards/Banner';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { PasswordField } from '../../components/forms/TextField';
import { QueryScreen } from '../../components/layout/QueryView';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Section } from '../../components/layout/Section';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { useFeedback } from '../../context/FeedbackContext';
import { useProfile } from '../../context/SessionContext';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useZodForm } from '../../hooks/core/useZodForm';
import { usePrivacyActions } from '../../hooks/privacy/usePrivacy';
import { useSyncStatus } from '../../hooks/sync/useSyncStatus';
import { useUsers } from '../../hooks/team/useTeam';

const formSchema = z.object({ password: passwordSchema });

function LastAdminSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { exportCompany } = usePrivacyActions();
  return (
    <Section title={t('privacy.deletion.lastAdmin')}>
      <RowGroup>
        <ListRow
          icon="account-switch-outline"
          title={t('privacy.deletion.handOver')}
          subtitle={t('privacy.deletion.handOverHint')}
          onPress={() => navigation.navigate('TeamList')}
        />
      </RowGroup>
      <Button variant="tonal" icon="download-outline" label={t('privacy.export')} onPress={exportCompany} />
    </Section>
  );
}

function Consequences({ scope }: { scope: 'account' | 'company' }): ReactElement {
  const { t } = useTranslation();
  const keepsData = useProfile().company.country === 'CR' || scope === 'account';
  return (
    <>
      <FactCard
        icon="delete-outline"
        tone="error"
        title={t('privacy.deletion.removedTitle')}
        text={t(`privacy.deletion.${scope}.removed`)}
      />
      {keepsData && (
        <FactCard
          icon="archive-outline"
          tone="neutral"
          title={t('privacy.deletion.keptTitle')}
          text={t(`privacy.deletion.${scope}.kept`)}
        />
      )}
    </>
  );
}

function DeleteAccountForm({ users }: { users: readonly User[] }): ReactElement {
  const { t } = useTranslation();
  const { company, isAdmin } = useProfile();
  const { showError } = useFeedback();
  const { deleteAccount } = usePrivacyActions();
  const navigation = useAppNavigation();
  const pendingCount = useSyncStatus().data?.pending.length;
  const { control, handleSubmit, getValues, setError } = useZodForm(formSchema, { password: '' });
  const [isConfirming, setIsConfirming] = useState(false);
  const adminCount = users.filter((user) => user.role === 'admin' && user.deactivatedAt === null).length;
  const scope = isAdmin && adminCount === 1 ? 'company' : 'account';
  const actionLabel = t(`privacy.deletion.${scope}.action`);

  const openDialog = handleSubmit(() => {
    Keyboard.dismiss();
    setIsConfirming(true);
  });

  async function confirmDeletion(): Promise<void> {
    const result = await deleteAccount(getValues('password'), scope === 'company');
    if (result.ok) {
      return;
    }
    setIsConfirming(false);
    if (result.error === 'wrong_password') {
      setError('password', { message: t('auth.refusals.wrong_password') }, { shouldFocus: true });
    } else {
      showError(t(`privacy.refusals.${result.error}`));
    }
  }

  return (
    <Screen
      title={t('privacy.deletion.title')}
      footer={
        <Button variant="danger" label={actionLabel} isDisabled={pendingCount !== 0} onPress={openDialog} />
      }
    >
      <ScrollContent>
        <OfflineBanner />
        {pendingCount ? (
          <Banner
            tone="warning"
            icon="cloud-upload-outline"
            title={t('auth.signOut.pendingTitle', { count: pendingCount })}
            message={t('privacy.deletion.pendingMessage')}
            onPress={() => navigation.navigate('SyncStatus')}
          />
        ) : null}
        <Consequences scope={scope} />
        {scope === 'company' && <LastAdminSection />}
        <PasswordField
          control={control}
          name="password"
          label={t('auth.password')}
          icon="lock-outline"
          hint={t('privacy.deletion.passwordHint')}
          autoComplete="current-password"
        />
      </ScrollContent>
      {isConfirming && (
        <ConfirmDialog
          title={t(`privacy.deletion.${scope}.question`, { name: company.name })}
          message={`${t(`privacy.deletion.${scope}.removed`)} ${t('privacy.irreversible')}`}
          confirmLabel={actionLabel}
          isDestructive
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('privacy.deletion.title')} query={useUsers()} skeleton="cards">
      {(users) => <DeleteAccountForm users={users} />}
    </QueryScreen>
  );
}
