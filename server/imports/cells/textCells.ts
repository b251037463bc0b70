import { getTaxIdTypes } from '@carreta/domain/countries/countries';
import { normalizeTaxId } from '@carreta/domain/countries/taxId';
import { taxIdSchema, type TaxIdType } from '@carreta/domain/models/party';
import { productFieldsSchema, unitSchema, type Unit } from '@carreta/domain/models/product';
import { createFailure, createSuccess } from '@carreta/domain/models/result';
import { sumBy } from '@carreta/domain/utils/collections';
import { normalizeSearchText } from '@carreta/domain/utils/search';
import type { z } from 'zod';
import type { CellReader, CellResult } from './cellReader';
import { hasLostDigits, type Cell } from '../tables/sheet';

type TextSchema = z.ZodType<string | null>;

const UNIT_PATTERNS: Record<Unit, RegExp> = {
  unit: /^(u|un|unds?|uds?|unid|unidad(es)?|units?|each|ea|piezas?|pieces?|pcs?)\.?$/,
  pack: /^(paq|paquetes?|packs?)\.?$/,
  box: /^(cj|cajas?|box(es)?)\.?$/,
  dozen: /^(doc|docenas?|dozens?)\.?$/,
  kg: /^(kgs?|kilos?|kilogramos?|kilograms?)\.?$/,
  lb: /^(lbs?|libras?|pounds?)\.?$/,
  liter: /^(l|lts?|litros?|liters?|litres?)\.?$/,
};

const TAX_ID_TYPE_PATTERNS: Record<TaxIdType, RegExp> = {
  physical: /fisic[ao]|physical|individual|natural|^0?1$/,
  legal: /juridic[ao]|legal|company|empresa|^0?2$/,
  dimex: /dimex|^0?3$/,
  nite: /nite|^0?4$/,
  foreign: /extranjer[ao]|foreign|pasaporte|passport|^0?5$/,
};

function validateText(text: string, schema: TextSchema): CellResult {
  const { data, error } = schema.safeParse(text);
  if (typeof data === 'string') {
    return createSuccess(data);
  }
  return createFailure(error?.issues[0]?.code === 'too_big' ? 'too_long' : 'invalid_value');
}

export function createTextReader(schema: TextSchema): CellReader {
  return ({ text }) => validateText(text, schema);
}

/** Reads an identifier, which a spreadsheet may have treated as a number. */
export function createCodeReader(schema: TextSchema): CellReader {
  return (cell) => readCode(cell, schema, cell.text.replace(/^(\d{6,})[.,]00?$/, '$1'));
}

function readCode(cell: Cell, schema: TextSchema, code: string): CellResult {
  return hasLostDigits(cell) ? createFailure('scientific_notation') : validateText(code, schema);
}

/** Undoes a number format: "7,441,000,000,017.00" becomes "7441000000017". */
function removeNumberFormat(text: string): string {
  return /^\d[\d., ]*$/.test(text) ? text.replace(/[.,]00?$/, '').replace(/\D/g, '') : text;
}

function isUpcWithoutLeadingZero(code: string): boolean {
  const weightedDigits = [...code].map((digit, index) => Number(digit) * (index % 2 === 0 ? 1 : 3));
  return /^\d{11}$/.test(code) && sumBy(weightedDigits, (digit) => digit) % 10 === 0;
}

export const readBarcode: CellReader = (cell) => {
  const code = removeNumberFormat(cell.text);
  if (isUpcWithoutLeadingZero(code)) {
    // A numeric cell can show the zero through its format, but cannot store it.
    return cell.isNumber ? createSuccess(`0${code}`) : createFailure('missing_leading_zero');
  }
  return readCode(cell, productFieldsSchema.shape.barcode, code);
};

export const readCabys: CellReader = (cell) => {
  const code = cell.isNumber ? cell.text.replace(/^\d{12}$/, '0$&') : removeNumberFormat(cell.text);
  const result = readCode(cell, productFieldsSchema.shape.cabys, code);
  return !result.ok && result.error === 'invalid_value' ? createFailure('invalid_cabys') : result;
};

export const readTaxId: CellReader = (cell, { company }) => {
  const taxId = normalizeTaxId(removeNumberFormat(cell.text));
  // Costa Rican banks write the nine digits of a personal ID with a leading zero.
  return readCode(cell, taxIdSchema, company.country === 'CR' ? taxId.replace(/^0(?=\d{9}$)/, '') : taxId);
};

export const readTaxIdType: CellReader = ({ text }, { company }) => {
  const type = getTaxIdTypes(company.country).find((candidate) =>
    TAX_ID_TYPE_PATTERNS[candidate].test(normalizeSearchText(text)),
  );
  return type ? createSuccess(type) : createFailure('invalid_value');
};

export const readUnit: CellReader = ({ text }) => {
  const unit = unitSchema.options.find((candidate) => UNIT_PATTERNS[candidate].test(text.toLowerCase()));
  return unit ? createSuccess(unit) : createFailure('invalid_unit');
};
