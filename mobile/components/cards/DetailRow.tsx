import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../styles/colors';
import { Column, Row } from '../layout/Row';
import { AppText } from '../text/AppText';

/** A longer value goes below its label, where it has the card's whole width. */
const MAX_INLINE_VALUE_LENGTH = 32;

interface DetailRowProps {
  label: string;
  value: string;
  valueColor?: ColorName;
  isTotal?: boolean;
}

/** A labelled value in a Card. */
export function DetailRow({ label, value, valueColor, isTotal }: DetailRowProps): ReactElement {
  if (value.length > MAX_INLINE_VALUE_LENGTH) {
    return (
      <Column gap="none">
        <AppText color="onSurfaceVariant">{label}</AppText>
        <AppText variant="bodyMedium" color={valueColor}>
          {value}
        </AppText>
      </Column>
    );
  }
  return (
    <Row gap="lg" align="baseline">
      <AppText
        variant={isTotal ? 'bodyStrong' : 'body'}
        color={isTotal ? 'onSurface' : 'onSurfaceVariant'}
        isFlexible
      >
        {label}
      </AppText>
      <AppText
        variant={isTotal ? 'title' : 'bodyMedium'}
        color={valueColor}
        align="right"
        isNumeric
        style={styles.value}
      >
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '68%' },
});
