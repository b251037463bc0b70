import type { Quantity } from '@carreta/domain/models/primitives';
import { sumBy } from '@carreta/domain/utils/collections';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { QuantityRow } from './editor/QuantityRow';
import { StockEditor } from './editor/StockEditor';
import { QuantitySheet } from '../../components/dialogs/QuantitySheet';
import { SelectField } from '../../components/forms/Select';
import { TextField } from '../../components/forms/TextField';
import { AppText } from '../../components/text/AppText';
import { useFeedback } from '../../context/FeedbackContext';
import { useServices } from '../../context/ServicesContext';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useFormatters } from '../../hooks/core/useFormatters';
import { useQuantityFormatters } from '../../hooks/core/useQuantityFormatters';
import { useZodForm } from '../../hooks/core/useZodForm';
import { useStockedProduct } from '../../hooks/products/useProductList';
import { buildCountLine, type EnteredCount } from '../../hooks/stock/enteredCount';
import { ADJUSTMENT_REASONS, adjustmentReasonSchema } from '../../hooks/stock/adjustmentReasonSchema';
import { useProductLines } from '../../hooks/stock/useProductLines';
import { useAdjustStock, useStockLocations, useUnpostedDifferences } from '../../hooks/stock/useStock';
import type { StockedProduct } from '../../services/queries/stockQueries';
import type { ScreenProps } from '../navigation/types';
import { ProductEmptyState } from '../products/ProductEmptyState';

export function StockAdjustmentScreen({ route }: ScreenProps<'StockAdjustment'>): ReactElement {
  const { locationId, productId: initialProductId } = route.params;
  const { t } = useTranslation();
  const { runtime } = useServices();
  const { showSuccess } = useFeedback();
  const { formatQuantity } = useFormatters();
  const { formatQuantityChange } = useQuantityFormatters();
  const navigation = useAppNavigation();
  const adjustStock = useAdjustStock();
  const location = useStockLocations().data?.find(({ id }) => id === locationId);
  const unpostedDifferences = useUnpostedDifferences(locationId).data;
  const { lines, findLine, setLine } = useProductLines<EnteredCount>((line) => line.quantityChange === 0);
  const [editedProductId, setEditedProductId] = useState(initialProductId);
  const editedProduct = useStockedProduct(locationId, editedProductId);
  const { control, handleSubmit } = useZodForm(adjustmentReasonSchema, { reason: '', note: '' });
  const needsNote = useWatch({ control, name: 'reason' }) === 'other';

  const getUnpostedDifference = (product: StockedProduct): Quantity =>
    unpostedDifferences?.find(({ productId }) => productId === product.id)?.quantity ?? 0;
  const getExpectedCount = (product: StockedProduct): Quantity =>
    product.quantity + getUnpostedDifference(product);
  const getCount = (product: StockedProduct): Quantity =>
    findLine(product.id)?.countedQuantity ?? getExpectedCount(product);
  const setCount = (product: StockedProduct, count: Quantity): void =>
    setLine({
      productId: product.id,
      countedQuantity: count,
      quantityChange: count - getExpectedCount(product),
      entryTime: runtime.getTime(),
    });

  const submitAdjustment = handleSubmit(async ({ reason, note }) => {
    const reasonText = needsNote && note !== null ? note : t(`stock.adjustment.reasons.${reason}`);
    const differences = lines.map(({ productId, quantityChange }) => ({ productId, quantityChange }));
    const counts = lines.map((line) => buildCountLine(line, runtime.getTime()));
    await adjustStock({ locationId, reason: reasonText, lines: reason === 'count' ? counts : differences });
    navigation.goBack();
    showSuccess(t('stock.adjustment.saved'));
  });

  function formatSubtitle(product: StockedProduct, line: EnteredCount | undefined): string {
    if (line) {
      return t('stock.adjustment.difference', {
        change: formatQuantityChange(line.quantityChange),
        quantity: formatQuantity(line.countedQuantity - line.quantityChange),
      });
    }
    const difference = getUnpostedDifference(product);
    return difference === 0
      ? product.sku
      : t('stock.adjustment.unposted', { change: formatQuantityChange(difference) });
  }

  function renderRow(product: StockedProduct): ReactElement {
    const line = findLine(product.id);
    return (
      <QuantityRow
        name={product.name}
        subtitle={formatSubtitle(product, line)}
        subtitleColor={line && (line.quantityChange > 0 ? 'success' : 'error')}
        caseSize={product.caseSize}
        quantity={getCount(product)}
        showsZero
        onChange={(count) => setCount(product, count)}
        onEdit={() => setEditedProductId(product.id)}
      />
    );
  }

  const reasonFields = (
    <>
      <SelectField
        control={control}
        name="reason"
        label={t('common.fields.reason')}
        options={ADJUSTMENT_REASONS.map((value) => ({
          value,
          label: t(`stock.adjustment.reasons.${value}`),
        }))}
      />
      {needsNote && <TextField control={control} name="note" label={t('stock.adjustment.otherReason')} />}
    </>
  );
  return (
    <StockEditor
      title={t('stock.adjustment.title')}
      subtitle={location?.name}
      productFilter={{ scope: 'activeOrInStock', locationId, sortFirst: 'inStock' }}
      lines={lines}
      header={
        <AppText variant="caption" color="onSurfaceVariant">
          {t('stock.adjustment.instructions')}
        </AppText>
      }
      footerFields={reasonFields}
      totalText={t('stock.adjustment.netChange', {
        change: formatQuantityChange(sumBy(lines, (line) => line.quantityChange)),
      })}
      submitLabel={t('stock.adjustment.submit')}
      emptyState={<ProductEmptyState />}
      renderRow={renderRow}
      onScan={(product) => setEditedProductId(product.id)}
      onSubmit={submitAdjustment}
    >
      {editedProduct && (
        <QuantitySheet
          product={editedProduct}
          quantity={Math.max(0, getCount(editedProduct))}
          subtitle={t('stock.adjustment.recorded', {
            quantity: formatQuantity(getExpectedCount(editedProduct)),
          })}
          onSubmit={(count) => {
            setCount(editedProduct, count);
            setEditedProductId(undefined);
          }}
          onClose={() => setEditedProductId(undefined)}
        />
      )}
    </StockEditor>
  );
}
