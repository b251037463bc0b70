import { activityCodeSchema } from '@carreta/domain/ebilling/validation';
import { customerFieldsSchema } from '@carreta/domain/models/customer';
import type { ImportField } from '@carreta/domain/models/import';
import { nameSchema, noteSchema } from '@carreta/domain/models/primitives';
import { productFieldsSchema } from '@carreta/domain/models/product';
import { z } from 'zod';
import type { CellReader } from './cellReader';
import { readDate } from './dateCells';
import { createIntegerReader, readAmount, readQuantity, readTaxPercent, readUnitAmount } from './numberCells';
import {
  createCodeReader,
  createTextReader,
  readBarcode,
  readCabys,
  readTaxId,
  readTaxIdType,
  readUnit,
} from './textCells';

interface FieldReader {
  type: 'text' | 'number' | 'date';
  readCell: CellReader;
}

const customerShape = customerFieldsSchema.shape;
const productShape = productFieldsSchema.shape;
const nameReader: FieldReader = { type: 'text', readCell: createTextReader(nameSchema) };

export const FIELD_READERS: Record<ImportField, FieldReader> = {
  name: nameReader,
  legalName: nameReader,
  customer: nameReader,
  product: nameReader,
  category: nameReader,
  priceList: nameReader,
  route: nameReader,
  warehouse: nameReader,
  taxId: { type: 'text', readCell: readTaxId },
  taxIdType: { type: 'text', readCell: readTaxIdType },
  phone: { type: 'text', readCell: createCodeReader(customerShape.phone) },
  email: { type: 'text', readCell: createTextReader(customerShape.email) },
  address: { type: 'text', readCell: createTextReader(customerShape.address) },
  activityCode: { type: 'text', readCell: createTextReader(activityCodeSchema) },
  sku: { type: 'text', readCell: createCodeReader(productShape.sku) },
  barcode: { type: 'text', readCell: readBarcode },
  caseBarcode: { type: 'text', readCell: readBarcode },
  cabys: { type: 'text', readCell: readCabys },
  unit: { type: 'text', readCell: readUnit },
  reference: { type: 'text', readCell: createCodeReader(noteSchema) },
  creditLimit: { type: 'number', readCell: readAmount },
  creditDays: {
    type: 'number',
    readCell: createIntegerReader(customerShape.creditDays, ['días', 'dias', 'days']),
  },
  price: { type: 'number', readCell: readUnitAmount },
  priceWithTax: { type: 'number', readCell: readUnitAmount },
  unitCost: { type: 'number', readCell: readUnitAmount },
  taxPercent: { type: 'number', readCell: readTaxPercent },
  // Other systems write 0 or 1 for a product without a case.
  caseSize: { type: 'number', readCell: createIntegerReader(productShape.caseSize.or(z.literal([0, 1]))) },
  minimumQuantity: { type: 'number', readCell: readQuantity },
  quantity: { type: 'number', readCell: readQuantity },
  amount: { type: 'number', readCell: readAmount },
  issueDate: { type: 'date', readCell: readDate },
  dueDate: { type: 'date', readCell: readDate },
};
