import type { Reader } from '../database/store';
import type { BusinessDate } from '../models/primitives';
import { parseOffer, type Promotion } from '../models/promotion';
import { getPromotionStatus } from '../rules/promotions';

export async function listRunningPromotions(
  reader: Reader,
  businessDate: BusinessDate,
): Promise<Promotion[]> {
  const rows = await reader.listRows('promotions');
  return rows
    .filter((row) => getPromotionStatus(row, businessDate) === 'running')
    .map((row) => ({ ...row, offer: parseOffer(row.offer) }));
}
