import { expect, test } from 'vitest';
import { en } from './en';
import { es } from './es';

/** Replaces each text with the sorted names of its placeholders. */
function extractPlaceholders(node) {
  if (typeof node === 'string') {
    return [...new Set(node.match(/{{\w+}}/g))].sort();
  }
  return Object.fromEntries(Object.entries(node).map(([key, child]) => [key, extractPlaceholders(child)]));
}

test('every English text has a Spanish one with the same placeholders', () => {
  expect(extractPlaceholders(es)).toEqual(extractPlaceholders(en));
});
