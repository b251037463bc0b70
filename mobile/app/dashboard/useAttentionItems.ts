import type { Figures } from '@carreta/domain/reports/figures';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components/text/Icon';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useFormatters } from '../../hooks/core/useFormatters';
import { useDuePreorders } from '../../hooks/dashboard/useDashboard';
import { useOpenReport } from '../../hooks/reports/useOpenReport';
import { useReviewCounts } from '../../hooks/reviews/useReviews';
import type { Tone } from '../../styles/colors';
import { useEBillingAttentionItems } from '../eBilling/useEBillingAttentionItems';

export interface AttentionItem {
  /** The item is left out at 0. */
  count: number;
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
  onPress(): void;
}

/** What awaits the administrator, most urgent first. */
export function useAttentionItems({ overdueCustomerCount = 0, overdueCents = 0 }: Figures): AttentionItem[] {
  const { t } = useTranslation();
  const { formatShortMoney } = useFormatters();
  const navigation = useAppNavigation();
  const openReport = useOpenReport();
  const { openReviewCount, unapprovedSettlementCount } = useReviewCounts();
  const { preorderCount, totalCents: preorderCents } = useDuePreorders();

  const items: AttentionItem[] = [
    ...useEBillingAttentionItems(),
    {
      count: openReviewCount,
      icon: 'flag-outline',
      tone: 'error',
      title: t('dashboard.attention.reviews', { count: openReviewCount }),
      subtitle: t('dashboard.attention.reviewsHint'),
      onPress: () => navigation.navigate('ReviewList'),
    },
    {
      count: unapprovedSettlementCount,
      icon: 'scale-balance',
      tone: 'warning',
      title: t('dashboard.attention.settlements', { count: unapprovedSettlementCount }),
      subtitle: t('dashboard.attention.settlementsHint'),
      onPress: () => navigation.navigate('SettlementList'),
    },
    {
      count: preorderCount,
      icon: 'clipboard-text-clock-outline',
      tone: 'info',
      title: t('dashboard.attention.preorders', { count: preorderCount }),
      subtitle: t('dashboard.attention.preordersHint', { amount: formatShortMoney(preorderCents) }),
      onPress: () => navigation.navigate('PreorderList'),
    },
    {
      count: overdueCustomerCount,
      icon: 'account-clock-outline',
      tone: 'warning',
      title: t('dashboard.attention.overdueCustomers', { count: overdueCustomerCount }),
      subtitle: t('dashboard.attention.overdueCustomersHint', { amount: formatShortMoney(overdueCents) }),
      onPress: () => openReport('receivables', 'today'),
    },
  ];
  return items.filter((item) => item.count > 0);
}
