import type { DocumentRow, FactSource } from './factSource';
import type { Report } from './report';
import type { DocumentCursor, ReportRequest } from './reportRequest';
import { compareText } from './reportRows';

function getCursor({ id, document: { businessDate, occurredAt, reference } }: DocumentRow): DocumentCursor {
  return { businessDate, occurredAt, reference, id };
}

/** Newest first. */
function compareCursors(first: DocumentCursor, second: DocumentCursor): number {
  return (
    compareText(second.businessDate, first.businessDate) ||
    compareText(second.occurredAt, first.occurredAt) ||
    compareText(second.reference ?? '', first.reference ?? '') ||
    compareText(first.id, second.id)
  );
}

/** Up to documentLimit documents of all sources that follow the request's cursor. */
export async function getDocumentPage(
  sources: FactSource[],
  request: ReportRequest,
): Promise<Pick<Report, 'rows' | 'hasMoreRows' | 'nextCursor'>> {
  const { cursor, documentLimit } = request;
  // One document beyond the limit tells whether there are more.
  const sourceRows = await Promise.all(
    sources.map((source) => source.listDocuments(request, documentLimit + 1)),
  );
  const documents = sourceRows
    .flat()
    .filter((row) => !cursor || compareCursors(getCursor(row), cursor) > 0)
    .sort((first, second) => compareCursors(getCursor(first), getCursor(second)));
  const rows = documents.slice(0, documentLimit);
  const lastRow = rows.at(-1);
  return lastRow && documents.length > documentLimit
    ? { rows, hasMoreRows: true, nextCursor: getCursor(lastRow) }
    : { rows, hasMoreRows: false };
}
