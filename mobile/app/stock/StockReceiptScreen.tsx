import { MAX_SUPPLIER_REFERENCE_LENGTH, type ReceiptLine } from '@carreta/domain/commands/stock/receiveStock';
import { summarizeStock } from '@carreta/domain/rules/stockSummary';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QuantityRow } from './editor/QuantityRow';
import { ReceiptLineSheet } from './editor/ReceiptLineSheet';
import { StockEditor } from './editor/StockEditor';
import { FieldRow } from '../../components/forms/FieldFrame';
import { Input } from '../../components/forms/Input';
import { Select } from '../../components/forms/Select';
import { QueryScreen } from '../../components/layout/QueryView';
import { Screen } from '../../components/layout/Screen';
import { useFeedback } from '../../context/FeedbackContext';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useFormatters } from '../../hooks/core/useFormatters';
import { useProductLines } from '../../hooks/stock/useProductLines';
import { useReceiveStock, useStockLocations } from '../../hooks/stock/useStock';
import type { StockedProduct, StockLocation } from '../../services/queries/stockQueries';
import type { ScreenProps } from '../navigation/types';
import { ProductEmptyState } from '../products/ProductEmptyState';
import { WarehouseEmptyState } from '../warehouses/WarehouseEmptyStates';

interface ReceiptFormProps {
  warehouse: StockLocation;
  warehouseField: ReactNode;
}

function ReceiptForm({ warehouse, warehouseField }: ReceiptFormProps): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const { formatMoney, formatQuantity, formatUnitPrice } = useFormatters();
  const navigation = useAppNavigation();
  const receiveStock = useReceiveStock();
  const { lines, findLine, setLine } = useProductLines<ReceiptLine>((line) => line.quantity === 0);
  const [supplierReference, setSupplierReference] = useState('');
  const [editedProduct, setEditedProduct] = useState<StockedProduct | null>(null);

  async function submitReceipt(): Promise<void> {
    await receiveStock({
      warehouseId: warehouse.id,
      supplierReference: supplierReference.trim() || null,
      lines,
    });
    navigation.goBack();
    showSuccess(t('stock.receipt.saved'));
  }

  function renderRow(product: StockedProduct): ReactElement {
    const line = findLine(product.id);
    return (
      <QuantityRow
        name={product.name}
        subtitle={
          line
            ? t('stock.receipt.unitCost', { amount: formatUnitPrice(line.unitCost) })
            : t('stock.receipt.inStock', { quantity: formatQuantity(product.quantity) })
        }
        subtitleColor={line && 'onPrimaryContainer'}
        caseSize={product.caseSize}
        quantity={line?.quantity ?? 0}
        // A new line starts in the sheet, where its cost is confirmed.
        onChange={(quantity) => (line ? setLine({ ...line, quantity }) : setEditedProduct(product))}
        onEdit={() => setEditedProduct(product)}
      />
    );
  }

  const header = (
    <FieldRow>
      {warehouseField}
      <Input
        label={t('stock.receipt.supplierReference')}
        placeholder={t('common.optional')}
        value={supplierReference}
        maxLength={MAX_SUPPLIER_REFERENCE_LENGTH}
        autoCorrect={false}
        isFlexible
        onChangeText={setSupplierReference}
      />
    </FieldRow>
  );
  return (
    <StockEditor
      title={t('stock.receipt.title')}
      productFilter={{ scope: 'active', locationId: warehouse.id }}
      lines={lines}
      header={header}
      hasHeaderInput={supplierReference.trim() !== ''}
      totalText={formatMoney(summarizeStock(lines).valueCents)}
      submitLabel={t('stock.receipt.submit', { name: warehouse.name })}
      emptyState={<ProductEmptyState />}
      renderRow={renderRow}
      onScan={setEditedProduct}
      onSubmit={submitReceipt}
    >
      {editedProduct && (
        <ReceiptLineSheet
          product={editedProduct}
          line={findLine(editedProduct.id)}
          onSubmit={setLine}
          onClose={() => setEditedProduct(null)}
        />
      )}
    </StockEditor>
  );
}

export function StockReceiptScreen({ route }: ScreenProps<'StockReceipt'>): ReactElement {
  const { t } = useTranslation();
  const [warehouseId, setWarehouseId] = useState(route.params.warehouseId);

  function renderReceipt(locations: StockLocation[]): ReactElement {
    const warehouses = locations.filter((location) => location.type === 'warehouse');
    const warehouse = warehouses.find(({ id }) => id === warehouseId) ?? warehouses[0];
    if (!warehouse) {
      return (
        <Screen title={t('stock.receipt.title')}>
          <WarehouseEmptyState />
        </Screen>
      );
    }
    const warehouseField = (
      <Select
        label={t('stock.warehouses.warehouse')}
        options={warehouses.map(({ id, name }) => ({ value: id, label: name }))}
        value={warehouse.id}
        isFlexible
        onChange={setWarehouseId}
      />
    );
    return <ReceiptForm warehouse={warehouse} warehouseField={warehouseField} />;
  }

  return (
    <QueryScreen title={t('stock.receipt.title')} query={useStockLocations()} skeleton="searchRows">
      {renderReceipt}
    </QueryScreen>
  );
}
