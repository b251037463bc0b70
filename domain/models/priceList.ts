import { z } from 'zod';
import { instantSchema, nameSchema, type Decimal, type EditableRow } from './primitives';

export const priceListFieldsSchema = z.strictObject({
  name: nameSchema,
  archivedAt: instantSchema.nullable(),
});
export type PriceListFields = z.infer<typeof priceListFieldsSchema>;

export interface PriceList extends PriceListFields, EditableRow {}

export interface PriceListItem extends EditableRow {
  priceListId: string;
  productId: string;
  /** Without tax. Null when the override was removed and the base price applies again. */
  price: Decimal | null;
}
