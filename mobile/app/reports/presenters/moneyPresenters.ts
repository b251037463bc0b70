import type { TFunction } from 'i18next';
import type { ReportPresenter, RowNote } from './presenter';

const SEVERE_OVERDUE_DAYS = 60;

export const collectionsPresenter: ReportPresenter = {
  icon: 'cash-multiple',
  defaultPreset: 'last7Days',
  mainMeasure: 'collectedCents',
  describeSummary(report, { t, formatShortMoney, buildLine, buildDeduction, buildBreakdownSegments }) {
    const { totals } = report;
    const refundLines = totals.refundedCents ? [buildDeduction(totals, 'refundedCents')] : [];
    return {
      label: t('reports.measures.collectedCents'),
      value: formatShortMoney(totals.collectedCents ?? 0),
      segments: buildBreakdownSegments(report, 'collectedCents'),
      sections: [
        {
          lines: [
            buildLine(totals, 'paidAtSaleCents'),
            buildLine(totals, 'paidOnAccountCents'),
            ...refundLines,
          ],
        },
      ],
    };
  },
  describeRow: ({ figures }, { t }) => ({
    subtitle: t('reports.counts.payments', { count: figures.paymentCount ?? 0 }),
  }),
};

function getOverdueNote(t: TFunction, dayCount: number): RowNote {
  if (dayCount === 0) {
    return { text: t('reports.measures.notDueCents'), color: 'success' };
  }
  return {
    text: t('customers.dayCount', { count: dayCount }),
    color: dayCount > SEVERE_OVERDUE_DAYS ? 'error' : 'warning',
  };
}

export const receivablesPresenter: ReportPresenter = {
  icon: 'credit-card-clock-outline',
  defaultPreset: 'today',
  mainMeasure: 'dueCents',
  describeSummary: ({ totals }, { t, formatShortMoney, buildSegment }) => ({
    label: t('reports.owedBy', { count: totals.customerCount ?? 0 }),
    value: formatShortMoney(totals.dueCents ?? 0),
    segments: [
      buildSegment(totals, 'notDueCents', 'primary'),
      buildSegment(totals, 'overdueUpTo30Cents', 'markYellow'),
      buildSegment(totals, 'overdueUpTo60Cents', 'markOrange'),
      buildSegment(totals, 'overdueUpTo90Cents', 'error'),
      buildSegment(totals, 'overdueOver90Cents', 'errorStrong'),
    ],
  }),
  describeRow: ({ figures: { invoiceCount = 0, overdueDayCount = 0 } }, { t }) => ({
    subtitle: t('reports.counts.invoices', { count: invoiceCount }),
    note: getOverdueNote(t, overdueDayCount),
  }),
};

export const marginPresenter: ReportPresenter = {
  icon: 'finance',
  defaultPreset: 'last30Days',
  mainMeasure: 'netCents',
  describeSummary({ totals }, { t, formatShortMoney, formatPercent, buildLine, buildDeduction }) {
    const { netCents = 0, marginPercent } = totals;
    return {
      label: t('reports.netResult'),
      value: formatShortMoney(netCents),
      valueColor: netCents < 0 ? 'error' : undefined,
      caption:
        marginPercent === undefined
          ? undefined
          : t('reports.margin', { percent: formatPercent(marginPercent) }),
      sections: [
        {
          lines: [
            buildLine(totals, 'subtotalCents'),
            buildDeduction(totals, 'costCents'),
            { ...buildLine(totals, 'marginCents'), isTotal: true },
          ],
        },
        {
          lines: [
            buildDeduction(totals, 'lossCents'),
            buildDeduction(totals, 'expenseCents'),
            { ...buildLine(totals, 'netCents'), isTotal: true },
          ],
        },
      ],
    };
  },
  describeRow(row, { t, formatPercent, formatRowQuantity, buildNonZeroLines }) {
    const { marginPercent } = row.figures;
    const color = marginPercent !== undefined && marginPercent < 0 ? 'error' : 'success';
    return {
      subtitle: formatRowQuantity(row),
      note:
        marginPercent === undefined
          ? null
          : { text: t('reports.margin', { percent: formatPercent(marginPercent) }), color },
      grid: row.document
        ? undefined
        : {
            columnCount: 2,
            cells: buildNonZeroLines(row.figures, [
              'subtotalCents',
              'costCents',
              'lossCents',
              'expenseCents',
            ]),
          },
    };
  },
};

export const expensesPresenter: ReportPresenter = {
  icon: 'gas-station-outline',
  defaultPreset: 'last30Days',
  mainMeasure: 'expenseCents',
  describeSummary: (report, { t, formatShortMoney, buildNonZeroLines, buildBreakdownSegments }) => ({
    label: t('reports.spent'),
    value: formatShortMoney(report.totals.expenseCents ?? 0),
    segments: buildBreakdownSegments(report, 'expenseCents'),
    sections: [{ lines: buildNonZeroLines(report.totals, ['routeCashCents']) }],
  }),
  describeRow: ({ figures }, { t }) => ({
    subtitle: t('reports.counts.expenses', { count: figures.expenseCount ?? 0 }),
  }),
};
