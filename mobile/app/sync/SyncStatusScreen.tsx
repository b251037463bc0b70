import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChangeRow } from './ChangeRow';
import { Button } from '../../components/buttons/Button';
import { Avatar } from '../../components/cards/Avatar';
import { Card } from '../../components/cards/Card';
import { QueryView } from '../../components/layout/QueryView';
import { Column, Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { Section, SectionHeader } from '../../components/layout/Section';
import { RowGroup } from '../../components/lists/RowGroup';
import { VirtualList } from '../../components/lists/VirtualList';
import { AppText } from '../../components/text/AppText';
import { useFormatters } from '../../hooks/core/useFormatters';
import {
  useRequestSync,
  useSyncActivity,
  useSyncStatus,
  type SyncStatus,
} from '../../hooks/sync/useSyncStatus';
import { useSyncSummary } from '../../hooks/sync/useSyncSummary';
import { FiscalAlertsSection } from '../eBilling/FiscalAlertsSection';

function getIdleExplanation({ pending, rejected }: SyncStatus): 'sending' | 'rejected' | 'synced' {
  if (pending.length > 0) {
    return 'sending';
  }
  return rejected.length > 0 ? 'rejected' : 'synced';
}

function SummaryCard({ status }: { status: SyncStatus }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { failure } = useSyncActivity();
  const summary = useSyncSummary();
  const details = [
    status.pending.length === 0 ? summary?.label : failure === 'offline' && t('sync.offline'),
    status.lastSyncedAt && t('sync.lastSync', { time: formatDateTime(status.lastSyncedAt) }),
  ];
  return (
    <Card>
      <Row gap="md">
        <Avatar icon={summary?.icon} tone={summary?.tone} size={52} />
        <Column gap="none" isFlexible>
          <AppText variant="headline">{t('sync.pending', { count: status.pending.length })}</AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {details.filter(Boolean).join('\n')}
          </AppText>
        </Column>
      </Row>
      <AppText variant="caption" color="onSurfaceVariant">
        {t(`sync.explanations.${failure ?? getIdleExplanation(status)}`)}
      </AppText>
    </Card>
  );
}

function ChangeSection({ status, group }: { status: SyncStatus; group: 'rejected' | 'deferred' }): ReactNode {
  const { t } = useTranslation();
  if (status[group].length === 0) {
    return null;
  }
  return (
    <Section title={t(`sync.sections.${group}`)}>
      <RowGroup>
        {status[group].map((change) => (
          <ChangeRow key={change.id} change={change} />
        ))}
      </RowGroup>
    </Section>
  );
}

export function SyncStatusScreen(): ReactElement {
  const { t } = useTranslation();
  const { failure } = useSyncActivity();
  const requestSync = useRequestSync();
  return (
    <Screen
      title={t('sync.title')}
      footer={
        <Button icon="sync" label={failure ? t('sync.retryNow') : t('sync.syncNow')} onPress={requestSync} />
      }
    >
      <QueryView query={useSyncStatus()}>
        {(status) => (
          <VirtualList
            items={status.pending}
            renderItem={(change) => <ChangeRow change={change} />}
            header={
              <>
                <SummaryCard status={status} />
                <ChangeSection status={status} group="rejected" />
                <FiscalAlertsSection />
                {status.pending.length > 0 && <SectionHeader title={t('sync.sections.pending')} />}
              </>
            }
            footer={<ChangeSection status={status} group="deferred" />}
            emptyState={null}
          />
        )}
      </QueryView>
    </Screen>
  );
}
