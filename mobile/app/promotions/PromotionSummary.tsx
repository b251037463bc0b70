import type { Offer } from '@carreta/domain/models/promotion';
import { getPromotionStatus, type PromotionStatus } from '@carreta/domain/rules/promotions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/cards/Badge';
import { Column } from '../../components/layout/Row';
import type { IconName } from '../../components/text/Icon';
import { IconText } from '../../components/text/IconText';
import { useProfile } from '../../context/SessionContext';
import { usePromotionFormatters } from '../../hooks/promotions/usePromotionFormatters';
import type { PromotionWithTarget } from '../../services/queries/promotionQueries';
import type { Tone } from '../../styles/colors';

export const OFFER_ICONS: Record<Offer['kind'], IconName> = { bonus: 'gift-outline', volume: 'sale-outline' };

const STATUS_TONES: Record<PromotionStatus, Tone> = {
  running: 'success',
  scheduled: 'info',
  ended: 'neutral',
  archived: 'neutral',
};

export function PromotionStatusBadge({ promotion }: { promotion: PromotionWithTarget }): ReactElement {
  const { t } = useTranslation();
  const status = getPromotionStatus(promotion, useProfile().today);
  return <Badge tone={STATUS_TONES[status]} label={t(`promotions.statuses.${status}`)} />;
}

/** What a promotion applies to, and when. */
export function PromotionScope({ promotion }: { promotion: PromotionWithTarget }): ReactElement {
  const { formatPeriod } = usePromotionFormatters();
  return (
    <Column gap="xs">
      <IconText
        icon={promotion.targetType === 'product' ? 'package-variant-closed' : 'shape-outline'}
        text={promotion.targetName}
      />
      <IconText icon="calendar-outline" text={formatPeriod(promotion)} />
    </Column>
  );
}
