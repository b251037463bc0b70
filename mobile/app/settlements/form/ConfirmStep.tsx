import {
  buildStockCountLine,
  buildStockCountLines,
  sumCountDifferences,
} from '@carreta/domain/rules/stockCounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StepScreen, type StepProps } from './StepScreen';
import { Card } from '../../../components/cards/Card';
import { DetailRow } from '../../../components/cards/DetailRow';
import { QueryView } from '../../../components/layout/QueryView';
import { Column } from '../../../components/layout/Row';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { Section } from '../../../components/layout/Section';
import { AppText } from '../../../components/text/AppText';
import { FittedText } from '../../../components/text/FittedText';
import { useFeedback } from '../../../context/FeedbackContext';
import { useProfile } from '../../../context/SessionContext';
import { useAppNavigation } from '../../../hooks/core/useAppNavigation';
import { useFormatters } from '../../../hooks/core/useFormatters';
import { useProductsByIds } from '../../../hooks/products/useProductList';
import { cashCountSchema } from '../../../hooks/settlements/useSettlementForm';
import { useCloseRouteRun } from '../../../hooks/settlements/useSettlements';
import type { Stop } from '../../../services/queries/stopQueries';
import { CashResultBanner } from '../CashSummary';
import { StockResultSection, StopTotalsCard } from '../SettlementSections';

function StockResult({ form, warehouseName }: StepProps & { warehouseName: string | null }): ReactElement {
  const { expectedStock } = form.preview;
  const { countedQuantities } = form.draft;
  const productIds = buildStockCountLines(expectedStock, countedQuantities).map((line) => line.productId);
  return (
    <QueryView query={useProductsByIds(productIds)} skeleton="rows">
      {(products) => {
        const lines = products.map(({ id }) =>
          buildStockCountLine(id, expectedStock.get(id) ?? 0, countedQuantities),
        );
        return (
          <StockResultSection
            differences={sumCountDifferences(lines)}
            products={products}
            warehouseName={warehouseName}
          />
        );
      }}
    </QueryView>
  );
}

export function ConfirmStep({
  form,
  countedCashCents,
}: StepProps & { countedCashCents: number }): ReactElement {
  const { t } = useTranslation();
  const { user } = useProfile();
  const { formatMoney } = useFormatters();
  const { showSuccess, showError } = useFeedback();
  const navigation = useAppNavigation();
  const closeRouteRun = useCloseRouteRun();
  const { preview, draft, depositsCents, expectedCashCents, updateDraft } = form;
  const { routeRunId } = preview;
  const warehouse = preview.warehouses.find(({ id }) => id === draft.unloadWarehouseId);
  const finalStops = preview.stops.map((stop): Stop =>
    stop.status === 'pending' ? { ...stop, status: 'skipped' } : stop,
  );

  async function closeDay(): Promise<void> {
    const result = await closeRouteRun({
      routeRunId,
      countedCashCents,
      note: cashCountSchema.shape.note.parse(draft.note),
      deposits: draft.deposits,
      countedQuantities: draft.countedQuantities,
      unloadWarehouseId: warehouse?.id,
      skipReason: draft.skipReason,
    });
    if (!result.ok && result.error.code === 'note_required') {
      updateDraft({ step: 'cash' });
      showError(t('settlements.form.expectedCashChanged'));
      return;
    }
    navigation.replace('SettlementDetail', { settlementId: routeRunId });
    if (result.ok) {
      showSuccess(t('routeRuns.closedTitle'));
    } else {
      showError(t('settlements.form.alreadyClosed'));
    }
  }

  return (
    <StepScreen form={form} action={{ label: t('settlements.form.title'), icon: 'check', onPress: closeDay }}>
      <ScrollContent>
        <Card>
          <Column gap="none">
            <AppText variant="caption" color="onSurfaceVariant">
              {t('settlements.form.cashToHandIn')}
            </AppText>
            <FittedText>{formatMoney(countedCashCents)}</FittedText>
          </Column>
          <DetailRow label={t('settlements.cash.expected')} value={formatMoney(expectedCashCents)} />
          {depositsCents > 0 && (
            <DetailRow label={t('settlements.deposits.title')} value={formatMoney(depositsCents)} />
          )}
        </Card>
        <CashResultBanner cash={{ expectedCashCents, countedCashCents }} message={draft.note} />
        <StockResult form={form} warehouseName={warehouse?.name ?? null} />
        <Section title={t('routeRuns.stops')}>
          <StopTotalsCard summary={{ ...preview, stops: finalStops }} />
        </Section>
        <AppText variant="caption" color="onSurfaceVariant" align="center">
          {t(`settlements.form.confirmHints.${user.role}`)}
        </AppText>
      </ScrollContent>
    </StepScreen>
  );
}
