import { z } from 'zod';
import { createTextSchema, type Instant } from './primitives';

export const environmentSchema = z.enum(['sandbox', 'production']);
export type Environment = z.infer<typeof environmentSchema>;

export const eBillingSettingsFieldsSchema = z.strictObject({
  environment: environmentSchema,
  /** The terminal of device 1. The limit leaves room for the other devices within five digits. */
  firstTerminalNumber: z.int().min(1).max(90_000),
  provinceName: createTextSchema(40),
  cantonName: createTextSchema(40),
  districtName: createTextSchema(40),
});

/** The part of the setup that phones need. It holds no secret. Its id is the company's. */
export interface EBillingSettings extends z.infer<typeof eBillingSettingsFieldsSchema> {
  id: string;
  certificateExpiresAt: Instant;
}

export function formatLocation({ provinceName, cantonName, districtName }: EBillingSettings): string {
  return [districtName, cantonName, provinceName].join(', ');
}
