import type { Clock } from '@carreta/server/dependencies';
import { z } from 'zod';
import type { Rejection } from './inspectDocument';

/**
 * "delay" keeps documents in "procesando". "unreachable" answers 503 and "rate_limited" 429.
 * "lost_response" stores a submitted document and then drops the connection.
 */
export const haciendaModeSchema = z.enum([
  'accept',
  'rechazado',
  'delay',
  'unreachable',
  'rate_limited',
  'lost_response',
]);
export type HaciendaMode = z.infer<typeof haciendaModeSchema>;

export interface ReceivedDocument {
  clave: string;
  realm: string;
  issuerId: string;
  xml: string;
  rejection: Rejection | null;
}

export interface TokenGrant {
  grantType: string;
  realm: string;
  issuerId: string;
  accessToken: string;
  refreshToken: string;
  grantedAtMs: number;
}

export interface HaciendaState {
  clock: Clock;
  /** An issuer without an entry is in the mode "accept". */
  modesByIssuerId: Map<string, HaciendaMode>;
  documentsByClave: Map<string, ReceivedDocument>;
  grants: TokenGrant[];
  lookupUrls: string[];
}

/** The register lacks every ID that ends in 0000. */
export function isRegisteredTaxId(taxId: string): boolean {
  return !taxId.endsWith('0000');
}

export function findOutageStatus({ modesByIssuerId }: HaciendaState, issuerId: string): number | undefined {
  const statuses: Partial<Record<HaciendaMode, number>> = { unreachable: 503, rate_limited: 429 };
  return statuses[modesByIssuerId.get(issuerId) ?? 'accept'];
}
