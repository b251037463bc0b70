import { signInOnNewDevice, synchronizeSessions } from '@carreta/dev/testing/accounts';
import { test } from '@carreta/dev/testing/fixtures';
import { buildTestRequest } from '@carreta/dev/testing/reports';
import { backdateSession } from '@carreta/dev/testing/routeRuns';
import { createRouteScenario, sellUnits } from '@carreta/dev/testing/routeScenario';
import { returnUnits } from '@carreta/dev/testing/salesActions';
import { expect, vi } from 'vitest';
import { createReportExport } from './reportExport';
import { createTranslator } from '../../locales/createTranslator';

/** The sales of the last four days by document, in pages of one. */
function createSalesExport(session, { startDate = '2027-01-09', ...options } = {}) {
  return createReportExport(
    session,
    { t: createTranslator('en').t, decimalMark: '.' },
    buildTestRequest('sales', { grouping: 'document', startDate }),
    { documentsPerPage: 1, ...options },
  );
}

/** The last column, without its header. */
async function readAmounts(file) {
  let csv = '';
  await file.writeContent((chunk) => (csv += chunk));
  const [, ...lines] = csv.trim().split('\r\n');
  return lines.map((line) => line.split(',').at(-1));
}

async function sellOnTwoDays(server, firstSaleDaysAgo = 2) {
  const scenario = await createRouteScenario(server);
  await sellUnits(backdateSession(scenario.admin, firstSaleDaysAgo), scenario, 1);
  await sellUnits(backdateSession(scenario.admin, 1), scenario, 2);
  return scenario;
}

test('merges the pages of invoices with those of credit notes', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const orderId = await sellUnits(backdateSession(scenario.admin, 2), scenario, 3);
  await returnUnits(backdateSession(scenario.admin, 1), orderId, 1);
  await sellUnits(scenario.admin, scenario, 2);

  const file = await createSalesExport(scenario.admin);

  expect(await readAmounts(file)).toEqual(['20.00', '-10.00', '30.00', '40.00']);
});

test('writes the documents of one instant once each', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const time = server.clock.getTime();
  const admin = { ...scenario.admin, runtime: { ...scenario.admin.runtime, getTime: () => time } };
  for (const unitCount of [1, 2, 3, 4]) {
    await sellUnits(admin, scenario, unitCount);
  }

  const file = await createSalesExport(admin);

  expect(await readAmounts(file)).toEqual(['40.00', '30.00', '20.00', '10.00', '100.00']);
});

test("pages through the server for a range before the phone's history", async ({ server }) => {
  const { admin } = await sellOnTwoDays(server, 60);
  await synchronizeSessions(admin);
  const newPhone = await signInOnNewDevice(server, admin.email);

  const file = await createSalesExport(newPhone, { startDate: '2026-11-01' });

  expect(await readAmounts(file)).toEqual(['20.00', '10.00', '30.00']);
});

test('reports the share of the days that are written', async ({ server }) => {
  const { admin } = await sellOnTwoDays(server);
  const onProgress = vi.fn();

  await readAmounts(await createSalesExport(admin, { onProgress }));

  expect(onProgress.mock.calls).toEqual([[25]]);
});

test('fails when a late document makes the rows differ from the total', async ({ server }) => {
  const scenario = await sellOnTwoDays(server);
  const file = await createSalesExport(scenario.admin);

  await sellUnits(backdateSession(scenario.admin, 3), scenario, 1);

  await expect(readAmounts(file)).rejects.toMatchObject({ reason: 'dataChanged' });
});

test('stops when its signal is aborted', async ({ server }) => {
  const { admin } = await sellOnTwoDays(server);

  const file = await createSalesExport(admin, { signal: AbortSignal.abort() });

  await expect(readAmounts(file)).rejects.toMatchObject({ reason: 'aborted' });
});
