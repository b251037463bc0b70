import { incrementCounter } from './counters';
import type { Transaction } from './transaction';

/** From the Spanish names: factura, preventa, recibo, nota de crédito, liquidación, saldo inicial. */
const DOCUMENT_PREFIXES = {
  invoice: 'F',
  preorder: 'P',
  payment: 'R',
  creditNote: 'NC',
  routeSettlement: 'L',
  openingBalance: 'SI',
};

/** Returns a number such as F03-000503. The device number in it keeps offline phones from clashing. */
export async function takeDocumentNumber(
  { database, deviceNumber }: Transaction,
  type: keyof typeof DOCUMENT_PREFIXES,
): Promise<string> {
  const prefix = DOCUMENT_PREFIXES[type] + String(deviceNumber).padStart(2, '0');
  const sequence = await incrementCounter(database, prefix);
  return `${prefix}-${String(sequence).padStart(6, '0')}`;
}
