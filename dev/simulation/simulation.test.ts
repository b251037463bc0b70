import { afterAll, expect } from 'vitest';
import { runSimulation } from './runSimulation';
import { test } from '../testing/fixtures';

const firstSeed = Number(process.env.FIRST_SEED ?? 1);
const seeds = Array.from({ length: Number(process.env.SEED_COUNT ?? 4) }, (_, index) => firstSeed + index);
const faultCounts = new Map();
let totalDocumentCount = 0;

test.for(seeds)('seed %i keeps every invariant', async (seed, { server }) => {
  const { documentCount } = await runSimulation(server, seed, faultCounts);

  totalDocumentCount += documentCount;
  expect(documentCount).toBeGreaterThan(0);
});

afterAll(() => console.log({ documents: totalDocumentCount, ...Object.fromEntries(faultCounts) }));
