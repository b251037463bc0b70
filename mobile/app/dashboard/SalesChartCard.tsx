import type { DatePreset } from '@carreta/domain/reports/dateRanges';
import { sumBy } from '@carreta/domain/utils/collections';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LinkButton } from '../../components/buttons/LinkButton';
import { Avatar } from '../../components/cards/Avatar';
import { Card } from '../../components/cards/Card';
import { TrendChart } from '../../components/charts/TrendChart';
import { OptionSheet } from '../../components/dialogs/OptionSheet';
import { QueryView } from '../../components/layout/QueryView';
import { Column, Row } from '../../components/layout/Row';
import { AppText } from '../../components/text/AppText';
import { useFormatters } from '../../hooks/core/useFormatters';
import { useDailySales } from '../../hooks/dashboard/useDashboard';
import { spacing } from '../../styles/tokens';

/** Each lies within the history that every phone holds. */
const PRESETS: DatePreset[] = ['last7Days', 'last14Days', 'last30Days'];

export function SalesChartCard(): ReactElement {
  const { t } = useTranslation();
  const { formatShortMoney, formatCompactAmount } = useFormatters();
  const [preset, setPreset] = useState<DatePreset>('last14Days');
  const [isChoosingPreset, setIsChoosingPreset] = useState(false);
  return (
    <Card style={styles.card}>
      <Row style={styles.header}>
        <AppText variant="bodyStrong" role="heading" isFlexible>
          {t('dashboard.chart.title')}
        </AppText>
        <LinkButton
          icon="calendar-outline"
          label={t(`reports.presets.${preset}`)}
          onPress={() => setIsChoosingPreset(true)}
        />
      </Row>
      <QueryView query={useDailySales(preset)} skeleton="chart">
        {(days) =>
          days.some((day) => day.value !== 0) ? (
            <TrendChart
              caption={t('dashboard.chart.total', {
                amount: formatShortMoney(sumBy(days, (day) => day.value)),
              })}
              days={days}
              formatValue={formatShortMoney}
              formatAxisValue={formatCompactAmount}
            />
          ) : (
            <Column gap="sm" align="center" style={styles.emptyChart}>
              <Avatar icon="chart-line" size={48} />
              <AppText variant="caption" color="onSurfaceVariant" align="center">
                {t('dashboard.chart.empty')}
              </AppText>
            </Column>
          )
        }
      </QueryView>
      {isChoosingPreset && (
        <OptionSheet
          title={t('reports.dates.title')}
          options={PRESETS.map((value) => ({ value, label: t(`reports.presets.${value}`) }))}
          value={preset}
          onSelect={setPreset}
          onClose={() => setIsChoosingPreset(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  header: { zIndex: 1 },
  emptyChart: { padding: spacing.lg },
});
