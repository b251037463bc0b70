import type { Product } from '@carreta/domain/models/product';
import { getAvailableQuantity, listProductPromotions } from '@carreta/domain/rules/orderPricing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PromotionNote } from './PromotionNote';
import { Touchable } from '../../components/buttons/Touchable';
import { Stepper } from '../../components/forms/Stepper';
import { Column, Row } from '../../components/layout/Row';
import { Photo } from '../../components/photos/Photo';
import { AppText } from '../../components/text/AppText';
import { Icon } from '../../components/text/Icon';
import { useFormatters } from '../../hooks/core/useFormatters';
import { useQuantityFormatters } from '../../hooks/core/useQuantityFormatters';
import { useDraftLine, type DraftStore } from '../../hooks/orders/useDraftStore';
import { useProductCaption } from '../../hooks/orders/useProductCaption';
import type { OrderEditorData } from '../../services/queries/orderEditorQueries';
import { spacing, TOUCH_TARGET_SIZE } from '../../styles/tokens';
import { useIsNarrowLayout } from '../../hooks/core/useIsNarrowLayout';

/** On a narrower screen, the photo would leave too little room for the name beside the stepper. */
const MIN_PHOTO_SCREEN_WIDTH = 375;

interface ProductRowProps {
  store: DraftStore;
  data: OrderEditorData;
  product: Product;
  hasPhoto: boolean;
  onEdit(product: Product): void;
}

export function ProductRow({ store, data, product, hasPhoto, onEdit }: ProductRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity, formatPercent } = useFormatters();
  const { formatCases } = useQuantityFormatters();
  const isNarrow = useIsNarrowLayout(MIN_PHOTO_SCREEN_WIDTH);
  const line = useDraftLine(store, product.id);
  const caption = useProductCaption(data, product);
  const availableQuantity = getAvailableQuantity(data.pricing, product.id);
  const hasShortage = line !== undefined && line.quantity > availableQuantity;
  const promotions = listProductPromotions(data.pricing, product);
  const suggestedLine = data.suggestedLines.find((suggestion) => suggestion.product.id === product.id);
  const remarks = [
    suggestedLine &&
      t('suggestions.order.usualQuantity', { quantity: formatQuantity(suggestedLine.medianQuantity) }),
    line && formatCases(line.quantity, product.caseSize),
    line &&
      line.discountPercent !== '0' &&
      t('orders.percentOff', { percent: formatPercent(line.discountPercent) }),
  ].filter(Boolean);
  return (
    <Column gap="none" style={styles.row}>
      <Row>
        {hasPhoto && !isNarrow && <Photo photoId={product.photoId} size={40} />}
        <Touchable onPress={() => onEdit(product)} style={styles.description}>
          <AppText variant="bodyStrong" numberOfLines={3}>
            {product.name}
          </AppText>
          {hasShortage ? (
            <Row gap="xs" role="alert">
              <Icon name="alert-circle-outline" size={16} color="error" />
              <AppText variant="label" color="error" isFlexible>
                {t('orders.editor.available', { quantity: formatQuantity(availableQuantity) })}
              </AppText>
            </Row>
          ) : (
            <AppText variant="caption" color="onSurfaceVariant">
              {caption}
            </AppText>
          )}
          {remarks.length > 0 && (
            <AppText variant="smallStrong" color="onPrimaryContainer">
              {remarks.join(' · ')}
            </AppText>
          )}
        </Touchable>
        <Stepper
          name={product.name}
          quantity={line?.quantity ?? 0}
          isInvalid={hasShortage}
          onChange={(quantity) => store.updateLine(product, { quantity })}
          onEdit={() => onEdit(product)}
        />
      </Row>
      {promotions.length > 0 && (
        <PromotionNote
          promotions={promotions}
          availableQuantity={availableQuantity}
          quantity={line?.quantity ?? 0}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: spacing.lg, paddingRight: 10, paddingVertical: 10 },
  description: { flex: 1, minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
});
