import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportButton } from './ExportButton';
import { joinTexts } from './presenters/presenter';
import { ReportContent } from './ReportContent';
import { ReportFilterBar } from './ReportFilterBar';
import { QueryView } from '../../components/layout/QueryView';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/lists/EmptyState';
import { useProfile } from '../../context/SessionContext';
import { useFilterLabel } from '../../hooks/reports/useFilterOptions';
import { useReport } from '../../hooks/reports/useReports';
import { classifyError } from '../../utils/classifyError';
import type { ScreenProps } from '../navigation/types';

export function ReportScreen({ route }: ScreenProps<'Report'>): ReactElement {
  const { t } = useTranslation();
  const { isAdmin } = useProfile();
  const { subject } = route.params;
  const [request, setRequest] = useState(route.params.request);
  const { query, loadMore } = useReport(request);
  // An active chip may be scrolled out of view, so the header names every filter.
  const subtitle = joinTexts(
    subject,
    useFilterLabel('seller', request.filters),
    useFilterLabel('route', request.filters),
    useFilterLabel('truck', request.filters),
  );
  return (
    <Screen
      title={t(`reports.kinds.${request.kind}.title`)}
      subtitle={subtitle || (isAdmin ? null : t('reports.ownFigures'))}
      actions={query.isSuccess && query.data.rows.length > 0 && <ExportButton request={request} />}
    >
      <ReportFilterBar request={request} onChange={setRequest} />
      {query.isError && classifyError(query.error) === 'offline' ? (
        <EmptyState
          icon="cloud-off-outline"
          tone="warning"
          title={t('reports.offline.title')}
          message={t('reports.offline.message')}
          secondaryAction={{ label: t('common.retry'), icon: 'refresh', onPress: () => query.refetch() }}
        />
      ) : (
        <QueryView query={query}>
          {(report) => (
            <ReportContent
              report={report}
              subject={subject}
              isOutdated={query.isPlaceholderData}
              onGroupingChange={(grouping) => setRequest({ ...request, grouping })}
              onEndReached={loadMore}
            />
          )}
        </QueryView>
      )}
    </Screen>
  );
}
