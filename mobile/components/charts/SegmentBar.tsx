import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../styles/colors';
import { useColors } from '../../styles/theme';
import { radius } from '../../styles/tokens';

interface SegmentBarProps {
  segments: readonly { value: number; color: ColorName }[];
  height?: number;
}

/** Shows the parts of a whole. The figures beside it carry the meaning for screen readers. */
export function SegmentBar({ segments, height = 8 }: SegmentBarProps): ReactElement {
  const colors = useColors();
  const largestValue = Math.max(...segments.map((segment) => segment.value));
  return (
    <View
      aria-hidden
      style={[styles.bar, { height }, largestValue <= 0 && { backgroundColor: colors.outlineVariant }]}
    >
      {segments.map(
        ({ value, color }, index) =>
          value > 0 && (
            <View
              key={index}
              style={{ flex: value / largestValue, minWidth: 4, backgroundColor: colors[color] }}
            />
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, borderRadius: radius.full, overflow: 'hidden' },
});
