import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../components/buttons/Touchable';
import { Badge } from '../../components/cards/Badge';
import { Banner } from '../../components/cards/Banner';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useTrackingStatus } from '../../hooks/tracking/useTracking';
import type { TrackingStatus } from '../../services/tracking/routeTracker';
import { spacing, TOUCH_TARGET_SIZE } from '../../styles/tokens';

const STATE_STYLES = {
  background: { tone: 'success', icon: 'map-marker-radius-outline' },
  foreground: { tone: 'info', icon: 'cellphone-marker' },
  off: { tone: 'warning', icon: 'map-marker-off-outline' },
} as const;

export function TrackingBadge({ isOnHero }: { isOnHero?: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { status, state } = useTrackingStatus();
  // Below the hero, TrackingBanner explains every other state.
  if (status === 'idle' || (isOnHero && state !== 'background')) {
    return null;
  }
  const { tone, icon } = STATE_STYLES[state];
  return (
    <Touchable
      onPress={() => navigation.navigate('TrackingDisclosure')}
      style={[styles.target, isOnHero && styles.onHero]}
    >
      <Badge tone={isOnHero ? 'hero' : tone} icon={icon} label={t(`tracking.states.${state}`)} />
    </Touchable>
  );
}

export function TrackingBanner({
  hiddenStatus,
  onPress,
}: {
  hiddenStatus: TrackingStatus;
  onPress?(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { status, state } = useTrackingStatus();
  if (status === 'idle' || status === hiddenStatus) {
    return null;
  }
  return (
    <Banner
      {...STATE_STYLES[state]}
      title={t(`tracking.stateTitles.${state}`)}
      message={t(`tracking.statusMessages.${status}`)}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  onHero: { alignSelf: 'flex-start', marginVertical: -spacing.md },
});
