import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, getInitials } from '../../components/cards/Avatar';
import { Badge } from '../../components/cards/Badge';
import { ListRow } from '../../components/lists/ListRow';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useFormatters } from '../../hooks/core/useFormatters';
import type { TeamListItem } from '../../services/queries/teamQueries';

export function MemberRow({
  user,
  hasHeldCommands,
}: {
  user: TeamListItem;
  hasHeldCommands: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { formatShortMoney } = useFormatters();
  const navigation = useAppNavigation();
  const isActive = user.deactivatedAt === null;

  function formatSubtitle(): string | null {
    if (user.todaySalesCents !== null) {
      return t('team.soldToday', { amount: formatShortMoney(user.todaySalesCents) });
    }
    return isActive && user.role === 'seller' ? t('team.routeCount', { count: user.routeCount }) : user.email;
  }

  const badge = hasHeldCommands ? (
    <Badge tone="warning" label={t('team.held.badge')} />
  ) : (
    isActive && user.isOnRoute && <Badge tone="success" label={t('tracking.trucks.onRoute')} />
  );
  return (
    <ListRow
      leading={<Avatar text={getInitials(user.name)} tone={isActive ? 'info' : 'neutral'} />}
      title={user.name}
      subtitle={formatSubtitle()}
      trailing={badge}
      hasChevron={!badge}
      onPress={() => navigation.navigate('TeamMember', { userId: user.id })}
    />
  );
}
