import { createRouteScenario } from '@carreta/dev/testing/routeScenario';
import { expect, test } from './support/fixtures';

test('a failed print is retried as the original', async ({ phone, server }) => {
  const { page } = phone;
  await phone.signIn((await createRouteScenario(server)).seller.email);
  await phone.openMenuEntry('Settings');
  await phone.pressRow('Printer');
  await phone.pressButton('Find Bluetooth printers');
  await phone.chooseOption('MTP-II');
  await phone.launchApp();
  await phone.openTab('Customers');
  await phone.pressRow('Pulpería La Esquina');
  await phone.pressButton('New invoice');
  await phone.pressButton('Add Agua Volcán 600 ml');
  await phone.pressButton('Continue');
  await phone.pressButton('Save invoice');
  await expect(phone.getText('Invoice F03-000001 saved')).toBeVisible();
  await page.evaluate(() => window.device.setPrinterFailure('unreachable'));
  await phone.pressButton('Print');
  await expect(phone.getText('The printer is not responding')).toBeVisible();
  await page.evaluate(() => window.device.setPrinterFailure(null));

  await phone.pressButton('Try again');

  await expect(phone.getText('The printer is not responding')).toBeHidden();
  const printJobs = await page.evaluate(() => window.device.printJobs);
  expect(printJobs).toEqual([expect.stringContaining('F03-000001')]);
  expect(printJobs[0]).not.toContain('COPY');
});
