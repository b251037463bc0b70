import { synchronizeSessions } from '@carreta/dev/testing/accounts';
import { buildProductFields } from '@carreta/dev/testing/builders';
import { createRouteScenario, getStockUnits } from '@carreta/dev/testing/routeScenario';
import { renderApp } from '@carreta/dev/testing/screens/renderApp';
import { startMemoryServer } from '@carreta/dev/testing/screens/startMemoryServer';
import { act, screen, userEvent } from '@testing-library/react-native';
import * as productCaption from '../../hooks/orders/useProductCaption';
import { createProduct } from '../../services/entities/productService';

let server;
let app;

beforeAll(async () => {
  server = await startMemoryServer();
});

afterEach(() => act(app.stopSync));

afterAll(() => server.stop());

async function pressControl(label) {
  await userEvent.press(await screen.findByLabelText(label));
}

test('syncs an offline sale after reconnecting', async () => {
  const { admin, seller, truckId, productId } = await createRouteScenario(server, { truckUnits: 20 });
  app = await renderApp(server, seller.email);
  await act(async () => app.setConnected(false));
  await pressControl('Sales');
  await pressControl('New invoice');
  await userEvent.press(await screen.findByText('Pulpería La Esquina'));
  await pressControl('Add Agua Volcán 600 ml');
  await pressControl('Continue');
  await pressControl('Save invoice');
  await pressControl('Done');
  await screen.findByLabelText('Sync status: 1 pending');

  await act(async () => app.setConnected(true));

  expect(await screen.findByLabelText('Sync status: Synced')).toBeOnTheScreen();
  await synchronizeSessions(admin);
  expect(await getStockUnits(admin, truckId, productId)).toBe(19);
});

test("re-renders no other product's row on a stepper tap", async () => {
  const { admin, seller } = await createRouteScenario(server);
  await createProduct(admin, buildProductFields({ name: 'Agua Volcán 1 L', sku: 'AG-1' }), '4');
  await synchronizeSessions(admin);
  // Every render of a product row calls this hook.
  const captionHook = jest.spyOn(productCaption, 'useProductCaption');
  app = await renderApp(server, seller.email);
  await pressControl('Sales');
  await pressControl('New invoice');
  await userEvent.press(await screen.findByText('Pulpería La Esquina'));
  await userEvent.paste(await screen.findByPlaceholderText('Name, SKU or barcode'), 'agua');
  await pressControl('Add Agua Volcán 1 L');
  captionHook.mockClear();

  await pressControl('Add Agua Volcán 600 ml');

  expect(captionHook.mock.calls.map(([, product]) => product.name)).toEqual(['Agua Volcán 600 ml']);
});
