import { CURRENCY_SYMBOLS, currencyCodeSchema, type CurrencyCode } from '@carreta/domain/countries/countries';
import { IVA_RATES } from '@carreta/domain/countries/ivaRates';
import type { DecimalMark } from '@carreta/domain/models/import';
import {
  centsSchema,
  percentSchema,
  quantitySchema,
  unitAmountSchema,
} from '@carreta/domain/models/primitives';
import { createFailure, createSuccess } from '@carreta/domain/models/result';
import { parseDecimalInput } from '@carreta/domain/rules/decimalInput';
import {
  convertDecimalToQuantity,
  roundDecimal,
  roundToCents,
  roundUnitAmount,
} from '@carreta/domain/rules/money';
import Big from 'big.js';
import type { z } from 'zod';
import type { CellReader, CellResult, ColumnFormat } from './cellReader';
import { hasLostDigits, type Cell } from '../tables/sheet';

/** More than a spreadsheet writes. Each field then applies its own precision. */
const MAX_PARSED_DECIMALS = 20;
const MAX_NUMBER_LENGTH = 40;

/** Windows-1252 has no ₡, so Excel saves it as "?" and people type "¢". */
const COLON_SPELLINGS = ['¢', '?', 'colones'];
const TAX_AFFIXES = ['%', 'iva', 'iva%'];
const EXEMPT_PATTERN = /^(exent[oa]|exempt)$/i;

/** Separates "₡ 1 250,50" into the numeral "1 250,50" and the lower-case text around it. */
function splitNumber(text: string): { numeral: string; affix: string } {
  const numeral = /(?:(?<![\p{L}/])[.,])?\d(?:[\d.,'’ ]*\d)?/u.exec(text)?.[0] ?? '';
  return {
    numeral: numeral.replace(/['’]/g, ' '),
    affix: text
      .replace(numeral, '')
      .replace(/[\s.+]/g, '')
      .toLowerCase(),
  };
}

export function isAmbiguousNumber({ text, isNumber }: Cell): boolean {
  const result = parseDecimalInput(
    splitNumber(text.slice(0, MAX_NUMBER_LENGTH)).numeral,
    MAX_PARSED_DECIMALS,
  );
  return !isNumber && !result.ok && result.error === 'ambiguous_number';
}

/** The decimal mark that a value proves: a comma for "30,49" and for "1.250.000", none for "1.250". */
export function detectDecimalMark({ text, isNumber }: Cell): DecimalMark | undefined {
  const { numeral } = splitNumber(text.slice(0, MAX_NUMBER_LENGTH));
  const separators = numeral.replace(/[^.,]/g, '');
  if (isNumber || separators === '' || !parseDecimalInput(numeral, MAX_PARSED_DECIMALS).ok) {
    return undefined;
  }
  return /^(\.*,|\.{2,})$/.test(separators) ? 'comma' : 'point';
}

function listCurrencyAffixes(currency: CurrencyCode): string[] {
  const spellings = [currency, CURRENCY_SYMBOLS[currency], ...(currency === 'CRC' ? COLON_SPELLINGS : [])];
  return spellings.map((spelling) => spelling.toLowerCase());
}

const ALL_CURRENCY_AFFIXES = currencyCodeSchema.options.flatMap(listCurrencyAffixes);

function readNumber(
  cell: Cell,
  { decimalMark }: ColumnFormat,
  allowedAffixes: readonly string[],
): CellResult {
  if (cell.text.length > MAX_NUMBER_LENGTH) {
    return createFailure('invalid_number');
  }
  if (cell.isNumber) {
    const value = new Big(cell.text);
    return value.lt(0) ? createFailure('negative_number') : createSuccess(value.toFixed());
  }
  if (hasLostDigits(cell)) {
    return createFailure('scientific_notation');
  }
  const { numeral, affix } = splitNumber(cell.text);
  const unsignedAffix = affix.replace(/[-−–]/, '').replace(/\((.*)\)/, '$1');
  if (unsignedAffix !== '' && !allowedAffixes.includes(unsignedAffix)) {
    return createFailure('invalid_number');
  }
  if (unsignedAffix !== affix) {
    // Excel's accounting format writes zero as "₡ -".
    return numeral === '' ? createSuccess('0') : createFailure('negative_number');
  }
  if (decimalMark && isAmbiguousNumber(cell)) {
    const isFraction = numeral.includes(decimalMark === 'comma' ? ',' : '.');
    return createSuccess(
      new Big(numeral.replace(/[.,]/, isFraction ? '.' : '').replaceAll(' ', '')).toFixed(),
    );
  }
  return parseDecimalInput(numeral, MAX_PARSED_DECIMALS);
}

function readMoney(cell: Cell, format: ColumnFormat): CellResult {
  const affixes = listCurrencyAffixes(format.company.currency);
  const { affix } = splitNumber(cell.text);
  const isOtherCurrency = ALL_CURRENCY_AFFIXES.includes(affix) && !affixes.includes(affix);
  return isOtherCurrency ? createFailure('wrong_currency') : readNumber(cell, format, affixes);
}

function checkRange(value: string, validation: { success: boolean }): CellResult {
  return validation.success ? createSuccess(value) : createFailure('out_of_range');
}

/** A price or cost. A formula's result is rounded to five decimals. */
export const readUnitAmount: CellReader = (cell, format) => {
  const result = readMoney(cell, format);
  if (!result.ok) {
    return result;
  }
  const amount = roundUnitAmount(result.value);
  return checkRange(amount, unitAmountSchema.safeParse(amount));
};

/** A numeric XLSX cell is rounded to the cents that the spreadsheet shows. Text must be exact. */
export const readAmount: CellReader = (cell, format) => {
  const result = readMoney(cell, format);
  if (!result.ok) {
    return result;
  }
  const amount = roundDecimal(result.value, 2);
  if (!cell.isNumber && !amount.eq(result.value)) {
    return createFailure('too_many_decimals');
  }
  return checkRange(amount.toFixed(), centsSchema.safeParse(roundToCents(amount)));
};

export const readQuantity: CellReader = (cell, format) => {
  const result = readNumber(cell, format, []);
  if (!result.ok) {
    return result;
  }
  if (!roundDecimal(result.value, 3).eq(result.value)) {
    return createFailure('too_many_decimals');
  }
  return checkRange(result.value, quantitySchema.safeParse(convertDecimalToQuantity(result.value)));
};

export function createIntegerReader(schema: z.ZodType, allowedAffixes: readonly string[] = []): CellReader {
  return (cell, format) => {
    const result = readNumber(cell, format, allowedAffixes);
    if (!result.ok) {
      return result;
    }
    const value = Number(result.value);
    return Number.isInteger(value)
      ? checkRange(result.value, schema.safeParse(value))
      : createFailure('too_many_decimals');
  };
}

/** A spreadsheet stores 13% as 0.13. A fraction is accepted only where it equals a rate that is known to exist. */
export const readTaxPercent: CellReader = (cell, format) => {
  const result = EXEMPT_PATTERN.test(cell.text) ? createSuccess('0') : readNumber(cell, format, TAX_AFFIXES);
  if (!result.ok) {
    return result;
  }
  const { country, defaultTaxPercent } = format.company;
  const knownPercents =
    country === 'CR' ? Object.values(IVA_RATES).map((rate) => rate.taxPercent) : ['0', defaultTaxPercent];
  const value = new Big(result.value);
  const canBeFraction = value.lt(1) && !cell.text.includes('%');
  const readings = canBeFraction ? [value, value.times(100)] : [value];
  const knownReading = readings.find((reading) => knownPercents.some((percent) => reading.eq(percent)));
  if (knownReading) {
    return createSuccess(knownReading.toFixed());
  }
  if (country === 'CR' || !percentSchema.safeParse(result.value).success) {
    return createFailure('invalid_tax_rate');
  }
  return canBeFraction ? createFailure('ambiguous_tax_rate') : result;
};
