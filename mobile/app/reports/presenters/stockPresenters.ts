import type { Figures } from '@carreta/domain/reports/figures';
import { joinTexts, type PresenterContext, type ReportPresenter, type RowNote } from './presenter';
import type { FigureLineProps } from '../../../components/cards/FigureLine';

export const stockPresenter: ReportPresenter = {
  icon: 'warehouse',
  defaultPreset: 'today',
  mainMeasure: 'valueCents',
  describeSummary(report, { t, formatShortMoney, buildBreakdownSegments }) {
    const { valueCents = 0, productCount = 0, lowStockCount = 0 } = report.totals;
    return {
      label: t('reports.measures.valueCents'),
      value: formatShortMoney(valueCents),
      caption: joinTexts(
        t('reports.counts.products', { count: productCount }),
        lowStockCount > 0 && t('reports.counts.lowStock', { count: lowStockCount }),
      ),
      segments: report.breakdown.length > 1 ? buildBreakdownSegments(report, 'valueCents') : [],
    };
  },
  describeRow(row, { t, formatRowQuantity, formatFigure }) {
    const { productCount = 0, lowStockCount = 0 } = row.figures;
    return {
      subtitle: row.product
        ? `${formatRowQuantity(row)} × ${formatFigure(row.figures, 'unitCostCents')}`
        : t('reports.counts.products', { count: productCount }),
      note: lowStockCount > 0 ? { text: t('reports.measures.lowStockCount'), color: 'warning' } : undefined,
    };
  },
};

export const lowStockPresenter: ReportPresenter = {
  icon: 'package-variant-closed',
  defaultPreset: 'today',
  mainMeasure: 'productQuantity',
  describeSummary: ({ totals: { lowStockCount = 0, outOfStockCount = 0 } }, { t }) => ({
    label: t('reports.atOrBelowMinimum'),
    value: t('reports.counts.products', { count: lowStockCount }),
    caption: joinTexts(
      outOfStockCount > 0 && t('reports.counts.outOfStock', { count: outOfStockCount }),
      t('reports.allLocations'),
    ),
  }),
  describeRow: (row, { t, formatRowQuantity, formatFigure }) => ({
    value: formatRowQuantity(row),
    subtitle: t('reports.minimum', { quantity: formatFigure(row.figures, 'minimumQuantity') }),
    note: row.figures.outOfStockCount
      ? { text: t('reports.measures.outOfStockCount'), color: 'error' }
      : { text: t('reports.measures.lowStockCount'), color: 'warning' },
  }),
};

/** The terms from opening to closing, each with the sign that it has in the sum. */
function buildEquationLines(
  figures: Figures,
  { buildLine, buildDeduction, formatQuantityChange }: PresenterContext,
): FigureLineProps[] {
  const buildChange = (measure: keyof Figures): FigureLineProps => ({
    ...buildLine(figures, measure),
    value: formatQuantityChange(figures[measure] ?? 0),
  });
  return [
    buildLine(figures, 'openingQuantity'),
    buildChange('loadedQuantity'),
    buildChange('returnedQuantity'),
    buildDeduction(figures, 'soldQuantity'),
    buildDeduction(figures, 'unloadedQuantity'),
    buildChange('adjustedQuantity'),
    ...(figures.otherQuantity ? [buildChange('otherQuantity')] : []),
    { ...buildLine(figures, 'closingQuantity'), isTotal: true },
  ];
}

function hasCount({ expectedQuantity = 0, countedQuantity = 0 }: Figures): boolean {
  return expectedQuantity !== 0 || countedQuantity !== 0;
}

function getCountNote(figures: Figures, { t, formatFigure }: PresenterContext): RowNote {
  if (figures.shortageQuantity) {
    return {
      text: t('reports.count.short', { quantity: formatFigure(figures, 'shortageQuantity') }),
      color: 'error',
    };
  }
  if (figures.surplusQuantity) {
    return {
      text: t('reports.count.over', { quantity: formatFigure(figures, 'surplusQuantity') }),
      color: 'warning',
    };
  }
  return hasCount(figures)
    ? { text: t('reports.count.matches'), color: 'success' }
    : { text: t('reports.count.none'), color: 'onSurfaceVariant' };
}

export const reconciliationPresenter: ReportPresenter = {
  icon: 'truck-check-outline',
  defaultPreset: 'today',
  mainMeasure: 'soldPercent',
  describeSummary({ totals }, context) {
    const { t, request, today, formatFigure, buildLine, buildNonZeroLines } = context;
    const soldPercent = formatFigure(totals, 'soldPercent');
    const isFleetToday = request.startDate === today && request.filters.truck === undefined;
    const headline = isFleetToday
      ? {
          label: t('reports.measures.onRouteCount'),
          value: t('reports.fraction', { part: totals.onRouteCount, total: totals.truckCount }),
          caption: `${t('reports.measures.soldPercent')}: ${soldPercent}`,
        }
      : { label: t('reports.measures.soldPercent'), value: soldPercent };
    const countLines = hasCount(totals)
      ? [buildLine(totals, 'expectedQuantity'), buildLine(totals, 'countedQuantity')]
      : [];
    const differenceLines = buildNonZeroLines(totals, ['shortageQuantity', 'surplusQuantity']);
    return {
      ...headline,
      sections: [
        { lines: buildEquationLines(totals, context) },
        { title: t('reports.count.last'), lines: countLines },
        {
          title: t('reports.count.differences'),
          lines: differenceLines.map((line) => ({ ...line, valueColor: 'error' })),
        },
      ],
    };
  },
  describeRow({ figures, product }, context) {
    const { t, formatPercent, buildLine } = context;
    const countCells = hasCount(figures) ? [{ ...buildLine(figures, 'countedQuantity'), isTotal: true }] : [];
    return {
      value: null,
      subtitle: joinTexts(
        product && t(`common.units.${product.unit}`),
        figures.soldPercent !== undefined &&
          t('reports.soldShare', { percent: formatPercent(figures.soldPercent) }),
      ),
      note: getCountNote(figures, context),
      progressPercent: figures.soldPercent,
      grid: { columnCount: 4, cells: [...buildEquationLines(figures, context), ...countCells] },
    };
  },
};
