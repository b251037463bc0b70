import { randomInt } from 'node:crypto';
import {
  saveEBillingSetupEndpoint,
  sendFiscalDocumentEndpoint,
  type EBillingSetup,
} from '@carreta/domain/api/eBilling';
import type { FiscalDocument } from '@carreta/domain/models/fiscalDocument';
import { findCurrentFiscalDocument } from '@carreta/domain/queries/fiscalDocuments';
import type { Session } from '@carreta/mobile/services/session/session';
import { synchronizeSessions } from './accounts';
import { createRouteScenario, type RouteScenario, type ScenarioOptions } from './routeScenario';
import type { HaciendaMode } from '../fakes/hacienda/haciendaState';
import { createTestCredentials } from '../fakes/hacienda/testCredentials';
import type { ServerHandle } from '../fakes/nodeRuntime';
import { haciendaModeEndpoint } from '../server/haciendaModeEndpoint';

/** The fake Hacienda rejects a receipt for this receiver. */
export const UNREGISTERED_TAX_ID = '401230000';

export interface EBillingScenario extends RouteScenario {
  issuerId: string;
}

/** The fake Hacienda keeps modes and consecutivos per issuer, so each test company needs an ID of its own. */
export function createIssuerId(): string {
  return `3${randomInt(10_000_000, 99_999_999)}1`;
}

export function buildEBillingSetup(issuerId: string): EBillingSetup {
  return {
    issuer: {
      legalName: 'Distribuidora La Prueba S.A.',
      taxIdType: 'legal',
      taxId: issuerId,
      activityCode: '4630.4',
      postalCode: '40101',
      address: '200 m oeste del estadio',
      email: 'ventas@carreta.test',
    },
    settings: {
      environment: 'production',
      firstTerminalNumber: 1,
      provinceName: 'Heredia',
      cantonName: 'Central',
      districtName: 'Heredia',
    },
    credentials: createTestCredentials(issuerId),
  };
}

/** Syncs no phone. Returns the issuer's ID. */
export async function enableEBilling(
  admin: Session,
  setup = buildEBillingSetup(createIssuerId()),
): Promise<string> {
  await admin.api.sendRequest(saveEBillingSetupEndpoint, setup);
  return setup.issuer.taxId;
}

/** A route scenario with e-billing still off. The product sells for 1,000 at 13% and the customer has an ID. */
export function createBillableScenario(
  server: ServerHandle,
  options: ScenarioOptions = {},
): Promise<RouteScenario> {
  return createRouteScenario(server, {
    ...options,
    product: {
      price: '1000',
      taxPercent: '13',
      taxRateCode: '08',
      cabys: '2441002020000',
      ...options.product,
    },
    customer: {
      taxIdType: 'physical',
      taxIdNumber: '401230456',
      creditLimitCents: 100_000_00,
      ...options.customer,
    },
  });
}

export async function createEBillingScenario(
  server: ServerHandle,
  options?: ScenarioOptions,
): Promise<EBillingScenario> {
  const scenario = await createBillableScenario(server, options);
  const issuerId = await enableEBilling(scenario.admin);
  await synchronizeSessions(scenario.admin, scenario.seller);
  return { ...scenario, issuerId };
}

export async function setHaciendaMode(
  { admin, issuerId }: Pick<EBillingScenario, 'admin' | 'issuerId'>,
  mode: HaciendaMode,
): Promise<void> {
  await admin.api.sendRequest(haciendaModeEndpoint, { issuerId, mode });
}

export async function getFiscalDocument(session: Session, sourceId: string): Promise<FiscalDocument> {
  const document = await findCurrentFiscalDocument(session.reader, sourceId);
  if (!document) {
    throw new Error(`source "${sourceId}" has no fiscal document`);
  }
  return document;
}

/** Syncs, submits the source's document, fetches Hacienda's answer and syncs again, without waiting for jobs. */
export async function transmitFiscalDocument(session: Session, sourceId: string): Promise<FiscalDocument> {
  await synchronizeSessions(session);
  await session.api.sendRequest(sendFiscalDocumentEndpoint, { id: sourceId });
  await session.api.sendRequest(sendFiscalDocumentEndpoint, { id: sourceId });
  await synchronizeSessions(session);
  return getFiscalDocument(session, sourceId);
}
