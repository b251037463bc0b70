import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/cards/Avatar';
import { Banner } from '../../components/cards/Banner';
import { Section } from '../../components/layout/Section';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useInvites } from '../../hooks/team/useTeam';

export function InviteSection(): ReactNode {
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
