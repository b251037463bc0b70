import { buildSearchText, filterBySearch } from '@carreta/domain/utils/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InviteSection } from './InviteSection';
import { MemberRow } from './MemberRow';
import { Button } from '../../components/buttons/Button';
import { SummaryCard } from '../../components/cards/SummaryCard';
import { SegmentBar } from '../../components/charts/SegmentBar';
import { SearchField } from '../../components/forms/SearchField';
import { QueryView } from '../../components/layout/QueryView';
import { Screen } from '../../components/layout/Screen';
import { EmptyState, NoResults } from '../../components/lists/EmptyState';
import { Skeleton } from '../../components/lists/Skeleton';
import { ListControls, VirtualList } from '../../components/lists/VirtualList';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useHeldCommands, useInvites, useTeamList } from '../../hooks/team/useTeam';
import type { TeamListItem } from '../../services/queries/teamQueries';

function SellersOnRouteCard({ sellers }: { sellers: readonly TeamListItem[] }): ReactElement {
  const { t } = useTranslation();
  const onRouteCount = sellers.filter((seller) => seller.isOnRoute).length;
  return (
    <SummaryCard
      label={t('team.sellersOnRoute')}
      value={t('team.onRouteCount', { onRouteCount, total: sellers.length })}
    >
      <SegmentBar
        segments={[
          { value: onRouteCount, color: 'success' },
          { value: sellers.length - onRouteCount, color: 'outlineVariant' },
        ]}
      />
    </SummaryCard>
  );
}

function TeamList({ users }: { users: readonly TeamListItem[] }): ReactElement {
  const { t } = useTranslation();
  const invitesQuery = useInvites();
  const heldCommands = useHeldCommands();
  const [query, setQuery] = useState('');
  const sellers = users.filter((user) => user.role === 'seller' && user.deactivatedAt === null);

  if (users.length === 1 && invitesQuery.isPending) {
    return <Skeleton layout="searchDetail" />;
  }
  if (users.length === 1 && invitesQuery.data?.length === 0) {
    return (
      <EmptyState
        icon="account-group-outline"
        title={t('team.emptyTitle')}
        message={t('team.emptyMessage')}
      />
    );
  }
  return (
    <>
      <ListControls>
        <SearchField placeholder={t('team.searchPlaceholder')} value={query} onChange={setQuery} />
      </ListControls>
      <VirtualList
        items={filterBySearch(users, query, (user) => buildSearchText([user.name, user.email]))}
        header={query === '' && sellers.length > 0 && <SellersOnRouteCard sellers={sellers} />}
        getSectionTitle={(user) =>
          user.deactivatedAt === null ? t(`team.sections.${user.role}`) : t('team.deactivated')
        }
        renderItem={(user) => (
          <MemberRow user={user} hasHeldCommands={heldCommands.some(({ userId }) => userId === user.id)} />
        )}
        footer={query === '' && <InviteSection />}
        emptyState={<NoResults onClear={() => setQuery('')} />}
      />
    </>
  );
}

export function TeamListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const devicesButton = (
    <Button
      variant="text"
      icon="cellphone"
      label={t('team.devices.title')}
      onPress={() => navigation.navigate('DeviceList')}
    />
  );
  const inviteButton = (
    <Button
      icon="account-plus-outline"
      label={t('team.invite.title')}
      onPress={() => navigation.navigate('InviteForm')}
    />
  );
  return (
    <Screen title={t('team.title')} actions={devicesButton} footer={inviteButton}>
      <QueryView query={useTeamList()} skeleton="searchDetail">
        {(users) => <TeamList users={users} />}
      </QueryView>
    </Screen>
  );
}
