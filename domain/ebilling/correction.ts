import { fiscalCorrectionSchema, type FiscalCorrection, type FiscalDocument } from '../models/fiscalDocument';
import type { OrderLineFields } from '../models/order';

export function parseCorrection(document: FiscalDocument | null): FiscalCorrection | null {
  return document?.correction ? fiscalCorrectionSchema.parse(JSON.parse(document.correction)) : null;
}

export function correctLines<Line extends OrderLineFields>(
  lines: readonly Line[],
  correction: FiscalCorrection | null,
): Line[] {
  return lines.map((line) => ({ ...line, ...correction?.productsById[line.productId] }));
}
