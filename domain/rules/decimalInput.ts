import Big from 'big.js';
import type { Decimal } from '../models/primitives';
import { createFailure, createSuccess, type Result } from '../models/result';

export type DecimalInputError = 'invalid_number' | 'too_many_decimals' | 'ambiguous_number';

const UNGROUPED = /^(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_BY_COMMA = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const GROUPED_BY_POINT = /^[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/;
/** "1.250" is either 1250 or 1.25. */
const GROUPED_OR_FRACTION = /^[1-9]\d{0,2}[.,]\d{3}$/;

function normalizeSeparators(text: string, maxDecimals: number): Result<string, DecimalInputError> {
  if (GROUPED_OR_FRACTION.test(text) && maxDecimals >= 3) {
    // A scale shows weights with exactly three decimals. A unit price can be meant either way.
    return maxDecimals === 3 ? createSuccess(text.replace(',', '.')) : createFailure('ambiguous_number');
  }
  if (GROUPED_BY_COMMA.test(text)) {
    return createSuccess(text.replaceAll(',', ''));
  }
  if (GROUPED_BY_POINT.test(text)) {
    return createSuccess(text.replaceAll('.', '').replace(',', '.'));
  }
  return UNGROUPED.test(text) ? createSuccess(text.replace(',', '.')) : createFailure('invalid_number');
}

/** Parses a non-negative number typed with a decimal comma or point and optional thousands separators. */
export function parseDecimalInput(text: string, maxDecimals: number): Result<Decimal, DecimalInputError> {
  const normalized = normalizeSeparators(text.trim().replace(/\s(?=\d{3}(\D|$))/g, ''), maxDecimals);
  if (!normalized.ok) {
    return normalized;
  }
  const value = new Big(normalized.value);
  return value.eq(value.round(maxDecimals))
    ? createSuccess(value.toFixed())
    : createFailure('too_many_decimals');
}
