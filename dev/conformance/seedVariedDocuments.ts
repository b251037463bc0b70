import { IVA_RATES, ivaRateIdSchema } from '@carreta/domain/countries/ivaRates';
import type { CustomerFields } from '@carreta/domain/models/customer';
import type { OrderLine } from '@carreta/domain/models/order';
import { paymentMethodSchema } from '@carreta/domain/models/payment';
import { QUANTITY_SCALE } from '@carreta/domain/models/primitives';
import { unitSchema, type Product } from '@carreta/domain/models/product';
import { listOrderLines } from '@carreta/domain/queries/orders';
import { getItemAt } from '@carreta/domain/utils/collections';
import { calculateTotals } from '@carreta/domain/rules/lineAmounts';
import { isBonusLine } from '@carreta/domain/rules/orderLines';
import { priceOrderLines } from '@carreta/domain/rules/orderPricing';
import { isFractionalUnit } from '@carreta/domain/rules/quantity';
import type { TenderInput } from '@carreta/domain/rules/tender';
import { createRandom, type Random } from '@carreta/domain/utils/random';
import { issueFiscalDocument } from '@carreta/mobile/services/eBilling/fiscalDocumentService';
import { createCustomer } from '@carreta/mobile/services/entities/customerService';
import { issueInvoice } from '@carreta/mobile/services/entities/invoiceService';
import { getOrderCatalog } from '@carreta/mobile/services/queries/orderEditorQueries';
import { createProduct } from '@carreta/mobile/services/entities/productService';
import { createPromotion } from '@carreta/mobile/services/entities/promotionService';
import { cancelInvoiceByCreditNote, recordReturn } from '@carreta/mobile/services/entities/returnService';
import { receiveStock, transferStock } from '@carreta/mobile/services/entities/stockService';
import { updateCompany } from '@carreta/mobile/services/entities/teamService';
import { buildCustomerFields, buildProductFields, unwrapResult } from '../testing/builders';
import { setHaciendaMode, transmitFiscalDocument, type EBillingScenario } from '../testing/eBilling';
import { BONUS_OFFER, buildPromotionFields, VOLUME_OFFER } from '../testing/promotions';
import { returnUnits } from '../testing/salesActions';

const RANDOM_SEED = 44;
const PRODUCT_COUNT = 36;
const INVOICE_COUNT = 170;
const REPLACED_INVOICE_COUNT = 6;
const STOCK_QUANTITY = 100_000 * QUANTITY_SCALE;

/** Products take these in turn. The length is a prime, so that each offer meets several tax rates and units. */
const OFFERS = [
  BONUS_OFFER,
  null,
  VOLUME_OFFER,
  null,
  null,
  BONUS_OFFER,
  null,
  VOLUME_OFFER,
  null,
  BONUS_OFFER,
  null,
];

const NAMES = [
  'Café & Azúcar Ñandú',
  'Piña <dulce> "Él Güero"',
  'Súper\r\nLos Ángeles\tS.A.',
  "D'Ávila ]]> &amp; Hijos",
  'Maní\u2028salado\u0085 \u0007🥜',
  'Almacén de Abarrotes, Bebidas y Productos de Limpieza de San Isidro de El General y Pérez Zeledón',
];

const TAX_IDS: Partial<CustomerFields>[] = [
  { taxIdType: 'physical', taxIdNumber: '401230456', phone: '8888-1234' },
  { taxIdType: 'legal', taxIdNumber: '3101654321', activityCode: '4711.2', email: 'compras@carreta.test' },
  { taxIdType: 'legal', taxIdNumber: '3101A00001', phone: '+506 2260 4400' },
  { taxIdType: 'dimex', taxIdNumber: '155812345678', phone: 'ext. 12' },
  { taxIdType: 'nite', taxIdNumber: '3120456789' },
  { taxIdType: 'foreign', taxIdNumber: 'PA12345678901234567' },
  {},
];

async function seedProducts(
  { admin, warehouseId, truckId }: EBillingScenario,
  random: Random,
): Promise<Product[]> {
  const products: Product[] = [];
  for (let index = 0; index < PRODUCT_COUNT; index++) {
    const fields = buildProductFields({
      name: `${index} ${getItemAt(NAMES, index)}`,
      sku: `A&B-${index}`.padEnd(index, 'X'),
      unit: getItemAt(unitSchema.options, index),
      price: (1 + random.getFraction() * 20_000).toFixed(index % 6),
      cabys: index % 5 === 0 ? '6511900000000' : '2441002020000',
      ...IVA_RATES[getItemAt(ivaRateIdSchema.options, index)],
    });
    products.push(await admin.reader.getRow('products', await createProduct(admin, fields, '1')));
  }
  const lines = products.map(({ id }) => ({ productId: id, quantity: STOCK_QUANTITY }));
  await receiveStock(admin, {
    warehouseId,
    supplierReference: null,
    lines: lines.map((line) => ({ ...line, unitCost: '1' })),
  });
  unwrapResult(await transferStock(admin, { fromLocationId: warehouseId, toLocationId: truckId, lines }));
  return products;
}

async function seedPromotions({ admin }: EBillingScenario, products: readonly Product[]): Promise<void> {
  for (const [index, product] of products.entries()) {
    const offer = OFFERS[index % OFFERS.length];
    if (offer) {
      await createPromotion(admin, buildPromotionFields(product.id, { offer }));
    }
  }
}

async function seedCustomers({ admin }: EBillingScenario): Promise<string[]> {
  const customerIds: string[] = [];
  for (const [index, taxId] of TAX_IDS.entries()) {
    const names = { name: getItemAt(NAMES, index + 1), legalName: getItemAt(NAMES, index) };
    const fields = buildCustomerFields({
      ...names,
      ...taxId,
      creditLimitCents: 1_000_000_000_00,
      creditDays: 8 + index,
    });
    customerIds.push(await createCustomer(admin, fields, null));
  }
  return customerIds;
}

function splitIntoTenders(random: Random, totalCents: number): TenderInput[] {
  const tenderCount = random.getInteger(1, 4);
  const shareCents = Math.floor(totalCents / tenderCount);
  return Array.from({ length: tenderCount }, (_value, index) => ({
    method: random.pickItem(paymentMethodSchema.options),
    amountCents: index === 0 ? shareCents + (totalCents % tenderCount) : shareCents,
  }));
}

async function seedInvoice(
  { admin, truckId }: EBillingScenario,
  random: Random,
  products: readonly Product[],
  customerId: string | null,
): Promise<string> {
  const firstIndex = random.getInteger(0, products.length - 1);
  const lines = products.slice(firstIndex, firstIndex + random.getInteger(1, 12)).map((product) => ({
    productId: product.id,
    quantity:
      random.getInteger(2, 30) * QUANTITY_SCALE +
      (isFractionalUnit(product.unit) ? random.getInteger(0, 999) : 0),
    discountPercent: random.pickItem(['0', '0', '5', '7.5', '33.33']),
  }));
  const terms = customerId !== null && random.getBoolean(0.4) ? 'credit' : 'cash';
  const { pricing } = await getOrderCatalog(admin, { customerId, truckId, lines });
  const { totalCents } = calculateTotals(priceOrderLines(pricing, lines));
  const tenders = terms === 'cash' ? splitIntoTenders(random, totalCents) : [];
  return unwrapResult(await issueInvoice(admin, { customerId, truckId, terms, lines, tenders }));
}

/** Returns one unit of each line that isReturned selects, if there is any. */
async function returnSelectedLines(
  { admin }: EBillingScenario,
  orderId: string,
  isReturned: (line: OrderLine) => boolean,
): Promise<void> {
  const lines = (await listOrderLines(admin.reader, orderId))
    .filter(isReturned)
    .map(({ id }) => ({ orderLineId: id, condition: 'resaleable', quantity: QUANTITY_SCALE }) as const);
  if (lines.length > 0) {
    unwrapResult(await recordReturn(admin, { orderId, lines }));
  }
}

/** Makes facturas, tiquetes, replacements, returns and cancellations, with promotions, on the administrator's phone. */
export async function seedVariedDocuments(scenario: EBillingScenario): Promise<void> {
  const { admin } = scenario;
  const random = createRandom(RANDOM_SEED);
  await updateCompany(admin, { name: 'Pérez & Núñez <Mayoreo>', address: 'De la iglesia,\n200 m al sur' });
  const products = await seedProducts(scenario, random);
  await seedPromotions(scenario, products);
  const customerIds = [null, ...(await seedCustomers(scenario))];

  for (let index = 0; index < INVOICE_COUNT; index++) {
    const orderId = await seedInvoice(scenario, random, products, getItemAt(customerIds, index));
    if (index < REPLACED_INVOICE_COUNT) {
      await setHaciendaMode(scenario, 'rechazado');
      await transmitFiscalDocument(admin, orderId);
      await setHaciendaMode(scenario, 'accept');
      unwrapResult(await issueFiscalDocument(admin, { sourceType: 'invoice', sourceId: orderId }));
    }
    if (index % 5 === 0) {
      await returnUnits(admin, orderId, 1, random.pickItem(['resaleable', 'damaged']));
    }
    if (index % 7 === 0) {
      unwrapResult(await cancelInvoiceByCreditNote(admin, orderId, random.pickItem(NAMES).repeat(2)));
    } else if (index % 4 === 1) {
      await returnSelectedLines(scenario, orderId, (line) => line.promotion !== null);
    } else if (index % 12 === 2) {
      await returnSelectedLines(scenario, orderId, isBonusLine);
    }
  }
}
