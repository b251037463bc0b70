import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EXPENSE_ICONS } from './ExpenseRow';
import { Button } from '../../components/buttons/Button';
import { Avatar } from '../../components/cards/Avatar';
import { Badge } from '../../components/cards/Badge';
import { Card } from '../../components/cards/Card';
import { DetailRow } from '../../components/cards/DetailRow';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { QueryScreen } from '../../components/layout/QueryView';
import { Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { RefreshableContent } from '../../components/layout/ScrollContent';
import { Section } from '../../components/layout/Section';
import { FullPhoto } from '../../components/photos/Photo';
import { AppText } from '../../components/text/AppText';
import { FittedText } from '../../components/text/FittedText';
import { useFeedback } from '../../context/FeedbackContext';
import { useFormatters } from '../../hooks/core/useFormatters';
import { useExpenseDetails, useVoidExpense } from '../../hooks/expenses/useExpenses';
import type { ExpenseDetails } from '../../services/queries/expenseQueries';
import type { ScreenProps } from '../navigation/types';

function VoidExpenseButton({ expense }: { expense: ExpenseDetails }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { showSuccess } = useFeedback();
  const voidExpense = useVoidExpense();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmVoid(): Promise<void> {
    await voidExpense(expense.id);
    setIsConfirming(false);
    showSuccess(t('expenses.void.saved'));
  }

  return (
    <>
      <Button
        variant="dangerTonal"
        icon="cancel"
        label={t('expenses.void.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('expenses.void.title', { amount: formatMoney(expense.amountCents) })}
          message={t(`expenses.void.consequences.${expense.isSettled ? 'settled' : expense.paidFrom}`)}
          confirmLabel={t('expenses.void.action')}
          isDestructive
          onConfirm={confirmVoid}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function ExpenseDetail({ expense }: { expense: ExpenseDetails }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatLongDate, formatTime } = useFormatters();
  const { truckName, routeName, sellerName, note, photoId } = expense;
  const isVoided = expense.voidedAt !== null;
  return (
    <Screen
      title={t('sync.subjects.expense')}
      subtitle={`${formatLongDate(expense.businessDate)} · ${formatTime(expense.occurredAt)}`}
    >
      <RefreshableContent>
        <Card>
          <Row>
            <Avatar icon={EXPENSE_ICONS[expense.category]} />
            <AppText variant="bodyStrong" isFlexible>
              {t(`expenses.categories.${expense.category}`)}
            </AppText>
            {isVoided && <Badge tone="error" label={t('expenses.voided')} />}
          </Row>
          <FittedText color={isVoided ? 'onSurfaceVariant' : 'onSurface'}>
            {formatMoney(expense.amountCents)}
          </FittedText>
          {note !== null && <AppText color="onSurfaceVariant">{note}</AppText>}
        </Card>
        <Card>
          <DetailRow label={t('expenses.paidWith')} value={t(`expenses.paidFrom.${expense.paidFrom}`)} />
          {truckName !== null && <DetailRow label={t('common.fields.truck')} value={truckName} />}
          {routeName !== null && <DetailRow label={t('common.fields.route')} value={routeName} />}
          {sellerName !== null && <DetailRow label={t('expenses.recordedBy')} value={sellerName} />}
        </Card>
        {photoId !== null && (
          <Section title={t('expenses.receiptPhoto')}>
            <FullPhoto photoId={photoId} />
          </Section>
        )}
        {expense.canVoid && <VoidExpenseButton expense={expense} />}
      </RefreshableContent>
    </Screen>
  );
}

export function ExpenseDetailScreen({ route }: ScreenProps<'ExpenseDetail'>): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen
      title={t('sync.subjects.expense')}
      query={useExpenseDetails(route.params.expenseId)}
      skeleton="document"
    >
      {(expense) => <ExpenseDetail expense={expense} />}
    </QueryScreen>
  );
}
