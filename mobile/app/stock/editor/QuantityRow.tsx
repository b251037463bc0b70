import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../../components/buttons/Touchable';
import { Stepper } from '../../../components/forms/Stepper';
import { Column, Row } from '../../../components/layout/Row';
import { AppText } from '../../../components/text/AppText';
import { useQuantityFormatters } from '../../../hooks/core/useQuantityFormatters';
import type { ColorName } from '../../../styles/colors';
import { spacing } from '../../../styles/tokens';

interface QuantityRowProps extends ComponentProps<typeof Stepper> {
  subtitle: string;
  subtitleColor?: ColorName;
  caseSize: number | null;
}

/** A product with a stepper. A tap on its text opens the same editor as a tap on its figure. */
export function QuantityRow({
  subtitle,
  subtitleColor = 'onSurfaceVariant',
  caseSize,
  ...stepper
}: QuantityRowProps): ReactElement {
  const casesText = useQuantityFormatters().formatCases(stepper.quantity, caseSize);
  return (
    <Row style={styles.row}>
      <Touchable onPress={stepper.onEdit} style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {stepper.name}
        </AppText>
        <AppText variant="caption" color={subtitleColor} role={stepper.isInvalid ? 'alert' : undefined}>
          {subtitle}
        </AppText>
      </Touchable>
      <Column gap="xs" align="center" style={styles.stepper}>
        <Stepper {...stepper} />
        {casesText !== null && (
          <AppText variant="small" color="onSurfaceVariant">
            {casesText}
          </AppText>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: spacing.md },
  text: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingLeft: spacing.lg,
    paddingVertical: 10,
  },
  stepper: { paddingVertical: spacing.sm },
});
