import type { ReportRequest } from '@carreta/domain/reports/reportRequest';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Touchable } from '../../components/buttons/Touchable';
import { AppText } from '../../components/text/AppText';
import { Icon } from '../../components/text/Icon';
import { useFormatters } from '../../hooks/core/useFormatters';
import { usePressHandler } from '../../hooks/core/usePressHandler';
import { useReportExport } from '../../hooks/reports/useReportExport';
import { useColors } from '../../styles/theme';
import { spacing, TOUCH_TARGET_SIZE } from '../../styles/tokens';

export function ExportButton({ request }: { request: ReportRequest }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatPercent } = useFormatters();
  const { progressPercent, exportReport } = useReportExport();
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
      <AppText variant="label" color="onPrimaryContainer" isNumeric>
        {progressPercent === null ? t('reports.csv.format') : formatPercent(progressPercent)}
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
