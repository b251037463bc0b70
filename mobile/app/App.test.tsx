import { createCompleteScenario } from '@carreta/dev/testing/completeScenario';
import { renderApp } from '@carreta/dev/testing/screens/renderApp';
import { screenControls } from '@carreta/dev/testing/screens/screenControls';
import { startMemoryServer } from '@carreta/dev/testing/screens/startMemoryServer';
import { buildScreenSamples } from '@carreta/dev/testing/screenSamples';
import { act, screen, waitFor } from '@testing-library/react-native';
import { act as actSynchronously } from 'react';

const FAILURE_TITLES =
  /^(Something went wrong|This could not be loaded|Not available|The server is not responding)$/;

let server;
let scenario;

beforeAll(async () => {
  server = await startMemoryServer();
  scenario = await createCompleteScenario(server);
});

afterAll(() => server.stop());

test.each(['seller', 'admin'])("renders each of the %s's screens", async (role) => {
  const app = await renderApp(server, scenario[role].email);
  await act(app.stopSync);
  const samples = buildScreenSamples(scenario);

  for (const name of screenControls.listScreenNames(role)) {
    // An awaited act yields to timers before waitFor starts, and their updates would be outside both.
    actSynchronously(() => screenControls.openScreen(name, samples[name]));
    await waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0));

    const failureCount = screen.queryAllByText(FAILURE_TITLES).length;
    expect({ name: screenControls.getScreenName(), failureCount }).toEqual({ name, failureCount: 0 });
  }
});
