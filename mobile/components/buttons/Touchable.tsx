import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable, StyleSheet, type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';
import { usePressHandler, type PressHandler } from '../../hooks/core/usePressHandler';

export interface TouchableProps extends PropsWithChildren, AccessibilityProps {
  onPress: PressHandler;
  onLongPress?(): void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of everything tappable: it dims while pressed and guards its handler with usePressHandler. */
export function Touchable({ onPress, isDisabled, style, ...props }: TouchableProps): ReactElement {
  const { handlePress } = usePressHandler(onPress);
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});
