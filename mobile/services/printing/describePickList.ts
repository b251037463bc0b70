import { getRequiredValue } from '@carreta/domain/utils/collections';
import { buildIssuer } from '@carreta/domain/rules/parties';
import type { ProductQuantity } from '@carreta/domain/rules/stockCheck';
import { describeParty, type DocumentContext } from './documentParts';
import type { PrintDocument } from './printDocument';
import { createQuantityFormatters } from '../../utils/quantityFormatters';

export interface PickList {
  warehouseName: string;
  truckName: string;
  lines: readonly ProductQuantity[];
}

export async function describePickList(
  context: DocumentContext,
  { warehouseName, truckName, lines }: PickList,
): Promise<PrintDocument> {
  const { reader, company, today, t, formatters } = context;
  const { formatProductQuantity } = createQuantityFormatters(t, formatters);
  const quantities = new Map(lines.map((line) => [line.productId, line.quantity]));
  const products = await reader
    .selectFrom('products')
    .selectAll()
    .where('id', 'in', [...quantities.keys()])
    .orderBy('searchText')
    .execute();
  const rows = products.map((product) => ({
    cells: [
      product.name,
      product.sku,
      formatProductQuantity(getRequiredValue(quantities, product.id), product),
    ],
    compactDetail: product.sku,
  }));
  return {
    title: t('suggestions.load.pickList'),
    number: null,
    marks: [],
    issuer: describeParty(context, buildIssuer(company)),
    receiver: { name: truckName, details: [warehouseName] },
    facts: [{ label: t('printing.date'), value: formatters.formatFullDate(today) }],
    tables: [
      {
        columns: [t('printing.columns.product'), t('suggestions.load.sku'), t('printing.columns.quantity')],
        rows,
      },
    ],
    totals: [],
    notes: [],
    signatureLabel: t('printing.sellerSignature'),
  };
}
