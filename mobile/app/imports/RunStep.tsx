import type { ImportReview } from '@carreta/domain/api/imports';
import { countSavableRows } from '@carreta/domain/rules/importTotals';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/cards/Banner';
import { Card } from '../../components/cards/Card';
import { DetailRow } from '../../components/cards/DetailRow';
import { SyncBadge } from '../../components/cards/SyncBadge';
import { ProgressBar } from '../../components/charts/ProgressBar';
import { Column } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Illustration } from '../../components/lists/EmptyState';
import { AppText } from '../../components/text/AppText';
import { FittedText } from '../../components/text/FittedText';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useFormatters } from '../../hooks/core/useFormatters';
import type { ImportRun } from '../../hooks/imports/useImportRun';
import { useSyncStatus } from '../../hooks/sync/useSyncStatus';
import { spacing } from '../../styles/tokens';

const ILLUSTRATIONS = {
  saving: { icon: 'file-table-outline', tone: 'info' },
  finished: { icon: 'check', tone: 'success' },
  stopped: { icon: 'pause', tone: 'warning' },
  failed: { icon: 'alert-circle-outline', tone: 'error' },
} as const;

interface RunStepProps {
  run: ImportRun;
  fileName: string;
  onResume(): void;
  onRestart(): void;
}

function RunActions({ run, onResume, onRestart }: RunStepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (run.status === 'saving') {
    return <Button variant="tonal" label={t('imports.run.stop')} onPress={run.stop} />;
  }
  if (run.status !== 'finished') {
    return <Button label={t('imports.run.resume')} onPress={onResume} />;
  }
  return (
    <>
      <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      <Button variant="text" label={t('imports.run.restart')} onPress={onRestart} />
    </>
  );
}

/** The cached status is from before the import, so it would read "Synced" until it is loaded again. */
function CurrentSyncBadge(): ReactNode {
  return useSyncStatus().isFetchedAfterMount && <SyncBadge />;
}

function RunSummary({ review: { kind, rowCounts, valueCents } }: { review: ImportReview }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatMoney } = useFormatters();
  const faultyRowCount = rowCounts.faulty;
  return (
    <>
      {faultyRowCount > 0 && (
        <Banner
          tone="warning"
          icon="alert-outline"
          title={t('imports.run.leftOut', { count: faultyRowCount, total: formatNumber(faultyRowCount) })}
          message={t('imports.run.leftOutHint')}
        />
      )}
      <Card>
        <DetailRow label={t('imports.filters.new')} value={formatNumber(rowCounts.new)} />
        {kind === 'stock' || kind === 'balances' ? (
          <DetailRow label={t(`imports.kinds.${kind}.total`)} value={formatMoney(valueCents)} isTotal />
        ) : (
          <DetailRow label={t('imports.filters.changed')} value={formatNumber(rowCounts.changed)} />
        )}
      </Card>
    </>
  );
}

export function RunStep(props: RunStepProps): ReactElement {
  const { run, fileName } = props;
  const { review, status, savedRowCount } = run;
  const rowCount = countSavableRows(review);
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const title = t(`imports.run.titles.${status}`);
  return (
    <Screen
      title={t(`imports.kinds.${review.kind}.name`)}
      subtitle={fileName}
      footer={<RunActions {...props} />}
    >
      <ScrollContent>
        <View style={styles.illustration}>
          <Illustration {...ILLUSTRATIONS[status]} />
        </View>
        <Column gap="xs" align="center">
          <AppText variant="title" align="center" role="heading">
            {title}
          </AppText>
          <FittedText align="center">
            {status === 'finished'
              ? t('imports.run.rowCount', { count: rowCount, total: formatNumber(rowCount) })
              : t('imports.run.progress', {
                  saved: formatNumber(savedRowCount),
                  total: formatNumber(rowCount),
                })}
          </FittedText>
          {status === 'finished' && <CurrentSyncBadge />}
        </Column>
        {status === 'finished' ? (
          <RunSummary review={review} />
        ) : (
          <>
            <ProgressBar label={title} progress={savedRowCount / rowCount} />
            <AppText color="onSurfaceVariant" align="center">
              {t(`imports.run.messages.${status}`)}
            </AppText>
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  illustration: { paddingTop: spacing.xl },
});
