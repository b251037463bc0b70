import { idSchema } from '@carreta/domain/models/primitives';
import { routeFieldsSchema } from '@carreta/domain/models/route';
import { z } from 'zod';
import type { RouteFormData } from './useRoutes';
import type { NamedRow } from '../../services/queries/namedRows';
import { allowEmpty } from '../../utils/formSchemas';

export const routeFormSchema = routeFieldsSchema.extend({
  sellerId: allowEmpty(idSchema),
  truckId: allowEmpty(idSchema),
  customers: z.array(z.object({ id: idSchema, name: z.string(), address: z.string().nullable() })),
});
export type RouteFormValues = z.input<typeof routeFormSchema>;
export type RouteFormOutput = z.output<typeof routeFormSchema>;

function getOnlyId([firstRow, ...otherRows]: readonly NamedRow[]): string {
  return firstRow && otherRows.length === 0 ? firstRow.id : '';
}

/** A new route is assigned to the company's only user and only truck. */
export function buildRouteFormValues({ route, sellers, trucks }: RouteFormData): RouteFormValues {
  if (!route) {
    return {
      name: '',
      weekdays: '',
      sellerId: getOnlyId(sellers),
      truckId: getOnlyId(trucks),
      archivedAt: null,
      customers: [],
    };
  }
  const { name, weekdays, sellerId, truckId, archivedAt, customers } = route;
  return { name, weekdays, sellerId: sellerId ?? '', truckId: truckId ?? '', archivedAt, customers };
}
