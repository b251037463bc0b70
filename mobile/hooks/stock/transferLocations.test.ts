import { expect, test } from 'vitest';
import { resolveTransferLocations } from './transferLocations';

const warehouse = { id: 'warehouse', name: 'Main depot', type: 'warehouse' };
const secondWarehouse = { id: 'secondWarehouse', name: 'North depot', type: 'warehouse' };
const truck = { id: 'truck', name: 'Truck A', type: 'truck' };
const locations = [warehouse, secondWarehouse, truck];

test('defaults to loading the first truck from the first warehouse', () => {
  expect(resolveTransferLocations(locations, {})).toEqual({ source: warehouse, destination: truck });
});

test('unloads a selected truck into the first warehouse', () => {
  expect(resolveTransferLocations(locations, { fromLocationId: 'truck' })).toEqual({
    source: truck,
    destination: warehouse,
  });
});

test('falls back to another warehouse without a truck', () => {
  expect(resolveTransferLocations([warehouse, secondWarehouse], {})?.destination).toBe(secondWarehouse);
});

test('resolves nothing with a single location', () => {
  expect(resolveTransferLocations([truck], { toLocationId: 'truck' })).toBeNull();
});
