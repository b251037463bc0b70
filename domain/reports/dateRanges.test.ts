import { expect, test } from 'vitest';
import { getPresetRange } from './dateRanges';

test.for([
  { preset: 'yesterday', startDate: '2028-02-29', endDate: '2028-02-29' },
  { preset: 'last7Days', startDate: '2028-02-24', endDate: '2028-03-01' },
  { preset: 'thisMonth', startDate: '2028-03-01', endDate: '2028-03-01' },
  { preset: 'lastMonth', startDate: '2028-02-01', endDate: '2028-02-29' },
] as const)('resolves $preset on 1 March of a leap year', ({ preset, ...expected }) => {
  expect(getPresetRange(preset, '2028-03-01')).toEqual(expected);
});
