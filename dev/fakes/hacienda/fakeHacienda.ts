import type { Clock } from '@carreta/server/dependencies';
import type { HaciendaAddresses, ReceptionAddresses } from '@carreta/server/ebilling/hacienda/addresses';
import createFastify from 'fastify';
import type { HaciendaState } from './haciendaState';
import { registerLookupRoutes } from './lookupRoutes';
import { registerReceptionRoutes } from './receptionRoutes';
import { registerTokenRoute } from './tokenRoute';

const CLIENT_IDS_BY_REALM = { rut: 'api-prod', 'rut-stag': 'api-stag' };
const BODY_LIMIT_BYTES = 8_000_000;

export interface FakeHacienda extends HaciendaState {
  addresses: HaciendaAddresses;
  close(): Promise<void>;
}

/** Hacienda's identity provider, reception API and look-up API on a free loopback port. Its data ends with the process. */
export async function startFakeHacienda(clock: Clock): Promise<FakeHacienda> {
  const state: HaciendaState = {
    clock,
    modesByIssuerId: new Map(),
    documentsByClave: new Map(),
    grants: [],
    lookupUrls: [],
  };
  const server = createFastify({ bodyLimit: BODY_LIMIT_BYTES, forceCloseConnections: true });
  server.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body, done) => done(null, body),
  );
  for (const [realm, clientId] of Object.entries(CLIENT_IDS_BY_REALM)) {
    registerTokenRoute(server, state, realm, clientId);
    registerReceptionRoutes(server, state, realm);
  }
  registerLookupRoutes(server, state);
  const url = await server.listen({ host: '127.0.0.1', port: 0 });

  function buildAddresses(realm: keyof typeof CLIENT_IDS_BY_REALM): ReceptionAddresses {
    return {
      apiUrl: `${url}/${realm}/recepcion/v1`,
      tokenUrl: `${url}/auth/realms/${realm}/protocol/openid-connect/token`,
      clientId: CLIENT_IDS_BY_REALM[realm],
    };
  }

  return {
    ...state,
    addresses: { production: buildAddresses('rut'), sandbox: buildAddresses('rut-stag'), lookupUrl: url },
    close: () => server.close(),
  };
}
