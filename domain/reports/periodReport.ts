import { getDocumentPage } from './documentPage';
import type { FactSource, FactSum } from './factSource';
import { sumFigures, type Figures, type Measure } from './figures';
import type { Report, ReportRow } from './report';
import type { Grouping, ReportRequest } from './reportRequest';
import { addRowNames, compareText, sortRows, sumIntoRows } from './reportRows';
import type { Reader } from '../database/store';

interface PeriodReportDefinition {
  sources: FactSource[];
  /** Several rows may count the same document, so the totals need their own query. */
  hasOverlappingRows?: boolean;
  /** Returns the figures that follow from the summed ones. */
  deriveFigures?(sums: Figures): Figures;
  sortMeasure: Measure;
}

async function sumSources(
  sources: FactSource[],
  request: ReportRequest,
  grouping: Grouping | null,
): Promise<FactSum[]> {
  return (await Promise.all(sources.map((source) => source.sumFacts(request, grouping)))).flat();
}

/** Adds up the facts that are dated within the request's range. */
export async function buildPeriodReport(
  reader: Reader,
  request: ReportRequest,
  { sources, hasOverlappingRows, deriveFigures, sortMeasure }: PeriodReportDefinition,
): Promise<Report> {
  const { grouping } = request;
  const measures = [...new Set(sources.flatMap((source) => source.measures))];
  const completeFigures = (figures: Figures): Figures => ({ ...figures, ...deriveFigures?.(figures) });
  const completeRow = (row: ReportRow): ReportRow => ({ ...row, figures: completeFigures(row.figures) });

  const sums = request.cursor
    ? []
    : await sumSources(sources, request, grouping === 'document' ? null : grouping);
  const totalSums = hasOverlappingRows ? await sumSources(sources, request, null) : sums;
  const breakdownSums = totalSums.filter((sum) => sum.breakdownId !== null);
  const breakdown = sumIntoRows(breakdownSums, (sum) => sum.breakdownId, measures);
  const summary = {
    totals: completeFigures(sumFigures(totalSums, measures)),
    breakdown: sortRows(breakdown.map(completeRow), sortMeasure),
  };

  if (grouping === 'document') {
    const page = await getDocumentPage(sources, request);
    return { ...summary, ...page, rows: page.rows.map(completeRow) };
  }
  const groups = sumIntoRows(sums, (sum) => sum.rowId, measures).map(completeRow);
  const rows =
    grouping === 'day'
      ? groups.sort((first, second) => compareText(second.id, first.id))
      : sortRows(await addRowNames(reader, grouping, groups), sortMeasure);
  return { ...summary, rows, hasMoreRows: false };
}
