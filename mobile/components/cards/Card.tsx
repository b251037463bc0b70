import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { PressHandler } from '../../hooks/core/usePressHandler';
import { useColors } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { Touchable } from '../buttons/Touchable';

interface CardProps extends PropsWithChildren {
  onPress?: PressHandler;
  /** Outlines the screen's most important card. */
  isEmphasized?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ onPress, isEmphasized, style, children }: CardProps): ReactElement {
  const colors = useColors();
  const cardStyle = [
    styles.card,
    { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
    isEmphasized && { borderWidth: 2, borderColor: colors.primary },
    style,
  ];
  if (!onPress) {
    return <View style={cardStyle}>{children}</View>;
  }
  return (
    <Touchable onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg, borderRadius: radius.control, borderWidth: 1 },
});
