import type { Reader } from '../../database/store';
import {
  buildDocumentCount,
  CREDIT_NOTE_LINE_COLUMNS,
  INVOICE_LINE_COLUMNS,
  selectCreditNoteLines,
  selectInvoiceLines,
} from '../documentFacts';
import { buildNegatedSum, buildSum, createFactSource } from '../factSource';
import { buildPeriodReport } from '../periodReport';
import type { Report } from '../report';
import type { ReportRequest } from '../reportRequest';

/** Invoices less credit notes, broken down by tax rate. */
export function getSalesReport(reader: Reader, request: ReportRequest): Promise<Report> {
  const invoices = createFactSource(selectInvoiceLines(reader), {
    ...INVOICE_LINE_COLUMNS,
    breakdown: 'orderLines.taxPercent',
    measures: {
      invoiceCount: buildDocumentCount('orders', 'orderLines', request.filters),
      productQuantity: buildSum('orderLines.quantity'),
      discountCents: buildSum('orderLines.discountCents'),
      subtotalCents: buildSum('orderLines.netCents'),
      taxCents: buildSum('orderLines.taxCents'),
    },
  });
  const creditNotes = createFactSource(selectCreditNoteLines(reader), {
    ...CREDIT_NOTE_LINE_COLUMNS,
    breakdown: 'creditNoteLines.taxPercent',
    measures: {
      creditedCents: buildSum('creditNoteLines.totalCents'),
      productQuantity: buildNegatedSum('creditNoteLines.quantity'),
      discountCents: buildNegatedSum('creditNoteLines.discountCents'),
      subtotalCents: buildNegatedSum('creditNoteLines.netCents'),
      taxCents: buildNegatedSum('creditNoteLines.taxCents'),
    },
  });
  return buildPeriodReport(reader, request, {
    sources: [invoices, creditNotes],
    deriveFigures: ({ subtotalCents = 0, taxCents = 0, creditedCents = 0 }) => ({
      salesCents: subtotalCents + taxCents,
      invoicedCents: subtotalCents + taxCents + creditedCents,
    }),
    sortMeasure: 'salesCents',
  });
}
