import type { FiscalReason } from '@carreta/domain/models/fiscalDocument';
import { create } from 'xmlbuilder2';

/** The first match wins. Code -37 comes last, because it is also a frequent warning beside the real cause. */
const REJECTION_PATTERNS: [RegExp, FiscalReason][] = [
  [/-99,/, 'duplicate_number'],
  [/-400,/, 'cabys'],
  [/-408,/, 'issuer_activity'],
  [/-411,/, 'receiver_activity'],
  [/-(60|85),/, 'credentials_owner'],
  [/-(53|405),/, 'issue_date'],
  [/(identificaci|c[eé]dula).*receptor|receptor.*(identificaci|c[eé]dula)/i, 'receiver_id'],
  [/-37,/, 'issuer_registration'],
];

/** Returns the DetalleMensaje of a MensajeHacienda, or null for the lone period that means no remark. */
export function readReplyMessage(replyBase64: string): string | null {
  const root = create(Buffer.from(replyBase64, 'base64').toString()).root();
  const message = root.find(({ node }) => node.nodeName === 'DetalleMensaje')?.node.textContent?.trim();
  return message && message !== '.' ? message.replaceAll('\r', '') : null;
}

/** Hacienda publishes no list of its codes, so the original message is always shown beside the reason. */
export function classifyRejection(message: string | null): FiscalReason {
  return REJECTION_PATTERNS.find(([pattern]) => pattern.test(message ?? ''))?.[1] ?? 'other';
}
