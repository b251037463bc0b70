import { z } from 'zod';
import { defineEndpoint, emptyObjectSchema } from './endpoint';
import { instantSchema } from '../models/primitives';

const deviceSchema = z.object({
  deviceNumber: z.int(),
  name: z.string().nullable(),
  userName: z.string(),
  /** Null for a device that is signed out. */
  lastUsedAt: instantSchema.nullable(),
  revokedAt: instantSchema.nullable(),
  isCurrent: z.boolean(),
});
export type Device = z.infer<typeof deviceSchema>;

export const listDevicesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/devices',
  summary: "List the company's devices, newest first",
  access: 'admin',
  input: emptyObjectSchema,
  output: z.array(deviceSchema),
});

export const revokeDeviceEndpoint = defineEndpoint({
  method: 'POST',
  path: '/devices/revoke',
  summary: "End a lost device's access. It erases its data at its next connection",
  access: 'admin',
  input: deviceSchema.pick({ deviceNumber: true }),
  output: emptyObjectSchema,
});
