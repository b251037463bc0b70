import type { Reader } from '../../database/store';
import {
  buildDocumentCount,
  CREDIT_NOTE_COLUMNS,
  CREDIT_NOTE_LINE_COLUMNS,
  hasLineFilter,
  INVOICE_COLUMNS,
  INVOICE_LINE_COLUMNS,
  selectCreditNoteLines,
  selectCreditNotes,
  selectInvoiceLines,
  selectInvoices,
} from '../documentFacts';
import { buildCount, buildNegatedSum, buildSum, createFactSource, type FactSource } from '../factSource';
import { buildPeriodReport } from '../periodReport';
import type { Report } from '../report';
import type { ReportFilters, ReportRequest } from '../reportRequest';

function createHeaderSources(reader: Reader): FactSource[] {
  const invoices = createFactSource(selectInvoices(reader), {
    ...INVOICE_COLUMNS,
    measures: {
      invoiceCount: buildCount(),
      discountCents: buildSum('discountCents'),
      subtotalCents: buildSum('subtotalCents'),
      taxCents: buildSum('taxCents'),
    },
  });
  const creditNotes = createFactSource(selectCreditNotes(reader), {
    ...CREDIT_NOTE_COLUMNS,
    measures: {
      creditedCents: buildSum('totalCents'),
      discountCents: buildNegatedSum('discountCents'),
      subtotalCents: buildNegatedSum('subtotalCents'),
      taxCents: buildNegatedSum('taxCents'),
    },
  });
  return [invoices, creditNotes];
}

function createLineSources(reader: Reader, filters: ReportFilters): FactSource[] {
  const invoices = createFactSource(selectInvoiceLines(reader), {
    ...INVOICE_LINE_COLUMNS,
    measures: {
      invoiceCount: buildDocumentCount('orders', 'orderLines', filters),
      productQuantity: buildSum('orderLines.quantity'),
      discountCents: buildSum('orderLines.discountCents'),
      subtotalCents: buildSum('orderLines.netCents'),
      taxCents: buildSum('orderLines.taxCents'),
    },
  });
  const creditNotes = createFactSource(selectCreditNoteLines(reader), {
    ...CREDIT_NOTE_LINE_COLUMNS,
    measures: {
      creditedCents: buildSum('creditNoteLines.totalCents'),
      productQuantity: buildNegatedSum('creditNoteLines.quantity'),
      discountCents: buildNegatedSum('creditNoteLines.discountCents'),
      subtotalCents: buildNegatedSum('creditNoteLines.netCents'),
      taxCents: buildNegatedSum('creditNoteLines.taxCents'),
    },
  });
  return [invoices, creditNotes];
}

/** Invoices less credit notes. It reads lines only where it must, because headers are several times fewer. */
export function getSalesReport(reader: Reader, request: ReportRequest): Promise<Report> {
  const { grouping, filters } = request;
  const isLineGrouping = grouping === 'product' || grouping === 'taxRate';
  const needsLines = isLineGrouping || hasLineFilter(filters);
  return buildPeriodReport(reader, request, {
    sources: needsLines ? createLineSources(reader, filters) : createHeaderSources(reader),
    hasOverlappingRows: isLineGrouping && hasLineFilter(filters),
    deriveFigures: ({ subtotalCents = 0, taxCents = 0, creditedCents = 0 }) => ({
      salesCents: subtotalCents + taxCents,
      invoicedCents: subtotalCents + taxCents + creditedCents,
    }),
    sortMeasure: 'salesCents',
  });
}
