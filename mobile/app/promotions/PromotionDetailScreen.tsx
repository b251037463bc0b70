import type { Quantity } from '@carreta/domain/models/primitives';
import type { Offer } from '@carreta/domain/models/promotion';
import { calculateBenefit } from '@carreta/domain/rules/promotions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PromotionScope, PromotionStatusBadge } from './PromotionSummary';
import { IconButton } from '../../components/buttons/IconButton';
import { Banner } from '../../components/cards/Banner';
import { Card } from '../../components/cards/Card';
import { DetailRow } from '../../components/cards/DetailRow';
import { ArchiveButton } from '../../components/dialogs/ArchiveButton';
import { Divider } from '../../components/layout/Divider';
import { QueryScreen } from '../../components/layout/QueryView';
import { Column, Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { SectionHeader } from '../../components/layout/Section';
import { ListRow } from '../../components/lists/ListRow';
import { VirtualList } from '../../components/lists/VirtualList';
import { AppText } from '../../components/text/AppText';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useFormatters } from '../../hooks/core/useFormatters';
import { usePromotionFormatters } from '../../hooks/promotions/usePromotionFormatters';
import { usePromotionDetail, useUpdatePromotion } from '../../hooks/promotions/usePromotions';
import type { PromotionDetail, PromotionWithTarget } from '../../services/queries/promotionQueries';
import type { ScreenProps } from '../navigation/types';

const BONUS_EXAMPLE_MULTIPLES = [1, 2, 3];

function listExampleQuantities(offer: Offer): Quantity[] {
  return offer.kind === 'volume'
    ? offer.tiers.map((tier) => tier.minimumQuantity)
    : BONUS_EXAMPLE_MULTIPLES.map((multiple) => multiple * offer.paidQuantity);
}

function OfferCards({ promotion }: { promotion: PromotionWithTarget }): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const { formatOffer, formatBenefit } = usePromotionFormatters();
  const { offer } = promotion;
  const quantityKey = offer.kind === 'bonus' ? 'promotions.detail.purchase' : 'promotions.detail.minimum';
  return (
    <>
      <Card>
        <Column gap="xs">
          <Row>
            <AppText variant="bodyMedium" color="onSurfaceVariant" isFlexible>
              {promotion.name}
            </AppText>
            <PromotionStatusBadge promotion={promotion} />
          </Row>
          <AppText variant="headline">{formatOffer(offer)}</AppText>
        </Column>
        <PromotionScope promotion={promotion} />
      </Card>
      <Card>
        {listExampleQuantities(offer).map((quantity) => (
          <DetailRow
            key={quantity}
            label={t(quantityKey, { quantity: formatQuantity(quantity) })}
            value={formatBenefit(calculateBenefit(offer, quantity))}
          />
        ))}
        <Divider />
        <AppText variant="caption" color="onSurfaceVariant">
          {t(`promotions.detail.${offer.kind}Rule`)} {t('promotions.detail.overlapRule')}
        </AppText>
      </Card>
    </>
  );
}

function PromotionDetailView({ detail: { promotion, products } }: { detail: PromotionDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatUnitPrice } = useFormatters();
  const navigation = useAppNavigation();
  const updatePromotion = useUpdatePromotion();
  const actions = (
    <>
      <ArchiveButton
        item={promotion}
        consequence={t('promotions.archiveConsequence')}
        onChange={(changes) => updatePromotion(promotion.id, changes)}
      />
      <IconButton
        icon="pencil-outline"
        label={t('common.edit')}
        onPress={() => navigation.navigate('PromotionForm', { promotionId: promotion.id })}
      />
    </>
  );
  return (
    <Screen title={t('sync.subjects.promotion')} actions={actions}>
      <VirtualList
        items={products}
        header={
          <>
            <OfferCards promotion={promotion} />
            <SectionHeader title={t('catalog.productCount', { count: products.length })} />
          </>
        }
        renderItem={({ id, name, sku, price }) => (
          <ListRow
            title={name}
            subtitle={sku}
            value={formatUnitPrice(price)}
            onPress={() => navigation.navigate('ProductDetail', { productId: id })}
          />
        )}
        emptyState={
          <Banner
            tone="warning"
            icon="alert-outline"
            title={t('promotions.detail.noProducts')}
            message={t('promotions.detail.noProductsMessage')}
          />
        }
      />
    </Screen>
  );
}

export function PromotionDetailScreen({ route }: ScreenProps<'PromotionDetail'>): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('sync.subjects.promotion')} query={usePromotionDetail(route.params.promotionId)}>
      {(detail) => <PromotionDetailView detail={detail} />}
    </QueryScreen>
  );
}
