import { IVA_RATES } from '@carreta/domain/countries/ivaRates';
import { QUANTITY_SCALE, type Decimal } from '@carreta/domain/models/primitives';
import { normalizeSearchText } from '@carreta/domain/utils/search';
import { createCategory } from '@carreta/mobile/services/entities/categoryService';
import { createPriceList, setPriceOverride } from '@carreta/mobile/services/entities/priceListService';
import { createProduct } from '@carreta/mobile/services/entities/productService';
import type { Session } from '@carreta/mobile/services/session/session';
import { CATALOG } from './catalogData';
import type { Random } from '@carreta/domain/utils/random';
import { buildProductFields } from '../testing/builders';

const WHOLESALE_PRODUCT_COUNT = 12;

export interface DemoProduct {
  id: string;
  price: number;
  unitCost: Decimal;
}

export async function seedProducts(admin: Session, random: Random): Promise<DemoProduct[]> {
  const products: DemoProduct[] = [];
  for (const [categoryName, families] of Object.entries(CATALOG)) {
    const categoryId = await createCategory(admin, categoryName);
    for (const [
      familyName,
      { variants, cabys, isBasicBasket, caseSize = null, unit = 'unit' },
    ] of Object.entries(families)) {
      for (const [variantName, price] of Object.entries(variants)) {
        const serialNumber = 101 + products.length;
        const unitCost = String(Math.round((price * random.getInteger(66, 78)) / 100));
        const fields = buildProductFields({
          name: `${familyName} ${variantName}`,
          sku: `${normalizeSearchText(familyName).slice(0, 2).toUpperCase()}-${serialNumber}`,
          barcode: `7441000000${serialNumber}`,
          categoryId,
          unit,
          price: String(price),
          ...(isBasicBasket ? IVA_RATES.reduced1 : IVA_RATES.general),
          cabys,
          caseSize,
          minimumQuantity: 48 * QUANTITY_SCALE,
        });
        products.push({ id: await createProduct(admin, fields, unitCost), price, unitCost });
      }
    }
  }
  return products;
}

export async function seedWholesalePrices(admin: Session, products: readonly DemoProduct[]): Promise<string> {
  const priceListId = await createPriceList(admin, 'Mayoreo');
  for (const { id: productId, price } of products.slice(0, WHOLESALE_PRODUCT_COUNT)) {
    await setPriceOverride(admin, { priceListId, productId, price: String(Math.round(price * 0.093) * 10) });
  }
  return priceListId;
}
