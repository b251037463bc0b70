import { normalizeSearchText } from '@carreta/domain/utils/search';
import { describeCreditNote } from './describeCreditNote';
import { describeOrder } from './describeOrder';
import { describePayment } from './describePayment';
import { describeSettlement } from './describeSettlement';
import { describeStatement } from './describeStatement';
import { describeTestPage } from './describeTestPage';
import type { DocumentContext } from './documentParts';
import type { PrintDocument } from './printDocument';
import { renderEscPos, type PaperWidth } from './renderEscPos';
import { renderHtml } from './renderHtml';
import { incrementCounter } from '../commands/counters';
import { getSyncState } from '../database/syncState';
import type { BluetoothPrinter, PrinterService } from '../device/printerService';
import type { Session } from '../session/session';

const DOCUMENT_DESCRIBERS = {
  invoice: describeOrder,
  preorder: describeOrder,
  payment: describePayment,
  creditNote: describeCreditNote,
  statement: describeStatement,
  settlement: describeSettlement,
  testPage: describeTestPage,
};

export interface DocumentReference {
  kind: keyof typeof DOCUMENT_DESCRIBERS;
  /** For a statement, the customer's id. */
  id: string;
}

export async function describeDocument(
  context: DocumentContext,
  { kind, id }: DocumentReference,
): Promise<PrintDocument> {
  const document = await DOCUMENT_DESCRIBERS[kind](context, id);
  return { ...document, tables: document.tables.filter((table) => table.rows.length > 0) };
}

/** Only the phone that numbered a document prints its original, and only once. */
async function isReprint({ database }: Session, number: string): Promise<boolean> {
  const { deviceNumber } = await getSyncState(database);
  const printCounter = await database
    .selectFrom('counters')
    .select('value')
    .where('name', '=', `print:${number}`)
    .executeTakeFirst();
  return printCounter !== undefined || Number(/\d+/.exec(number)?.[0]) !== deviceNumber;
}

interface PrintOptions {
  printerService: PrinterService;
  /** Null prints through the system's dialog. */
  printer: BluetoothPrinter | null;
  paperWidth: PaperWidth;
  copyMark: string;
}

/** Reads the document and never changes it, so a failure can be retried safely. */
export async function printDocument(
  session: Session,
  document: PrintDocument,
  options: PrintOptions,
): Promise<void> {
  const { printerService, printer, paperWidth, copyMark } = options;
  const isCopy = document.number !== null && (await isReprint(session, document.number));
  const markedDocument = isCopy ? { ...document, marks: [...document.marks, copyMark] } : document;

  if (printer) {
    await printerService.sendToPrinter(printer, renderEscPos(markedDocument, paperWidth));
  } else if ((await printerService.printHtml(renderHtml(markedDocument))) === 'cancelled') {
    return;
  }
  if (document.number !== null) {
    await incrementCounter(session.database, `print:${document.number}`);
  }
}

export function shareDocument(printerService: PrinterService, document: PrintDocument): Promise<void> {
  const baseName =
    document.number ??
    normalizeSearchText(`${document.title} ${document.receiver?.name ?? ''}`.trim()).replace(/\W+/g, '-');
  return printerService.sharePdf(renderHtml(document), `${baseName}.pdf`);
}
