import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorName } from '../../styles/colors';
import { useColors } from '../../styles/theme';
import { textVariants, type TextVariant } from '../../styles/tokens';

export const MAX_FONT_SCALE = 1.6;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Takes the free width of its row and wraps within it. */
  isFlexible?: boolean;
  /** Uses tabular numerals. */
  isNumeric?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'onSurface',
  align,
  isFlexible,
  isNumeric,
  style,
  ...props
}: AppTextProps): ReactElement {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        textVariants[variant],
        { color: colors[color], textAlign: align },
        isFlexible && styles.flexible,
        isNumeric && styles.numeric,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  numeric: { fontVariant: ['tabular-nums'] },
});
