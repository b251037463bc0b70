import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../../styles/theme';
import { SCREEN_MARGIN, spacing } from '../../styles/tokens';

/** The gradient header of a home screen. Its text uses the onHero color. */
export function HeroHeader({ children }: PropsWithChildren): ReactElement {
  const colors = useColors();
  const isFocused = useIsFocused();
  return (
    <LinearGradient
      colors={[colors.heroStart, colors.heroEnd]}
      start={{ x: 0.2, y: 0 }}
      end={{ x: 0.8, y: 1 }}
      style={[styles.header, { paddingTop: useSafeAreaInsets().top + spacing.sm }]}
    >
      {isFocused && <StatusBar style="light" />}
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.lg },
});
