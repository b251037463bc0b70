import type { BusinessDate } from '@carreta/domain/models/primitives';
import { addDays } from '@carreta/domain/utils/dates';
import type { Session } from '../session/session';

export type SetupStep = 'product' | 'customer' | 'receipt' | 'load' | 'route' | 'invoice';
export type SetupProgress = Record<SetupStep, boolean>;

export interface DuePreorders {
  preorderCount: number;
  totalCents: number;
}

/** Stock levels stand for receipts and loads, because they outlast the moves in a phone's history. */
export async function getSetupProgress({ reader }: Session): Promise<SetupProgress> {
  const levels = reader.selectFrom('stockLevels').select('id');
  const steps = await reader
    .selectFrom('companies')
    .select(({ exists }) => [
      exists(reader.selectFrom('products').select('id')).as('product'),
      exists(reader.selectFrom('customers').select('id')).as('customer'),
      exists(levels.where('locationId', 'in', reader.selectFrom('warehouses').select('id'))).as('receipt'),
      exists(levels.where('locationId', 'in', reader.selectFrom('trucks').select('id'))).as('load'),
      exists(reader.selectFrom('routes').select('id')).as('route'),
      exists(reader.selectFrom('orders').select('id').where('kind', '=', 'invoice')).as('invoice'),
    ])
    .executeTakeFirstOrThrow();
  return {
    product: Boolean(steps.product),
    customer: Boolean(steps.customer),
    receipt: Boolean(steps.receipt),
    load: Boolean(steps.load),
    route: Boolean(steps.route),
    invoice: Boolean(steps.invoice),
  };
}

/** Includes tomorrow's, because trucks are loaded the day before. */
export function getDuePreorders({ reader }: Session, today: BusinessDate): Promise<DuePreorders> {
  return reader
    .selectFrom('orders')
    .select(({ fn, lit }) => [
      fn.countAll<number>().as('preorderCount'),
      fn.coalesce(fn.sum<number>('totalCents'), lit(0)).as('totalCents'),
    ])
    .where('status', '=', 'open')
    .where('kind', '=', 'preorder')
    .where('deliveryDate', '<=', addDays(today, 1))
    .executeTakeFirstOrThrow();
}
