import type { BusinessDate } from '@carreta/domain/models/primitives';
import { getItemAt } from '@carreta/domain/utils/collections';
import { addDays } from '@carreta/domain/utils/dates';
import { createPromotion } from '@carreta/mobile/services/entities/promotionService';
import type { DemoCompany } from './demoCompany';

/** Free goods on the first product, and quantity tiers on the snacks. */
export async function seedPromotions({ admin, products }: DemoCompany, today: BusinessDate): Promise<void> {
  const snacks = await admin.reader
    .selectFrom('categories')
    .select('id')
    .where('name', '=', 'Snacks')
    .executeTakeFirstOrThrow();
  await createPromotion(admin, {
    name: 'Docena de trece',
    targetId: getItemAt(products, 0).id,
    offer: { kind: 'bonus', paidQuantity: 12_000, freeQuantity: 1000 },
    startDate: addDays(today, -14),
    endDate: addDays(today, 30),
    archivedAt: null,
  });
  await createPromotion(admin, {
    name: 'Snacks al por mayor',
    targetId: snacks.id,
    offer: {
      kind: 'volume',
      tiers: [
        { minimumQuantity: 12_000, discountPercent: '5' },
        { minimumQuantity: 24_000, discountPercent: '8' },
      ],
    },
    startDate: addDays(today, -7),
    endDate: null,
    archivedAt: null,
  });
}
