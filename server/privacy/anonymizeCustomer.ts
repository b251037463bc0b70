import type { Language } from '@carreta/domain/api/auth';
import type { CustomerAnonymization } from '@carreta/domain/api/privacy';
import { mergeFieldChanges } from '@carreta/domain/commands/fieldChanges';
import type { Store } from '@carreta/domain/database/store';
import { EMPTY_PERSONAL_FIELDS, type Customer } from '@carreta/domain/models/customer';
import { buildReceiver } from '@carreta/domain/rules/parties';
import { normalizeSearchText } from '@carreta/domain/utils/search';
import { writeCompanyData } from '../database/companyTransaction';
import { HttpError } from '../http/errors';
import type { ServerContext } from '../serverContext';

const ANONYMOUS_NAMES: Record<Language, string> = { es: 'Cliente anónimo', en: 'Anonymous customer' };

async function anonymizeDocuments(store: Store, customer: Customer): Promise<void> {
  const customerName = customer.name;
  const changesByTable = {
    orders: { customerName, receiver: JSON.stringify(buildReceiver(customer)), note: null, voidReason: null },
    payments: { customerName, reference: null, reversalReason: null },
    creditNotes: { customerName, reason: null, voidReason: null },
    fiscalDocuments: { customerName, correction: null, mailedTo: null, haciendaMessage: null },
  };
  for (const table of ['orders', 'payments', 'creditNotes', 'fiscalDocuments'] as const) {
    for (const { id } of await store
      .selectFrom(table)
      .select('id')
      .where('customerId', '=', customer.id)
      .execute()) {
      await store.updateRow(table, id, changesByTable[table]);
    }
  }

  // The changed documents now reach phones whose history lacks their lines.
  const orderIds = store.selectFrom('orders').select('id').where('customerId', '=', customer.id);
  const creditNoteIds = store.selectFrom('creditNotes').select('id').where('customerId', '=', customer.id);
  await store.upsertRows(
    'orderLines',
    await store.selectFrom('orderLines').selectAll().where('orderId', 'in', orderIds).execute(),
  );
  await store.upsertRows(
    'creditNoteLines',
    await store
      .selectFrom('creditNoteLines')
      .selectAll()
      .where('creditNoteId', 'in', creditNoteIds)
      .execute(),
  );
}

/** A void or a return copies its reason to its stock moves. */
async function clearStockMoveReasons(store: Store, customerId: string): Promise<void> {
  for (const table of ['orders', 'creditNotes'] as const) {
    const moves = await store
      .selectFrom('stockMoves')
      .select('id')
      .where('referenceId', 'in', store.selectFrom(table).select('id').where('customerId', '=', customerId))
      .where('reason', 'is not', null)
      .execute();
    for (const { id } of moves) {
      await store.updateRow('stockMoves', id, { reason: null });
    }
  }
}

async function clearVisitNotes(store: Store, customerId: string): Promise<void> {
  const visits = await store
    .selectFrom('visits')
    .select('id')
    .where('customerId', '=', customerId)
    .where('note', 'is not', null)
    .execute();
  for (const { id } of visits) {
    await store.updateRow('visits', id, { note: null });
  }
}

export function anonymizeCustomer(
  context: ServerContext,
  companyId: string,
  { customerId, language }: CustomerAnonymization,
): Promise<void> {
  const now = context.clock.getTime().toISOString();
  const name = ANONYMOUS_NAMES[language];
  return writeCompanyData(context, companyId, async ({ store }) => {
    const customer = await store.findRow('customers', customerId);
    if (!customer) {
      throw new HttpError(404, 'not_found', `no customer has id "${customerId}"`);
    }
    if (customer.balanceCents !== 0) {
      throw new HttpError(409, 'open_balance', `balanceCents must be 0, but is ${customer.balanceCents}`);
    }
    const receipts = store.selectFrom('fiscalDocuments').select('id').where('customerId', '=', customerId);
    if (await receipts.where('resolvedAt', 'is', null).executeTakeFirst()) {
      throw new HttpError(
        409,
        'unresolved_receipts',
        'the customer has a receipt that Hacienda has not accepted',
      );
    }

    const anonymousCustomer = mergeFieldChanges(
      customer,
      { ...EMPTY_PERSONAL_FIELDS, name, archivedAt: now },
      now,
    );
    await store.upsertRows('customers', [{ ...anonymousCustomer, searchText: normalizeSearchText(name) }]);
    await anonymizeDocuments(store, anonymousCustomer);
    await clearStockMoveReasons(store, customerId);
    await clearVisitNotes(store, customerId);
  });
}
