import { expect, test } from 'vitest';
import { buildRouteFormValues } from './routeFormSchema';

const ana = { id: 'ana', name: 'Ana Rojas' };
const luis = { id: 'luis', name: 'Luis Mora' };

test('assigns a new route to the only user', () => {
  expect(buildRouteFormValues({ route: null, sellers: [ana], trucks: [] }).sellerId).toBe('ana');
});

test('leaves the seller of a new route unassigned among several users', () => {
  expect(buildRouteFormValues({ route: null, sellers: [ana, luis], trucks: [] }).sellerId).toBe('');
});
