import type { RouteRun } from '@carreta/domain/models/routeRun';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findNextStop, NextStopCard } from './NextStopCard';
import { RouteHeader } from './RouteHeader';
import { StopListHeader } from './StopListHeader';
import { StopRow } from './StopRow';
import { ActionTile } from '../../components/buttons/ActionTile';
import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/cards/Banner';
import { Row } from '../../components/layout/Row';
import { ScreenFrame } from '../../components/layout/Screen';
import { EmptyState } from '../../components/lists/EmptyState';
import { VirtualList } from '../../components/lists/VirtualList';
import { useProfile } from '../../context/SessionContext';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useFormatters } from '../../hooks/core/useFormatters';
import type { RouteDay } from '../../services/queries/routeDayQueries';
import type { Stop } from '../../services/queries/stopQueries';
import { TrackingBanner } from '../tracking/TrackingNotices';
import { VisitReasonSheet } from '../visits/VisitReasonSheet';

function RunActions({ run, onCloseDay }: { run: RouteRun; onCloseDay?(): void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Row>
      <ActionTile
        icon="map-marker-plus-outline"
        label={t('routeRuns.actions.addStop')}
        onPress={() => navigation.navigate('UnplannedStop', { routeId: run.routeId })}
      />
      <ActionTile
        icon="walk"
        label={t('routeRuns.actions.walkInSale')}
        onPress={() => navigation.navigate('OrderEditor', { kind: 'invoice', customerId: null })}
      />
      <ActionTile
        icon="gas-station-outline"
        label={t('routeRuns.actions.expense')}
        onPress={() => navigation.navigate('ExpenseForm')}
      />
      {onCloseDay && (
        <ActionTile icon="scale-balance" label={t('routeRuns.actions.closeDay')} onPress={onCloseDay} />
      )}
    </Row>
  );
}

export function OpenRunView({ day, run }: { day: RouteDay; run: RouteRun }): ReactElement {
  const { t } = useTranslation();
  const { today } = useProfile();
  const { formatDate } = useFormatters();
  const navigation = useAppNavigation();
  const [stopToSkip, setStopToSkip] = useState<Stop | null>(null);
  const { stops } = day;
  const isFromEarlierDay = run.businessDate < today;
  const nextStop = findNextStop(day, today);
  const isComplete = !isFromEarlierDay && !nextStop && stops.some((stop) => !stop.isUnplanned);
  const openClosing = (): void => navigation.navigate('SettlementForm', { routeRunId: run.id });

  const header = (
    <>
      {isFromEarlierDay && (
        <Banner
          tone="warning"
          icon="calendar-alert"
          title={t('routeRuns.leftOpenTitle', { date: formatDate(run.businessDate) })}
          message={t('routeRuns.leftOpenMessage')}
        />
      )}
      {isComplete && (
        <Banner
          tone="success"
          icon="flag-checkered"
          title={t('routeRuns.completeTitle')}
          message={t('routeRuns.completeMessage')}
        />
      )}
      {nextStop && <NextStopCard stop={nextStop} onSkip={() => setStopToSkip(nextStop)} />}
      {!isFromEarlierDay && <RunActions run={run} onCloseDay={isComplete ? undefined : openClosing} />}
      <TrackingBanner hiddenStatus="background" onPress={() => navigation.navigate('TrackingDisclosure')} />
      {stops.length > 0 && <StopListHeader title={t('routeRuns.allStops')} />}
    </>
  );
  return (
    <ScreenFrame
      footer={
        (isFromEarlierDay || isComplete) && (
          <Button label={t('settlements.form.title')} onPress={openClosing} />
        )
      }
    >
      <RouteHeader day={day} />
      <VirtualList
        isBelowHero
        items={stops}
        header={header}
        renderItem={(stop) => <StopRow stop={stop} isNext={stop.id === nextStop?.id} />}
        emptyState={
          isFromEarlierDay ? null : (
            <EmptyState
              icon="map-marker-plus-outline"
              title={t('routeRuns.noStopsTitle')}
              message={t('routeRuns.noStopsMessage')}
            />
          )
        }
      />
      {stopToSkip && (
        <VisitReasonSheet
          routeRunId={run.id}
          customer={stopToSkip}
          status="skipped"
          onClose={() => setStopToSkip(null)}
        />
      )}
    </ScreenFrame>
  );
}
