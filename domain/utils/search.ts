/** Lower case without accents. SQLite and PostgreSQL disagree on both, so rows store this form. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

export function buildSearchText(values: readonly (string | null)[]): string {
  return normalizeSearchText(values.filter((value) => value !== null).join(' '));
}

export function splitSearchTerms(query: string): string[] {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}

/** Keeps the items whose search text contains every word of the query, in any order. */
export function filterBySearch<Item>(
  items: readonly Item[],
  query: string,
  getSearchText: (item: Item) => string,
): Item[] {
  const terms = splitSearchTerms(query);
  return items.filter((item) => terms.every((term) => getSearchText(item).includes(term)));
}
