import type { Environment } from '@carreta/domain/models/eBillingSettings';

export interface ReceptionAddresses {
  apiUrl: string;
  tokenUrl: string;
  clientId: string;
}

export interface HaciendaAddresses extends Record<Environment, ReceptionAddresses> {
  /** The public API for CABYS and taxpayers. */
  lookupUrl: string;
}

const REALMS_URL = 'https://idp.comprobanteselectronicos.go.cr/auth/realms';

export const HACIENDA_ADDRESSES: HaciendaAddresses = {
  production: {
    apiUrl: 'https://api.comprobanteselectronicos.go.cr/recepcion/v1',
    tokenUrl: `${REALMS_URL}/rut/protocol/openid-connect/token`,
    clientId: 'api-prod',
  },
  sandbox: {
    apiUrl: 'https://api-sandbox.comprobanteselectronicos.go.cr/recepcion/v1',
    tokenUrl: `${REALMS_URL}/rut-stag/protocol/openid-connect/token`,
    clientId: 'api-stag',
  },
  lookupUrl: 'https://api.hacienda.go.cr',
};
