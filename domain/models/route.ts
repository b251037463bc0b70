import { z } from 'zod';
import { idSchema, instantSchema, nameSchema, type EditableRow, type Instant } from './primitives';

export const routeFieldsSchema = z.strictObject({
  name: nameSchema,
  /** One digit per weekday in ascending order, 0 for Sunday: "135" is Monday, Wednesday and Friday. */
  weekdays: z.string().regex(/^0?1?2?3?4?5?6?$/),
  sellerId: idSchema.nullable(),
  truckId: idSchema.nullable(),
  archivedAt: instantSchema.nullable(),
});
export type RouteFields = z.infer<typeof routeFieldsSchema>;

export interface Route extends RouteFields, EditableRow {}

export interface RouteStop {
  id: string;
  routeId: string;
  customerId: string;
  position: number;
  removedAt: Instant | null;
}

export function getRouteStopId(routeId: string, customerId: string): string {
  return `${routeId}:${customerId}`;
}
