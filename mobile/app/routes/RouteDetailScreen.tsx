import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatWeekdays } from './weekdays';
import { IconButton } from '../../components/buttons/IconButton';
import { Avatar } from '../../components/cards/Avatar';
import { ArchiveButton } from '../../components/dialogs/ArchiveButton';
import { QueryScreen } from '../../components/layout/QueryView';
import { Screen } from '../../components/layout/Screen';
import { SectionHeader } from '../../components/layout/Section';
import { EmptyState } from '../../components/lists/EmptyState';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { VirtualList } from '../../components/lists/VirtualList';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useRouteWithStops, useUpdateRoute } from '../../hooks/routes/useRoutes';
import type { RouteWithStops } from '../../services/queries/routeQueries';
import type { ScreenProps } from '../navigation/types';
import { Banner } from '../../components/cards/Banner';

function RouteDetail({ route }: { route: RouteWithStops }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const updateRoute = useUpdateRoute();
  const { id: routeId, truckId, customers } = route;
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
      {route.sellerId === null && route.archivedAt === null && (
        <Banner
          tone="warning"
          icon="account-alert-outline"
          title={t('routes.assignSeller')}
          message={t('routes.assignSellerMessage')}
          onPress={openForm}
        />
      )}
      <RowGroup>
        <ListRow
          icon="calendar-outline"
          title={formatWeekdays(t, route.weekdays)}
          subtitle={t('routes.form.weekdays')}
        />
        <ListRow
          icon="account-outline"
          title={route.sellerName ?? t('common.none')}
          subtitle={t('common.fields.seller')}
        />
        <ListRow
          icon="truck-outline"
          title={route.truckName ?? t('common.none')}
          subtitle={t('common.fields.truck')}
          onPress={truckId === null ? undefined : () => navigation.navigate('TruckDetail', { truckId })}
        />
      </RowGroup>
      {customers.length > 0 && (
        <SectionHeader
          title={t('routes.stopCount', { count: customers.length })}
          action={{ label: t('routes.editStops'), onPress: openForm }}
        />
      )}
    </>
  );
  return (
    <Screen title={route.name} subtitle={route.archivedAt && t('common.archive.badge')} actions={actions}>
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
