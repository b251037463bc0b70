import { CommandRejectedError, type CommandContext } from './command';
import type { DocumentHeader, DocumentOrigin } from '../models/document';
import { canAccessCustomer, canAccessTruck } from '../queries/sellerScope';

export function buildDocumentHeader(
  { user, occurredAt, businessDate }: CommandContext,
  origin: DocumentOrigin,
): DocumentHeader {
  return { ...origin, sellerId: user.id, occurredAt, businessDate };
}

interface DocumentReference {
  id: string;
  number: string | null;
  customerId: string | null;
  origin: DocumentOrigin;
}

/** Checks that a document's references exist, and flags a customer or truck that is no longer the seller's. */
export async function verifyDocumentOrigin(
  { store, user, flagForReview }: CommandContext,
  { id, number, customerId, origin }: DocumentReference,
): Promise<void> {
  await store.getRows('customers', [customerId]);
  await store.getRows('trucks', [origin.truckId]);
  await store.getRows('routes', [origin.routeId]);
  if (
    origin.routeRunId !== null &&
    (await store.getRow('routeRuns', origin.routeRunId)).sellerId !== user.id
  ) {
    throw new CommandRejectedError(
      'forbidden',
      `route run "${origin.routeRunId}" does not belong to user "${user.id}"`,
    );
  }

  const reference = { referenceId: id, referenceNumber: number, customerId };
  if (customerId !== null && !(await canAccessCustomer(store, user, customerId))) {
    flagForReview({ kind: 'reassigned_customer', ...reference });
  } else if (origin.truckId !== null && !(await canAccessTruck(store, user, origin.truckId))) {
    flagForReview({ kind: 'reassigned_truck', ...reference, locationId: origin.truckId });
  }
}
