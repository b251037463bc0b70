import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlagCard } from './FlagCard';
import { OverrideCard } from './OverrideCard';
import { Banner } from '../../components/cards/Banner';
import { SegmentedControl } from '../../components/forms/SegmentedControl';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/lists/EmptyState';
import { ListControls, PagedList } from '../../components/lists/VirtualList';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useReviewCounts, useReviewEntries } from '../../hooks/reviews/useReviews';
import type { ReviewStatus } from '../../services/queries/reviewQueries';

export function ReviewListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [status, setStatus] = useState<ReviewStatus>('open');
  const { openReviewCount, unapprovedSettlementCount } = useReviewCounts();
  const isOpen = status === 'open';
  const settlementBanner = isOpen && unapprovedSettlementCount > 0 && (
    <Banner
      icon="scale-balance"
      title={t('reviews.settlementsToApprove', { count: unapprovedSettlementCount })}
      onPress={() => navigation.navigate('SettlementList')}
    />
  );
  return (
    <Screen title={t('navigation.menu.ReviewList')}>
      <ListControls>
        <SegmentedControl<ReviewStatus>
          label={t('navigation.menu.ReviewList')}
          options={[
            { value: 'open', label: t('reviews.openFilter', { count: openReviewCount }) },
            { value: 'resolved', label: t('reviews.resolvedFilter') },
          ]}
          value={status}
          onChange={setStatus}
        />
      </ListControls>
      <PagedList
        key={status}
        list={useReviewEntries(status)}
        layout="cards"
        header={settlementBanner}
        renderItem={(entry) =>
          entry.type === 'flag' ? <FlagCard entry={entry} /> : <OverrideCard entry={entry} />
        }
        emptyState={
          isOpen ? (
            <EmptyState
              icon="check-all"
              tone="success"
              title={t('reviews.allClearTitle')}
              message={t('reviews.allClearMessage')}
            />
          ) : (
            <EmptyState
              icon="history"
              tone="neutral"
              title={t('reviews.noHistoryTitle')}
              message={t('reviews.noHistoryMessage')}
            />
          )
        }
      />
    </Screen>
  );
}
