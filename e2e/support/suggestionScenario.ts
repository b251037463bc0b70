import { synchronizeSessions } from '@carreta/dev/testing/accounts';
import { buildCustomerFields } from '@carreta/dev/testing/builders';
import { closeBalancedRun, startScenarioRun } from '@carreta/dev/testing/routeRuns';
import { createRouteScenario, sellUnits } from '@carreta/dev/testing/routeScenario';
import { createCustomer } from '@carreta/mobile/services/entities/customerService';

/** The route crosses itself between the corners of a square, and its last run sold 15 of the truck's 20 units. */
export async function createSuggestionScenario(server) {
  const scenario = await createRouteScenario(server, { customer: { latitude: 10, longitude: -84.12 } });
  const { admin, seller, routeId } = scenario;
  for (const [name, latitude, longitude] of [
    ['Soda El Parque', 10.01, -84.11],
    ['Súper Las Flores', 10, -84.11],
    ['Licorera Barva', 10.01, -84.12],
  ]) {
    await createCustomer(admin, buildCustomerFields({ name, latitude, longitude }), routeId);
  }
  const routeRunId = await startScenarioRun(scenario);
  await sellUnits(seller, scenario, 15);
  await closeBalancedRun(seller, routeRunId);
  await synchronizeSessions(seller, admin);
  return scenario;
}
