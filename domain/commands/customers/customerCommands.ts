import { z } from 'zod';
import { recordOpeningBalanceCommand } from './recordOpeningBalance';
import { customerFieldsSchema, type CustomerFields } from '../../models/customer';
import { idSchema } from '../../models/primitives';
import { canAccessCustomer } from '../../queries/sellerScope';
import { buildSearchText } from '../../utils/search';
import { CommandRejectedError, defineCommand, type Command } from '../command';
import { mergeFieldChanges } from '../fieldChanges';
import { appendRouteStop } from '../routes/routeStops';

const ADMIN_ONLY_FIELDS = ['creditLimitCents', 'creditDays', 'priceListId', 'archivedAt'] as const;

function buildCustomerSearchText(customer: CustomerFields): string {
  const phoneDigits = customer.phone?.replace(/\D/g, '') ?? null;
  return buildSearchText([
    customer.name,
    customer.legalName,
    customer.taxIdNumber,
    customer.phone,
    phoneDigits,
  ]);
}

export const createCustomerCommand = defineCommand({
  type: 'createCustomer',
  roles: ['admin', 'seller'],
  payloadSchema: z.strictObject({ id: idSchema, fields: customerFieldsSchema, routeId: idSchema.nullable() }),
  async verify({ store, user, flagForReview }, { id, fields, routeId }) {
    if (user.role === 'admin') {
      return;
    }
    const adminField = ADMIN_ONLY_FIELDS.find((field) => fields[field] !== 0 && fields[field] !== null);
    if (adminField) {
      throw new CommandRejectedError('forbidden', `role "seller" may not set customer field "${adminField}"`);
    }
    // Rejecting the customer would also hold back the sales made to them.
    if (routeId !== null && (await store.getRow('routes', routeId)).sellerId !== user.id) {
      flagForReview({ kind: 'reassigned_customer', referenceId: id, referenceNumber: null, customerId: id });
    }
  },
  async apply(context, { id, fields, routeId }) {
    const { store, user } = context;
    await store.getRows('priceLists', [fields.priceListId]);
    await store.insertRows('customers', [
      {
        id,
        ...fields,
        balanceCents: 0,
        createdBy: user.id,
        searchText: buildCustomerSearchText(fields),
        fieldTimestamps: '{}',
      },
    ]);
    if (routeId !== null) {
      await store.getRow('routes', routeId);
      await appendRouteStop(context, routeId, id);
    }
  },
});

export const updateCustomerCommand = defineCommand({
  type: 'updateCustomer',
  roles: ['admin', 'seller'],
  payloadSchema: z.strictObject({ id: idSchema, changes: customerFieldsSchema.partial() }),
  async verify({ store, user }, { id, changes }) {
    const adminField = ADMIN_ONLY_FIELDS.find((field) => field in changes);
    if (adminField && user.role !== 'admin') {
      throw new CommandRejectedError(
        'forbidden',
        `role "seller" may not change customer field "${adminField}"`,
      );
    }
    await store.getRow('customers', id);
    if (!(await canAccessCustomer(store, user, id))) {
      throw new CommandRejectedError('forbidden', `customer "${id}" is not assigned to user "${user.id}"`);
    }
  },
  async apply({ store, editedAt }, { id, changes }) {
    await store.getRows('priceLists', [changes.priceListId ?? null]);
    const customer = mergeFieldChanges(await store.getRow('customers', id), changes, editedAt);
    await store.upsertRows('customers', [{ ...customer, searchText: buildCustomerSearchText(customer) }]);
  },
});

export const customerCommands: Command[] = [
  createCustomerCommand,
  updateCustomerCommand,
  recordOpeningBalanceCommand,
];
