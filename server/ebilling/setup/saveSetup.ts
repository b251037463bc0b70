import {
  haciendaCredentialsSchema,
  type EBillingSetup,
  type HaciendaCredentials,
  type SetupErrorCode,
} from '@carreta/domain/api/eBilling';
import { applyFieldChanges } from '@carreta/domain/commands/fieldChanges';
import { supportsEBilling } from '@carreta/domain/ebilling/validation';
import type { Instant } from '@carreta/domain/models/primitives';
import { getCompany } from '@carreta/domain/queries/company';
import { sql } from 'kysely';
import { openCertificate, type SigningCertificate } from './certificate';
import { findCredentials, storeCredentials } from './credentials';
import { createCompanyReader } from '../../database/companyScope';
import { writeCompanyData, type CompanyTransaction } from '../../database/companyTransaction';
import { HttpError } from '../../http/errors';
import type { ServerContext } from '../../serverContext';
import { createTokenProvider } from '../hacienda/tokenProvider';
import { enqueueFiscalDocuments, selectQueuedDocumentIds } from '../sending/sendFiscalDocumentJob';

function createSetupError(code: SetupErrorCode, message: string): HttpError {
  return new HttpError(422, code, message);
}

async function completeCredentials(
  context: ServerContext,
  companyId: string,
  { settings, credentials }: EBillingSetup,
): Promise<HaciendaCredentials> {
  // A complete set does not read the stored one, which a changed encryptionKey makes unreadable.
  const isComplete = haciendaCredentialsSchema.safeParse(credentials).success;
  const stored = isComplete ? null : await findCredentials(context, companyId, settings.environment);
  const { success, data } = haciendaCredentialsSchema.safeParse({ ...stored, ...credentials });
  if (!success) {
    throw createSetupError(
      'credentials_required',
      `environment "${settings.environment}" has no stored credentials`,
    );
  }
  return data;
}

function verifyCertificate(
  { certificateBase64, pin }: HaciendaCredentials,
  taxId: string,
  now: Instant,
): SigningCertificate {
  const certificate = openCertificate(certificateBase64, pin);
  if (!certificate.ok) {
    throw createSetupError(certificate.error, 'certificateBase64 cannot be opened as a .p12 with pin');
  }
  const { ownerTaxId, expiresAt } = certificate.value;
  if (ownerTaxId !== taxId) {
    throw createSetupError(
      'wrong_certificate_owner',
      `certificate belongs to taxId "${ownerTaxId}", expected "${taxId}"`,
    );
  }
  if (expiresAt <= now) {
    throw createSetupError('certificate_expired', `certificate expired at ${expiresAt}`);
  }
  return certificate.value;
}

/** A changed first terminal shifts every device, and none may get a terminal that another has used. */
async function verifyUnusedTerminals(
  { store }: CompanyTransaction,
  { environment, firstTerminalNumber }: EBillingSetup['settings'],
): Promise<void> {
  const { lastTerminal } = await store
    .selectFrom('fiscalDocuments')
    .select(sql<string | null>`max(substr(clave, 25, 5))`.as('lastTerminal'))
    .where('environment', '=', environment)
    .executeTakeFirstOrThrow();
  if (firstTerminalNumber <= Number(lastTerminal)) {
    throw createSetupError(
      'terminal_in_use',
      `firstTerminalNumber must exceed ${Number(lastTerminal)}, received ${firstTerminalNumber}`,
    );
  }
}

/** Stores nothing unless the PIN, the certificate's owner and expiry, and the sign-in are all valid. */
export async function saveSetup(
  context: ServerContext,
  companyId: string,
  setup: EBillingSetup,
): Promise<void> {
  const { issuer, settings } = setup;
  const now = context.clock.getTime().toISOString();
  if (!supportsEBilling(await getCompany(createCompanyReader(context.database.connection, companyId)))) {
    throw new HttpError(403, 'forbidden', 'e-billing needs country "CR" and currency "CRC"');
  }
  const credentials = await completeCredentials(context, companyId, setup);
  const certificate = verifyCertificate(credentials, issuer.taxId, now);
  await createTokenProvider(
    context.haciendaAddresses[settings.environment],
    credentials,
    context.clock,
  ).getAccessToken();

  await writeCompanyData(context, companyId, async (transaction) => {
    const { store } = transaction;
    const previousSettings = await store.findRow('fiscalSettings', companyId);
    if (previousSettings && previousSettings.firstTerminalNumber !== settings.firstTerminalNumber) {
      await verifyUnusedTerminals(transaction, settings);
    }
    await storeCredentials(context, transaction, settings.environment, credentials);
    await store.upsertRows('fiscalSettings', [
      { id: companyId, ...settings, certificateExpiresAt: certificate.expiresAt },
    ]);
    await applyFieldChanges({ store, editedAt: now }, 'companies', { id: companyId, changes: issuer });
    const { eBillingEnabledAt } = await getCompany(store);
    if (eBillingEnabledAt === null || previousSettings?.environment !== settings.environment) {
      await store.updateRow('companies', companyId, { eBillingEnabledAt: now });
    }
    // Documents that were waiting for valid credentials need not wait out their backoff.
    await enqueueFiscalDocuments(context, transaction, selectQueuedDocumentIds(store));
  });
}
