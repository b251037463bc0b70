import { gzipSync } from 'node:zlib';
import { createTestCompany, createTestEmail, requestCredentials } from '@carreta/dev/testing/accounts';
import { test } from '@carreta/dev/testing/fixtures';
import { buildEnvelope, listPendingEnvelopes, pushEnvelopes } from '@carreta/dev/testing/rawCommands';
import { createRouteScenario, sellUnits } from '@carreta/dev/testing/routeScenario';
import { MAX_PHOTO_BASE64_LENGTH, uploadPhotoEndpoint } from '@carreta/domain/api/photos';
import { MAX_BODY_BYTES, MAX_COMMANDS_PER_PUSH } from '@carreta/domain/api/sync';
import { MAX_LINES_PER_DOCUMENT } from '@carreta/domain/models/primitives';
import { expect } from 'vitest';

const oversizedBody = JSON.stringify({ email: 'a'.repeat(MAX_BODY_BYTES) });

async function postRepeatedly(server, url, payload, requestCount) {
  const statusCodes = [];
  for (let index = 0; index < requestCount; index++) {
    statusCodes.push((await server.fastify.inject({ method: 'POST', url, payload })).statusCode);
  }
  return statusCodes;
}

test.for([
  ['/auth/signin', 10],
  ['/invites/redeem', 10],
  ['/auth/password-reset', 3],
  ['/auth/password-reset/confirm', 10],
])('limits %s to %i attempts per email', async ([url, maxCount], { server }) => {
  const payload = {
    email: createTestEmail(),
    password: 'wrong password',
    code: 'AAAAAA',
    name: 'Ana',
    language: 'es',
  };

  const statusCodes = await postRepeatedly(server, url, payload, maxCount + 1);

  expect(statusCodes.indexOf(429)).toBe(maxCount);
});

test('does not count successful sign-ins', async ({ server }) => {
  const { email } = await createTestCompany(server);
  await postRepeatedly(server, '/auth/signin', { email, password: 'wrong password' }, 9);

  await requestCredentials(server, email);

  await expect(requestCredentials(server, email)).resolves.toMatchObject({ email });
});

test('lifts a rate limit after 15 minutes', async ({ server }) => {
  const { email } = await createTestCompany(server);
  await postRepeatedly(server, '/auth/signin', { email, password: 'wrong password' }, 11);

  server.clock.advanceTime(15 * 60_000);

  await expect(requestCredentials(server, email)).resolves.toMatchObject({ email });
});

test.for([
  ['a plain', {}, oversizedBody],
  ['a compressed', { 'content-encoding': 'gzip' }, gzipSync(oversizedBody)],
])('refuses %s body above the size limit', async ([, headers, payload], { server }) => {
  const response = await server.fastify.inject({
    method: 'POST',
    url: '/auth/signin',
    headers: { 'content-type': 'application/json', ...headers },
    payload,
  });

  expect(response.json().code).toBe('request_too_large');
});

test('refuses a batch with too many commands', async ({ server }) => {
  const admin = await createTestCompany(server);
  const envelope = await buildEnvelope(admin, 'createCategory', {});

  const request = pushEnvelopes(admin, Array(MAX_COMMANDS_PER_PUSH + 1).fill(envelope));

  await expect(request).rejects.toThrow(/400.*commands.*200/);
});

test('rejects a document with too many lines', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  await sellUnits(scenario.seller, scenario, 1, 'credit');
  const [envelope] = await listPendingEnvelopes(scenario.seller);
  envelope.payload.lines = Array(MAX_LINES_PER_DOCUMENT + 1).fill(envelope.payload.lines[0]);

  const { outcomes } = await pushEnvelopes(scenario.seller, [envelope]);

  expect(outcomes).toMatchObject([{ status: 'rejected', reason: 'malformed' }]);
});

test('refuses a photo above the size limit', async ({ server }) => {
  const { api } = await createTestCompany(server);

  const request = api.sendRequest(uploadPhotoEndpoint, {
    id: 'large',
    base64: '/9j/'.padEnd(MAX_PHOTO_BASE64_LENGTH + 4, 'A'),
  });

  await expect(request).rejects.toThrow(/400.*base64.*2000000/);
});
