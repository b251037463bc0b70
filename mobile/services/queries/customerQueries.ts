import type { TableQuery } from '@carreta/domain/database/tables';
import type { Customer } from '@carreta/domain/models/customer';
import type { Order } from '@carreta/domain/models/order';
import type { BusinessDate } from '@carreta/domain/models/primitives';
import { listOpenInvoices } from '@carreta/domain/queries/receivables';
import { buildSearchFilter } from '@carreta/domain/queries/searchFilter';
import { sumBy } from '@carreta/domain/utils/collections';
import type { Session } from '../session/session';

export type CustomerStatusFilter = 'active' | 'owing' | 'overdue' | 'archived';

export interface CustomerFilter {
  query: string;
  status: CustomerStatusFilter;
  routeId: string | null;
  today: BusinessDate;
}

export interface CustomerListItem extends Pick<
  Customer,
  'id' | 'name' | 'address' | 'balanceCents' | 'archivedAt'
> {
  routeName: string | null;
  earliestDueDate: BusinessDate | null;
}

function selectCustomers(
  { reader }: Session,
  { query, status, routeId, today }: CustomerFilter,
): TableQuery<'customers'> {
  const overdueCustomerIds = reader
    .selectFrom('orders')
    .select('customerId')
    .where('status', '=', 'open')
    .where('dueDate', '<', today);
  const routeCustomerIds = reader
    .selectFrom('routeStops')
    .select('customerId')
    .where('routeId', '=', routeId)
    .where('removedAt', 'is', null);
  return reader
    .selectFrom('customers')
    .where('archivedAt', status === 'archived' ? 'is not' : 'is', null)
    .where(buildSearchFilter('searchText', query))
    .$if(status === 'owing', (customers) => customers.where('balanceCents', '>', 0))
    .$if(status === 'overdue', (customers) => customers.where('id', 'in', overdueCustomerIds))
    .$if(routeId !== null, (customers) => customers.where('id', 'in', routeCustomerIds));
}

export function listCustomers(
  session: Session,
  filter: CustomerFilter,
  limit: number,
): Promise<CustomerListItem[]> {
  return selectCustomers(session, filter)
    .select((eb) => [
      'id',
      'name',
      'address',
      'balanceCents',
      'archivedAt',
      eb
        .selectFrom('routeStops')
        .innerJoin('routes', 'routes.id', 'routeStops.routeId')
        .select('routes.name')
        .whereRef('routeStops.customerId', '=', 'customers.id')
        .where('routeStops.removedAt', 'is', null)
        .where('routes.archivedAt', 'is', null)
        .limit(1)
        .as('routeName'),
      eb
        .selectFrom('orders')
        .select((orders) => orders.fn.min('dueDate').as('dueDate'))
        .where('orders.status', '=', 'open')
        .whereRef('orders.customerId', '=', 'customers.id')
        .as('earliestDueDate'),
    ])
    .orderBy('searchText')
    .limit(limit)
    .execute();
}

export async function countCustomers(
  session: Session,
  today: BusinessDate,
): Promise<Record<CustomerStatusFilter, number>> {
  async function countByStatus(status: CustomerStatusFilter): Promise<number> {
    const { count } = await selectCustomers(session, { query: '', status, routeId: null, today })
      .select((eb) => eb.fn.countAll<number>().as('count'))
      .executeTakeFirstOrThrow();
    return count;
  }
  return {
    active: await countByStatus('active'),
    owing: await countByStatus('owing'),
    overdue: await countByStatus('overdue'),
    archived: await countByStatus('archived'),
  };
}

export interface CustomerAccount {
  customer: Customer;
  /** Oldest first. */
  openInvoices: Order[];
  overdueCount: number;
  overdueCents: number;
  notDueCents: number;
  availableCreditCents: number;
}

export async function getCustomerAccount(
  { reader }: Session,
  customerId: string,
  today: BusinessDate,
): Promise<CustomerAccount> {
  const customer = await reader.getRow('customers', customerId);
  const openInvoices = await listOpenInvoices(reader, customerId);
  const overdueInvoices = openInvoices.filter(
    (invoice) => invoice.dueDate !== null && invoice.dueDate < today,
  );
  const overdueCents = sumBy(overdueInvoices, (invoice) => invoice.balanceDueCents);
  return {
    customer,
    openInvoices,
    overdueCount: overdueInvoices.length,
    overdueCents,
    notDueCents: Math.max(0, customer.balanceCents - overdueCents),
    availableCreditCents: Math.max(0, customer.creditLimitCents - customer.balanceCents),
  };
}
