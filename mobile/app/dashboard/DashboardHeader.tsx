import type { Dashboard } from '@carreta/domain/reports/dashboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Touchable } from '../../components/buttons/Touchable';
import { SyncBadge } from '../../components/cards/SyncBadge';
import { HeroHeader } from '../../components/layout/HeroHeader';
import { Column, Row } from '../../components/layout/Row';
import { AppText } from '../../components/text/AppText';
import { FittedText } from '../../components/text/FittedText';
import { Icon } from '../../components/text/Icon';
import { Logo } from '../../components/text/Logo';
import { useProfile } from '../../context/SessionContext';
import { useFormatters } from '../../hooks/core/useFormatters';
import { useOpenReport } from '../../hooks/reports/useOpenReport';

/** dashboard is undefined while it loads and after a failed load. */
export function DashboardHeader({ dashboard }: { dashboard?: Dashboard }): ReactElement {
  const { t } = useTranslation();
  const { company, today } = useProfile();
  const { formatShortMoney, formatPercent, formatWeekday, formatLongDate } = useFormatters();
  const openReport = useOpenReport();

  function formatCaption({ sales: { invoiceCount = 0 }, salesChangePercent }: Dashboard): string {
    if (invoiceCount === 0) {
      return t('dashboard.noInvoices');
    }
    const invoices = t('reports.counts.invoices', { count: invoiceCount });
    if (!salesChangePercent) {
      return invoices;
    }
    const change = t(salesChangePercent > 0 ? 'dashboard.aboveLastWeek' : 'dashboard.belowLastWeek', {
      percent: formatPercent(Math.abs(salesChangePercent)),
      weekday: formatWeekday(today),
    });
    return `${invoices} · ${change}`;
  }

  return (
    <HeroHeader>
      <Row>
        <Logo size={28} />
        <AppText variant="bodyStrong" color="onHero" role="heading" numberOfLines={1} isFlexible>
          {company.name}
        </AppText>
        <SyncBadge isOnHero />
      </Row>
      <Touchable onPress={() => openReport('sales', 'today', 'seller')}>
        <AppText variant="caption" color="onHero">
          {t('dashboard.todaySales')}
        </AppText>
        <Row>
          <Column isFlexible>
            <FittedText color="onHero">
              {dashboard ? formatShortMoney(dashboard.sales.salesCents ?? 0) : '—'}
            </FittedText>
          </Column>
          <Icon name="chevron-right" color="onHero" />
        </Row>
        <AppText variant="caption" color="onHero">
          {dashboard ? formatCaption(dashboard) : formatLongDate(today)}
        </AppText>
      </Touchable>
    </HeroHeader>
  );
}
