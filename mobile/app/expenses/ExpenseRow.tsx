import type { Expense, ExpenseCategory } from '@carreta/domain/models/expense';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/cards/Avatar';
import { Badge } from '../../components/cards/Badge';
import { ListRow } from '../../components/lists/ListRow';
import type { IconName } from '../../components/text/Icon';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useFormatters } from '../../hooks/core/useFormatters';

export const EXPENSE_ICONS: Record<ExpenseCategory, IconName> = {
  fuel: 'gas-station-outline',
  toll: 'boom-gate-outline',
  maintenance: 'wrench-outline',
  other: 'receipt-text-outline',
};

export function ExpenseRow({ expense, subtitle }: { expense: Expense; subtitle: string }): ReactElement {
  const { t } = useTranslation();
  const { formatShortMoney } = useFormatters();
  const navigation = useAppNavigation();
  const isVoided = expense.voidedAt !== null;
  return (
    <ListRow
      leading={<Avatar icon={EXPENSE_ICONS[expense.category]} tone={isVoided ? 'neutral' : 'info'} />}
      title={t(`expenses.categories.${expense.category}`)}
      subtitle={subtitle}
      value={formatShortMoney(expense.amountCents)}
      valueColor={isVoided ? 'onSurfaceVariant' : undefined}
      trailing={isVoided && <Badge tone="neutral" label={t('expenses.voided')} />}
      onPress={() => navigation.navigate('ExpenseDetail', { expenseId: expense.id })}
    />
  );
}
