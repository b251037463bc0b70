import type { User } from '@carreta/domain/models/user';
import { buildSearchText, filterBySearch } from '@carreta/domain/utils/search';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AddButton } from '../../components/buttons/AddButton';
import { Button } from '../../components/buttons/Button';
import { Avatar, getInitials } from '../../components/cards/Avatar';
import { Badge } from '../../components/cards/Badge';
import { Banner } from '../../components/cards/Banner';
import { SearchField } from '../../components/forms/SearchField';
import { QueryView } from '../../components/layout/QueryView';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { EmptyState, NoResults } from '../../components/lists/EmptyState';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { Skeleton } from '../../components/lists/Skeleton';
import { ListControls, VirtualList } from '../../components/lists/VirtualList';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useHeldCommands, useInvites, useUsers } from '../../hooks/team/useTeam';

function InviteSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: invites = [], isError, refetch } = useInvites();
  if (isError) {
    return (
      <Banner
        tone="warning"
        icon="cloud-off-outline"
        title={t('team.invitesUnavailable')}
        message={t('common.retry')}
        onPress={() => refetch()}
      />
    );
  }
  if (invites.length === 0) {
    return null;
  }
  return (
    <Section title={t('team.openInvites')}>
      <RowGroup>
        {invites.map((invite) => (
          <ListRow
            key={invite.id}
            leading={<Avatar icon="email-outline" tone="warning" />}
            title={invite.email}
            subtitle={`${t(`auth.roles.${invite.role}`)} · ${invite.code}`}
            onPress={() => navigation.navigate('InviteDetail', { invite })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function MemberRow({ user, hasHeldCommands }: { user: User; hasHeldCommands: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isActive = user.deactivatedAt === null;
  return (
    <ListRow
      leading={<Avatar text={getInitials(user.name)} tone={isActive ? 'info' : 'neutral'} />}
      title={user.name}
      subtitle={isActive ? t(`auth.roles.${user.role}`) : t('team.deactivated')}
      trailing={hasHeldCommands && <Badge tone="warning" label={t('team.held.badge')} />}
      onPress={() => navigation.navigate('TeamMember', { userId: user.id })}
    />
  );
}

function TeamList({ users }: { users: readonly User[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const invitesQuery = useInvites();
  const heldCommands = useHeldCommands();
  const [query, setQuery] = useState('');
  const inviteAction = {
    label: t('team.invite.title'),
    onPress: (): void => navigation.navigate('InviteForm'),
  };

  if (users.length === 1 && invitesQuery.isPending) {
    return <Skeleton layout="rows" />;
  }
  if (users.length === 1 && invitesQuery.data?.length === 0) {
    return (
      <EmptyState
        icon="account-group-outline"
        title={t('team.emptyTitle')}
        message={t('team.emptyMessage')}
        action={{ ...inviteAction, icon: 'plus' }}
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
        renderItem={(user) => (
          <MemberRow user={user} hasHeldCommands={heldCommands.some(({ userId }) => userId === user.id)} />
        )}
        footer={query === '' && <InviteSection />}
        emptyState={<NoResults onClear={() => setQuery('')} />}
      />
      <AddButton {...inviteAction} />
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
  return (
    <Screen title={t('team.title')} actions={devicesButton}>
      <QueryView query={useUsers()} skeleton="rows">
        {(users) => <TeamList users={users} />}
      </QueryView>
    </Screen>
  );
}
