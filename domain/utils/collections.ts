export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

/** Stands in for Map.groupBy, which Hermes lacks. */
export function groupBy<Item, Key>(items: readonly Item[], getKey: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
}

export function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

export function getRequiredValue<Value>(map: Pick<ReadonlyMap<string, Value>, 'get'>, key: string): Value {
  const value = map.get(key);
  if (value === undefined) {
    throw new RangeError(`map has no entry for key "${key}"`);
  }
  return value;
}

export function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  const chunks: Item[][] = [];
  for (let index = 0; index < items.length; index += chunkSize) {
    chunks.push(items.slice(index, index + chunkSize));
  }
  return chunks;
}

/** Starts each call after the previous one has resolved. */
export async function mapInSequence<Item, Value>(
  items: readonly Item[],
  mapItem: (item: Item) => Promise<Value>,
): Promise<Value[]> {
  const values: Value[] = [];
  for (const item of items) {
    values.push(await mapItem(item));
  }
  return values;
}

/** Wraps around at the end of the list. */
export function getItemAt<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) {
    throw new RangeError('items must not be empty');
  }
  return item;
}
