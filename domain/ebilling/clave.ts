import type { FiscalDocumentType } from '../models/fiscalDocument';
import type { Instant } from '../models/primitives';

const COUNTRY_CODE = '506';
const HEAD_OFFICE_BRANCH = '001';
/** Costa Rica is at UTC−06:00 all year. */
const UTC_OFFSET_MS = -6 * 3_600_000;

export const DOCUMENT_TYPE_CODES: Record<FiscalDocumentType, string> = {
  invoice: '01',
  credit_note: '03',
  ticket: '04',
};

/** Returns RFC 3339 local time, such as 2027-01-31T18:30:00-06:00. */
export function formatCostaRicaTime(instant: Instant): string {
  return `${new Date(Date.parse(instant) + UTC_OFFSET_MS).toISOString().slice(0, 19)}-06:00`;
}

interface ClaveParts {
  issuedAt: Instant;
  issuerTaxId: string;
  terminalNumber: number;
  type: FiscalDocumentType;
  sequence: number;
  isOnline: boolean;
  /** Up to eight random digits. */
  securityCode: string;
}

export function buildClave(parts: ClaveParts): string {
  const [year, month, day] = formatCostaRicaTime(parts.issuedAt).slice(2, 10).split('-');
  const situation = parts.isOnline ? '1' : '3';
  return [
    COUNTRY_CODE,
    `${day}${month}${year}`,
    parts.issuerTaxId.padStart(12, '0'),
    HEAD_OFFICE_BRANCH,
    String(parts.terminalNumber).padStart(5, '0'),
    DOCUMENT_TYPE_CODES[parts.type],
    String(parts.sequence).padStart(10, '0'),
    situation,
    parts.securityCode.padStart(8, '0'),
  ].join('');
}

/** The clave's branch, terminal, document type and sequence. */
export function getConsecutivo(clave: string): string {
  return clave.slice(21, 41);
}
