import assert from 'node:assert/strict';
import type { Reader } from '@carreta/domain/database/store';
import { SYNCED_TABLE_NAMES } from '@carreta/domain/database/tables';
import { QUANTITY_SCALE } from '@carreta/domain/models/primitives';
import { getStockLevelId } from '@carreta/domain/models/stock';
import { sumBy } from '@carreta/domain/utils/collections';
import { listUnsyncedChanges } from '@carreta/mobile/services/sync/outbox';
import { createCompanyReader } from '@carreta/server/database/companyScope';
import { getCallerScope } from '@carreta/server/sync/callerScope';
import { SELLER_HIDDEN_COLUMNS } from '@carreta/server/sync/sellerFilters';
import { sql } from 'kysely';
import type { SimulatedPhone } from './simulatedPhone';
import { INITIAL_UNITS, type SimulationState } from './simulationState';
import { findProjectionMismatches } from '../testing/projections';

/** Holds at every moment: a pull that overwrote a pending sale would leave the level and the moves apart. */
export async function assertTruckStockMatchesMoves(
  { scenario: { truckId, productId } }: SimulationState,
  { session: { reader } }: SimulatedPhone,
): Promise<void> {
  if (!(await reader.findRow('trucks', truckId))) {
    return;
  }
  const level = await reader.findRow('stockLevels', getStockLevelId(truckId, productId));
  const moves = await reader
    .selectFrom('stockMoves')
    .select(['fromLocationId', 'toLocationId', 'quantity'])
    .execute();
  const incomingQuantity = sumBy(moves, (move) => (move.toLocationId === truckId ? move.quantity : 0));
  const outgoingQuantity = sumBy(moves, (move) => (move.fromLocationId === truckId ? move.quantity : 0));
  assert.equal(
    level?.quantity ?? 0,
    incomingQuantity - outgoingQuantity,
    "a phone's stock level differs from its moves",
  );
}

async function assertNoDocumentIsLost(
  { documents, phones }: SimulationState,
  serverReader: Reader,
): Promise<void> {
  for (const { table, id, mayBeLost } of documents) {
    assert.ok(
      mayBeLost || (await serverReader.findRow(table, id)),
      `the server lacks row "${id}" of table "${table}"`,
    );
  }
  for (const { session } of phones) {
    // The edit of a customer who was reassigned in the meantime is the only expected rejection.
    const changes = (await listUnsyncedChanges(session)).filter(
      ({ status, subject }) => !(status === 'rejected' && subject === 'customer'),
    );
    assert.deepEqual(changes, [], `commands were not applied: ${JSON.stringify(changes)}`);
  }
}

/** A sale that was applied twice would take its units twice. */
async function assertStockIsConserved(serverReader: Reader): Promise<void> {
  const levels = await serverReader.selectFrom('stockLevels').select('quantity').execute();
  const soldLines = await serverReader
    .selectFrom('orderLines')
    .innerJoin('orders', 'orders.id', 'orderLines.orderId')
    .select('quantity')
    .where('status', '!=', 'voided')
    .execute();
  const returnedLines = await serverReader
    .selectFrom('creditNoteLines')
    .select('quantity')
    .where('condition', '=', 'resaleable')
    .execute();
  const [onHand = 0, sold = 0, returned = 0] = [levels, soldLines, returnedLines].map((rows) =>
    sumBy(rows, (row) => row.quantity),
  );
  assert.equal(onHand + sold - returned, INITIAL_UNITS * QUANTITY_SCALE, 'stock is not conserved');
}

function omitColumns(rows: readonly { id: string }[], columns: readonly string[]): Map<string, object> {
  return new Map(
    rows.map((row) => [
      row.id,
      Object.fromEntries(Object.entries(row).filter(([column]) => !columns.includes(column))),
    ]),
  );
}

async function assertPhoneEqualsServer(
  state: SimulationState,
  phone: SimulatedPhone,
  serverReader: Reader,
): Promise<void> {
  const { reader, userId } = phone.session;
  const role = phone === state.adminPhone ? 'admin' : 'seller';
  const { filters } = await getCallerScope(serverReader, { role, userId });
  for (const table of SYNCED_TABLE_NAMES) {
    const hiddenColumns = [
      'companyId',
      'version',
      ...(role === 'seller' ? (SELLER_HIDDEN_COLUMNS[table] ?? []) : []),
    ];
    const serverRows = await serverReader
      .selectFrom(table)
      .selectAll()
      .where(filters[table] ?? sql.lit(true))
      .execute();
    const phoneRows = await reader.selectFrom(table).selectAll().execute();
    assert.deepEqual(
      { table, rows: omitColumns(phoneRows, hiddenColumns) },
      { table, rows: omitColumns(serverRows, hiddenColumns) },
    );
  }
}

/** Holds once every phone has synced without faults. */
export async function assertFinalInvariants(state: SimulationState): Promise<void> {
  const serverReader = createCompanyReader(state.server.context.database.connection, state.companyId);
  await assertNoDocumentIsLost(state, serverReader);
  await assertStockIsConserved(serverReader);
  assert.deepEqual(await findProjectionMismatches(serverReader), []);
  for (const phone of state.phones) {
    await assertPhoneEqualsServer(state, phone, serverReader);
  }
}
