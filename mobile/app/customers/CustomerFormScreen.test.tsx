import { createTestCompany } from '@carreta/dev/testing/accounts';
import { renderApp } from '@carreta/dev/testing/screens/renderApp';
import { startMemoryServer } from '@carreta/dev/testing/screens/startMemoryServer';
import { act, screen, userEvent } from '@testing-library/react-native';

let server;

beforeAll(async () => {
  server = await startMemoryServer();
});

beforeEach(async () => {
  const app = await renderApp(server, (await createTestCompany(server)).email);
  await act(app.stopSync);
  await userEvent.press(await screen.findByLabelText('Customers'));
  await userEvent.press(await screen.findByLabelText('Add customer'));
});

afterAll(() => server.stop());

test('opens the new customer after saving', async () => {
  await userEvent.paste(await screen.findByLabelText('Name'), 'Soda El Parque');

  await userEvent.press(screen.getByLabelText('Save customer'));

  expect(await screen.findByRole('heading', { name: 'Soda El Parque' })).toBeOnTheScreen();
});

test('keeps an invalid amount in its field with a message', async () => {
  await userEvent.paste(await screen.findByLabelText('Credit limit'), '12x');

  await userEvent.press(screen.getByLabelText('Save customer'));

  expect(await screen.findByText('Enter a number such as 1250.50.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Credit limit')).toHaveDisplayValue('12x');
});
