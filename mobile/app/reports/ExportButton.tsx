import type { ReportRequest } from '@carreta/domain/reports/reportRequest';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Touchable } from '../../components/buttons/Touchable';
import { AppText } from '../../components/text/AppText';
import { Icon } from '../../components/text/Icon';
import { usePressHandler } from '../../hooks/core/usePressHandler';
import { useExportReport } from '../../hooks/reports/useReports';
import { useColors } from '../../styles/theme';
import { spacing, TOUCH_TARGET_SIZE } from '../../styles/tokens';

export function ExportButton({ request }: { request: ReportRequest }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const exportReport = useExportReport();
  const { isBusy, handlePress } = usePressHandler(() => exportReport(request));
  return (
    <Touchable
      aria-label={t('reports.csv.export')}
      aria-busy={isBusy}
      onPress={handlePress}
      style={styles.button}
    >
      {isBusy ? (
        <ActivityIndicator color={colors.onPrimaryContainer} />
      ) : (
        <Icon name="tray-arrow-up" size={20} color="onPrimaryContainer" />
      )}
      <AppText variant="label" color="onPrimaryContainer">
        {t('reports.csv.format')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.md,
  },
});
