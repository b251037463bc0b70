import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../../components/layout/Section';
import { ListRow } from '../../../components/lists/ListRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { AppText } from '../../../components/text/AppText';
import { useAppNavigation } from '../../../hooks/core/useAppNavigation';
import { useFormatters } from '../../../hooks/core/useFormatters';
import type { CostChangeEntry, ProductOverview } from '../../../services/queries/catalogQueries';
import { StockMoveRow } from '../../stock/moves/StockMoveRow';

export function RecentMovesSection({
  overview: { product, recentMoves },
}: {
  overview: ProductOverview;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (recentMoves.length === 0) {
    return null;
  }
  return (
    <Section
      title={t('catalog.detail.recentMoves')}
      action={{
        label: t('catalog.detail.seeAll'),
        onPress: () => navigation.push('StockMoveList', { productId: product.id }),
      }}
    >
      <RowGroup>
        {recentMoves.map((move) => (
          <StockMoveRow key={move.id} move={move} locationId={null} />
        ))}
      </RowGroup>
    </Section>
  );
}

function CostChangeRow({ change }: { change: CostChangeEntry }): ReactElement {
  const { t } = useTranslation();
  const { formatUnitPrice, formatDateTime } = useFormatters();
  return (
    <ListRow
      title={t(`catalog.detail.costSources.${change.source}`)}
      subtitle={[change.userName, formatDateTime(change.occurredAt)].filter(Boolean).join(' · ')}
      value={formatUnitPrice(change.unitCost)}
      trailing={
        <AppText variant="small" color="onSurfaceVariant" isNumeric>
          {t('catalog.detail.previousCost', { amount: formatUnitPrice(change.previousUnitCost) })}
        </AppText>
      }
    />
  );
}

export function CostChangesSection({ changes }: { changes: readonly CostChangeEntry[] }): ReactNode {
  const { t } = useTranslation();
  if (changes.length === 0) {
    return null;
  }
  return (
    <Section title={t('catalog.detail.costChanges')}>
      <RowGroup>
        {changes.map((change) => (
          <CostChangeRow key={change.id} change={change} />
        ))}
      </RowGroup>
    </Section>
  );
}
