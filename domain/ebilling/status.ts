import { formatCostaRicaTime } from './clave';
import type { FiscalDocument } from '../models/fiscalDocument';
import type { Instant } from '../models/primitives';
import { getWeekday } from '../utils/dates';

const DAY_MS = 86_400_000;
const CERTIFICATE_WARNING_DAYS = 30;
/** Indexed by weekday, from Sunday. */
const DAYS_TO_NEXT_BUSINESS_DAY = [1, 1, 1, 1, 1, 3, 2];

export function isPending({ status }: Pick<FiscalDocument, 'status'>): boolean {
  return status === 'queued' || status === 'sent';
}

/** True for a document that is valid or can still become valid. */
export function isActive(document: Pick<FiscalDocument, 'status'>): boolean {
  return isPending(document) || document.status === 'accepted';
}

/** True when Hacienda has accepted the document, or may hold it and still accept it. */
export function isTransmitted(document: FiscalDocument): boolean {
  return isActive(document) && document.signedAt !== null;
}

/** Hacienda allows two business days for sending, so the alert comes after one. Holidays count as business days. */
export function isOverdue(
  { status, issuedAt }: Pick<FiscalDocument, 'status' | 'issuedAt'>,
  now: Date,
): boolean {
  const weekday = getWeekday(formatCostaRicaTime(issuedAt).slice(0, 10));
  const allowedMs = (DAYS_TO_NEXT_BUSINESS_DAY[weekday] ?? 1) * DAY_MS;
  return status === 'queued' && now.getTime() - Date.parse(issuedAt) > allowedMs;
}

export interface CertificateWarning {
  /** 0 once the certificate has expired. */
  remainingDays: number;
}

export function findCertificateWarning(expiresAt: Instant, now: Date): CertificateWarning | null {
  const remainingDays = Math.max(0, Math.ceil((Date.parse(expiresAt) - now.getTime()) / DAY_MS));
  return remainingDays <= CERTIFICATE_WARNING_DAYS ? { remainingDays } : null;
}
