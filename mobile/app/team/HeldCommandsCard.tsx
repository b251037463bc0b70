import type { HeldCommandsDecision } from '@carreta/domain/api/team';
import type { User } from '@carreta/domain/models/user';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Card } from '../../components/cards/Card';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { Row } from '../../components/layout/Row';
import { AppText } from '../../components/text/AppText';
import { useFeedback } from '../../context/FeedbackContext';
import { useHeldCommands, useTeamActions } from '../../hooks/team/useTeam';

/** The changes that a user's phone sent after it lost access. They wait for the administrator's decision. */
export function HeldCommandsCard({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const { decideHeldCommands } = useTeamActions();
  const held = useHeldCommands().find(({ userId }) => userId === user.id);
  const [isConfirming, setIsConfirming] = useState(false);
  if (!held) {
    return null;
  }

  async function submitDecision(decision: HeldCommandsDecision['decision']): Promise<void> {
    await decideHeldCommands({ userId: user.id, decision });
    showSuccess(t(`team.held.results.${decision}`));
  }

  return (
    <Card isEmphasized>
      <AppText variant="title">{t('team.held.title', { count: held.commandCount })}</AppText>
      <AppText variant="caption" color="onSurfaceVariant">
        {t('team.held.message')}
      </AppText>
      {held.documentNumbers.length > 0 && (
        <AppText variant="captionMedium">{held.documentNumbers.join(', ')}</AppText>
      )}
      <Row gap="md">
        <Button
          variant="dangerTonal"
          label={t('team.held.reject')}
          onPress={() => setIsConfirming(true)}
          isFlexible
        />
        <Button label={t('team.held.apply')} onPress={() => submitDecision('apply')} isFlexible />
      </Row>
      {isConfirming && (
        <ConfirmDialog
          title={t('team.held.rejectTitle', { name: user.name })}
          message={t('team.held.rejectMessage')}
          confirmLabel={t('team.held.reject')}
          isDestructive
          onConfirm={() => submitDecision('reject')}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}
