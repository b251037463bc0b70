import { idSchema, quantitySchema } from '@carreta/domain/models/primitives';
import { bankDepositsSchema } from '@carreta/domain/models/routeSettlement';
import { VISIT_REASONS } from '@carreta/domain/models/visit';
import { z } from 'zod';
import { findDraft, saveDraft } from '../database/drafts';
import type { Session } from '../session/session';

const settlementDraftSchema = z.object({
  step: z.enum(['stops', 'stock', 'cash', 'confirm']).default('stops'),
  skipReason: z.enum(VISIT_REASONS).default('no_time'),
  countedQuantities: z.record(z.string(), quantitySchema).default({}),
  unloadWarehouseId: idSchema.nullable().default(null),
  deposits: bankDepositsSchema.default([]),
  denominationCounts: z.record(z.string(), z.int()).default({}),
  /** As typed, so it may not be a valid amount. */
  countedCashText: z.string().default(''),
  note: z.string().default(''),
});
export type SettlementDraft = z.infer<typeof settlementDraftSchema>;

export function getSettlementDraftKey(routeRunId: string): string {
  return `routeSettlement:${routeRunId}`;
}

export async function getSettlementDraft(
  { database }: Session,
  routeRunId: string,
): Promise<SettlementDraft> {
  const draft = await findDraft(database, getSettlementDraftKey(routeRunId), settlementDraftSchema);
  return draft ?? settlementDraftSchema.parse({});
}

export function saveSettlementDraft(
  { database }: Session,
  routeRunId: string,
  draft: SettlementDraft,
): Promise<void> {
  return saveDraft(database, getSettlementDraftKey(routeRunId), draft);
}
