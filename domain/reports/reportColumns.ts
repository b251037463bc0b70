import type { Measure } from './figures';
import type { ReportKind, ReportRequest } from './reportRequest';

const AGEING_MEASURES = [
  'notDueCents',
  'overdueUpTo30Cents',
  'overdueUpTo60Cents',
  'overdueUpTo90Cents',
  'overdueOver90Cents',
] as const;

interface ReportColumns {
  /** For rows of a single product, whose quantities share a unit. */
  product?: readonly Measure[];
  /** For rows that group whole documents, or the products of a location. */
  group?: readonly Measure[];
  common: readonly Measure[];
  breakdown?: readonly Measure[];
}

const REPORT_COLUMNS: Record<ReportKind, ReportColumns> = {
  sales: {
    product: ['productQuantity'],
    group: ['invoiceCount'],
    common: ['invoicedCents', 'creditedCents', 'discountCents', 'subtotalCents', 'taxCents', 'salesCents'],
  },
  collections: {
    group: ['paymentCount'],
    common: ['paidAtSaleCents', 'paidOnAccountCents', 'refundedCents', 'collectedCents'],
  },
  receivables: { group: ['invoiceCount'], common: ['overdueDayCount', ...AGEING_MEASURES, 'dueCents'] },
  stock: { product: ['productQuantity', 'unitCostCents'], group: ['productCount'], common: ['valueCents'] },
  lowStock: { product: ['productQuantity', 'minimumQuantity'], common: [] },
  reconciliation: {
    common: [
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
    ],
  },
  returns: {
    product: ['productQuantity', 'damagedQuantity'],
    group: ['creditNoteCount'],
    common: ['resaleableCents', 'damagedCents', 'returnedCents'],
  },
  margin: {
    product: ['productQuantity'],
    common: [
      'subtotalCents',
      'costCents',
      'marginCents',
      'marginPercent',
      'lossCents',
      'expenseCents',
      'netCents',
    ],
  },
  expenses: { group: ['expenseCount'], common: ['routeCashCents', 'expenseCents'] },
  visits: {
    common: [
      'plannedCount',
      'unplannedCount',
      'visitedCount',
      'soldCount',
      'otherVisitCount',
      'noSaleCount',
      'skippedCount',
      'pendingCount',
      'effectivenessPercent',
    ],
    breakdown: ['noSaleCount'],
  },
};

/** The measures that apply to each row of the report, in reading order. */
export function listRowMeasures({ kind, grouping, filters }: ReportRequest): Measure[] {
  const { product = [], group = [], common } = REPORT_COLUMNS[kind];
  const isProductRow = grouping === 'product' || filters.product !== undefined;
  const isGroupRow = !['product', 'taxRate', 'document'].includes(grouping);
  return [...(isGroupRow ? group : []), ...(isProductRow ? product : []), ...common];
}

/** The row measures that have a total. Quantities of different products have none. */
export function listTotalMeasures(request: ReportRequest): Measure[] {
  const { product = [] } = REPORT_COLUMNS[request.kind];
  return listRowMeasures(request).filter(
    (measure) => request.grouping !== 'product' || !product.includes(measure),
  );
}

/** Empty for a report whose breakdown is also one of its groupings. */
export function listBreakdownMeasures(kind: ReportKind): readonly Measure[] {
  return REPORT_COLUMNS[kind].breakdown ?? [];
}
