import { pickChangedFields } from '@carreta/domain/commands/fieldChanges';
import type { ImportIssue, ImportValues } from '@carreta/domain/models/import';
import type { Product } from '@carreta/domain/models/product';
import { createFailure, createSuccess, type Result } from '@carreta/domain/models/result';
import { normalizeBarcode } from '@carreta/domain/rules/barcode';
import { indexById } from '@carreta/domain/utils/collections';
import { addTax, convertQuantityToDecimal, roundUnitAmount } from '@carreta/domain/rules/money';
import { createSkuGenerator } from '@carreta/domain/rules/productCodes';
import {
  createLookup,
  normalizeName,
  pickPreviousValues,
  selectMatch,
  type PlanContext,
  type Planner,
} from './planner';
import { mergeProductFields } from './productFields';
import { loadProductIndex, normalizeSku, type ProductIndex } from './productIndex';

const BARCODE_FIELDS = ['barcode', 'caseBarcode'] as const;

function findByCode(index: ProductIndex, { sku, barcode }: ImportValues): Product[] {
  return sku === undefined ? index.findByBarcode(barcode) : index.findBySku(sku);
}

/** Matches by code, then by name. claimedIds are the products that some row of the file matches by code. */
function matchProduct(
  index: ProductIndex,
  values: ImportValues,
  claimedIds: ReadonlySet<string>,
): Result<Product | undefined, ImportIssue> {
  const codeMatches = findByCode(index, values);
  if (codeMatches.length > 0) {
    return selectMatch(codeMatches, values.sku === undefined ? 'barcode' : 'sku', values);
  }
  const hasCode = values.sku !== undefined || values.barcode !== undefined;
  const nameMatches = index
    .findByName(values.name)
    .filter((product) => !hasCode || (product.archivedAt === null && !claimedIds.has(product.id)));
  // The row is either a new product or this one with a changed code, and a guess could duplicate or overwrite it.
  const conflict = nameMatches.find(
    (product) => values.sku !== undefined || (hasCode && product.barcode !== null),
  );
  if (conflict) {
    return createFailure({
      code: 'duplicate_name',
      field: 'name',
      value: values.name,
      conflict: conflict.sku,
    });
  }
  return nameMatches.length > 0 ? selectMatch(nameMatches, 'name', values) : createSuccess(undefined);
}

function checkBarcodes(index: ProductIndex, values: ImportValues, productId?: string): ImportIssue | null {
  for (const field of BARCODE_FIELDS) {
    const value = values[field];
    const owner = [...index.findByBarcode(value), ...index.findByCaseBarcode(value)].find(
      (product) => product.id !== productId,
    );
    if (owner) {
      return { code: 'duplicate_code', field, value, conflict: owner.name };
    }
  }
  return null;
}

function listKeys(values: ImportValues, current?: Product): string[] {
  const sku = current?.sku ?? values.sku;
  const barcodes = BARCODE_FIELDS.flatMap((field) => values[field] ?? []);
  const codeKeys = [
    ...(sku === undefined ? [] : [`sku:${normalizeSku(sku)}`]),
    ...barcodes.map((barcode) => `barcode:${normalizeBarcode(barcode)}`),
  ];
  return codeKeys.length > 0 ? codeKeys : [`name:${normalizeName(values.name ?? '')}`];
}

export async function createProductPlanner(
  { reader, company }: PlanContext,
  fileValues: readonly ImportValues[],
): Promise<Planner> {
  const index = await loadProductIndex(reader);
  const claimedIds = new Set(
    fileValues.flatMap((values) => findByCode(index, values)).map((product) => product.id),
  );
  const generateSku = createSkuGenerator([
    ...index.skus,
    ...fileValues.flatMap((values) => values.sku ?? []),
  ]);
  const categories = await reader.selectFrom('categories').selectAll().execute();
  const categoriesById = indexById(categories);
  const findCategories = createLookup(categories, (category) => category.name);

  return (values) => {
    const match = matchProduct(index, values, claimedIds);
    if (!match.ok) {
      return match;
    }
    const current = match.value;
    const barcodeIssue = checkBarcodes(index, values, current?.id);
    const merged = barcodeIssue ? createFailure(barcodeIssue) : mergeProductFields(values, company, current);
    if (!merged.ok) {
      return merged;
    }

    const category = findCategories(values.category).find(
      ({ id, archivedAt }) => archivedAt === null || id === current?.categoryId,
    );
    const newCategoryName = category ? undefined : values.category;
    const fields = {
      ...merged.value,
      sku: current?.sku ?? values.sku ?? generateSku(merged.value.name),
      categoryId: category?.id ?? merged.value.categoryId,
    };
    const row = { keys: listKeys(values, current), name: fields.name, values };
    if (!current) {
      return createSuccess({
        ...row,
        status: 'new',
        action: { type: 'createProduct', fields, unitCost: values.unitCost ?? '0', newCategoryName },
      });
    }

    const changes = pickChangedFields(current, fields);
    const currentCost = index.getUnitCost(current.id);
    const unitCost = values.unitCost === currentCost ? undefined : values.unitCost;
    if (Object.keys(changes).length === 0 && unitCost === undefined && newCategoryName === undefined) {
      return createSuccess({ ...row, status: 'unchanged' });
    }
    const currentValues = {
      ...current,
      sku: values.sku,
      category:
        category?.id === current.categoryId
          ? values.category
          : categoriesById.get(current.categoryId ?? '')?.name,
      price: roundUnitAmount(current.price),
      priceWithTax: addTax(current.price, current.taxPercent),
      unitCost: currentCost,
      caseSize: 'caseSize' in changes ? current.caseSize?.toString() : values.caseSize,
      minimumQuantity: convertQuantityToDecimal(current.minimumQuantity),
    };
    return createSuccess({
      ...row,
      status: 'changed',
      previousValues: pickPreviousValues(currentValues, values),
      action: { type: 'updateProduct', id: current.id, changes, unitCost, newCategoryName },
    });
  };
}
