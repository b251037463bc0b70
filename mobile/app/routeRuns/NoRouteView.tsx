import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RouteHeader } from './RouteHeader';
import { QueryView } from '../../components/layout/QueryView';
import { ScreenFrame } from '../../components/layout/Screen';
import { EmptyState } from '../../components/lists/EmptyState';
import { useProfile } from '../../context/SessionContext';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useRouteStartOptions } from '../../hooks/routeRuns/useRouteRuns';
import { useRequestSync } from '../../hooks/sync/useSyncStatus';
import type { RouteDay } from '../../services/queries/routeDayQueries';

interface NoRouteViewProps {
  day: RouteDay;
  onChooseRoute(): void;
}

/** A seller can neither add a truck nor start a day without one. */
function UnassignedSellerState(): ReactElement {
  const { t } = useTranslation();
  const requestSync = useRequestSync();
  return (
    <EmptyState
      icon="account-clock-outline"
      title={t('routeRuns.unassignedTitle')}
      message={t('routeRuns.unassignedMessage')}
      secondaryAction={{ label: t('sync.syncNow'), icon: 'sync', onPress: requestSync }}
    />
  );
}

function NoRouteState({ day, onChooseRoute }: NoRouteViewProps): ReactElement {
  const { t } = useTranslation();
  const { isAdmin } = useProfile();
  const navigation = useAppNavigation();
  const hasRoutes = day.availableRoutes.length > 0;
  const addRouteAction = isAdmin
    ? { label: t('routes.add'), onPress: (): void => navigation.navigate('RouteForm', {}) }
    : undefined;
  return (
    <EmptyState
      icon="calendar-blank-outline"
      title={t('routeRuns.noRouteTitle')}
      message={hasRoutes ? t('routeRuns.noRouteTodayMessage') : t('routeRuns.noRoutesMessage')}
      action={hasRoutes ? { label: t('routeRuns.chooseRoute'), onPress: onChooseRoute } : addRouteAction}
      secondaryAction={{
        label: t('routeRuns.workWithoutRoute'),
        onPress: () => navigation.navigate('RouteStart', { routeId: null }),
      }}
    />
  );
}

export function NoRouteView(props: NoRouteViewProps): ReactElement {
  const { isAdmin } = useProfile();
  return (
    <ScreenFrame>
      <RouteHeader day={props.day} />
      <QueryView query={useRouteStartOptions(null)}>
        {({ trucks }) =>
          isAdmin || trucks.length > 0 ? <NoRouteState {...props} /> : <UnassignedSellerState />
        }
      </QueryView>
    </ScreenFrame>
  );
}
