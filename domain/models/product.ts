import { z } from 'zod';
import {
  createTextSchema,
  idSchema,
  instantSchema,
  nameSchema,
  percentSchema,
  quantitySchema,
  unitAmountSchema,
  type EditableRow,
} from './primitives';

export const unitSchema = z.enum(['unit', 'pack', 'box', 'dozen', 'kg', 'lb', 'liter']);
export type Unit = z.infer<typeof unitSchema>;

/** The tax classification of a product, which each document line copies. */
export const taxFields = {
  taxPercent: percentSchema,
  /** Hacienda's CodigoTarifaIVA. A rate of 0 has three meanings, so the percentage is not enough. */
  taxRateCode: z.enum(['01', '02', '03', '04', '08', '09', '10', '11']).nullable(),
  /** Hacienda's IVACobradoFabrica: "02" for goods whose IVA was collected at the factory. */
  factoryTaxCode: z.literal('02').nullable(),
  cabys: z
    .string()
    .regex(/^\d{13}$/)
    .nullable(),
};

export const productFieldsSchema = z.strictObject({
  name: nameSchema,
  sku: createTextSchema(40),
  barcode: createTextSchema(48).nullable(),
  categoryId: idSchema.nullable(),
  unit: unitSchema,
  /** Without tax. */
  price: unitAmountSchema,
  ...taxFields,
  /** Base units in one case. */
  caseSize: z.int().min(2).max(10_000).nullable(),
  caseBarcode: createTextSchema(48).nullable(),
  minimumQuantity: quantitySchema,
  photoId: idSchema.nullable(),
  archivedAt: instantSchema.nullable(),
});
export type ProductFields = z.infer<typeof productFieldsSchema>;

export interface Product extends ProductFields, EditableRow {
  searchText: string;
}
