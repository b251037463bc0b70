import { unwrapResult } from '@carreta/dev/testing/builders';
import { test } from '@carreta/dev/testing/fixtures';
import { createDocumentContext } from '@carreta/dev/testing/printing';
import { createRouteScenario, sellUnits } from '@carreta/dev/testing/routeScenario';
import { collectCents } from '@carreta/dev/testing/salesActions';
import { expect } from 'vitest';
import { describePayment } from './describePayment';
import { voidInvoice } from '../entities/invoiceService';

test('omits an allocation that a void released', async ({ server }) => {
  const scenario = await createRouteScenario(server);
  const { admin } = scenario;
  const firstOrderId = await sellUnits(admin, scenario, 4, 'credit');
  await sellUnits(admin, scenario, 6, 'credit');
  const paymentId = await collectCents(admin, scenario, 50_00);
  unwrapResult(await voidInvoice(admin, firstOrderId, 'Wrong customer'));

  const document = await describePayment(await createDocumentContext(admin, 'en'), paymentId);

  expect(document.tables[0].rows.map((row) => row.cells)).toEqual([['F01-000002', '12 Jan 2027', '50.00']]);
});
