import type { ArchivePage } from '@carreta/domain/api/eBilling';
import { SYNCED_TABLE_NAMES, type SyncedTableName } from '@carreta/domain/database/tables';
import { sql } from 'kysely';
import Papa from 'papaparse';
import type { Connection } from '../database/serverDatabase';
import { readArchivePage } from '../ebilling/delivery/archive';

const ROWS_PER_FILE = 20_000;
const PHOTOS_PER_PAGE = 20;

/** Reads the page of one part of the export that follows the cursor. The first page's cursor is empty. */
type ReadPart = (connection: Connection, companyId: string, cursor: string) => Promise<ArchivePage>;

function createTablePart(table: SyncedTableName): ReadPart {
  return async (connection, companyId, cursor) => {
    const { rows } = await sql<{ version: number }>`select * from ${sql.table(table)}
      where company_id = ${companyId} and version > ${Number.parseInt(cursor) || 0}
      order by version limit ${ROWS_PER_FILE}`.execute(connection);
    const csv = Papa.BYTE_ORDER_MARK + Papa.unparse(rows, { escapeFormulae: true });
    const file = {
      path: `tables/${table}${cursor && `-${cursor}`}.csv`,
      base64: Buffer.from(csv).toString('base64'),
    };
    return {
      files: rows.length === 0 ? [] : [file],
      nextCursor: rows[ROWS_PER_FILE - 1]?.version.toString() ?? null,
    };
  };
}

const readPhotos: ReadPart = async (connection, companyId, cursor) => {
  const photos = await connection
    .selectFrom('photos')
    .select(['id', 'base64'])
    .where('companyId', '=', companyId)
    .where('id', '>', cursor)
    .orderBy('id')
    .limit(PHOTOS_PER_PAGE)
    .execute();
  return {
    files: photos.map(({ id, base64 }) => ({ path: `photos/${id}.jpg`, base64 })),
    nextCursor: photos[PHOTOS_PER_PAGE - 1]?.id ?? null,
  };
};

const readReceipts: ReadPart = (connection, companyId, cursor) =>
  readArchivePage(connection, companyId, { cursor });

const PARTS = [...SYNCED_TABLE_NAMES.map(createTablePart), readPhotos, readReceipts];

/** The cursor is a part's index, a colon and the cursor within that part. */
export async function readExportPage(
  connection: Connection,
  companyId: string,
  cursor = '0:',
): Promise<ArchivePage> {
  const partIndex = Number.parseInt(cursor);
  const readPart = PARTS[partIndex];
  if (!readPart) {
    return { files: [], nextCursor: null };
  }
  const { files, nextCursor } = await readPart(connection, companyId, cursor.replace(/^\d+:/, ''));
  return { files, nextCursor: nextCursor === null ? `${partIndex + 1}:` : `${partIndex}:${nextCursor}` };
}
