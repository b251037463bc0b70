import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OFFER_ICONS, PromotionScope, PromotionStatusBadge } from './PromotionSummary';
import { Card } from '../../components/cards/Card';
import { QueryView } from '../../components/layout/QueryView';
import { Column, Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { ArchivableList } from '../../components/lists/ArchivableList';
import { EmptyState } from '../../components/lists/EmptyState';
import { AppText } from '../../components/text/AppText';
import { Icon } from '../../components/text/Icon';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { usePromotionFormatters } from '../../hooks/promotions/usePromotionFormatters';
import { usePromotions } from '../../hooks/promotions/usePromotions';
import type { PromotionWithTarget } from '../../services/queries/promotionQueries';

function PromotionCard({ promotion }: { promotion: PromotionWithTarget }): ReactElement {
  const { formatOffer } = usePromotionFormatters();
  const navigation = useAppNavigation();
  return (
    <Card onPress={() => navigation.navigate('PromotionDetail', { promotionId: promotion.id })}>
      <Row align="flex-start">
        <AppText variant="bodyStrong" numberOfLines={2} isFlexible>
          {promotion.name}
        </AppText>
        <PromotionStatusBadge promotion={promotion} />
      </Row>
      <Column gap="xs">
        <Row>
          <Icon name={OFFER_ICONS[promotion.offer.kind]} size={16} color="primary" />
          <AppText variant="label" color="onPrimaryContainer" isFlexible>
            {formatOffer(promotion.offer)}
          </AppText>
        </Row>
        <PromotionScope promotion={promotion} />
      </Column>
    </Card>
  );
}

export function PromotionListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const addAction = {
    label: t('promotions.add'),
    onPress: (): void => navigation.navigate('PromotionForm', {}),
  };
  return (
    <Screen title={t('promotions.title')}>
      <QueryView query={usePromotions()} skeleton="searchCards">
        {(promotions) => (
          <ArchivableList
            items={promotions}
            layout="cards"
            searchPlaceholder={t('promotions.searchPlaceholder')}
            getSearchValues={({ name, targetName }) => [name, targetName]}
            renderItem={(promotion) => <PromotionCard promotion={promotion} />}
            addAction={addAction}
            emptyState={
              <EmptyState
                icon="sale-outline"
                title={t('promotions.emptyTitle')}
                message={t('promotions.emptyMessage')}
                action={{ ...addAction, icon: 'plus' }}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
