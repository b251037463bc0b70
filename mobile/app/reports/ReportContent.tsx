import type { Grouping } from '@carreta/domain/reports/reportRequest';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { GroupingChips } from './GroupingChips';
import { usePresenterContext } from './presenters/presenter';
import { REPORT_PRESENTERS } from './presenters/reportPresenters';
import { ReportRowItem } from './ReportRowItem';
import { ReportSummaryCard } from './ReportSummaryCard';
import { ReportTrendCard } from './ReportTrendCard';
import { useRowPressHandler } from './useRowPressHandler';
import { EmptyState } from '../../components/lists/EmptyState';
import { VirtualList } from '../../components/lists/VirtualList';
import type { LoadedReport } from '../../services/reports/reportService';
import { useColors } from '../../styles/theme';

interface ReportContentProps {
  report: LoadedReport;
  subject?: string;
  /** The report answers an earlier request, and the current one is loading. */
  isOutdated: boolean;
  onGroupingChange(grouping: Grouping): void;
  onEndReached(): void;
}

export function ReportContent({
  report,
  subject,
  isOutdated,
  onGroupingChange,
  onEndReached,
}: ReportContentProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { request, rows } = report;
  const presenter = REPORT_PRESENTERS[request.kind];
  const context = usePresenterContext(request);
  const getPressHandler = useRowPressHandler(report, subject);
  const summary = presenter.describeSummary(report, context);
  const hasTrend = request.grouping === 'day' && request.startDate !== request.endDate;

  const header =
    rows.length === 0 ? (
      <ReportSummaryCard summary={{ label: summary.label, value: summary.value }} />
    ) : (
      <>
        <ReportSummaryCard summary={summary} />
        <GroupingChips request={request} onChange={onGroupingChange} />
        {hasTrend && <ReportTrendCard report={report} measure={presenter.mainMeasure} />}
      </>
    );

  return (
    <View aria-busy={isOutdated} style={styles.container}>
      <View style={[styles.container, isOutdated && styles.outdated]}>
        <VirtualList
          items={rows}
          header={header}
          renderItem={(row) => <ReportRowItem report={report} row={row} onPress={getPressHandler(row)} />}
          emptyState={
            <EmptyState
              icon={presenter.icon}
              title={t(`reports.kinds.${request.kind}.emptyTitle`)}
              message={t(`reports.kinds.${request.kind}.emptyMessage`)}
            />
          }
          onEndReached={onEndReached}
        />
      </View>
      {isOutdated && (
        <ActivityIndicator
          size="large"
          color={colors.primary}
          aria-label={t('common.loading')}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  outdated: { opacity: 0.4 },
});
