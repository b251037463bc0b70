import { addTestUser, createTestCompany, requestCredentials } from '@carreta/dev/testing/accounts';
import { test } from '@carreta/dev/testing/fixtures';
import { MAX_IMPORT_BYTES } from '@carreta/domain/models/import';
import { gzipSync } from 'fflate';
import { expect } from 'vitest';

async function postFile(server, { email }, body, headers = {}) {
  const { token } = await requestCredentials(server, email);
  const response = await server.api.fetch(`${server.api.baseUrl}/imports/preview?kind=customers`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}`, ...headers },
    body: Buffer.from(body),
  });
  return JSON.parse(await response.text());
}

test.for(['application/x-www-form-urlencoded', 'application/json', 'text/plain'])(
  'takes raw bytes sent as %s',
  async (contentType, { server }) => {
    const body = await postFile(server, await createTestCompany(server), 'Nombre\nSoda Ñata', {
      'content-type': contentType,
    });

    expect(body.rows).toMatchObject([{ name: 'Soda Ñata' }]);
  },
);

test('refuses a seller before reading the body', async ({ server }) => {
  const seller = await addTestUser(server, await createTestCompany(server));

  const body = await postFile(server, seller, 'not gzip', { 'content-encoding': 'gzip' });

  expect(body.code).toBe('forbidden');
});

test('refuses a body that decompresses beyond the limit', async ({ server }) => {
  const bytes = gzipSync(new Uint8Array(MAX_IMPORT_BYTES + 1));

  const body = await postFile(server, await createTestCompany(server), bytes, { 'content-encoding': 'gzip' });

  expect(body.code).toBe('request_too_large');
});
