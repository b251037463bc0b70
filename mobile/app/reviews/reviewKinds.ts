import type { ReviewKind } from '@carreta/domain/models/reviewItem';
import type { IconName } from '../../components/text/Icon';
import type { Tone } from '../../styles/colors';

interface ReviewKindDefinition {
  icon: IconName;
  tone: Tone;
  /** Where the administrator fixes the cause, when it is not the flagged document. */
  resolution?: 'stock' | 'customer' | 'route' | 'truck';
  /** The label of the item's amountCents or quantity, under reviews.figures. */
  figure?: 'stockLevel' | 'overLimit' | 'inFavor' | 'excess' | 'difference';
}

/** A new ReviewKind needs an entry here, and a title and message under reviews.kinds in the locales. */
export const REVIEW_KINDS: Record<ReviewKind, ReviewKindDefinition> = {
  negative_stock: { icon: 'package-variant-minus', tone: 'error', resolution: 'stock', figure: 'stockLevel' },
  credit_limit_exceeded: {
    icon: 'credit-card-remove-outline',
    tone: 'error',
    resolution: 'customer',
    figure: 'overLimit',
  },
  discount_limit_exceeded: { icon: 'sale-outline', tone: 'warning' },
  unjustified_promotion: { icon: 'sale-outline', tone: 'warning' },
  unearned_bonus: { icon: 'gift-outline', tone: 'warning', figure: 'excess' },
  stale_price: { icon: 'tag-outline', tone: 'warning' },
  arithmetic_mismatch: { icon: 'calculator-variant-outline', tone: 'error' },
  double_payment: { icon: 'cash-multiple', tone: 'warning', resolution: 'customer', figure: 'inFavor' },
  excess_return: { icon: 'keyboard-return', tone: 'error', figure: 'excess' },
  closed_preorder: { icon: 'clipboard-text-clock-outline', tone: 'warning' },
  cash_mismatch: { icon: 'scale-balance', tone: 'error', figure: 'difference' },
  missing_fiscal_document: { icon: 'file-certificate-outline', tone: 'error' },
  voided_fiscal_document: { icon: 'file-cancel-outline', tone: 'error' },
  reassigned_customer: { icon: 'storefront-outline', tone: 'info', resolution: 'customer' },
  reassigned_route: { icon: 'map-marker-path', tone: 'info', resolution: 'route' },
  reassigned_truck: { icon: 'truck-outline', tone: 'info', resolution: 'truck' },
};
