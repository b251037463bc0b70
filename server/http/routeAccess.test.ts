import {
  addTestUser,
  createTestCompany,
  requestCredentials,
  synchronizeSessions,
} from '@carreta/dev/testing/accounts';
import { createEBillingScenario } from '@carreta/dev/testing/eBilling';
import { test as serverTest } from '@carreta/dev/testing/fixtures';
import { startScenarioRun } from '@carreta/dev/testing/routeRuns';
import { sellUnits } from '@carreta/dev/testing/routeScenario';
import { returnUnits } from '@carreta/dev/testing/salesActions';
import { uploadPhotoEndpoint } from '@carreta/domain/api/photos';
import { changeAccessEndpoint } from '@carreta/domain/api/team';
import { expect } from 'vitest';

const PUBLIC_ROUTES = [
  'POST /auth/password-reset',
  'POST /auth/password-reset/confirm',
  'POST /auth/signin',
  'POST /companies',
  'POST /invites/redeem',
];
const SESSION_ROUTES = ['POST /account/delete', 'POST /auth/signout', 'POST /sync/push'];
const MEMBER_ROUTES = [
  'GET /ebilling/status/{id}',
  'GET /ebilling/taxpayers/{taxId}',
  'GET /photos/{id}',
  'GET /sync/history/{id}',
  'GET /sync/pull',
  'GET /tracking/runs/{routeRunId}',
  'POST /account/password',
  'POST /devices',
  'POST /ebilling/cancel',
  'POST /ebilling/send',
  'POST /photos',
  'POST /reports/run',
  'POST /tracking/points',
  'POST /tracking/state',
];
const ADMIN_ROUTES = [
  'GET /company/export',
  'GET /devices',
  'GET /ebilling/archive',
  'GET /ebilling/cabys',
  'GET /invites',
  'GET /team/held-commands',
  'GET /tracking/positions',
  'POST /customers/anonymize',
  'POST /devices/revoke',
  'POST /ebilling/disable',
  'POST /ebilling/setup',
  'POST /imports/pages',
  'POST /imports/preview',
  'POST /imports/reviews',
  'POST /invites',
  'POST /invites/revoke',
  'POST /stock/moves/search',
  'POST /team/access',
  'POST /team/held-commands',
];
const PROTECTED_ROUTES = [...SESSION_ROUTES, ...MEMBER_ROUTES, ...ADMIN_ROUTES];

/** Requests that name a row of the scenario's seller, by route. */
const OWNED_REQUESTS = {
  'GET /ebilling/status/{id}': ({ creditNoteId }) => ({ id: creditNoteId }),
  'GET /photos/{id}': () => ({ id: 'receipt' }),
  'GET /tracking/runs/{routeRunId}': ({ routeRunId }) => ({ routeRunId }),
  'POST /customers/anonymize': ({ customerId }) => ({ customerId, language: 'es' }),
  'POST /ebilling/cancel': ({ creditNoteId }) => ({ id: creditNoteId }),
  'POST /ebilling/send': ({ creditNoteId }) => ({ id: creditNoteId }),
  'POST /team/access': ({ seller }) => ({ userId: seller.userId, role: 'admin' }),
  'POST /tracking/points': ({ routeRunId }) => ({ routeRunId, points: [] }),
  'POST /tracking/state': ({ routeRunId }) => ({ routeRunId, trackingState: 'off' }),
};

const test = serverTest.extend({
  requestStatus: [
    async ({ fileServer: server }, provide) => {
      const getToken = async ({ email }) => (await requestCredentials(server, email)).token;
      const expired = await getToken(await createTestCompany(server));
      server.clock.advanceTime(61 * 86_400_000);

      const scenario = await createEBillingScenario(server);
      const { admin, seller } = scenario;
      const routeRunId = await startScenarioRun(scenario);
      const creditNoteId = await returnUnits(seller, await sellUnits(seller, scenario, 1), 1);
      await seller.api.sendRequest(uploadPhotoEndpoint, { id: 'receipt', base64: '/9j/' });
      await synchronizeSessions(seller);
      const formerAdmin = await addTestUser(server, admin, { role: 'admin' });
      await admin.api.sendRequest(changeAccessEndpoint, { userId: formerAdmin.userId, isActive: false });
      const tokens = {
        expired,
        deactivated: await getToken(formerAdmin),
        otherSeller: await getToken(await addTestUser(server, admin)),
        otherCompany: await getToken(await createTestCompany(server)),
      };

      await provide(async (sender, route) => {
        const [method, path] = route.split(' ');
        const input = OWNED_REQUESTS[route]?.({ ...scenario, routeRunId, creditNoteId }) ?? {};
        const response = await server.fastify.inject({
          method,
          url: path.replace(/{(\w+)}/, (_match, name) => input[name]),
          headers: sender === 'anonymous' ? {} : { authorization: `Bearer ${tokens[sender]}` },
          payload: method === 'POST' ? input : undefined,
        });
        return response.statusCode;
      });
    },
    { scope: 'file' },
  ],
});

test('lists every route of the server', async ({ server }) => {
  const { paths } = (await server.fastify.inject('/openapi.json')).json();

  const routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );

  expect(routes.filter((route) => !route.includes(' /dev/')).sort()).toEqual(
    [...PUBLIC_ROUTES, ...PROTECTED_ROUTES].sort(),
  );
});

test.for(PROTECTED_ROUTES)('%s refuses a request without a token', async (route, { requestStatus }) => {
  expect(await requestStatus('anonymous', route)).toBe(401);
});

test.for(PROTECTED_ROUTES)('%s refuses an expired token', async (route, { requestStatus }) => {
  expect(await requestStatus('expired', route)).toBe(401);
});

test.for([...MEMBER_ROUTES, ...ADMIN_ROUTES])(
  '%s refuses a deactivated user',
  async (route, { requestStatus }) => {
    expect(await requestStatus('deactivated', route)).toBe(403);
  },
);

test.for(ADMIN_ROUTES)('%s refuses a seller', async (route, { requestStatus }) => {
  expect(await requestStatus('otherSeller', route)).toBe(403);
});

test.for(Object.keys(OWNED_REQUESTS))("%s refuses another seller's row", async (route, { requestStatus }) => {
  expect(await requestStatus('otherSeller', route)).toBeOneOf([403, 404]);
});

test.for(Object.keys(OWNED_REQUESTS))(
  "%s does not find another company's row",
  async (route, { requestStatus }) => {
    expect(await requestStatus('otherCompany', route)).toBe(404);
  },
);
