import { synchronizeSessions } from '@carreta/dev/testing/accounts';
import { createEBillingScenario } from '@carreta/dev/testing/eBilling';
import { test } from '@carreta/dev/testing/fixtures';
import { runJobsWithRetries } from '@carreta/dev/testing/jobs';
import { createRouteScenario, sellUnits } from '@carreta/dev/testing/routeScenario';
import { strFromU8, unzipSync } from 'fflate';
import { expect } from 'vitest';
import { createCompanyExport } from './companyExport';

async function exportFiles(session) {
  const chunks = [];
  const file = await createCompanyExport(session, '2027-01-12');
  await file.writeContent((chunk) => chunks.push(chunk));
  return unzipSync(Buffer.concat(chunks));
}

test('exports the signed receipts beside the tables', async ({ server }) => {
  const scenario = await createEBillingScenario(server);
  await sellUnits(scenario.seller, scenario, 1);
  await synchronizeSessions(scenario.seller);
  await runJobsWithRetries(server);

  const paths = Object.keys(await exportFiles(scenario.admin));

  expect(paths).toEqual(
    expect.arrayContaining(['tables/orders.csv', expect.stringMatching(/\/\d{50}\.xml$/)]),
  );
});

test('keeps a name that starts with an equals sign as text', async ({ server }) => {
  const { admin } = await createRouteScenario(server, { customer: { name: '=1+1' } });

  const files = await exportFiles(admin);

  expect(strFromU8(files['tables/customers.csv'])).toContain(`"'=1+1"`);
});

test("exports none of another company's rows", async ({ server }) => {
  await createRouteScenario(server, { customer: { name: 'Soda Ajena' } });
  const { admin } = await createRouteScenario(server);

  const files = await exportFiles(admin);

  expect(strFromU8(files['tables/customers.csv'])).not.toContain('Soda Ajena');
});
