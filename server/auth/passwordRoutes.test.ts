import {
  createTestCompany,
  createTestEmail,
  signInOnNewDevice,
  TEST_PASSWORD,
} from '@carreta/dev/testing/accounts';
import { test } from '@carreta/dev/testing/fixtures';
import { findMailedCode } from '@carreta/dev/testing/mail';
import { signInEndpoint } from '@carreta/domain/api/auth';
import {
  changePasswordEndpoint,
  confirmPasswordResetEndpoint,
  requestPasswordResetEndpoint,
} from '@carreta/domain/api/passwords';
import { pullEndpoint } from '@carreta/domain/api/sync';
import { expect } from 'vitest';

const password = 'a new password';

async function requestResetCode(server, { api, email }) {
  await api.sendRequest(requestPasswordResetEndpoint, { email, language: 'en' });
  await server.jobQueue.runDueJobs();
  return findMailedCode(server, email);
}

function confirmReset({ api, email }, code) {
  return api.sendRequest(confirmPasswordResetEndpoint, { email, code, password });
}

test('signs in with a password that was reset', async ({ server }) => {
  const admin = await createTestCompany(server);

  await confirmReset(admin, await requestResetCode(server, admin));

  await expect(
    admin.api.sendRequest(signInEndpoint, { email: admin.email, password }),
  ).resolves.toMatchObject({ userId: admin.userId });
});

test('ends existing sessions on a reset', async ({ server }) => {
  const admin = await createTestCompany(server);

  await confirmReset(admin, await requestResetCode(server, admin));

  await expect(admin.api.sendRequest(pullEndpoint, {})).rejects.toMatchObject({ status: 401 });
});

test('answers a reset request for an unknown email like any other', async ({ server }) => {
  const { api } = await createTestCompany(server);

  await expect(
    api.sendRequest(requestPasswordResetEndpoint, { email: createTestEmail(), language: 'en' }),
  ).resolves.toEqual({});
});

test('refuses the right code after five wrong ones', async ({ server }) => {
  const admin = await createTestCompany(server);
  const code = await requestResetCode(server, admin);

  await Promise.allSettled(Array.from({ length: 5 }, () => confirmReset(admin, '000000')));

  await expect(confirmReset(admin, code)).rejects.toMatchObject({ code: 'invalid_code' });
});

test('refuses a code after 30 minutes', async ({ server }) => {
  const admin = await createTestCompany(server);
  const code = await requestResetCode(server, admin);

  server.clock.advanceTime(30 * 60_000);

  await expect(confirmReset(admin, code)).rejects.toMatchObject({ code: 'invalid_code' });
});

test('refuses a password change with a wrong current password', async ({ server }) => {
  const { api } = await createTestCompany(server);

  const request = api.sendRequest(changePasswordEndpoint, {
    currentPassword: 'wrong',
    newPassword: password,
  });

  await expect(request).rejects.toMatchObject({ code: 'wrong_password' });
});

test('ends only the other sessions on a password change', async ({ server }) => {
  const admin = await createTestCompany(server);
  const otherPhone = await signInOnNewDevice(server, admin.email);

  await admin.api.sendRequest(changePasswordEndpoint, {
    currentPassword: TEST_PASSWORD,
    newPassword: password,
  });

  const pulls = await Promise.allSettled(
    [admin, otherPhone].map(({ api }) => api.sendRequest(pullEndpoint, {})),
  );
  expect(pulls.map((pull) => pull.status)).toEqual(['fulfilled', 'rejected']);
});
