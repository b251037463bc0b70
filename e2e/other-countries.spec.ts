import { createRouteScenario } from '@carreta/dev/testing/routeScenario';
import { expect, test } from './support/fixtures';
import { enterQuantity, openInvoiceEditor } from './support/sales';

test.use({ locale: 'es-MX' });

/** Opens the checkout of 100 units at 12.50 plus 16% tax, in a Mexican company. */
async function openCheckout(phone, server) {
  const { seller } = await createRouteScenario(server, {
    company: { country: 'MX', currency: 'MXN', taxId: 'DLP010101AB1' },
    product: { price: '12.5', taxPercent: '16' },
    truckUnits: 100,
  });
  await openInvoiceEditor(phone, seller.email);
  await enterQuantity(phone, '100');
  await phone.pressButton('Continuar');
}

test("preselects the device's country for a new company", async ({ phone }) => {
  await phone.launchApp();

  await phone.pressButton('Crear una empresa');

  await expect(phone.page.getByRole('combobox', { name: 'País' })).toHaveValue('MX');
  await expect(phone.page.getByRole('combobox', { name: 'Moneda' })).toHaveValue('MXN');
});

test('offers no SINPE Móvil outside Costa Rica', async ({ phone, server }) => {
  await openCheckout(phone, server);

  await expect(phone.getText('Transferencia')).toBeVisible();
  await expect(phone.getText('SINPE Móvil')).toBeHidden();
});

test("prints a sale in the company's currency", async ({ phone, server }) => {
  await openCheckout(phone, server);

  await phone.pressButton('Guardar factura');
  await phone.pressButton('Imprimir');

  await expect(phone.getText('$1,450.00')).toBeVisible();
  await expect
    .poll(() => phone.page.evaluate(() => window.device.printJobs))
    .toEqual([expect.stringMatching(/Total MXN.*1,450\.00/s)]);
});
