import type { Product } from '@carreta/domain/models/product';
import { getAvailableQuantity, getUnitPrice } from '@carreta/domain/rules/orderPricing';
import { useTranslation } from 'react-i18next';
import type { OrderEditorData } from '../../services/queries/orderEditorQueries';
import { useFormatters } from '../core/useFormatters';

/** The customer's price, then the stock on the truck or, on a pre-order, the SKU. */
export function useProductCaption({ pricing }: OrderEditorData, product: Product): string {
  const { t } = useTranslation();
  const { formatUnitPrice, formatQuantity } = useFormatters();
  const detail = pricing.stock
    ? t('orders.editor.quantityOnTruck', {
        quantity: formatQuantity(getAvailableQuantity(pricing, product.id)),
      })
    : product.sku;
  return `${formatUnitPrice(getUnitPrice(pricing, product))} · ${detail}`;
}
