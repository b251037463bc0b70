import type { CostChange } from '../../models/cost';
import type { Decimal, Quantity } from '../../models/primitives';
import { getRequiredValue } from '../../utils/collections';
import { calculateValueCents } from '../../rules/money';
import type { CommandContext } from '../command';

export async function changeUnitCosts(
  { store, user, commandId, occurredAt, businessDate }: CommandContext,
  source: CostChange['source'],
  unitCostByProductId: ReadonlyMap<string, Decimal>,
): Promise<void> {
  const previousCosts = await store.getRows('productCosts', [...unitCostByProductId.keys()]);
  const costs = [...unitCostByProductId].map(([id, unitCost]) => ({ id, unitCost }));
  await store.upsertRows('productCosts', costs);
  await store.insertRows(
    'costChanges',
    costs.map(({ id: productId, unitCost }, index) => ({
      id: `${commandId}:${index}`,
      productId,
      source,
      previousUnitCost: getRequiredValue(previousCosts, productId).unitCost,
      unitCost,
      userId: user.id,
      occurredAt,
      businessDate,
    })),
  );
}

/** The average costs in force when the command was made, which may be days before it is applied. */
async function getUnitCostsAtCommandTime(
  { store, occurredAt }: CommandContext,
  productIds: string[],
): Promise<Map<string, Decimal>> {
  const costs = await store
    .selectFrom('productCosts')
    .select((eb) => [
      'id',
      'unitCost',
      eb
        .selectFrom('costChanges')
        .select('previousUnitCost')
        .whereRef('productId', '=', 'productCosts.id')
        .where('occurredAt', '>', occurredAt)
        .orderBy('occurredAt')
        .limit(1)
        .as('costBeforeNextChange'),
    ])
    .where('id', 'in', productIds)
    .execute();
  return new Map(costs.map((cost) => [cost.id, cost.costBeforeNextChange ?? cost.unitCost]));
}

export function recordMoveCosts(
  { store, businessDate }: CommandContext,
  moves: readonly { id: string; quantity: Quantity; unitCost: Decimal }[],
): Promise<void> {
  return store.insertRows(
    'stockMoveCosts',
    moves.map(({ id, quantity, unitCost }) => ({
      id,
      unitCost,
      costCents: calculateValueCents(quantity, unitCost),
      businessDate,
    })),
  );
}

export async function recordMoveCostsAtAverage(
  context: CommandContext,
  moves: readonly { id: string; productId: string; quantity: Quantity }[],
): Promise<void> {
  if (moves.length === 0) {
    return;
  }
  const unitCosts = await getUnitCostsAtCommandTime(
    context,
    moves.map((move) => move.productId),
  );
  await recordMoveCosts(
    context,
    moves.map((move) => ({ ...move, unitCost: getRequiredValue(unitCosts, move.productId) })),
  );
}
