import { joinTexts, type ReportPresenter } from './presenter';
import { getBreakdownLabel } from '../../../utils/reportLabels';

const VISIT_OUTCOMES = [
  { measure: 'soldCount', segmentColor: 'success', textColor: 'success' },
  { measure: 'otherVisitCount', segmentColor: 'primary', textColor: 'onPrimaryContainer' },
  { measure: 'noSaleCount', segmentColor: 'markYellow', textColor: 'warning' },
  { measure: 'skippedCount', segmentColor: 'markOrange', textColor: 'error' },
  { measure: 'pendingCount', segmentColor: 'outline', textColor: 'onSurfaceVariant' },
] as const;

export const salesPresenter: ReportPresenter = {
  icon: 'chart-line',
  defaultPreset: 'last7Days',
  mainMeasure: 'salesCents',
  describeSummary({ totals }, { t, formatShortMoney, buildLine }) {
    const { salesCents = 0, invoiceCount = 0, creditedCents = 0 } = totals;
    return {
      label: t('reports.measures.salesCents'),
      value: formatShortMoney(salesCents),
      caption: joinTexts(
        t('reports.counts.invoices', { count: invoiceCount }),
        creditedCents > 0 && t('reports.afterCreditNotes', { amount: formatShortMoney(creditedCents) }),
      ),
      sections: [{ lines: [buildLine(totals, 'subtotalCents'), buildLine(totals, 'taxCents')] }],
    };
  },
  describeRow(row, { t, request, formatRowQuantity, buildLine }) {
    const { figures } = row;
    if (request.grouping === 'taxRate') {
      return {
        grid: {
          columnCount: 2,
          cells: [buildLine(figures, 'subtotalCents'), buildLine(figures, 'taxCents')],
        },
      };
    }
    return {
      subtitle: formatRowQuantity(row) ?? t('reports.counts.invoices', { count: figures.invoiceCount ?? 0 }),
    };
  },
};

export const returnsPresenter: ReportPresenter = {
  icon: 'keyboard-return',
  defaultPreset: 'last30Days',
  mainMeasure: 'returnedCents',
  describeSummary: ({ totals }, { t, formatShortMoney, buildSegment }) => ({
    label: t('reports.measures.returnedCents'),
    value: formatShortMoney(totals.returnedCents ?? 0),
    caption: t('reports.counts.creditNotes', { count: totals.creditNoteCount ?? 0 }),
    segments: [
      buildSegment(totals, 'resaleableCents', 'primary'),
      buildSegment(totals, 'damagedCents', 'error'),
    ],
  }),
  describeRow(row, { t, formatRowQuantity, formatFigure }) {
    const { creditNoteCount = 0, damagedQuantity = 0 } = row.figures;
    const damaged =
      damagedQuantity > 0 && t('reports.damaged', { quantity: formatFigure(row.figures, 'damagedQuantity') });
    return {
      subtitle: row.product
        ? joinTexts(formatRowQuantity(row), damaged)
        : t('reports.counts.creditNotes', { count: creditNoteCount }),
    };
  },
};

export const visitsPresenter: ReportPresenter = {
  icon: 'map-marker-check-outline',
  defaultPreset: 'last7Days',
  mainMeasure: 'effectivenessPercent',
  describeSummary: ({ totals, breakdown }, { t, formatFigure, buildLine, buildSegment }) => ({
    label: t('reports.visitsWithSale'),
    value: formatFigure(totals, 'effectivenessPercent'),
    caption: joinTexts(
      t('reports.counts.planned', { count: totals.plannedCount ?? 0 }),
      totals.unplannedCount ? t('reports.counts.unplanned', { count: totals.unplannedCount }) : null,
      t('reports.counts.visited', { count: totals.visitedCount ?? 0 }),
    ),
    segments: VISIT_OUTCOMES.filter(({ measure }) => totals[measure]).map(({ measure, segmentColor }) =>
      buildSegment(totals, measure, segmentColor),
    ),
    sections: [
      {
        title: t('reports.noSaleReasons'),
        lines: breakdown.map(({ id, figures }) => ({
          ...buildLine(figures, 'noSaleCount'),
          label: getBreakdownLabel(t, 'visits', id),
        })),
      },
    ],
  }),
  describeRow({ figures, document }, { t }) {
    const { plannedCount = 0, visitedCount = 0, soldCount = 0 } = figures;
    if (document) {
      const outcome = VISIT_OUTCOMES.find(({ measure }) => figures[measure]);
      return {
        value: null,
        note: outcome && { text: t(`reports.measures.${outcome.measure}`), color: outcome.textColor },
      };
    }
    return {
      subtitle: joinTexts(
        t('reports.counts.planned', { count: plannedCount }),
        t('reports.counts.visited', { count: visitedCount }),
      ),
      note: { text: t('reports.counts.sold', { count: soldCount }), color: 'onSurfaceVariant' },
    };
  },
};
