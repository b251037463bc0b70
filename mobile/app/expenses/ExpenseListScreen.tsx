import { expenseCategorySchema } from '@carreta/domain/models/expense';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExpenseRow } from './ExpenseRow';
import { AddButton } from '../../components/buttons/AddButton';
import { ChipRow } from '../../components/buttons/Chip';
import { FilterChip } from '../../components/buttons/FilterChip';
import { QueryView } from '../../components/layout/QueryView';
import { Screen } from '../../components/layout/Screen';
import { EmptyState, NoResults } from '../../components/lists/EmptyState';
import { ListControls, VirtualList } from '../../components/lists/VirtualList';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useFormatters } from '../../hooks/core/useFormatters';
import { useNamedRowOptions } from '../../hooks/core/useNamedRows';
import {
  EXPENSE_TOTAL_DAY_COUNT,
  useExpenseList,
  useRecentExpenseTotal,
} from '../../hooks/expenses/useExpenses';
import type { ExpenseFilter } from '../../services/queries/expenseQueries';
import { BreakdownCard } from '../reports/BreakdownCard';

const NO_FILTER: ExpenseFilter = { category: null, truckId: null, routeId: null };
const CATEGORY_COLORS = {
  fuel: 'primary',
  maintenance: 'markYellow',
  toll: 'success',
  other: 'markOrange',
} as const;

function ExpenseFilters({
  filter,
  onChange,
}: {
  filter: ExpenseFilter;
  onChange(filter: ExpenseFilter): void;
}): ReactElement {
  const { t } = useTranslation();
  const truckOptions = useNamedRowOptions('trucks');
  const routeOptions = useNamedRowOptions('routes');
  const categoryOptions = expenseCategorySchema.options.map((value) => ({
    value,
    label: t(`expenses.categories.${value}`),
  }));
  return (
    <ListControls>
      <ChipRow>
        <FilterChip
          label={t('expenses.category')}
          options={categoryOptions}
          value={filter.category}
          onChange={(category) => onChange({ ...filter, category })}
        />
        {truckOptions.length > 1 && (
          <FilterChip
            label={t('common.fields.truck')}
            options={truckOptions}
            value={filter.truckId}
            onChange={(truckId) => onChange({ ...filter, truckId })}
          />
        )}
        {routeOptions.length > 1 && (
          <FilterChip
            label={t('common.fields.route')}
            options={routeOptions}
            value={filter.routeId}
            onChange={(routeId) => onChange({ ...filter, routeId })}
          />
        )}
      </ChipRow>
    </ListControls>
  );
}

export function ExpenseListScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatMonth } = useFormatters();
  const navigation = useAppNavigation();
  const [filter, setFilter] = useState(NO_FILTER);
  const totalQuery = useRecentExpenseTotal(filter);
  const { query, loadMore } = useExpenseList(filter);
  const isUnfiltered = !query.isPlaceholderData && Object.values(filter).every((value) => value === null);
  const addAction = { label: t('expenses.add'), onPress: (): void => navigation.navigate('ExpenseForm') };
  const totalCard = (
    <BreakdownCard
      label={t('expenses.recentTotal', { dayCount: EXPENSE_TOTAL_DAY_COUNT })}
      query={totalQuery}
      colors={CATEGORY_COLORS}
      getSubtotalLabel={(category) => t(`expenses.categories.${category}`)}
    />
  );
  return (
    <Screen title={t('navigation.menu.ExpenseList')}>
      <QueryView query={query}>
        {(expenses) =>
          expenses.length === 0 && isUnfiltered ? (
            <EmptyState
              icon="gas-station-outline"
              title={t('expenses.emptyTitle')}
              message={t('expenses.emptyMessage')}
              action={{ ...addAction, icon: 'plus' }}
            />
          ) : (
            <>
              <ExpenseFilters filter={filter} onChange={setFilter} />
              <VirtualList
                items={expenses}
                onEndReached={loadMore}
                header={expenses.length > 0 && totalCard}
                getSectionTitle={(expense) => formatMonth(expense.businessDate)}
                renderItem={(expense) => (
                  <ExpenseRow
                    expense={expense}
                    subtitle={[formatDate(expense.businessDate), expense.truckName ?? expense.routeName]
                      .filter(Boolean)
                      .join(' · ')}
                  />
                )}
                emptyState={<NoResults onClear={() => setFilter(NO_FILTER)} />}
              />
              <AddButton {...addAction} />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
