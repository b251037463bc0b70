import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AttentionSection } from './AttentionSection';
import { DashboardHeader } from './DashboardHeader';
import { DashboardTiles } from './DashboardTiles';
import { OwnRouteCard } from './OwnRouteCard';
import { SalesChartCard } from './SalesChartCard';
import { SetupChecklist } from './SetupChecklist';
import { Button } from '../../components/buttons/Button';
import { QueryView } from '../../components/layout/QueryView';
import { ScreenFrame } from '../../components/layout/Screen';
import { RefreshableContent } from '../../components/layout/ScrollContent';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useDashboard } from '../../hooks/dashboard/useDashboard';
import { useRouteDay } from '../../hooks/routeRuns/useRouteRuns';
import { Banner } from '../../components/cards/Banner';

export function DashboardScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: routeDay } = useRouteDay();
  const query = useDashboard();
  return (
    <ScreenFrame>
      <DashboardHeader dashboard={query.data} />
      <QueryView query={query} skeleton="dashboard">
        {(dashboard) => (
          <RefreshableContent isBelowHero>
            {routeDay && <OwnRouteCard day={routeDay} />}
            {!dashboard.setup.invoice && <SetupChecklist progress={dashboard.setup} />}
            {dashboard.setup.invoice && !dashboard.setup.route && !routeDay?.run && (
              <Banner
                icon="map-marker-path"
                title={t('dashboard.setup.route.title')}
                message={t('dashboard.setup.route.hint')}
                onPress={() => navigation.navigate('RouteForm', {})}
              />
            )}
            <DashboardTiles dashboard={dashboard} />
            <SalesChartCard />
            <AttentionSection receivables={dashboard.receivables} />
            <Button
              variant="tonal"
              icon="chart-box-outline"
              label={t('dashboard.allReports')}
              onPress={() => navigation.navigate('ReportList')}
            />
          </RefreshableContent>
        )}
      </QueryView>
    </ScreenFrame>
  );
}
