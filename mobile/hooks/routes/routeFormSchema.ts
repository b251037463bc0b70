import { idSchema } from '@carreta/domain/models/primitives';
import { routeFieldsSchema } from '@carreta/domain/models/route';
import { z } from 'zod';
import type { RouteWithStops } from '../../services/entities/routeQueries';
import { allowEmpty } from '../../utils/formSchemas';

export const routeFormSchema = routeFieldsSchema.extend({
  sellerId: allowEmpty(idSchema),
  truckId: allowEmpty(idSchema),
  customers: z.array(z.object({ id: idSchema, name: z.string(), address: z.string().nullable() })),
});
export type RouteFormValues = z.input<typeof routeFormSchema>;
export type RouteFormOutput = z.output<typeof routeFormSchema>;

export function buildRouteFormValues(route: RouteWithStops | null): RouteFormValues {
  return {
    name: route?.name ?? '',
    weekdays: route?.weekdays ?? '',
    sellerId: route?.sellerId ?? '',
    truckId: route?.truckId ?? '',
    archivedAt: route?.archivedAt ?? null,
    customers: route?.customers ?? [],
  };
}
