import { createTestCompany, signInOnNewDevice } from '@carreta/dev/testing/accounts';
import { test } from '@carreta/dev/testing/fixtures';
import { getSyncState } from '@carreta/mobile/services/database/syncState';
import { expect } from 'vitest';
import { deleteExpiredRowsJob } from './deleteExpiredRowsJob';

const THREE_MONTHS_MS = 90 * 86_400_000;

test('deletes only the idle session of a user', async ({ server }) => {
  const { userId, email } = await createTestCompany(server);
  server.clock.advanceTime(THREE_MONTHS_MS);
  await signInOnNewDevice(server, email);

  await deleteExpiredRowsJob.run(server.context);

  const sessions = server.context.database.connection
    .selectFrom('sessions')
    .select('deviceNumber')
    .where('userId', '=', userId);
  expect(await sessions.execute()).toEqual([{ deviceNumber: 2 }]);
});

test("keeps an idle company's current history token", async ({ server }) => {
  const { historyToken } = await getSyncState((await createTestCompany(server)).database);
  server.clock.advanceTime(THREE_MONTHS_MS);

  await deleteExpiredRowsJob.run(server.context);

  const tokens = await server.context.database.connection
    .selectFrom('historyTokens')
    .select('token')
    .execute();
  expect(tokens).toContainEqual({ token: historyToken });
});
