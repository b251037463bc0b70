import ReceiptPrinterEncoder from '@point-of-sale/receipt-printer-encoder';
import type { LabelledValue, PrintDocument, PrintedParty, PrintedTable } from './printDocument';

export type PaperWidth = '58' | '80';

const COLUMN_COUNTS: Record<PaperWidth, number> = { '58': 32, '80': 48 };
/** Moves the last line past the tear bar. */
const FINAL_FEED_LINE_COUNT = 4;

/** A control character in a name would be a printer command. The others are missing from code page 850. */
function convertToPrintableText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\p{Cc}\s]/gu, ' ')
    .replace(/[−–—]/g, '-')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"');
}

function printLines(encoder: ReceiptPrinterEncoder, lines: readonly (string | null)[]): void {
  for (const line of lines) {
    if (line !== null) {
      encoder.line(convertToPrintableText(line));
    }
  }
}

function printBoldLines(encoder: ReceiptPrinterEncoder, lines: readonly (string | null)[]): void {
  encoder.bold(true);
  printLines(encoder, lines);
  encoder.bold(false);
}

function printParty(encoder: ReceiptPrinterEncoder, party: PrintedParty): void {
  printBoldLines(encoder, [party.name]);
  printLines(encoder, party.details);
}

/** Sets the value at the right edge, on a line of its own when the label leaves no room. */
function formatPair({ columns }: ReceiptPrinterEncoder, { label, value }: LabelledValue): string[] {
  if (label.length + value.length < columns) {
    return [label + value.padStart(columns - label.length)];
  }
  return [label, value.padStart(columns)];
}

function printTable(encoder: ReceiptPrinterEncoder, table: PrintedTable): void {
  printBoldLines(encoder, table.columns.slice(0, 1));
  for (const { cells, compactDetail } of table.rows) {
    printLines(encoder, [
      ...cells.slice(0, 1),
      ...formatPair(encoder, { label: ` ${compactDetail}`, value: cells.at(-1) ?? '' }),
    ]);
  }
}

export function renderEscPos(document: PrintDocument, paperWidth: PaperWidth): Uint8Array {
  const encoder = new ReceiptPrinterEncoder({
    language: 'esc-pos',
    columns: COLUMN_COUNTS[paperWidth],
    newline: '\n',
  });
  // Code page 850 has the capital accented letters that the default, 437, lacks.
  encoder.initialize().codepage('cp850').align('center');
  printParty(encoder, document.issuer);
  encoder.newline();
  printBoldLines(encoder, [
    document.title.toUpperCase(),
    document.number,
    ...document.marks.map((mark) => `*** ${mark} ***`),
  ]);

  encoder.align('left').rule();
  printLines(
    encoder,
    document.facts.flatMap((fact) => formatPair(encoder, fact)),
  );
  if (document.receiver) {
    printParty(encoder.rule(), document.receiver);
  }
  for (const table of document.tables) {
    printTable(encoder.rule(), table);
  }

  encoder.rule();
  for (const total of document.totals) {
    (total.isEmphasized ? printBoldLines : printLines)(encoder, formatPair(encoder, total));
  }
  printLines(encoder.newline().align('center'), document.notes);
  if (document.signatureLabel !== null) {
    printLines(encoder.newline(3).rule(), [document.signatureLabel]);
  }
  return encoder.newline(FINAL_FEED_LINE_COUNT).cut('partial').encode();
}
