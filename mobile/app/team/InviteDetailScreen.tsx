import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { Card } from '../../components/cards/Card';
import { DetailRow } from '../../components/cards/DetailRow';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Illustration } from '../../components/lists/EmptyState';
import { AppText } from '../../components/text/AppText';
import { useFeedback } from '../../context/FeedbackContext';
import { useServices } from '../../context/ServicesContext';
import { useProfile } from '../../context/SessionContext';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useFormatters } from '../../hooks/core/useFormatters';
import { useTeamActions } from '../../hooks/team/useTeam';
import type { ScreenProps } from '../navigation/types';

export function InviteDetailScreen({ route }: ScreenProps<'InviteDetail'>): ReactElement {
  const { t } = useTranslation();
  const { links } = useServices();
  const { company } = useProfile();
  const { showSuccess } = useFeedback();
  const { formatDateTime } = useFormatters();
  const { revokeInvite } = useTeamActions();
  const navigation = useAppNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { id, email, role, code, expiresAt } = route.params.invite;

  async function confirmRevocation(): Promise<void> {
    await revokeInvite(id);
    navigation.goBack();
    showSuccess(t('team.invite.revoked'));
  }

  const footer = (
    <>
      <Button
        icon="share-variant-outline"
        label={t('team.invite.share')}
        onPress={() => links.shareText(t('team.invite.shareText', { company: company.name, code, email }))}
      />
      <Button variant="text" label={t('team.invite.revoke')} onPress={() => setIsConfirming(true)} />
    </>
  );
  return (
    <Screen title={t('team.invite.sentTitle')} footer={footer}>
      <ScrollContent>
        <Illustration icon="email-check-outline" />
        <AppText variant="display" align="center" selectable style={styles.code}>
          {code}
        </AppText>
        <AppText color="onSurfaceVariant" align="center">
          {t('team.invite.sentMessage', { email })}
        </AppText>
        <Card>
          <DetailRow label={t('team.role')} value={t(`auth.roles.${role}`)} />
          <DetailRow label={t('team.invite.expires')} value={formatDateTime(expiresAt)} />
        </Card>
      </ScrollContent>
      {isConfirming && (
        <ConfirmDialog
          title={t('team.invite.revokeTitle')}
          message={t('team.invite.revokeMessage', { email })}
          confirmLabel={t('team.invite.revoke')}
          isDestructive
          onConfirm={confirmRevocation}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 6 },
});
