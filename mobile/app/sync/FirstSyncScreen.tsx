import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ProgressBar } from '../../components/charts/ProgressBar';
import { Column } from '../../components/layout/Row';
import { ScreenFrame } from '../../components/layout/Screen';
import { EmptyState } from '../../components/lists/EmptyState';
import { AppText } from '../../components/text/AppText';
import { Logo } from '../../components/text/Logo';
import { useServices } from '../../context/ServicesContext';
import { useRequestSync, useSyncActivity } from '../../hooks/sync/useSyncStatus';
import { spacing } from '../../styles/tokens';

export function FirstSyncScreen(): ReactElement {
  const { t } = useTranslation();
  const { sessionManager } = useServices();
  const { progress, failure } = useSyncActivity();
  const requestSync = useRequestSync();

  if (failure !== null && progress === 0) {
    return (
      <ScreenFrame>
        <EmptyState
          icon="cloud-off-outline"
          tone="warning"
          title={t('sync.firstSync.failedTitle')}
          message={failure === 'offline' ? t('sync.firstSync.offline') : t('sync.firstSync.failed')}
          action={{ label: t('common.retry'), icon: 'refresh', onPress: requestSync }}
          secondaryAction={{ label: t('auth.signOut.action'), onPress: sessionManager.signOut }}
        />
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame>
      <Column gap="lg" align="center" justify="center" isFlexible style={styles.content}>
        <Logo size={96} />
        <AppText variant="figure" align="center" role="heading">
          {t('sync.firstSync.title')}
        </AppText>
        <ProgressBar label={t('sync.firstSync.title')} progress={progress} />
        <AppText color="onSurfaceVariant" align="center">
          {t('sync.firstSync.message')}
        </AppText>
      </Column>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.xxxl },
});
