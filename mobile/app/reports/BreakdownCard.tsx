import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { SummaryCard } from '../../components/cards/SummaryCard';
import { useFormatters } from '../../hooks/core/useFormatters';
import type { Breakdown } from '../../services/queries/summaryQueries';
import type { ColorName } from '../../styles/colors';

interface BreakdownCardProps<Key extends string> {
  label: string;
  /** Start it before the list's query, so that the legend does not push down rows that are already shown. */
  query: UseQueryResult<Breakdown<Key>>;
  colors: Record<Key, ColorName>;
  getSubtotalLabel(key: Key): string;
}

/** The total above a list, split into its subtotals. */
export function BreakdownCard<Key extends string>(props: BreakdownCardProps<Key>): ReactElement {
  const { label, query, colors, getSubtotalLabel } = props;
  const { data: breakdown, isPending } = query;
  const { formatMoney } = useFormatters();
  return (
    <SummaryCard
      label={label}
      isLoading={isPending}
      value={breakdown && formatMoney(breakdown.totalCents)}
      segments={breakdown?.subtotals.map(({ key, totalCents }) => ({
        label: getSubtotalLabel(key),
        value: formatMoney(totalCents),
        size: totalCents,
        color: colors[key],
      }))}
    />
  );
}
