import { useTranslation } from 'react-i18next';
import { createPromotionFormatters, type PromotionFormatters } from '../../utils/promotionFormatters';
import { useFormatters } from '../core/useFormatters';

export function usePromotionFormatters(): PromotionFormatters {
  return createPromotionFormatters(useTranslation().t, useFormatters());
}
