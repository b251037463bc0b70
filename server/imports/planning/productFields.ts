import type { CountryCode } from '@carreta/domain/countries/countries';
import { getIvaRateId, IVA_RATES, type TaxRate } from '@carreta/domain/countries/ivaRates';
import type { Company } from '@carreta/domain/models/company';
import type { ImportIssue, ImportValues } from '@carreta/domain/models/import';
import type { Decimal } from '@carreta/domain/models/primitives';
import { unitSchema, type ProductFields } from '@carreta/domain/models/product';
import { createFailure, createSuccess, type Result } from '@carreta/domain/models/result';
import { addTax, convertDecimalToQuantity, removeTax } from '@carreta/domain/rules/money';
import { isSameBarcode } from '@carreta/domain/rules/productCodes';
import Big from 'big.js';

function buildTaxRate(taxPercent: Decimal, country: CountryCode): TaxRate {
  const rate = { taxPercent, taxRateCode: null, factoryTaxCode: null };
  return country === 'CR' ? IVA_RATES[getIvaRateId(rate)] : rate;
}

/** A rate of 0 has several codes, so a product keeps its own while the percentage stays the same. */
function mergeTaxRate(values: ImportValues, company: Company, current?: ProductFields): TaxRate {
  if (current && new Big(current.taxPercent).eq(values.taxPercent ?? current.taxPercent)) {
    const { taxPercent, taxRateCode, factoryTaxCode } = current;
    return { taxPercent, taxRateCode, factoryTaxCode };
  }
  return buildTaxRate(values.taxPercent ?? company.defaultTaxPercent, company.country);
}

function mergePrice(
  { price, priceWithTax }: ImportValues,
  taxPercent: Decimal,
  currentPrice?: Decimal,
): Decimal | undefined {
  if (price !== undefined) {
    return currentPrice && new Big(price).eq(currentPrice) ? currentPrice : price;
  }
  if (
    priceWithTax === undefined ||
    (currentPrice && new Big(priceWithTax).eq(addTax(currentPrice, taxPercent)))
  ) {
    return currentPrice;
  }
  return removeTax(priceWithTax, taxPercent);
}

function checkProductFields(
  fields: Omit<ProductFields, 'sku'>,
  { priceWithTax }: ImportValues,
  company: Company,
): ImportIssue | null {
  const expectedPrice = addTax(fields.price, fields.taxPercent);
  // A shelf price may be rounded to the smallest coin.
  const differenceCents = new Big(priceWithTax ?? expectedPrice).minus(expectedPrice).abs().times(100);
  if (differenceCents.gt(company.cashRoundingCents)) {
    return { code: 'price_mismatch', field: 'priceWithTax', value: priceWithTax };
  }
  if (fields.caseBarcode !== null && fields.caseSize === null) {
    return { code: 'required', field: 'caseSize' };
  }
  if (fields.caseBarcode !== null && isSameBarcode(fields.barcode, fields.caseBarcode)) {
    return { code: 'duplicate_code', field: 'caseBarcode', value: fields.caseBarcode, conflict: fields.name };
  }
  return null;
}

/** Applies a row to a product's current fields. A field without a value stays as it is. */
export function mergeProductFields(
  values: ImportValues,
  company: Company,
  current?: ProductFields,
): Result<Omit<ProductFields, 'sku'>, ImportIssue> {
  const name = values.name ?? current?.name;
  const taxRate = mergeTaxRate(values, company, current);
  const price = mergePrice(values, taxRate.taxPercent, current?.price);
  if (name === undefined || price === undefined) {
    return createFailure({ code: 'required', field: name === undefined ? 'name' : 'price' });
  }
  const caseSize = Number(values.caseSize ?? current?.caseSize ?? 1);
  const fields = {
    name,
    barcode: values.barcode ?? current?.barcode ?? null,
    categoryId: current?.categoryId ?? null,
    unit: unitSchema.parse(values.unit ?? current?.unit ?? 'unit'),
    price,
    ...taxRate,
    cabys: values.cabys ?? current?.cabys ?? null,
    caseSize: caseSize > 1 ? caseSize : null,
    caseBarcode: values.caseBarcode ?? current?.caseBarcode ?? null,
    minimumQuantity:
      values.minimumQuantity === undefined
        ? (current?.minimumQuantity ?? 0)
        : convertDecimalToQuantity(values.minimumQuantity),
    photoId: current?.photoId ?? null,
    archivedAt: null,
  };
  const issue = checkProductFields(fields, values, company);
  return issue ? createFailure(issue) : createSuccess(fields);
}
