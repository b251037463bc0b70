import type { Decimal } from '@carreta/domain/models/primitives';
import { calculateUnitMargin } from '@carreta/domain/rules/unitMargin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../../components/layout/Row';
import { AppText } from '../../components/text/AppText';
import { useFormatters } from '../../hooks/core/useFormatters';
import { tones } from '../../styles/colors';
import { useColors } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';

/** The price is without tax. */
export function MarginBanner({ price, unitCost }: { price: Decimal; unitCost: Decimal }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatMoney, formatPercent } = useFormatters();
  const { marginCents, marginPercent } = calculateUnitMargin(price, unitCost);
  const isLoss = marginCents < 0;
  const { foreground, background } = isLoss ? tones.warning : tones.info;
  const percentText = marginPercent === null || isLoss ? '' : ` · ${formatPercent(marginPercent)}`;
  return (
    <Row isWrapping justify="space-between" style={[styles.banner, { backgroundColor: colors[background] }]}>
      <AppText color={foreground}>{isLoss ? t('catalog.negativeMargin') : t('catalog.margin')}</AppText>
      <AppText variant="bodyStrong" color={foreground} isNumeric>
        {formatMoney(marginCents) + percentText}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    rowGap: 0,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
  },
});
