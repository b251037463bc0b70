import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from './Badge';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useSyncSummary } from '../../hooks/sync/useSyncSummary';
import { TOUCH_TARGET_SIZE } from '../../styles/tokens';
import { Touchable } from '../buttons/Touchable';

export function SyncBadge({ isOnHero }: { isOnHero?: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const summary = useSyncSummary();
  if (!summary) {
    // Keeps the header at its final height.
    return <View style={styles.target} />;
  }
  return (
    <Touchable
      aria-label={t('sync.badgeLabel', { status: summary.label })}
      onPress={() => navigation.navigate('SyncStatus')}
      style={styles.target}
    >
      <Badge {...summary} tone={isOnHero ? 'hero' : summary.tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
});
