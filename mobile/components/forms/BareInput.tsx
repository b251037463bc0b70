import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useColors } from '../../styles/theme';
import { textVariants, type TextVariant } from '../../styles/tokens';
import { MAX_FONT_SCALE } from '../text/AppText';

export interface BareInputProps extends TextInputProps {
  /** Read by screen readers. */
  label: string;
  variant?: TextVariant;
  ref?: Ref<TextInput>;
}

/** A themed text input without outline or visible label. */
export function BareInput({ label, variant = 'body', style, ...props }: BareInputProps): ReactElement {
  const colors = useColors();
  const { fontFamily, fontSize } = textVariants[variant];
  return (
    <TextInput
      aria-label={label}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.onSurfaceVariant}
      cursorColor={colors.primary}
      keyboardAppearance={useTheme().dark ? 'dark' : 'light'}
      style={[styles.input, { fontFamily, fontSize, color: colors.onSurface }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // The surrounding frame shows the focus.
  input: { flex: 1, minWidth: 0, minHeight: 22, padding: 0, outlineStyle: 'solid', outlineWidth: 0 },
});
