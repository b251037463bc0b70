import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../styles/theme';
import { radius } from '../../styles/tokens';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  isOnHero?: boolean;
}

export function ProgressBar({ label, progress, isOnHero }: ProgressBarProps): ReactElement {
  const colors = useColors();
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: isOnHero ? colors.heroTrack : colors.outlineVariant }]}
    >
      <View
        style={[
          styles.bar,
          { width: `${percent}%`, backgroundColor: isOnHero ? colors.onHero : colors.primary },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignSelf: 'stretch', height: 8, borderRadius: radius.full },
});
