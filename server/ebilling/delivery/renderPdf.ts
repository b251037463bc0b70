import { buffer } from 'node:stream/consumers';
import { formatCostaRicaTime, getConsecutivo } from '@carreta/domain/ebilling/clave';
import { normalizeFiscalText } from '@carreta/domain/ebilling/validation';
import type { FiscalDocumentType } from '@carreta/domain/models/fiscalDocument';
import type { OrderLineFields } from '@carreta/domain/models/order';
import type { Party } from '@carreta/domain/models/party';
import { calculateTotals } from '@carreta/domain/rules/lineAmounts';
import { convertQuantityToDecimal } from '@carreta/domain/rules/money';
import dayjs from 'dayjs';
import PdfDocument from 'pdfkit';
import type { FiscalContent } from '../fiscalContent';
import { PAYMENT_METHODS, UNIT_CODES } from '../hacienda/codes';

// A Costa Rican receipt is in Spanish, whatever the language of the seller's phone.

export const DOCUMENT_TITLES: Record<FiscalDocumentType, string> = {
  invoice: 'Factura electrónica',
  ticket: 'Tiquete electrónico',
  credit_note: 'Nota de crédito electrónica',
};

const LINE_HEADINGS = ['Detalle', 'Cantidad', 'Precio', 'Descuento', 'IVA', 'Total'];
const RULE_COLOR = '#cccccc';

const amountFormat = new Intl.NumberFormat('es-CR', { minimumFractionDigits: 2, maximumFractionDigits: 5 });

function formatCents(cents: number): string {
  return amountFormat.format(cents / 100);
}

function writeBlock(pdf: PDFKit.PDFDocument, heading: string, lines: (string | null | false)[]): void {
  pdf.font('Helvetica-Bold').fontSize(11).text(normalizeFiscalText(heading)).font('Helvetica').fontSize(9);
  for (const line of lines) {
    if (line) {
      pdf.text(normalizeFiscalText(line), { lineGap: 1.5 });
    }
  }
  pdf.moveDown();
}

function writeParty(pdf: PDFKit.PDFDocument, role: string, party: Party, location: string | null): void {
  writeBlock(pdf, `${role}: ${party.name}`, [
    party.tradeName,
    party.taxIdNumber && `Identificación ${party.taxIdNumber}`,
    party.activityCode && `Actividad económica ${party.activityCode}`,
    party.address,
    location,
    [party.phone, party.email].filter(Boolean).join(' · '),
  ]);
}

function formatLine(line: OrderLineFields): string[] {
  const unit = UNIT_CODES[line.unit];
  return [
    `${normalizeFiscalText(line.productName)}\nCABYS ${line.cabys}`,
    `${convertQuantityToDecimal(line.quantity).replace('.', ',')} ${unit.tradeName ?? unit.code}`,
    amountFormat.format(Number(line.unitPrice)),
    formatCents(line.discountCents),
    `${formatCents(line.taxCents)}\n${line.taxPercent.replace('.', ',')} %`,
    formatCents(line.totalCents),
  ];
}

function writeLines(pdf: PDFKit.PDFDocument, lines: readonly OrderLineFields[]): void {
  pdf.table({
    columnStyles: ['*', 62, 68, 62, 62, 76],
    defaultStyle: { border: [0, 0, 0.5, 0], borderColor: RULE_COLOR, padding: 4 },
    data: [LINE_HEADINGS, ...lines.map(formatLine)].map((row) =>
      row.map((text, index) => ({ text, align: { x: index === 0 ? 'left' : 'right', y: 'top' } as const })),
    ),
  });
  const { subtotalCents, discountCents, taxCents, totalCents } = calculateTotals(lines);
  const options = { align: 'right', lineGap: 3 } as const;
  pdf
    .moveDown()
    .text(`Venta ${formatCents(subtotalCents + discountCents)}`, options)
    .text(`Descuentos ${formatCents(discountCents)}`, options)
    .text(`IVA ${formatCents(taxCents)}`, options);
  pdf
    .font('Helvetica-Bold')
    .fontSize(12)
    .text(`Total CRC ${formatCents(totalCents)}`, options)
    .moveDown();
}

export function renderPdf(content: FiscalContent, issuerLocation: string): Promise<Buffer> {
  const { clave, receiver, payments } = content;
  const localTime = formatCostaRicaTime(content.issuedAt).slice(0, 19);
  const pdf = new PdfDocument({ size: 'LETTER', margin: 48, lang: 'es-CR' });
  pdf.font('Helvetica-Bold').fontSize(18).text(DOCUMENT_TITLES[content.type]);
  writeBlock(pdf, `Consecutivo ${getConsecutivo(clave)}`, [
    `Clave ${clave}`,
    content.environment === 'sandbox' && 'DOCUMENTO DE PRUEBA, SIN VALIDEZ TRIBUTARIA',
    `Fecha de emisión: ${dayjs(localTime).format('DD/MM/YYYY HH:mm')}`,
    `Condición de venta: ${content.terms === 'cash' ? 'Contado' : `Crédito a ${content.creditDays} días`}`,
    payments.length > 0 &&
      `Medio de pago: ${payments.map(({ method }) => PAYMENT_METHODS[method].description).join(', ')}`,
  ]);
  writeParty(pdf, 'Emisor', content.issuer, issuerLocation);
  if (receiver) {
    writeParty(pdf, 'Receptor', receiver, null);
  }
  writeLines(pdf, content.lines);
  for (const { reason, document } of content.references) {
    writeBlock(pdf, 'Referencia', [reason, `Clave ${document.clave}`]);
  }
  pdf.font('Helvetica').fontSize(8).text('Autorizada mediante resolución MH-DGT-RES-0027-2024. Versión 4.4.');
  pdf.end();
  return buffer(pdf);
}
