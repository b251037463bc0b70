import type { OrderTotals } from '@carreta/domain/models/order';
import type { Product } from '@carreta/domain/models/product';
import { calculateTotals } from '@carreta/domain/rules/lineAmounts';
import {
  checkOrderSize,
  createOrderPricer,
  isOnSale,
  type DraftLine,
  type OrderPricing,
  type OrderSizeError,
} from '@carreta/domain/rules/orderPricing';
import { checkStock } from '@carreta/domain/rules/stockCheck';
import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../context/FeedbackContext';
import { saveOrderDraft, type OrderTarget } from '../../services/entities/orderDrafts';
import type { OrderEditorData } from '../../services/queries/orderEditorQueries';
import { createObservable, type Observable } from '../../utils/emitter';
import { useObservable } from '../core/useObservable';
import { useSessionAction } from '../core/useSessionAction';

/** Holds the lines outside React state, so that a stepper tap re-renders only its row and the totals. */
export interface DraftStore extends Observable<readonly DraftLine[]> {
  setValue(lines: readonly DraftLine[]): void;
  findLine(productId: string): DraftLine | undefined;
  /** The product as it was last passed to updateLine. */
  findProduct(productId: string): Product | undefined;
  /** Adds or changes a product's line. A quantity of 0 removes it. */
  updateLine(product: Product, changes: Pick<DraftLine, 'quantity'> & Partial<DraftLine>): void;
}

function createDraftStore(initialLines: readonly DraftLine[]): DraftStore {
  const observable = createObservable(initialLines);
  const products = new Map<string, Product>();
  const findLine: DraftStore['findLine'] = (productId) =>
    observable.getValue().find((line) => line.productId === productId);
  return {
    ...observable,
    findLine,
    findProduct: (productId) => products.get(productId),
    updateLine(product, changes) {
      const productId = product.id;
      products.set(productId, product);
      const lines = new Map(observable.getValue().map((line) => [line.productId, line]));
      lines.set(productId, { productId, discountPercent: '0', ...lines.get(productId), ...changes });
      observable.setValue([...lines.values()].filter((line) => line.quantity > 0));
    },
  };
}

/** Every change is written to the database at once, so the draft survives process termination. */
export function useDraftStore(target: OrderTarget, initialLines: readonly DraftLine[]): DraftStore {
  const { t } = useTranslation();
  const { showError } = useFeedback();
  const saveDraft = useSessionAction(saveOrderDraft);
  const [store] = useState(() => createDraftStore(initialLines));
  useEffect(
    () =>
      store.subscribe((lines) => {
        saveDraft(target, lines).catch(() => showError(t('orders.editor.draftNotSaved')));
      }),
    [store, saveDraft, target, showError, t],
  );
  return store;
}

export function useDraftLine(store: DraftStore, productId: string): DraftLine | undefined {
  return useSyncExternalStore(store.subscribe, () => store.findLine(productId));
}

export function useDraftLineCount(store: DraftStore): number {
  return useSyncExternalStore(store.subscribe, () => store.getValue().length);
}

/** Whether the draft has a line, of any quantity, for each product of lines. */
export function useHasDraftLines(store: DraftStore, lines: readonly DraftLine[]): boolean {
  return useSyncExternalStore(store.subscribe, () => lines.every((line) => store.findLine(line.productId)));
}

interface DraftSummary {
  lines: DraftLine[];
  totals: OrderTotals;
  /** The products of which the order has more than the truck. */
  shortProductNames: string[];
  sizeError: OrderSizeError | null;
}

/** pricing lacks the products that were added to the draft after it was loaded. */
function addDraftProducts(pricing: OrderPricing, store: DraftStore): OrderPricing {
  return { ...pricing, products: { get: (id) => pricing.products.get(id) ?? store.findProduct(id) } };
}

export function useDraftSummary(store: DraftStore, data: OrderEditorData): DraftSummary {
  const pricing = useMemo(() => addDraftProducts(data.pricing, store), [data.pricing, store]);
  // A sync may archive a product while the editor is open.
  const lines = useObservable(store).filter((line) => isOnSale(pricing, line.productId));
  const priceLines = useMemo(() => createOrderPricer(pricing), [pricing]);
  const pricedLines = priceLines(lines);
  const stockError = pricing.stock && checkStock(pricedLines, pricing.stock);
  const shortages = stockError?.shortages ?? [];
  return {
    lines,
    totals: calculateTotals(pricedLines),
    shortProductNames: shortages.flatMap(({ productId }) => pricing.products.get(productId)?.name ?? []),
    sizeError: checkOrderSize(pricedLines),
  };
}
