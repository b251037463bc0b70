import type { BusinessDate } from '@carreta/domain/models/primitives';
import type { DatePreset } from '@carreta/domain/reports/dateRanges';
import { getMeasureUnit, type Figures, type Measure } from '@carreta/domain/reports/figures';
import type { Report, ReportDocument, ReportRow } from '@carreta/domain/reports/report';
import type { ReportRequest } from '@carreta/domain/reports/reportRequest';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../../components/text/Icon';
import { useProfile } from '../../../context/SessionContext';
import { useFormatters } from '../../../hooks/core/useFormatters';
import { useQuantityFormatters } from '../../../hooks/core/useQuantityFormatters';
import type { FigureLineProps } from '../../../components/cards/FigureLine';
import type { SummarySegment } from '../../../components/cards/SummaryCard';
import type { ColorName } from '../../../styles/colors';
import type { Formatters } from '../../../utils/formatters';
import type { QuantityFormatters } from '../../../utils/quantityFormatters';
import { getBreakdownLabel, getDocumentReference } from '../../../utils/reportLabels';

const SERIES_COLORS: ColorName[] = ['primary', 'markYellow', 'success', 'markOrange'];

export interface Summary {
  label: string;
  value: string;
  valueColor?: ColorName;
  caption?: string;
  /** Drawn as one bar with a legend. */
  segments?: SummarySegment[];
  sections?: { title?: string; lines: FigureLineProps[] }[];
}

export interface RowNote {
  text: string;
  color: ColorName;
}

/** Figures below a row. A narrow screen shows fewer columns. */
export interface RowGrid {
  columnCount: number;
  cells: FigureLineProps[];
}

interface RowDescription {
  /** A document's row shows its reference and date instead. */
  subtitle?: string;
  /** By default the main measure. Null shows none. */
  value?: string | null;
  /** By default an amount's share of the total. Null shows none. */
  note?: RowNote | null;
  /** Drawn as a bar below the row. */
  progressPercent?: number;
  grid?: RowGrid;
}

export interface PresenterContext extends Formatters, QuantityFormatters {
  t: TFunction;
  request: ReportRequest;
  today: BusinessDate;
  formatFigure(figures: Figures, measure: Measure): string;
  formatDocument(document: ReportDocument): string;
  /** Undefined for a row that is not a product. */
  formatRowQuantity(row: ReportRow): string | undefined;
  buildLine(figures: Figures, measure: Measure): FigureLineProps;
  /** A line whose figure is subtracted. */
  buildDeduction(figures: Figures, measure: Measure): FigureLineProps;
  buildNonZeroLines(figures: Figures, measures: readonly Measure[]): FigureLineProps[];
  buildSegment(figures: Figures, measure: Measure, color: ColorName): SummarySegment;
  buildBreakdownSegments(report: Report, measure: Measure): SummarySegment[];
}

/** Turns one kind of report into the texts of the report screen. */
export interface ReportPresenter {
  icon: IconName;
  defaultPreset: DatePreset;
  /** The value of each row and of the chart by day. */
  mainMeasure: Measure;
  describeSummary(report: Report, context: PresenterContext): Summary;
  describeRow(row: ReportRow, context: PresenterContext): RowDescription;
}

export function joinTexts(...texts: (string | false | null | undefined)[]): string {
  return texts.filter(Boolean).join(' · ');
}

export function usePresenterContext(request: ReportRequest): PresenterContext {
  const { t } = useTranslation();
  const { today } = useProfile();
  const formatters = useFormatters();
  const quantityFormatters = useQuantityFormatters();

  function formatFigure(figures: Figures, measure: Measure): string {
    const value = figures[measure];
    switch (getMeasureUnit(measure)) {
      case 'Cents':
        return formatters.formatMoney(value ?? 0);
      case 'Quantity':
        return formatters.formatQuantity(value ?? 0);
      case 'Percent':
        return value === undefined ? '—' : formatters.formatPercent(value);
      case 'Count':
        return formatters.formatNumber(value ?? 0);
    }
  }

  function buildLine(figures: Figures, measure: Measure): FigureLineProps {
    return { label: t(`reports.measures.${measure}`), value: formatFigure(figures, measure) };
  }

  function buildSegment(figures: Figures, measure: Measure, color: ColorName): SummarySegment {
    return { ...buildLine(figures, measure), size: figures[measure] ?? 0, color };
  }

  return {
    ...formatters,
    ...quantityFormatters,
    t,
    request,
    today,
    formatFigure,
    buildLine,
    buildSegment,
    formatDocument: (document) =>
      joinTexts(getDocumentReference(t, document), formatters.formatDate(document.businessDate)),
    formatRowQuantity: ({ product, figures }) =>
      product && quantityFormatters.formatUnits(figures.productQuantity ?? 0, product.unit),
    // Subtracting from 0 avoids -0, which Intl formats with a sign.
    buildDeduction: (figures, measure) => buildLine({ [measure]: 0 - (figures[measure] ?? 0) }, measure),
    buildNonZeroLines: (figures, measures) =>
      measures.filter((measure) => figures[measure]).map((measure) => buildLine(figures, measure)),
    buildBreakdownSegments: ({ breakdown }, measure) =>
      breakdown.map(({ id, figures }, index) => ({
        ...buildSegment(figures, measure, SERIES_COLORS[index] ?? 'outline'),
        label: getBreakdownLabel(t, request.kind, id),
      })),
  };
}
