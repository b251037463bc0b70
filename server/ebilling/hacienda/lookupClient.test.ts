import { createFakeClock } from '@carreta/dev/fakes/fakeClock';
import { startFakeHacienda, type FakeHacienda } from '@carreta/dev/fakes/hacienda/fakeHacienda';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { createLookupClient, type LookupClient } from './lookupClient';

let hacienda: FakeHacienda;
let client: LookupClient;

beforeEach(async () => {
  hacienda = await startFakeHacienda(createFakeClock());
  client = createLookupClient(hacienda.addresses.lookupUrl);
});

afterEach(() => hacienda.close());

test('finds a CABYS code with its IVA rate', async () => {
  expect(await client.searchCabys('frijoles rojos')).toMatchObject([
    { code: '0170102000500', ivaRateId: 'reduced1' },
  ]);
});

test("lists only a taxpayer's active activities", async () => {
  const taxpayer = await client.findTaxpayer('3101654321');

  expect(taxpayer?.activities.map((activity) => activity.code)).toEqual(['4711.2', '4630.4']);
});

test('returns null for an unregistered ID', async () => {
  expect(await client.findTaxpayer('401230000')).toBeNull();
});

test('answers a repeated search from the cache', async () => {
  await client.searchCabys('Arroz');
  await client.searchCabys('arroz');

  expect(hacienda.lookupUrls).toHaveLength(1);
});

test('holds back the second of two simultaneous requests', async () => {
  const searches = [client.searchCabys('arroz'), client.searchCabys('agua')];
  const startMs = performance.now();

  await Promise.all(searches);

  expect(performance.now() - startMs).toBeGreaterThan(200);
});
