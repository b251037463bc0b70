import { noteSchema } from '@carreta/domain/models/primitives';
import { z } from 'zod';
import { allowEmpty } from '../../utils/formSchemas';

export const ADJUSTMENT_REASONS = [
  'count',
  'damaged',
  'expired',
  'missing',
  'internalUse',
  'entryError',
  'other',
] as const;

export const adjustmentReasonSchema = z
  .object({ reason: z.string().pipe(z.enum(ADJUSTMENT_REASONS)), note: allowEmpty(noteSchema) })
  .refine(({ reason, note }) => reason !== 'other' || note !== null, {
    path: ['note'],
    params: { code: 'reason_required' },
  });
