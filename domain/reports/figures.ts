import { z } from 'zod';
import { roundDecimal } from '../rules/money';

/** Everything that a report can measure. The suffix of a name gives its unit. */
const measureSchema = z.enum([
  // Sales
  'salesCents',
  'invoicedCents',
  'creditedCents',
  'subtotalCents',
  'discountCents',
  'taxCents',
  'invoiceCount',
  'productQuantity',
  // Collections
  'collectedCents',
  'paidAtSaleCents',
  'paidOnAccountCents',
  'refundedCents',
  'paymentCount',
  // Aged receivables
  'dueCents',
  'notDueCents',
  'overdueCents',
  'overdueUpTo30Cents',
  'overdueUpTo60Cents',
  'overdueUpTo90Cents',
  'overdueOver90Cents',
  'overdueDayCount',
  'customerCount',
  'overdueCustomerCount',
  // Stock valuation and low stock
  'valueCents',
  'unitCostCents',
  'productCount',
  'lowStockCount',
  'outOfStockCount',
  'minimumQuantity',
  // Load versus sales
  'openingQuantity',
  'loadedQuantity',
  'returnedQuantity',
  'soldQuantity',
  'unloadedQuantity',
  'adjustedQuantity',
  'otherQuantity',
  'closingQuantity',
  'expectedQuantity',
  'countedQuantity',
  'shortageQuantity',
  'surplusQuantity',
  'soldPercent',
  'truckCount',
  'onRouteCount',
  // Returns
  'returnedCents',
  'resaleableCents',
  'damagedCents',
  'damagedQuantity',
  'creditNoteCount',
  // Margin and expenses
  'costCents',
  'marginCents',
  'marginPercent',
  'lossCents',
  'netCents',
  'expenseCents',
  'routeCashCents',
  'expenseCount',
  // Visits
  'plannedCount',
  'unplannedCount',
  'visitedCount',
  'soldCount',
  'otherVisitCount',
  'noSaleCount',
  'skippedCount',
  'pendingCount',
  'effectivenessPercent',
]);
export type Measure = z.infer<typeof measureSchema>;
export const MEASURES = measureSchema.options;

/** An absent amount, quantity or count is 0. An absent percentage has no base. */
export const figuresSchema = z.partialRecord(measureSchema, z.number().optional());
export type Figures = z.infer<typeof figuresSchema>;

export function getMeasureUnit(measure: Measure): 'Cents' | 'Quantity' | 'Percent' | 'Count' {
  return (['Cents', 'Quantity', 'Percent'] as const).find((suffix) => measure.endsWith(suffix)) ?? 'Count';
}

export function sumFigures(items: readonly Figures[], measures: readonly Measure[]): Figures {
  const totals: Figures = {};
  for (const measure of measures) {
    totals[measure] = items.reduce((total, item) => total + (item[measure] ?? 0), 0);
  }
  return totals;
}

/** Rounded to one decimal. Undefined unless base is positive. */
export function calculatePercent(value: number, base: number): number | undefined {
  return base > 0 ? roundDecimal((value * 100) / base, 1).toNumber() : undefined;
}
