import { z } from 'zod';
import { defineEndpoint, emptyObjectSchema } from './endpoint';
import { businessDateSchema, idSchema } from '../models/primitives';
import { trackingStateSchema, trackPointSchema } from '../models/tracking';

export const MAX_POINTS_PER_UPLOAD = 500;

export const uploadTrackPointsEndpoint = defineEndpoint({
  method: 'POST',
  path: '/tracking/points',
  summary:
    "Store up to 500 points of the caller's route run. Repeated points and points outside the run are ignored",
  access: 'member',
  input: z.object({ routeRunId: idSchema, points: z.array(trackPointSchema).max(MAX_POINTS_PER_UPLOAD) }),
  output: emptyObjectSchema,
});

export const reportTrackingStateEndpoint = defineEndpoint({
  method: 'POST',
  path: '/tracking/state',
  summary: "Set the tracking state of the caller's route run",
  access: 'member',
  input: z.object({ routeRunId: idSchema, trackingState: trackingStateSchema }),
  output: emptyObjectSchema,
});

const runPositionSchema = trackPointSchema.extend({ routeRunId: idSchema, truckId: idSchema });
export type RunPosition = z.infer<typeof runPositionSchema>;

export const listPositionsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/tracking/positions',
  summary: "List the last point of each of a business date's route runs, oldest first",
  access: 'admin',
  input: z.object({ date: businessDateSchema }),
  output: z.object({ positions: z.array(runPositionSchema) }),
});

export const getTrackEndpoint = defineEndpoint({
  method: 'GET',
  path: '/tracking/runs/:routeRunId',
  summary: "Read a route run's points, oldest first. A seller can read only their own",
  access: 'member',
  input: z.object({ routeRunId: idSchema }),
  output: z.object({ points: z.array(trackPointSchema) }),
});
