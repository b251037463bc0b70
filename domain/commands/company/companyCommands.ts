import { z } from 'zod';
import { companyFieldsSchema } from '../../models/company';
import { idSchema, percentSchema } from '../../models/primitives';
import { defineCommand, type Command } from '../command';
import { applyFieldChanges } from '../fieldChanges';

export const updateCompanyCommand = defineCommand({
  type: 'updateCompany',
  roles: ['admin'],
  payloadSchema: z.strictObject({ id: idSchema, changes: companyFieldsSchema.partial() }),
  apply: (context, payload) => applyFieldChanges(context, 'companies', payload),
});

export const setDiscountLimitCommand = defineCommand({
  type: 'setDiscountLimit',
  roles: ['admin'],
  payloadSchema: z.strictObject({
    id: idSchema,
    changes: z.strictObject({ maxDiscountPercent: percentSchema }),
  }),
  apply: (context, payload) => applyFieldChanges(context, 'users', payload),
});

export const companyCommands: Command[] = [updateCompanyCommand, setDiscountLimitCommand];
