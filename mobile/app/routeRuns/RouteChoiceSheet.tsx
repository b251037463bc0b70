import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/dialogs/Sheet';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import type { RouteListItem } from '../../services/queries/routeQueries';
import { formatWeekdays } from '../routes/weekdays';

/** Chooses the route to start: one of any weekday, or none. */
export function RouteChoiceSheet({
  routes,
  onClose,
}: {
  routes: readonly RouteListItem[];
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  function selectRoute(routeId: string | null): void {
    onClose();
    navigation.navigate('RouteStart', { routeId });
  }

  return (
    <Sheet title={t('routeRuns.chooseRoute')} onClose={onClose}>
      <RowGroup>
        {routes.map((route) => (
          <ListRow
            key={route.id}
            icon="map-marker-path"
            title={route.name}
            subtitle={`${formatWeekdays(t, route.weekdays)} · ${t('routes.stopCount', { count: route.stopCount })}`}
            onPress={() => selectRoute(route.id)}
          />
        ))}
        <ListRow
          icon="truck-outline"
          title={t('routeRuns.workWithoutRoute')}
          subtitle={t('routeRuns.workWithoutRouteHint')}
          onPress={() => selectRoute(null)}
        />
      </RowGroup>
    </Sheet>
  );
}
