import { synchronizeSessions } from '@carreta/dev/testing/accounts';
import { unwrapResult } from '@carreta/dev/testing/builders';
import { BONUS_OFFER, buildPromotionFields, VOLUME_OFFER } from '@carreta/dev/testing/promotions';
import { backdateSession } from '@carreta/dev/testing/routeRuns';
import { createRouteScenario } from '@carreta/dev/testing/routeScenario';
import { addDays } from '@carreta/domain/utils/dates';
import { issueInvoice } from '@carreta/mobile/services/entities/invoiceService';
import { createPromotion } from '@carreta/mobile/services/entities/promotionService';
import { findProfile } from '@carreta/mobile/services/session/profile';
import { loadProducts } from './salesScenario';

/** For screenshots: two running promotions, a scheduled and an ended one, and last week's invoice with both running ones. */
export async function createPromotedCatalogScenario(server) {
  const scenario = await createRouteScenario(server, {
    product: { price: '450', taxPercent: '13', taxRateCode: '08' },
    customer: { creditLimitCents: 150_000_00, creditDays: 15, phone: '2260 1234' },
    truckUnits: 96,
  });
  const { admin, seller, customerId, truckId } = scenario;
  const productIds = { ...(await loadProducts(scenario)), 'AG-600': scenario.productId };
  const { categoryId } = await admin.reader.getRow('products', productIds['PL-085']);
  const { today } = await findProfile(admin);
  const startDate = addDays(today, -10);
  for (const fields of [
    buildPromotionFields(scenario.productId, {
      name: 'Docena de trece',
      offer: { ...BONUS_OFFER, paidQuantity: 12_000 },
      startDate,
    }),
    buildPromotionFields(categoryId, {
      name: 'Snacks al por mayor',
      offer: VOLUME_OFFER,
      startDate,
      endDate: addDays(today, 20),
    }),
    buildPromotionFields(productIds['NM-330'], {
      name: 'Entrada a clases para sodas escolares y pulperías de Heredia',
      startDate: addDays(today, 21),
    }),
    buildPromotionFields(productIds['CF-250'], {
      name: 'Café navideño',
      startDate: addDays(today, -40),
      endDate: addDays(today, -12),
    }),
  ]) {
    await createPromotion(admin, fields);
  }
  await synchronizeSessions(admin, seller);

  const lines = Object.entries({ 'AG-600': 24, 'PL-085': 8, 'CF-250': 3 }).map(([sku, unitCount]) => ({
    productId: productIds[sku],
    quantity: unitCount * 1000,
    discountPercent: '0',
  }));
  unwrapResult(
    await issueInvoice(backdateSession(seller, 7), { customerId, truckId, terms: 'credit', lines }),
  );
  await synchronizeSessions(seller);
  return scenario;
}
