import {
  createTestCompany,
  createTestEmail,
  signInOnNewDevice,
  TEST_PASSWORD,
} from '@carreta/dev/testing/accounts';
import { test } from '@carreta/dev/testing/fixtures';
import { findMailedCode } from '@carreta/dev/testing/mail';
import { createInviteEndpoint, redeemInviteEndpoint, revokeInviteEndpoint } from '@carreta/domain/api/team';
import { createApiClient } from '@carreta/mobile/services/http/apiClient';
import { expect } from 'vitest';

const DAY_MS = 86_400_000;

async function createInvite(server, companyName = 'La Prueba') {
  const admin = await createTestCompany(server, { name: companyName });
  const invite = await admin.api.sendRequest(createInviteEndpoint, {
    email: createTestEmail(),
    role: 'seller',
    language: 'es',
  });
  return { admin, invite };
}

function redeemInvite(server, { code, email }) {
  return createApiClient(server.api, null).sendRequest(redeemInviteEndpoint, {
    code,
    email,
    name: 'Karla',
    password: TEST_PASSWORD,
  });
}

test('mails the code to the invited address', async ({ server }) => {
  const { invite } = await createInvite(server);

  await server.jobQueue.runDueJobs();

  expect(await findMailedCode(server, invite.email)).toBe(invite.code);
});

test('does not let a company name add a mail recipient', async ({ server }) => {
  const { invite } = await createInvite(server, 'A\r\nBcc: other@carreta.test');

  await server.jobQueue.runDueJobs();

  expect(server.inbox.at(-1).to).toBe(invite.email);
});

test('gives the new user the invited role', async ({ server }) => {
  const { invite } = await createInvite(server);

  const { userId } = await redeemInvite(server, invite);

  const seller = await signInOnNewDevice(server, invite.email);
  expect((await seller.reader.getRow('users', userId)).role).toBe('seller');
});

test('ignores the case of the code', async ({ server }) => {
  const { invite } = await createInvite(server);

  await expect(redeemInvite(server, { ...invite, code: invite.code.toLowerCase() })).resolves.toMatchObject({
    email: invite.email,
  });
});

test('refuses a second redemption', async ({ server }) => {
  const { invite } = await createInvite(server);
  await redeemInvite(server, invite);

  await expect(redeemInvite(server, invite)).rejects.toMatchObject({ code: 'invalid_code' });
});

test('refuses the code with another email', async ({ server }) => {
  const { invite } = await createInvite(server);

  await expect(redeemInvite(server, { ...invite, email: createTestEmail() })).rejects.toMatchObject({
    code: 'invalid_code',
  });
});

test('refuses the code after 7 days', async ({ server }) => {
  const { invite } = await createInvite(server);

  server.clock.advanceTime(7 * DAY_MS);

  await expect(redeemInvite(server, invite)).rejects.toMatchObject({ code: 'invalid_code' });
});

test('refuses a revoked invite', async ({ server }) => {
  const { admin, invite } = await createInvite(server);

  await admin.api.sendRequest(revokeInviteEndpoint, { id: invite.id });

  await expect(redeemInvite(server, invite)).rejects.toMatchObject({ code: 'invalid_code' });
});

test('refuses to invite a member', async ({ server }) => {
  const admin = await createTestCompany(server);

  const request = admin.api.sendRequest(createInviteEndpoint, {
    email: admin.email,
    role: 'seller',
    language: 'es',
  });

  await expect(request).rejects.toMatchObject({ code: 'already_member' });
});
