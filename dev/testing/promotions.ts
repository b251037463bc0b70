import type { Offer, PromotionFields } from '@carreta/domain/models/promotion';
import { createPromotion } from '@carreta/mobile/services/entities/promotionService';
import { recordReturn } from '@carreta/mobile/services/entities/returnService';
import type { Session } from '@carreta/mobile/services/session/session';
import { synchronizeSessions } from './accounts';
import { unwrapResult } from './builders';
import { createRouteScenario, type RouteScenario, type ScenarioOptions } from './routeScenario';
import { buildReturnLine } from './salesActions';
import type { ServerHandle } from '../fakes/nodeRuntime';

/** 1 free per 2. */
export const BONUS_OFFER: Offer = { kind: 'bonus', paidQuantity: 2000, freeQuantity: 1000 };

/** 5% off from 6, and 15% off from 12. */
export const VOLUME_OFFER: Offer = {
  kind: 'volume',
  tiers: [
    { minimumQuantity: 6000, discountPercent: '5' },
    { minimumQuantity: 12_000, discountPercent: '15' },
  ],
};

export function buildPromotionFields(
  targetId: string,
  overrides: Partial<PromotionFields> = {},
): PromotionFields {
  return {
    name: 'Verano',
    targetId,
    offer: BONUS_OFFER,
    startDate: '2020-01-01',
    endDate: null,
    archivedAt: null,
    ...overrides,
  };
}

/** A synced route scenario whose product has one promotion, by default BONUS_OFFER without an end date. */
export async function createPromotionScenario(
  server: ServerHandle,
  promotion: Partial<PromotionFields> = {},
  options: ScenarioOptions = {},
): Promise<RouteScenario & { promotionId: string }> {
  const scenario = await createRouteScenario(server, options);
  const promotionId = await createPromotion(
    scenario.admin,
    buildPromotionFields(scenario.productId, promotion),
  );
  await synchronizeSessions(scenario.admin, scenario.seller);
  return { ...scenario, promotionId };
}

/** Returns one unit of the invoice's second line, which holds the free goods. Yields the credit note's id. */
export async function returnFreeUnit(session: Session, orderId: string): Promise<string> {
  const lines = [{ ...buildReturnLine(orderId, 1), orderLineId: `${orderId}:1` }];
  return unwrapResult(await recordReturn(session, { orderId, lines }));
}
