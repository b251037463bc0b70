import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, type AppTextProps } from './AppText';
import { textVariants } from '../../styles/tokens';

/** The width of one of Inter Bold's tabular digits, in multiples of the font size. */
const DIGIT_WIDTH_EM = 0.62;

/** A prominent figure that shrinks to its container's width instead of wrapping or being cut off. */
export function FittedText({
  variant = 'display',
  children,
  ...props
}: AppTextProps & { children: string }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(Infinity);
  const { fontSize, lineHeight } = textVariants[variant];
  const fittedSize = Math.min(fontSize * fontScale, width / (children.length * DIGIT_WIDTH_EM));
  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || Infinity)}
    >
      <AppText
        variant={variant}
        isNumeric
        numberOfLines={1}
        allowFontScaling={false}
        style={{ fontSize: fittedSize, lineHeight: lineHeight * fontScale }}
        {...props}
      >
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch' },
});
