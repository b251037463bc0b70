import { getIvaRateId, IVA_RATES, ivaRateIdSchema } from '@carreta/domain/countries/ivaRates';
import type { Company } from '@carreta/domain/models/company';
import { idSchema, unitAmountSchema } from '@carreta/domain/models/primitives';
import { productFieldsSchema, type Unit } from '@carreta/domain/models/product';
import { convertQuantityToDecimal, roundToCents } from '@carreta/domain/rules/money';
import { isSameBarcode } from '@carreta/domain/rules/productCodes';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { buildPriceInputs, priceInputsSchema, resolveStoredPrice } from './priceInputs';
import type { ProductWithCost } from '../../services/queries/catalogQueries';
import type { ProductInput } from '../../services/entities/productService';
import type { Formatters } from '../../utils/formatters';
import {
  allowEmpty,
  createQuantityInput,
  defaultToZero,
  integerInput,
  percentInput,
  unitAmountInput,
} from '../../utils/formSchemas';

const { shape } = productFieldsSchema;

const cabysInput = z
  .string()
  .trim()
  .refine((code) => shape.cabys.safeParse(code).success, { params: { code: 'invalid_cabys' } });

const valuesSchema = productFieldsSchema.omit({ taxRateCode: true, factoryTaxCode: true }).extend({
  sku: allowEmpty(shape.sku),
  barcode: allowEmpty(shape.barcode),
  categoryId: allowEmpty(idSchema),
  ...priceInputsSchema.shape,
  unitCost: defaultToZero(unitAmountInput),
  taxPercent: defaultToZero(percentInput),
  /** Null outside Costa Rica. */
  ivaRateId: ivaRateIdSchema.nullable(),
  cabys: allowEmpty(cabysInput),
  caseSize: allowEmpty(integerInput.pipe(shape.caseSize.unwrap())),
  caseBarcode: allowEmpty(shape.caseBarcode),
  minimumQuantity: z.string(),
});

/** Strips the values that only the form has. */
const outputSchema = z.object({ ...shape, sku: shape.sku.nullable(), unitCost: unitAmountSchema });

type ProductFormValues = z.input<typeof valuesSchema>;
export type ProductFormHandle = UseFormReturn<ProductFormValues, unknown, ProductInput>;

/** The unit decides whether minimumQuantity may have decimals. */
export function createProductFormSchema(unit: Unit): z.ZodType<ProductInput, ProductFormValues> {
  return valuesSchema
    .extend({ minimumQuantity: defaultToZero(createQuantityInput(unit).pipe(shape.minimumQuantity)) })
    .refine(({ caseBarcode, caseSize }) => caseBarcode === null || caseSize !== null, {
      path: ['caseSize'],
      params: { code: 'case_size_required' },
    })
    .refine(({ barcode, caseBarcode }) => !isSameBarcode(barcode, caseBarcode), {
      path: ['caseBarcode'],
      params: { code: 'same_barcode' },
    })
    .transform((values): ProductInput => ({
      ...values,
      price: resolveStoredPrice(values, values.taxPercent),
      ...(values.ivaRateId ? IVA_RATES[values.ivaRateId] : { taxRateCode: null, factoryTaxCode: null }),
    }))
    .pipe(outputSchema);
}

function buildTaxValues(
  product: ProductWithCost | null,
  company: Company,
): Pick<ProductFormValues, 'ivaRateId' | 'taxPercent'> {
  const taxRate = product ?? {
    taxPercent: company.defaultTaxPercent,
    taxRateCode: null,
    factoryTaxCode: null,
  };
  if (company.country !== 'CR') {
    return { ivaRateId: null, taxPercent: taxRate.taxPercent };
  }
  const ivaRateId = getIvaRateId(taxRate);
  return { ivaRateId, taxPercent: IVA_RATES[ivaRateId].taxPercent };
}

export function buildProductFormValues(
  product: ProductWithCost | null,
  scannedBarcode: string | undefined,
  company: Company,
  formatters: Formatters,
): ProductFormValues {
  const { formatInput, formatCentsInput } = formatters;
  const { ivaRateId, taxPercent } = buildTaxValues(product, company);
  return {
    name: product?.name ?? '',
    sku: product?.sku ?? '',
    barcode: product?.barcode ?? scannedBarcode ?? '',
    categoryId: product?.categoryId ?? '',
    unit: product?.unit ?? 'unit',
    ...buildPriceInputs(product?.price ?? null, taxPercent, formatters),
    unitCost: product ? formatCentsInput(roundToCents(product.unitCost)) : '',
    taxPercent: formatInput(taxPercent),
    ivaRateId,
    cabys: product?.cabys ?? '',
    caseSize: String(product?.caseSize ?? ''),
    caseBarcode: product?.caseBarcode ?? '',
    minimumQuantity: product?.minimumQuantity
      ? formatInput(convertQuantityToDecimal(product.minimumQuantity))
      : '',
    photoId: product?.photoId ?? null,
    archivedAt: product?.archivedAt ?? null,
  };
}
