import type { LocalDatabase } from '../database/tables';

/** Returns 1 on the first call for a name. */
export async function incrementCounter(database: LocalDatabase, name: string): Promise<number> {
  const { value } = await database
    .insertInto('counters')
    .values({ name, value: 1 })
    .onConflict((conflict) => conflict.column('name').doUpdateSet((eb) => ({ value: eb('value', '+', 1) })))
    .returning('value')
    .executeTakeFirstOrThrow();
  return value;
}
