import { haciendaCredentialsSchema, type HaciendaCredentials } from '@carreta/domain/api/eBilling';
import type { Environment } from '@carreta/domain/models/eBillingSettings';
import { LruMap } from 'toad-cache';
import { openCertificate, type SigningCertificate } from './certificate';
import { decryptText, encryptText } from './encryption';
import type { CompanyTransaction } from '../../database/companyTransaction';
import type { ServerContext } from '../../serverContext';
import { createReceptionClient, type ReceptionClient } from '../hacienda/receptionClient';
import { HaciendaError } from '../hacienda/request';
import { createTokenProvider } from '../hacienda/tokenProvider';

export interface HaciendaAccount {
  certificate: SigningCertificate;
  client: ReceptionClient;
}

const CACHED_ACCOUNT_COUNT = 1_000;

/** Opening a .p12 takes far longer than signing. Saved credentials have a new ciphertext, so no entry goes stale. */
const accountsByCiphertext = new LruMap<HaciendaAccount>(CACHED_ACCOUNT_COUNT);

async function findCiphertext(
  { database }: ServerContext,
  companyId: string,
  environment: Environment,
): Promise<string | null> {
  const row = await database.connection
    .selectFrom('fiscalCredentials')
    .select('ciphertext')
    .where('companyId', '=', companyId)
    .where('environment', '=', environment)
    .executeTakeFirst();
  return row?.ciphertext ?? null;
}

function decryptCredentials(
  { encryptionKey }: ServerContext,
  companyId: string,
  ciphertext: string,
): HaciendaCredentials {
  return haciendaCredentialsSchema.parse(JSON.parse(decryptText(encryptionKey, ciphertext, companyId)));
}

export async function findCredentials(
  context: ServerContext,
  companyId: string,
  environment: Environment,
): Promise<HaciendaCredentials | null> {
  const ciphertext = await findCiphertext(context, companyId, environment);
  return ciphertext === null ? null : decryptCredentials(context, companyId, ciphertext);
}

export async function storeCredentials(
  { encryptionKey }: ServerContext,
  { connection, companyId }: CompanyTransaction,
  environment: Environment,
  credentials: HaciendaCredentials,
): Promise<void> {
  const ciphertext = encryptText(encryptionKey, JSON.stringify(credentials), companyId);
  await connection
    .insertInto('fiscalCredentials')
    .values({ companyId, environment, ciphertext })
    .onConflict((conflict) => conflict.columns(['companyId', 'environment']).doUpdateSet({ ciphertext }))
    .execute();
}

export async function getHaciendaAccount(
  context: ServerContext,
  companyId: string,
  environment: Environment,
): Promise<HaciendaAccount> {
  const ciphertext = await findCiphertext(context, companyId, environment);
  if (ciphertext === null) {
    throw new HaciendaError(
      'sign_in_failed',
      `company "${companyId}" has no credentials for environment "${environment}"`,
    );
  }
  const cachedAccount = accountsByCiphertext.get(ciphertext);
  if (cachedAccount) {
    return cachedAccount;
  }

  const credentials = decryptCredentials(context, companyId, ciphertext);
  const certificate = openCertificate(credentials.certificateBase64, credentials.pin);
  if (!certificate.ok) {
    throw new Error(`stored certificate of company "${companyId}" cannot be opened: ${certificate.error}`);
  }
  const addresses = context.haciendaAddresses[environment];
  const client = createReceptionClient(
    addresses.apiUrl,
    createTokenProvider(addresses, credentials, context.clock),
  );
  const account = { certificate: certificate.value, client };
  accountsByCiphertext.set(ciphertext, account);
  return account;
}
