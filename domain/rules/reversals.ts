import type { DocumentHeader } from '../models/document';
import type { Payment } from '../models/payment';
import type { BusinessDate } from '../models/primitives';
import type { User } from '../models/user';

/** A seller voids only their own documents, on the day that they were made. */
export function canVoidDocument(user: User, document: DocumentHeader, today: BusinessDate): boolean {
  return user.role === 'admin' || (document.sellerId === user.id && document.businessDate === today);
}

/** A walk-in sale has no account to charge, and a refund is reversed by voiding its credit note. */
export function isReversiblePayment(payment: Payment): payment is Payment & { customerId: string } {
  return payment.kind !== 'refund' && payment.customerId !== null;
}
