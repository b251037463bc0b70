import { fillDailyValues } from '@carreta/domain/reports/dateRanges';
import { getMeasureUnit, type Measure } from '@carreta/domain/reports/figures';
import type { ReactNode } from 'react';
import { usePresenterContext } from './presenters/presenter';
import { Card } from '../../components/cards/Card';
import { TrendChart } from '../../components/charts/TrendChart';
import type { LoadedReport } from '../../services/reports/reportService';

/** Charts one measure of a report that is grouped by day. */
export function ReportTrendCard({ report, measure }: { report: LoadedReport; measure: Measure }): ReactNode {
  const { t, formatFigure, formatCompactAmount } = usePresenterContext(report.request);
  const days = fillDailyValues(
    report.request,
    new Map(report.rows.map((row) => [row.id, row.figures[measure]])),
  );
  const formatValue = (value: number): string => formatFigure({ [measure]: value }, measure);
  if (days.every((day) => day.value === 0)) {
    return null;
  }
  return (
    <Card>
      <TrendChart
        caption={t('reports.chartHint')}
        days={days}
        formatValue={formatValue}
        formatAxisValue={getMeasureUnit(measure) === 'Cents' ? formatCompactAmount : formatValue}
      />
    </Card>
  );
}
