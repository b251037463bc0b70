import { useTranslation } from 'react-i18next';
import type { BadgeProps } from '../../components/cards/Badge';
import { useDuePreorders } from '../../hooks/dashboard/useDashboard';
import { useReviewCounts } from '../../hooks/reviews/useReviews';
import type { Tone } from '../../styles/colors';
import type { AppParamList } from '../navigation/types';

/** The badge of each menu entry that has work waiting. */
export function useMenuBadges(): Partial<Record<keyof AppParamList, BadgeProps>> {
  const { t } = useTranslation();
  const { preorderCount } = useDuePreorders();
  const { openReviewCount, unapprovedSettlementCount } = useReviewCounts();

  function buildBadge(
    name: 'preorders' | 'settlements' | 'reviews',
    count: number,
    tone: Tone,
  ): BadgeProps | undefined {
    return count > 0 ? { label: t(`dashboard.badges.${name}`, { count }), tone } : undefined;
  }

  return {
    PreorderList: buildBadge('preorders', preorderCount, 'info'),
    SettlementList: buildBadge('settlements', unapprovedSettlementCount, 'warning'),
    ReviewList: buildBadge('reviews', openReviewCount, 'error'),
  };
}
