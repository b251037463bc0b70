import type { RouteSettlement } from '@carreta/domain/models/routeSettlement';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ClosedDayCard } from './ClosedDayCard';
import { OpenRunView } from './OpenRunView';
import { RouteChoiceSheet } from './RouteChoiceSheet';
import { RouteHeader } from './RouteHeader';
import { StopListHeader } from './StopListHeader';
import { StopRow } from './StopRow';
import { Button } from '../../components/buttons/Button';
import { QueryView } from '../../components/layout/QueryView';
import { ScreenFrame } from '../../components/layout/Screen';
import { EmptyState } from '../../components/lists/EmptyState';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { VirtualList } from '../../components/lists/VirtualList';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useRouteDay } from '../../hooks/routeRuns/useRouteRuns';
import type { RouteDay } from '../../services/queries/routeDayQueries';
import { NoRouteView } from './NoRouteView';

interface DayViewProps {
  day: RouteDay;
  onChooseRoute(): void;
}

function PlannedDayView({ day, routeId, onChooseRoute }: DayViewProps & { routeId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ScreenFrame
      footer={
        <Button
          icon="play"
          label={t('routeRuns.start.title')}
          onPress={() => navigation.navigate('RouteStart', { routeId })}
        />
      }
    >
      <RouteHeader day={day} />
      <VirtualList
        isBelowHero
        items={day.stops}
        header={
          <>
            <RowGroup>
              <ListRow icon="map-marker-path" title={t('routeRuns.changeRoute')} onPress={onChooseRoute} />
            </RowGroup>
            {day.stops.length > 0 && <StopListHeader title={t('routeRuns.plannedStops')} />}
          </>
        }
        renderItem={(stop) => <StopRow stop={stop} />}
        emptyState={
          <EmptyState
            icon="map-marker-plus-outline"
            title={t('routeRuns.noStopsTitle')}
            message={t('routeRuns.noPlannedStopsMessage')}
          />
        }
      />
    </ScreenFrame>
  );
}

function ClosedDayView({
  day,
  settlement,
  onChooseRoute,
}: DayViewProps & { settlement: RouteSettlement }): ReactElement {
  const { t } = useTranslation();
  const header = (
    <>
      <ClosedDayCard settlement={settlement} />
      <RowGroup>
        <ListRow icon="map-marker-path" title={t('routeRuns.startAnotherRoute')} onPress={onChooseRoute} />
      </RowGroup>
      {day.stops.length > 0 && <StopListHeader title={t('routeRuns.allStops')} />}
    </>
  );
  return (
    <ScreenFrame>
      <RouteHeader day={day} />
      <VirtualList
        isBelowHero
        items={day.stops}
        header={header}
        renderItem={(stop) => <StopRow stop={stop} />}
        emptyState={null}
      />
    </ScreenFrame>
  );
}

function DayView(props: DayViewProps): ReactElement {
  const { run, settlement, route } = props.day;
  if (settlement) {
    return <ClosedDayView {...props} settlement={settlement} />;
  }
  if (run) {
    return <OpenRunView day={props.day} run={run} />;
  }
  return route ? <PlannedDayView {...props} routeId={route.id} /> : <NoRouteView {...props} />;
}

/** The seller's Route tab. Administrators open it from the stack as TodayRoute. */
export function TodayRouteScreen(): ReactElement {
  const query = useRouteDay();
  const [isChoosingRoute, setIsChoosingRoute] = useState(false);
  if (!query.isSuccess) {
    return (
      <ScreenFrame>
        <RouteHeader />
        <QueryView query={query} skeleton="route">
          {() => null}
        </QueryView>
      </ScreenFrame>
    );
  }
  return (
    <>
      <DayView day={query.data} onChooseRoute={() => setIsChoosingRoute(true)} />
      {isChoosingRoute && (
        <RouteChoiceSheet routes={query.data.availableRoutes} onClose={() => setIsChoosingRoute(false)} />
      )}
    </>
  );
}
