import type { User } from '@carreta/domain/models/user';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscountLimitSheet } from './DiscountLimitSheet';
import { HeldCommandsCard } from './HeldCommandsCard';
import { RoleOptions } from './RoleOptions';
import { Button } from '../../components/buttons/Button';
import { Avatar, getInitials } from '../../components/cards/Avatar';
import { Badge } from '../../components/cards/Badge';
import { OfflineBanner } from '../../components/cards/Banner';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { QueryScreen } from '../../components/layout/QueryView';
import { Column } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { RefreshableContent } from '../../components/layout/ScrollContent';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { AppText } from '../../components/text/AppText';
import { useFeedback } from '../../context/FeedbackContext';
import { useProfile } from '../../context/SessionContext';
import { useFormatters } from '../../hooks/core/useFormatters';
import { useTeamActions, useTeamMember } from '../../hooks/team/useTeam';
import type { TeamMember } from '../../services/entities/teamService';
import type { ScreenProps } from '../navigation/types';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';

const ACCESS_CHANGES = {
  admin: { role: 'admin' },
  seller: { role: 'seller' },
  deactivate: { isActive: false },
  reactivate: { isActive: true },
} as const;

type AccessAction = keyof typeof ACCESS_CHANGES;

function AccessDialog({
  user,
  action,
  onClose,
}: {
  user: User;
  action: AccessAction;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { showSuccess, showError } = useFeedback();
  const { changeAccess } = useTeamActions();

  async function confirmChange(): Promise<void> {
    const result = await changeAccess({ userId: user.id, ...ACCESS_CHANGES[action] });
    onClose();
    if (result.ok) {
      showSuccess(t('team.access.changed'));
    } else {
      showError(t('team.access.lastAdmin'));
    }
  }

  return (
    <ConfirmDialog
      title={t(`team.access.${action}.title`, { name: user.name })}
      message={t(`team.access.${action}.message`)}
      confirmLabel={t(`team.access.${action}.confirm`)}
      isDestructive={action === 'deactivate'}
      onConfirm={confirmChange}
      onCancel={onClose}
    />
  );
}

function MemberHeading({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="xs" align="center">
      <Avatar
        text={getInitials(user.name)}
        tone={user.deactivatedAt === null ? 'info' : 'neutral'}
        size={72}
      />
      <AppText variant="figure" align="center">
        {user.name}
      </AppText>
      <AppText variant="caption" color="onSurfaceVariant" align="center">
        {user.email}
      </AppText>
      {user.deactivatedAt !== null && <Badge tone="neutral" label={t('team.deactivated')} />}
    </Column>
  );
}

function MemberDetail({ member: { user, routeNames, truckNames } }: { member: TeamMember }): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const navigation = useAppNavigation();
  const isSelf = useProfile().user.id === user.id;
  const [action, setAction] = useState<AccessAction | null>(null);
  const [isEditingDiscount, setIsEditingDiscount] = useState(false);
  const isActive = user.deactivatedAt === null;
  const statusAction = isActive ? 'deactivate' : 'reactivate';

  return (
    <Screen title={t('team.member')}>
      <RefreshableContent>
        <MemberHeading user={user} />
        <HeldCommandsCard user={user} />
        <RowGroup>
          <ListRow
            icon="map-marker-path"
            title={t('team.routes')}
            subtitle={routeNames.join(', ') || t('common.none')}
            onPress={() => navigation.navigate('RouteList')}
          />
          <ListRow
            icon="truck-outline"
            title={t('common.fields.truck')}
            subtitle={truckNames.join(', ') || t('common.none')}
            onPress={() => navigation.navigate('TruckList')}
          />
          {user.role === 'seller' && (
            <ListRow
              icon="sale-outline"
              title={t('team.discount.title')}
              value={formatPercent(user.maxDiscountPercent)}
              hasChevron
              onPress={() => setIsEditingDiscount(true)}
            />
          )}
        </RowGroup>
        <OfflineBanner />
        {isActive && (
          <RoleOptions value={user.role} onSelect={(role) => setAction(role === user.role ? null : role)} />
        )}
        {!isSelf && (
          <Button
            variant={isActive ? 'dangerTonal' : 'tonal'}
            label={t(`team.access.${statusAction}.confirm`)}
            onPress={() => setAction(statusAction)}
          />
        )}
      </RefreshableContent>
      {action && <AccessDialog user={user} action={action} onClose={() => setAction(null)} />}
      {isEditingDiscount && <DiscountLimitSheet user={user} onClose={() => setIsEditingDiscount(false)} />}
    </Screen>
  );
}

export function TeamMemberScreen({ route }: ScreenProps<'TeamMember'>): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('team.member')} query={useTeamMember(route.params.userId)} skeleton="result">
      {(member) => <MemberDetail member={member} />}
    </QueryScreen>
  );
}
