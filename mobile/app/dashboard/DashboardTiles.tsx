import type { Dashboard } from '@carreta/domain/reports/dashboard';
import type { ReportKind } from '@carreta/domain/reports/reportRequest';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/cards/Card';
import { Row } from '../../components/layout/Row';
import { AppText } from '../../components/text/AppText';
import { FittedText } from '../../components/text/FittedText';
import { Icon, type IconName } from '../../components/text/Icon';
import { useFormatters } from '../../hooks/core/useFormatters';
import { useOpenReport } from '../../hooks/reports/useOpenReport';
import { spacing } from '../../styles/tokens';

interface TileProps {
  reportKind: ReportKind;
  icon: IconName;
  label: string;
  value: string;
  caption: string;
  alertColor?: 'warning' | 'error';
}

function Tile({ reportKind, icon, label, value, caption, alertColor }: TileProps): ReactElement {
  const openReport = useOpenReport();
  return (
    <Card onPress={() => openReport(reportKind, 'today')} style={styles.tile}>
      <Row style={styles.label}>
        <Icon name={icon} size={18} color="primary" />
        <AppText variant="caption" color="onSurfaceVariant" isFlexible>
          {label}
        </AppText>
      </Row>
      <FittedText variant="figure">{value}</FittedText>
      <AppText variant={alertColor ? 'smallStrong' : 'small'} color={alertColor ?? 'onSurfaceVariant'}>
        {caption}
      </AppText>
    </Card>
  );
}

export function DashboardTiles({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const { t } = useTranslation();
  const { formatShortMoney } = useFormatters();
  const { collectedCashCents, stopCount, completedStopCount } = dashboard;
  const { collectedCents = 0 } = dashboard.collections;
  const { dueCents = 0, overdueCents = 0 } = dashboard.receivables;
  const { onRouteCount = 0, truckCount = 0 } = dashboard.trucks;
  const { lowStockCount = 0, outOfStockCount = 0 } = dashboard.lowStock;
  return (
    <>
      <Row gap="md" align="stretch">
        <Tile
          reportKind="collections"
          icon="cash-multiple"
          label={t('dashboard.collections')}
          value={formatShortMoney(collectedCents)}
          caption={t('dashboard.inCash', { amount: formatShortMoney(collectedCashCents) })}
        />
        <Tile
          reportKind="receivables"
          icon="credit-card-clock-outline"
          label={t('dashboard.openCredit')}
          value={formatShortMoney(dueCents)}
          caption={
            overdueCents > 0
              ? t('routeRuns.overdueAmount', { amount: formatShortMoney(overdueCents) })
              : t('dashboard.nothingOverdue')
          }
          alertColor={overdueCents > 0 ? 'error' : undefined}
        />
      </Row>
      <Row gap="md" align="stretch">
        <Tile
          reportKind="reconciliation"
          icon="truck-outline"
          label={t('dashboard.trucksOnRoute')}
          value={t('reports.fraction', { part: onRouteCount, total: truckCount })}
          caption={
            stopCount > 0
              ? t('dashboard.stopsDone', { completed: completedStopCount, count: stopCount })
              : t('dashboard.noStops')
          }
        />
        <Tile
          reportKind="lowStock"
          icon="package-variant-closed"
          label={t('dashboard.lowStock')}
          value={t('reports.counts.products', { count: lowStockCount })}
          caption={
            outOfStockCount > 0
              ? t('reports.counts.outOfStock', { count: outOfStockCount })
              : t('dashboard.nothingOutOfStock')
          }
          alertColor={outOfStockCount > 0 ? 'warning' : undefined}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: 2, padding: spacing.md },
  label: { gap: 6 },
});
