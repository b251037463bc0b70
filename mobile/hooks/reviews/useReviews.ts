import { useProfile } from '../../context/SessionContext';
import {
  countOpenReviews,
  listReviewEntries,
  type ReviewCounts,
  type ReviewEntry,
  type ReviewStatus,
} from '../../services/queries/reviewQueries';
import { resolveReviewItem } from '../../services/entities/reviewService';
import { useLocalQuery, usePagedQuery, type PagedQuery } from '../core/useLocalQuery';
import { useSessionAction, type SessionAction } from '../core/useSessionAction';

const NO_REVIEWS: ReviewCounts = { openReviewCount: 0, unapprovedSettlementCount: 0 };

/** What awaits the administrator, for badges. The counts are 0 for a seller and while they load. */
export function useReviewCounts(): ReviewCounts {
  const { isAdmin } = useProfile();
  const { data = NO_REVIEWS } = useLocalQuery(['reviewCounts'], countOpenReviews);
  return isAdmin ? data : NO_REVIEWS;
}

export function useReviewEntries(status: ReviewStatus): PagedQuery<ReviewEntry> {
  return usePagedQuery(['reviewEntries', status], (session, limit) =>
    listReviewEntries(session, status, limit),
  );
}

export function useResolveReviewItem(): SessionAction<typeof resolveReviewItem> {
  return useSessionAction(resolveReviewItem);
}
