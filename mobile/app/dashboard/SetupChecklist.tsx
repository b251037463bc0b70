import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/cards/Avatar';
import { ProgressBar } from '../../components/charts/ProgressBar';
import { Column, Row } from '../../components/layout/Row';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { AppText } from '../../components/text/AppText';
import type { IconName } from '../../components/text/Icon';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import type { SetupProgress, SetupStep } from '../../services/reports/dashboardQueries';
import { spacing } from '../../styles/tokens';

export function SetupChecklist({ progress }: { progress: SetupProgress }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const steps: { name: SetupStep; icon: IconName; onPress(): void }[] = [
    { name: 'product', icon: 'package-variant-closed', onPress: () => navigate('ProductForm', {}) },
    { name: 'customer', icon: 'storefront-outline', onPress: () => navigate('CustomerForm', {}) },
    { name: 'receipt', icon: 'warehouse', onPress: () => navigate('StockReceipt', {}) },
    { name: 'load', icon: 'truck-outline', onPress: () => navigate('StockTransfer', {}) },
    { name: 'route', icon: 'map-marker-path', onPress: () => navigate('RouteForm', {}) },
    {
      name: 'invoice',
      icon: 'receipt-text-outline',
      onPress: () => navigate('CustomerPicker', { purpose: 'invoice' }),
    },
  ];
  const completedCount = steps.filter((step) => progress[step.name]).length;
  const nextStep = steps.find((step) => !progress[step.name]);

  return (
    <RowGroup>
      <Column gap="sm" style={styles.header}>
        <Row>
          <AppText variant="title" role="heading" isFlexible>
            {t('dashboard.setup.title')}
          </AppText>
          <AppText variant="label" color="onPrimaryContainer">
            {t('reports.fraction', { part: completedCount, total: steps.length })}
          </AppText>
        </Row>
        <ProgressBar label={t('dashboard.setup.title')} progress={completedCount / steps.length} />
      </Column>
      {steps.map(({ name, icon, onPress }) =>
        progress[name] ? (
          <ListRow
            key={name}
            leading={<Avatar icon="check" tone="success" />}
            title={t(`dashboard.setup.${name}.title`)}
            subtitle={t('dashboard.setup.completed')}
            subtitleColor="success"
            onPress={onPress}
          />
        ) : (
          <ListRow
            key={name}
            leading={<Avatar icon={icon} tone={name === nextStep?.name ? 'selected' : 'info'} />}
            title={t(`dashboard.setup.${name}.title`)}
            subtitle={t(`dashboard.setup.${name}.hint`)}
            onPress={onPress}
          />
        ),
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  header: { padding: spacing.lg },
});
