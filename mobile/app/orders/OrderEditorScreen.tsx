import { convertSuggestionToDraft } from '@carreta/domain/rules/suggestedOrder';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EditorFooter } from './EditorFooter';
import { EmptyTruckState, NoProductsState, NoTruckState, TruckChooser } from './EditorStates';
import { ProductPicker } from './ProductPicker';
import { IconButton } from '../../components/buttons/IconButton';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { QueryScreen } from '../../components/layout/QueryView';
import { Screen } from '../../components/layout/Screen';
import { useDraftLineCount, useDraftStore, type DraftStore } from '../../hooks/orders/useDraftStore';
import { useOrderEditorData } from '../../hooks/orders/useOrders';
import type { OrderTarget } from '../../services/entities/orderDrafts';
import type { OrderEditorData } from '../../services/queries/orderEditorQueries';
import type { ScreenProps } from '../navigation/types';

function useEditorTitle({ kind, preorderId }: OrderTarget): string {
  const { t } = useTranslation();
  return preorderId ? t(`orders.editor.fromPreorder.${kind}`) : t(`orders.start.${kind}`);
}

function DiscardDraftButton({ store, data }: { store: DraftStore; data: OrderEditorData }): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  if (useDraftLineCount(store) === 0) {
    return null;
  }

  function discardDraft(): void {
    setIsConfirming(false);
    store.setValue(data.originalLines);
  }

  return (
    <>
      <IconButton icon="restart" label={t('orders.editor.startOver')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title={t('orders.editor.startOverTitle')}
          message={data.preorder ? t('orders.editor.restoreMessage') : t('orders.editor.clearMessage')}
          confirmLabel={t('orders.editor.startOver')}
          isDestructive
          onConfirm={discardDraft}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

interface OrderEditorProps {
  data: OrderEditorData;
  startsWithSuggestion?: boolean;
  /** Null asks for the truck again. */
  onPickTruck(truckId: string | null): void;
}

/** What the user must resolve before there is anything to sell, or null. */
function renderPrecondition({ data, onPickTruck }: OrderEditorProps): ReactNode {
  const { target, truckId, selectableTrucks, hasProducts, availableCategoryIds, initialLines } = data;
  if (!hasProducts) {
    return <NoProductsState />;
  }
  if (target.kind === 'preorder') {
    return null;
  }
  if (truckId === null) {
    return selectableTrucks.length > 0 ? (
      <TruckChooser trucks={selectableTrucks} onSelect={onPickTruck} />
    ) : (
      <NoTruckState />
    );
  }
  const hasStock = availableCategoryIds.length > 0;
  return hasStock || initialLines.length > 0 ? null : (
    <EmptyTruckState truckId={truckId} customerId={target.customerId} />
  );
}

function OrderEditor(props: OrderEditorProps): ReactElement {
  const { data, startsWithSuggestion, onPickTruck } = props;
  const { t } = useTranslation();
  const initialLines = startsWithSuggestion
    ? convertSuggestionToDraft(data.suggestedLines)
    : data.initialLines;
  const store = useDraftStore(data.target, initialLines);
  const precondition = renderPrecondition(props);
  const pickedTruck = data.selectableTrucks.find((truck) => truck.id === data.truckId);
  const actions = (
    <>
      {pickedTruck && (
        <IconButton
          icon="truck-outline"
          label={t('orders.editor.changeTruck')}
          onPress={() => onPickTruck(null)}
        />
      )}
      <DiscardDraftButton store={store} data={data} />
    </>
  );
  return (
    <Screen
      title={useEditorTitle(data.target)}
      subtitle={[data.customer?.name ?? t('common.walkInCustomer'), pickedTruck?.name]
        .filter(Boolean)
        .join(' · ')}
      actions={actions}
      footer={!precondition && <EditorFooter store={store} data={data} />}
    >
      {precondition ?? <ProductPicker store={store} data={data} />}
    </Screen>
  );
}

export function OrderEditorScreen({ route }: ScreenProps<'OrderEditor'>): ReactElement {
  const { startsWithSuggestion, ...target } = route.params;
  const [pickedTruckId, setPickedTruckId] = useState<string | null>(null);
  return (
    <QueryScreen
      title={useEditorTitle(target)}
      query={useOrderEditorData(target, pickedTruckId)}
      skeleton="searchRows"
    >
      {(data) => (
        <OrderEditor data={data} startsWithSuggestion={startsWithSuggestion} onPickTruck={setPickedTruckId} />
      )}
    </QueryScreen>
  );
}
