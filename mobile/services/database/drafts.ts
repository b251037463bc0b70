import type { z } from 'zod';
import type { LocalDatabase } from './tables';

/** Drafts survive process termination and snapshots. Their schemas must keep accepting stored drafts. */
export async function findDraft<Draft>(
  database: LocalDatabase,
  key: string,
  schema: z.ZodType<Draft>,
): Promise<Draft | null> {
  const row = await database.selectFrom('drafts').select('json').where('key', '=', key).executeTakeFirst();
  return row ? schema.parse(JSON.parse(row.json)) : null;
}

export async function saveDraft(database: LocalDatabase, key: string, draft: object): Promise<void> {
  await database
    .replaceInto('drafts')
    .values({ key, json: JSON.stringify(draft) })
    .execute();
}

export async function deleteDraft(database: LocalDatabase, key: string): Promise<void> {
  await database.deleteFrom('drafts').where('key', '=', key).execute();
}
