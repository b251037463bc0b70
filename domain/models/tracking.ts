import { z } from 'zod';
import { instantSchema } from './primitives';

const coordinatesSchema = z.object({
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

export const trackPointSchema = coordinatesSchema.extend({
  accuracyMeters: z.number().min(0),
  recordedAt: instantSchema,
});
export type TrackPoint = z.infer<typeof trackPointSchema>;

/** "background" also records with the screen off, "foreground" only while the app is open. */
export const trackingStateSchema = z.enum(['background', 'foreground', 'off']);
export type TrackingState = z.infer<typeof trackingStateSchema>;
