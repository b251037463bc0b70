import { useTranslation } from 'react-i18next';
import { useFormatters } from './useFormatters';
import { createQuantityFormatters, type QuantityFormatters } from '../../utils/quantityFormatters';

export function useQuantityFormatters(): QuantityFormatters {
  return createQuantityFormatters(useTranslation().t, useFormatters());
}
