import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsNarrowLayout } from '../../hooks/core/useIsNarrowLayout';
import type { ColorName } from '../../styles/colors';
import { useColors } from '../../styles/theme';
import { Row } from '../layout/Row';
import { AppText } from '../text/AppText';

/** Below this width a label and a nine-digit amount fit one line only in smaller type. */
const MIN_FULL_SIZE_WIDTH = 350;
const FULL_SIZE_VARIANTS = { label: 'body', value: 'bodyMedium', total: 'bodyStrong' } as const;
const NARROW_VARIANTS = { label: 'caption', value: 'captionMedium', total: 'label' } as const;

export interface FigureLineProps {
  label: string;
  value: string;
  valueColor?: ColorName;
  isTotal?: boolean;
  /** The color of the line's segment in a bar. */
  color?: ColorName;
}

export function FigureLine({ label, value, valueColor, isTotal, color }: FigureLineProps): ReactElement {
  const colors = useColors();
  const variants = useIsNarrowLayout(MIN_FULL_SIZE_WIDTH) ? NARROW_VARIANTS : FULL_SIZE_VARIANTS;
  return (
    <Row accessible role="group" aria-label={`${label}: ${value}`}>
      {color && <View style={[styles.swatch, { backgroundColor: colors[color] }]} />}
      <AppText
        variant={isTotal ? variants.total : variants.label}
        color={isTotal ? 'onSurface' : 'onSurfaceVariant'}
        isFlexible
      >
        {label}
      </AppText>
      <AppText variant={isTotal ? variants.total : variants.value} color={valueColor} isNumeric>
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
