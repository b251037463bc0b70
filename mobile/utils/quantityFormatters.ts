import { QUANTITY_SCALE, type Quantity } from '@carreta/domain/models/primitives';
import type { Product, Unit } from '@carreta/domain/models/product';
import { groupBy, sumBy } from '@carreta/domain/utils/collections';
import { isFractionalUnit, splitIntoCases } from '@carreta/domain/rules/quantity';
import type { TFunction } from 'i18next';
import type { Formatters } from './formatters';

interface UnitQuantity {
  quantity: Quantity;
  unit: Unit;
}

export interface QuantityFormatters {
  /** 53 units, or 2.5 kg */
  formatUnits(quantity: Quantity, unit: Unit): string;
  /** 2 cases + 5. Null without a case size or below one full case. */
  formatCases(quantity: Quantity, caseSize: number | null): string | null;
  /** In cases where there is a full one, otherwise in units. */
  formatProductQuantity(quantity: Quantity, product: Pick<Product, 'unit' | 'caseSize'>): string;
  /** 99 units · 6.25 kg: counted goods are summed together, and each weight or volume apart. */
  formatTotalQuantity(items: readonly UnitQuantity[]): string;
  /** +5 or −5 */
  formatQuantityChange(change: Quantity): string;
}

export function createQuantityFormatters(t: TFunction, { formatQuantity }: Formatters): QuantityFormatters {
  function formatUnits(quantity: Quantity, unit: Unit): string {
    return t(`stock.unitCounts.${unit}`, {
      count: Math.abs(quantity) / QUANTITY_SCALE,
      quantity: formatQuantity(quantity),
    });
  }

  function formatCases(quantity: Quantity, caseSize: number | null): string | null {
    if (caseSize === null || quantity < caseSize * QUANTITY_SCALE) {
      return null;
    }
    const { caseCount, looseQuantity } = splitIntoCases(quantity, caseSize);
    const cases = t('stock.caseCount', { count: caseCount });
    return looseQuantity === 0 ? cases : `${cases} + ${formatQuantity(looseQuantity)}`;
  }

  function formatTotalQuantity(items: readonly UnitQuantity[]): string {
    const nonZeroItems = items.filter((item) => item.quantity !== 0);
    const itemsByUnit = groupBy(nonZeroItems, ({ unit }): Unit => (isFractionalUnit(unit) ? unit : 'unit'));
    return [...itemsByUnit]
      .map(([unit, group]) =>
        formatUnits(
          sumBy(group, (item) => item.quantity),
          unit,
        ),
      )
      .join(' · ');
  }

  return {
    formatTotalQuantity,
    formatUnits,
    formatCases,
    formatProductQuantity: (quantity, { unit, caseSize }) =>
      formatCases(quantity, caseSize) ?? formatUnits(quantity, unit),
    formatQuantityChange: (change) => `${change > 0 ? '+' : ''}${formatQuantity(change)}`,
  };
}
