import type { Expense } from '@carreta/domain/models/expense';
import type { Payment } from '@carreta/domain/models/payment';
import type { Quantity } from '@carreta/domain/models/primitives';
import type { Product } from '@carreta/domain/models/product';
import type { RouteRun } from '@carreta/domain/models/routeRun';
import {
  bankDepositsSchema,
  type BankDeposit,
  type CashFlow,
  type RouteSettlement,
} from '@carreta/domain/models/routeSettlement';
import {
  getExpectedStock,
  getRunCashFlow,
  listRunExpenses,
  listRunPayments,
  listRunStockCounts,
} from '@carreta/domain/queries/routeRuns';
import { sumBy } from '@carreta/domain/utils/collections';
import { sumCountDifferences, type StockDifference } from '@carreta/domain/rules/stockCounts';
import type { SqlBool } from 'kysely';
import { addAssignmentNames, findName, getAssignmentNames, type AssignmentNames } from './assignmentNames';
import { listNamedRows, type NamedRow } from './namedRows';
import { listRunSales } from './routeDayQueries';
import { getSettlementDraft, type SettlementDraft } from '../entities/settlementDraft';
import { listRunStops, type Stop } from './stopQueries';
import type { Session } from '../session/session';

/** What both the closing form and a finished settlement show about a run. */
export interface RunSummary extends AssignmentNames {
  stops: Stop[];
  soldCents: number;
  nonCashPayments: Payment[];
}

async function getRunSummary(
  { reader }: Session,
  run: Pick<RouteRun, 'id' | 'routeId' | 'truckId' | 'sellerId' | 'closedAt'>,
): Promise<RunSummary> {
  const payments = await listRunPayments(reader, run.id);
  return {
    ...(await getAssignmentNames(reader, run)),
    stops: await listRunStops(reader, run),
    soldCents: sumBy(await listRunSales(reader, run.id), (sale) => sale.totalCents),
    nonCashPayments: payments.filter((payment) => payment.method !== 'cash' && payment.reversedAt === null),
  };
}

export interface SettlementPreview extends RunSummary {
  routeRunId: string;
  cashFlow: CashFlow;
  /** By product id. */
  expectedStock: Map<string, Quantity>;
  warehouses: NamedRow[];
  savedDraft: SettlementDraft;
}

export async function getSettlementPreview(session: Session, routeRunId: string): Promise<SettlementPreview> {
  const { reader } = session;
  const run = await reader.getRow('routeRuns', routeRunId);
  return {
    ...(await getRunSummary(session, run)),
    routeRunId,
    cashFlow: await getRunCashFlow(reader, run),
    expectedStock: await getExpectedStock(reader, run.truckId),
    warehouses: await listNamedRows(session, 'warehouses'),
    savedDraft: await getSettlementDraft(session, routeRunId),
  };
}

export interface SettlementDetails extends RunSummary {
  settlement: RouteSettlement;
  deposits: BankDeposit[];
  expenses: Expense[];
  /** Of the opening and closing counts together. */
  differences: StockDifference[];
  /** The products that have a difference. */
  products: Product[];
  warehouseName: string | null;
  approverName: string | null;
}

export async function getSettlementDetails(session: Session, id: string): Promise<SettlementDetails> {
  const { reader } = session;
  const settlement = await reader.getRow('routeSettlements', id);
  const differences = sumCountDifferences(await listRunStockCounts(reader, id));
  const products = await reader.getRows(
    'products',
    differences.map((difference) => difference.productId),
  );
  return {
    ...(await getRunSummary(session, { ...settlement, closedAt: settlement.occurredAt })),
    settlement,
    deposits: bankDepositsSchema.parse(JSON.parse(settlement.deposits)),
    expenses: await listRunExpenses(reader, id),
    differences,
    products: [...products.values()],
    warehouseName: await findName(reader, 'warehouses', settlement.unloadWarehouseId),
    approverName: await findName(reader, 'users', settlement.approvedBy),
  };
}

export type SettlementListItem = RouteSettlement & AssignmentNames & { hasUnpostedDifference: SqlBool };

/** Those that await approval come first, then the newest. */
export async function listSettlements({ reader }: Session, limit: number): Promise<SettlementListItem[]> {
  const settlements = await reader
    .selectFrom('routeSettlements')
    .selectAll()
    .select((eb) => {
      const differences = eb
        .selectFrom('stockCounts')
        .select('stockCounts.id')
        .whereRef('routeRunId', '=', 'routeSettlements.id')
        .whereRef('countedQuantity', '!=', 'expectedQuantity');
      return eb
        .case()
        .when('approvedAt', 'is', null)
        .then(eb.exists(differences))
        .else(eb.lit(false))
        .end()
        .as('hasUnpostedDifference');
    })
    .orderBy((eb) => eb('approvedAt', 'is not', null))
    .orderBy('occurredAt', 'desc')
    .limit(limit)
    .execute();
  return addAssignmentNames(reader, settlements);
}

/** The unapproved settlements whose cash and stock counts all match. */
export async function listBalancedSettlementIds({ reader }: Session): Promise<string[]> {
  const settlements = await reader
    .selectFrom('routeSettlements')
    .leftJoin('stockCounts', (join) =>
      join.onRef('routeRunId', '=', 'routeSettlements.id').onRef('countedQuantity', '!=', 'expectedQuantity'),
    )
    .select('routeSettlements.id')
    .where('approvedAt', 'is', null)
    .whereRef('countedCashCents', '=', 'expectedCashCents')
    .where('stockCounts.id', 'is', null)
    .execute();
  return settlements.map((settlement) => settlement.id);
}
