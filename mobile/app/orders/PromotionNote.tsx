import type { Quantity } from '@carreta/domain/models/primitives';
import type { PromotionTerms } from '@carreta/domain/models/promotion';
import { findNextPromotionStep, selectPromotion } from '@carreta/domain/rules/promotions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../components/layout/Row';
import { AppText } from '../../components/text/AppText';
import { Icon } from '../../components/text/Icon';
import { useFormatters } from '../../hooks/core/useFormatters';
import { usePromotionFormatters } from '../../hooks/promotions/usePromotionFormatters';
import { OFFER_ICONS } from '../promotions/PromotionSummary';

interface PromotionNoteProps {
  promotions: readonly PromotionTerms[];
  quantity: Quantity;
  availableQuantity: Quantity;
}

/** The offer that a row's quantity earns, or else the nearest one, and how many more reach the next step. */
export function PromotionNote({ promotions, quantity, availableQuantity }: PromotionNoteProps): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const { formatOffer, formatBenefit } = usePromotionFormatters();
  const earned = selectPromotion(promotions, quantity);
  const applied = selectPromotion(promotions, quantity, availableQuantity);
  const nextStep = findNextPromotionStep(promotions, quantity);
  const displayed = applied ?? earned ?? nextStep;
  if (!displayed) {
    return null;
  }
  const { offer } = displayed.promotion;
  const offerText = formatOffer(offer, displayed.paidQuantity);
  const freeQuantity = applied?.freeQuantity ?? 0;
  const missingFreeQuantity = (earned?.freeQuantity ?? 0) - freeQuantity;
  const color = applied ? 'success' : 'onPrimaryContainer';
  return (
    <Row gap="xs" align="flex-start" style={styles.note}>
      <Icon name={OFFER_ICONS[offer.kind]} size={16} color={color} />
      <Column gap="none" isFlexible>
        <AppText variant="smallStrong" color={color}>
          {freeQuantity > 0 ? `+${formatBenefit(displayed)} · ${offerText}` : offerText}
        </AppText>
        {quantity <= availableQuantity && missingFreeQuantity > 0 && (
          <AppText variant="small" color="warning">
            {t('promotions.missingBonus', { quantity: formatQuantity(missingFreeQuantity) })}
          </AppText>
        )}
        {quantity > 0 && nextStep && nextStep.paidQuantity + nextStep.freeQuantity <= availableQuantity && (
          <AppText variant="small" color="onSurfaceVariant">
            {t('promotions.nextStep', {
              quantity: formatQuantity(nextStep.paidQuantity - quantity),
              benefit: formatBenefit(nextStep),
            })}
          </AppText>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  note: { paddingTop: 2 },
});
