import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FiscalIssueRow } from './FiscalIssues';
import { Banner } from '../../components/cards/Banner';
import { QueryView } from '../../components/layout/QueryView';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/lists/EmptyState';
import { VirtualList } from '../../components/lists/VirtualList';
import { useReadinessIssues } from '../../hooks/eBilling/useEBillingSetup';

export function ReadinessScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('eBilling.readiness.title')}>
      <QueryView query={useReadinessIssues()} skeleton="rows">
        {(issues) => (
          <VirtualList
            items={issues}
            renderItem={(issue) => <FiscalIssueRow issue={issue} />}
            header={
              issues.length > 0 && (
                <Banner
                  tone="warning"
                  icon="alert-outline"
                  title={t('eBilling.readiness.summary', { count: issues.length })}
                  message={t('eBilling.readiness.message')}
                />
              )
            }
            emptyState={
              <EmptyState
                icon="clipboard-check-outline"
                tone="success"
                title={t('eBilling.readiness.summary', { count: 0 })}
                message={t('eBilling.readiness.readyMessage')}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
