import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WeekdayStrip } from './WeekdayStrip';
import { Badge } from '../../components/cards/Badge';
import { Card } from '../../components/cards/Card';
import { QueryView } from '../../components/layout/QueryView';
import { Column, Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { ArchivableList } from '../../components/lists/ArchivableList';
import { EmptyState } from '../../components/lists/EmptyState';
import { AppText } from '../../components/text/AppText';
import { IconText } from '../../components/text/IconText';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useRouteList } from '../../hooks/routes/useRoutes';
import type { RouteListItem } from '../../services/queries/routeQueries';

function RouteCard({ route }: { route: RouteListItem }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Card onPress={() => navigation.navigate('RouteDetail', { routeId: route.id })}>
      <Column gap="xs">
        <Row align="flex-start">
          <AppText variant="bodyStrong" numberOfLines={2} isFlexible>
            {route.name}
          </AppText>
          <Badge
            tone={route.archivedAt === null ? 'info' : 'neutral'}
            label={t('routes.stopCount', { count: route.stopCount })}
          />
        </Row>
        <Row>
          <IconText icon="account-outline" text={route.sellerName ?? t('routes.noSeller')} isFlexible />
          <IconText icon="truck-outline" text={route.truckName ?? t('routes.noTruck')} isFlexible />
        </Row>
      </Column>
      <WeekdayStrip weekdays={route.weekdays} />
    </Card>
  );
}

export function RouteListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const addAction = { label: t('routes.add'), onPress: (): void => navigation.navigate('RouteForm', {}) };
  return (
    <Screen title={t('navigation.menu.RouteList')}>
      <QueryView query={useRouteList()} skeleton="searchCards">
        {(routes) => (
          <ArchivableList
            items={routes}
            layout="cards"
            searchPlaceholder={t('routes.searchPlaceholder')}
            getSearchValues={(route) => [route.name, route.sellerName, route.truckName]}
            renderItem={(route) => <RouteCard route={route} />}
            emptyState={
              <EmptyState
                icon="map-marker-path"
                title={t('routes.emptyTitle')}
                message={t('routes.emptyMessage')}
                action={{ ...addAction, icon: 'plus' }}
              />
            }
            addAction={addAction}
          />
        )}
      </QueryView>
    </Screen>
  );
}
