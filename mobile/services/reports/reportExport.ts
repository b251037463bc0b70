import { getMeasureUnit, sumFigures, type Figures } from '@carreta/domain/reports/figures';
import type { Report, ReportRow } from '@carreta/domain/reports/report';
import { listTotalMeasures } from '@carreta/domain/reports/reportColumns';
import {
  MAX_DOCUMENT_ROWS,
  REPORT_DEFINITIONS,
  type DocumentCursor,
  type ReportRequest,
} from '@carreta/domain/reports/reportRequest';
import { countDaysBetween } from '@carreta/domain/utils/dates';
import { buildReportCsv, type CsvLocale } from './reportCsv';
import { loadReport } from './reportService';
import type { SharedFile } from '../device/deviceServices';
import type { Session } from '../session/session';

const DOCUMENTS_PER_PAGE = 1000;

/** Ends an export. It is thrown, because the file is already being written and must not be shared. */
export class ReportExportError extends Error {
  readonly reason: 'tooManyRows' | 'dataChanged' | 'aborted';

  constructor(reason: ReportExportError['reason']) {
    super(`the report export ended with reason "${reason}"`);
    this.reason = reason;
  }
}

interface ExportOptions {
  documentsPerPage?: number;
  /** Stops the export before its next page. */
  signal?: AbortSignal;
  onProgress?(percent: number): void;
}

/** The share of the range's days that are written. */
function calculateProgressPercent({ startDate, endDate }: ReportRequest, cursor: DocumentCursor): number {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  return Math.floor((countDaysBetween(cursor.businessDate, endDate) * 100) / dayCount);
}

/** Reads the pages after firstPage. A sync may run between two, so their rows are checked against the totals. */
function createRowReader(
  session: Session,
  request: ReportRequest,
  firstPage: Report,
  { signal, onProgress }: ExportOptions,
): () => Promise<ReportRow[]> {
  const measures = listTotalMeasures(request).filter((measure) => getMeasureUnit(measure) !== 'Percent');
  const addRows = (figures: Figures, { rows }: Report): Figures =>
    sumFigures([figures, ...rows.map((row) => row.figures)], measures);
  let sums = addRows({}, firstPage);
  let cursor = firstPage.nextCursor;

  return async () => {
    if (signal?.aborted) {
      throw new ReportExportError('aborted');
    }
    if (!cursor) {
      return [];
    }
    onProgress?.(calculateProgressPercent(request, cursor));
    const page = await loadReport(session, { ...request, cursor });
    sums = addRows(sums, page);
    cursor = page.nextCursor;
    if (!cursor && measures.some((measure) => sums[measure] !== firstPage.totals[measure])) {
      throw new ReportExportError('dataChanged');
    }
    return page.rows;
  };
}

/** A CSV file of every row of the report. It holds one page of documents at a time. Throws ReportExportError. */
export async function createReportExport(
  session: Session,
  locale: CsvLocale,
  request: ReportRequest,
  options: ExportOptions = {},
): Promise<SharedFile> {
  const { documentsPerPage = DOCUMENTS_PER_PAGE } = options;
  const documentLimit = REPORT_DEFINITIONS[request.kind].isBalance ? MAX_DOCUMENT_ROWS : documentsPerPage;
  const pageRequest = { ...request, documentLimit };
  const firstPage = await loadReport(session, pageRequest);
  if (firstPage.hasMoreRows && !firstPage.nextCursor) {
    throw new ReportExportError('tooManyRows');
  }
  return buildReportCsv(
    locale,
    request,
    firstPage,
    createRowReader(session, pageRequest, firstPage, options),
  );
}
