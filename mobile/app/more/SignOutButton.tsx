import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { useServices } from '../../context/ServicesContext';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useSyncStatus } from '../../hooks/sync/useSyncStatus';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const { sessionManager } = useServices();
  const navigation = useAppNavigation();
  const pendingCount = useSyncStatus().data?.pending.length ?? 0;
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function openSyncStatus(): void {
    setIsDialogOpen(false);
    navigation.navigate('SyncStatus');
  }

  return (
    <>
      <Button
        variant="text"
        icon="logout"
        label={t('auth.signOut.action')}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && pendingCount > 0 && (
        <ConfirmDialog
          title={t('auth.signOut.pendingTitle', { count: pendingCount })}
          message={t('auth.signOut.pendingMessage')}
          confirmLabel={t('auth.signOut.viewPending')}
          onConfirm={openSyncStatus}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
      {isDialogOpen && pendingCount === 0 && (
        <ConfirmDialog
          title={t('auth.signOut.title')}
          message={t('auth.signOut.message')}
          confirmLabel={t('auth.signOut.action')}
          onConfirm={sessionManager.signOut}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
