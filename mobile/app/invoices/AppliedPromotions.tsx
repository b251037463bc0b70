import type { OrderLineFields } from '@carreta/domain/models/order';
import { isBonusLine } from '@carreta/domain/rules/orderLines';
import type { ReactNode } from 'react';
import { Divider } from '../../components/layout/Divider';
import { Column, Row } from '../../components/layout/Row';
import { AppText } from '../../components/text/AppText';
import { Icon } from '../../components/text/Icon';
import { usePromotionFormatters } from '../../hooks/promotions/usePromotionFormatters';
import { OFFER_ICONS } from '../promotions/PromotionSummary';

/** The promotions that the total above it already includes. */
export function AppliedPromotions({ lines }: { lines: readonly OrderLineFields[] }): ReactNode {
  const { formatLinePromotion } = usePromotionFormatters();
  const promotedLines = lines.filter((line) => formatLinePromotion(line) !== null);
  if (promotedLines.length === 0) {
    return null;
  }
  return (
    <>
      <Divider />
      {promotedLines.map((line) => (
        <Row key={line.productId} gap="md">
          <Icon name={OFFER_ICONS[isBonusLine(line) ? 'bonus' : 'volume']} size={20} color="success" />
          <Column gap="none" isFlexible>
            <AppText variant="captionMedium" numberOfLines={1}>
              {line.productName}
            </AppText>
            <AppText variant="smallStrong" color="success">
              {formatLinePromotion(line)}
            </AppText>
          </Column>
        </Row>
      ))}
    </>
  );
}
