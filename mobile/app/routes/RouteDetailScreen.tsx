import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WeekdayStrip } from './WeekdayStrip';
import { Button } from '../../components/buttons/Button';
import { Chip, ChipGroup } from '../../components/buttons/Chip';
import { IconButton } from '../../components/buttons/IconButton';
import { Avatar } from '../../components/cards/Avatar';
import { Banner } from '../../components/cards/Banner';
import { Card } from '../../components/cards/Card';
import { ArchiveButton } from '../../components/dialogs/ArchiveButton';
import { QueryScreen } from '../../components/layout/QueryView';
import { Screen } from '../../components/layout/Screen';
import { SectionHeader } from '../../components/layout/Section';
import { EmptyState } from '../../components/lists/EmptyState';
import { ListRow } from '../../components/lists/ListRow';
import { VirtualList } from '../../components/lists/VirtualList';
import { AppText } from '../../components/text/AppText';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useRouteWithStops, useUpdateRoute } from '../../hooks/routes/useRoutes';
import type { RouteWithStops } from '../../services/queries/routeQueries';
import type { ScreenProps } from '../navigation/types';
import { RecentSalesCard } from '../reports/RecentSalesCard';

/** A chip opens its seller or truck, or the form that assigns a missing one. */
function AssignmentCard({ route }: { route: RouteWithStops }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id: routeId, sellerId, truckId } = route;
  const openForm = (): void => navigation.navigate('RouteForm', { routeId });
  return (
    <Card>
      <AppText variant="caption" color="onSurfaceVariant">
        {route.weekdays === '' ? t('routes.noWeekdays') : t('routes.form.weekdays')}
      </AppText>
      <WeekdayStrip weekdays={route.weekdays} />
      <ChipGroup>
        <Chip
          icon="account-outline"
          label={route.sellerName ?? t('routes.noSeller')}
          onPress={
            sellerId === null ? openForm : () => navigation.navigate('TeamMember', { userId: sellerId })
          }
        />
        <Chip
          icon="truck-outline"
          label={route.truckName ?? t('routes.noTruck')}
          onPress={truckId === null ? openForm : () => navigation.navigate('TruckDetail', { truckId })}
        />
      </ChipGroup>
    </Card>
  );
}

function RouteDetail({ route }: { route: RouteWithStops }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const updateRoute = useUpdateRoute();
  const { id: routeId, customers } = route;
  const hasStops = customers.length > 0;
  const openForm = (): void => navigation.navigate('RouteForm', { routeId });

  const actions = (
    <>
      <ArchiveButton
        item={route}
        consequence={t('routes.archiveConsequence')}
        onChange={(changes) => updateRoute(routeId, changes)}
      />
      <IconButton icon="pencil-outline" label={t('common.edit')} onPress={openForm} />
    </>
  );
  const header = (
    <>
      {!route.hasActiveSeller && route.archivedAt === null && (
        <Banner
          tone="warning"
          icon="account-alert-outline"
          title={t('routes.assignSeller')}
          message={t('routes.assignSellerMessage')}
          onPress={openForm}
        />
      )}
      {route.hasActiveSeller && route.truckId === null && route.archivedAt === null && (
        <Banner
          tone="warning"
          icon="truck-alert-outline"
          title={t('routes.assignTruck')}
          message={t('routes.assignTruckMessage')}
          onPress={openForm}
        />
      )}
      {hasStops && <RecentSalesCard dimension="route" id={routeId} />}
      <AssignmentCard route={route} />
      {hasStops && <SectionHeader title={t('routes.stopCount', { count: customers.length })} />}
    </>
  );
  const footer = hasStops && <Button icon="playlist-edit" label={t('routes.editStops')} onPress={openForm} />;
  return (
    <Screen
      title={route.name}
      subtitle={route.archivedAt && t('common.archive.badge')}
      actions={actions}
      footer={footer}
    >
      <VirtualList
        items={customers}
        header={header}
        renderItem={(customer, index) => (
          <ListRow
            leading={<Avatar text={String(index + 1)} />}
            title={customer.name}
            subtitle={customer.address}
            onPress={() => navigation.navigate('CustomerDetail', { customerId: customer.id })}
          />
        )}
        emptyState={
          <EmptyState
            icon="map-marker-plus-outline"
            title={t('routes.noStopsTitle')}
            message={t('routes.noStopsMessage')}
            action={{ label: t('routes.form.addCustomers'), icon: 'plus', onPress: openForm }}
          />
        }
      />
    </Screen>
  );
}

export function RouteDetailScreen({ route: { params } }: ScreenProps<'RouteDetail'>): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('common.fields.route')} query={useRouteWithStops(params.routeId)}>
      {(route) => <RouteDetail route={route} />}
    </QueryScreen>
  );
}
