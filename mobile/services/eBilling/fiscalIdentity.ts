import { buildClave } from '@carreta/domain/ebilling/clave';
import type { FiscalDocumentType, FiscalIdentity } from '@carreta/domain/models/fiscalDocument';
import { incrementCounter } from '../commands/counters';
import type { Transaction } from '../commands/transaction';
import { getSyncState } from '../database/syncState';
import { countCommands } from '../sync/outbox';

/** A phone with signal syncs every 30 seconds. */
const MAX_ONLINE_SYNC_AGE_MS = 40_000;
const SECURITY_CODE_LENGTH = 8;

/** A sale never waits for the network, so the latest sync tells whether the server is reachable. */
async function isServerReachable({ database, occurredAt }: Transaction): Promise<boolean> {
  const { lastSyncedAt } = await getSyncState(database);
  const isRecent =
    lastSyncedAt !== null && Date.parse(occurredAt) - Date.parse(lastSyncedAt) <= MAX_ONLINE_SYNC_AGE_MS;
  return isRecent && (await countCommands(database, 'pending')) === 0;
}

/** Takes the next consecutivo of this device's terminal. Validate first: a number must not be left unused. */
export async function takeFiscalIdentity(
  transaction: Transaction,
  type: FiscalDocumentType,
): Promise<FiscalIdentity> {
  const { database, reader, company, deviceNumber } = transaction;
  const { environment, firstTerminalNumber } = await reader.getRow('fiscalSettings', company.id);
  const terminalNumber = firstTerminalNumber + deviceNumber - 1;
  const id = transaction.createId();
  const clave = buildClave({
    issuedAt: transaction.occurredAt,
    issuerTaxId: company.taxId,
    terminalNumber,
    type,
    sequence: await incrementCounter(database, `fiscal:${environment}:${terminalNumber}:${type}`),
    isOnline: await isServerReachable(transaction),
    // The id is random, so its digits are too.
    securityCode: id.replace(/\D/g, '').slice(-SECURITY_CODE_LENGTH),
  });
  return { id, type, environment, clave };
}
