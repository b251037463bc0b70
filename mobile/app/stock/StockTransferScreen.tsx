import { getTransferKind } from '@carreta/domain/models/stock';
import type { ProductQuantity } from '@carreta/domain/rules/stockCheck';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PickListButton } from './editor/PickListButton';
import { QuantityRow } from './editor/QuantityRow';
import { SelectAllButton } from './editor/SelectAllButton';
import { StockEditor } from './editor/StockEditor';
import { SuggestedLoadBanner } from './editor/SuggestedLoadBanner';
import { TransferLocationFields } from './editor/TransferLocationFields';
import { QuantitySheet } from '../../components/dialogs/QuantitySheet';
import { QueryScreen } from '../../components/layout/QueryView';
import { Screen } from '../../components/layout/Screen';
import { useFeedback } from '../../context/FeedbackContext';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useFormatters } from '../../hooks/core/useFormatters';
import { useQuantityFormatters } from '../../hooks/core/useQuantityFormatters';
import { useProductsByIds } from '../../hooks/products/useProductList';
import {
  resolveTransferLocations,
  type TransferLocations,
  type TransferSelection,
} from '../../hooks/stock/transferLocations';
import { useProductLines } from '../../hooks/stock/useProductLines';
import { useStockByProductId, useStockLocations, useTransferStock } from '../../hooks/stock/useStock';
import type { StockedProduct, StockLocation } from '../../services/queries/stockQueries';
import type { ScreenProps } from '../navigation/types';
import { TruckEmptyState, TruckNoStockState } from '../trucks/TruckEmptyStates';
import { WarehouseEmptyState, WarehouseNoStockState } from '../warehouses/WarehouseEmptyStates';

interface TransferFormProps extends TransferLocations {
  locationFields: ReactElement;
}

function TransferForm({ source, destination, locationFields }: TransferFormProps): ReactElement {
  const { t } = useTranslation();
  const { showSuccess, showError } = useFeedback();
  const { formatQuantity } = useFormatters();
  const { formatTotalQuantity } = useQuantityFormatters();
  const navigation = useAppNavigation();
  const transferStock = useTransferStock();
  const { data: destinationStock } = useStockByProductId(destination.id);
  const { lines, findLine, setLine, replaceLines } = useProductLines<ProductQuantity>(
    (line) => line.quantity === 0,
  );
  const [editedProduct, setEditedProduct] = useState<StockedProduct | null>(null);
  const kind = getTransferKind(source.type, destination.type);
  const { data: lineProducts = [] } = useProductsByIds(lines.map((line) => line.productId));
  const formatAvailability = ({ quantity }: StockedProduct): string =>
    t('stock.transfer.available', { quantity: formatQuantity(Math.max(0, quantity)) });

  async function submitTransfer(): Promise<void> {
    const result = await transferStock({ fromLocationId: source.id, toLocationId: destination.id, lines });
    if (result.ok) {
      navigation.goBack();
      showSuccess(t(`stock.transfer.saved.${kind}`));
    } else {
      const product = lineProducts.find(({ id }) => id === result.error.shortages[0]?.productId);
      showError(t('stock.transfer.shortage', { name: source.name, product: product?.name }));
    }
  }

  function renderRow(product: StockedProduct): ReactElement {
    const quantity = findLine(product.id)?.quantity ?? 0;
    const exceedsSource = quantity > product.quantity;
    const levelsText = t(`stock.transfer.levels.${kind}`, {
      source: formatQuantity(product.quantity),
      destination: formatQuantity(destinationStock?.get(product.id) ?? 0),
    });
    return (
      <QuantityRow
        name={product.name}
        subtitle={exceedsSource ? formatAvailability(product) : levelsText}
        subtitleColor={exceedsSource ? 'error' : undefined}
        caseSize={product.caseSize}
        quantity={quantity}
        isInvalid={exceedsSource}
        onChange={(newQuantity) => setLine({ productId: product.id, quantity: newQuantity })}
        onEdit={() => setEditedProduct(product)}
      />
    );
  }

  const header = (
    <>
      {locationFields}
      {kind === 'load' && (
        <SuggestedLoadBanner
          warehouseId={source.id}
          truckId={destination.id}
          lines={lines}
          onChange={replaceLines}
        />
      )}
      {kind !== 'load' && <SelectAllButton locationId={source.id} onSelect={replaceLines} />}
    </>
  );
  return (
    <StockEditor
      title={t(`stock.transfer.titles.${kind}`)}
      productFilter={{ scope: kind === 'load' ? 'activeAndAvailable' : 'available', locationId: source.id }}
      lines={lines}
      actions={
        kind === 'load' && (
          <PickListButton warehouseName={source.name} truckName={destination.name} lines={lines} />
        )
      }
      header={header}
      totalText={formatTotalQuantity(
        lineProducts.map(({ id, unit }) => ({ unit, quantity: findLine(id)?.quantity ?? 0 })),
      )}
      submitLabel={t(`stock.transfer.submit.${kind}`, { name: destination.name })}
      emptyState={
        source.type === 'warehouse' ? (
          <WarehouseNoStockState warehouseId={source.id} />
        ) : (
          <TruckNoStockState />
        )
      }
      renderRow={renderRow}
      onScan={setEditedProduct}
      onSubmit={submitTransfer}
    >
      {editedProduct && (
        <QuantitySheet
          product={editedProduct}
          quantity={findLine(editedProduct.id)?.quantity ?? 0}
          subtitle={formatAvailability(editedProduct)}
          onSubmit={(quantity) => {
            setLine({ productId: editedProduct.id, quantity });
            setEditedProduct(null);
          }}
          onClose={() => setEditedProduct(null)}
        />
      )}
    </StockEditor>
  );
}

export function StockTransferScreen({ route }: ScreenProps<'StockTransfer'>): ReactElement {
  const { t } = useTranslation();
  const [selection, setSelection] = useState<TransferSelection>(route.params);
  const title = t('stock.transfer.titles.load');

  function renderTransfer(locations: StockLocation[]): ReactElement {
    const resolved = resolveTransferLocations(locations, selection);
    const hasWarehouse = locations.some((location) => location.type === 'warehouse');
    if (!resolved || !hasWarehouse) {
      return <Screen title={title}>{hasWarehouse ? <TruckEmptyState /> : <WarehouseEmptyState />}</Screen>;
    }
    return (
      <TransferForm
        {...resolved}
        locationFields={
          <TransferLocationFields {...resolved} locations={locations} onChange={setSelection} />
        }
      />
    );
  }

  return (
    <QueryScreen title={title} query={useStockLocations()} skeleton="searchRows">
      {renderTransfer}
    </QueryScreen>
  );
}
