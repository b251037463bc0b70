import type { DocumentRow, FactSource } from './factSource';
import { sumFigures, type Figures, type Measure } from './figures';
import type { Report, ReportRow } from './report';
import type { ReportRequest } from './reportRequest';
import { addRowNames, compareText, sortRows, sumIntoRows } from './reportRows';
import type { Reader } from '../database/store';

interface PeriodReportDefinition {
  sources: FactSource[];
  /** Returns the figures that follow from the summed ones. */
  deriveFigures?(sums: Figures): Figures;
  sortMeasure: Measure;
}

/** Reads one document beyond documentLimit, which tells whether there are more. */
async function listDocumentRows(sources: FactSource[], request: ReportRequest): Promise<DocumentRow[]> {
  const rows = await Promise.all(
    sources.map((source) => source.listDocuments(request, request.documentLimit + 1)),
  );
  return rows
    .flat()
    .sort(
      ({ document: first }, { document: second }) =>
        compareText(second.occurredAt, first.occurredAt) ||
        compareText(second.reference ?? '', first.reference ?? ''),
    );
}

/** Adds up the facts that are dated within the request's range. */
export async function buildPeriodReport(
  reader: Reader,
  request: ReportRequest,
  { sources, deriveFigures, sortMeasure }: PeriodReportDefinition,
): Promise<Report> {
  const { grouping, documentLimit } = request;
  const measures = [...new Set(sources.flatMap((source) => source.measures))];
  const completeFigures = (figures: Figures): Figures => ({ ...figures, ...deriveFigures?.(figures) });
  const completeRow = (row: ReportRow): ReportRow => ({ ...row, figures: completeFigures(row.figures) });

  const sumGrouping = grouping === 'document' ? null : grouping;
  const sums = (await Promise.all(sources.map((source) => source.sumFacts(request, sumGrouping)))).flat();
  const breakdownSums = sums.filter((sum) => sum.breakdownId !== null);
  const summary = {
    totals: completeFigures(sumFigures(sums, measures)),
    breakdown: sortRows(
      sumIntoRows(breakdownSums, (sum) => sum.breakdownId, measures).map(completeRow),
      sortMeasure,
    ),
  };

  if (grouping === 'document') {
    const documents = await listDocumentRows(sources, request);
    const rows = documents.slice(0, documentLimit).map(completeRow);
    return { ...summary, rows, hasMoreRows: documents.length > documentLimit };
  }
  const groups = sumIntoRows(sums, (sum) => sum.rowId, measures).map(completeRow);
  const rows =
    grouping === 'day'
      ? groups.sort((first, second) => compareText(second.id, first.id))
      : sortRows(await addRowNames(reader, grouping, groups), sortMeasure);
  return { ...summary, rows, hasMoreRows: false };
}
