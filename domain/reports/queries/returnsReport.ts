import type { Reader } from '../../database/store';
import { buildDocumentCount, CREDIT_NOTE_LINE_COLUMNS, selectCreditNoteLines } from '../documentFacts';
import { buildEquality, buildSum, createFactSource } from '../factSource';
import { buildPeriodReport } from '../periodReport';
import type { Report } from '../report';
import type { ReportRequest } from '../reportRequest';

/** Returned goods at the amounts credited. The cancellation of an invoice is not a return. */
export function getReturnsReport(reader: Reader, request: ReportRequest): Promise<Report> {
  const isDamaged = buildEquality('creditNoteLines.condition', 'damaged');
  const returns = createFactSource(selectCreditNoteLines(reader).where('creditNotes.kind', '=', 'return'), {
    ...CREDIT_NOTE_LINE_COLUMNS,
    measures: {
      creditNoteCount: buildDocumentCount('creditNotes', 'creditNoteLines', request.filters),
      productQuantity: buildSum('creditNoteLines.quantity'),
      damagedQuantity: buildSum('creditNoteLines.quantity', isDamaged),
      returnedCents: buildSum('creditNoteLines.totalCents'),
      damagedCents: buildSum('creditNoteLines.totalCents', isDamaged),
    },
  });
  return buildPeriodReport(reader, request, {
    sources: [returns],
    deriveFigures: ({ returnedCents = 0, damagedCents = 0 }) => ({
      resaleableCents: returnedCents - damagedCents,
    }),
    sortMeasure: 'returnedCents',
  });
}
