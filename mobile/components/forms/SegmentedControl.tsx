import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Option } from './Select';
import { useColors } from '../../styles/theme';
import { radius, spacing, TOUCH_TARGET_SIZE } from '../../styles/tokens';
import { Touchable } from '../buttons/Touchable';
import { Row } from '../layout/Row';
import { AppText } from '../text/AppText';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): Promise<unknown> | void;
}

/** A choice among two or three short options. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const colors = useColors();
  return (
    <Row
      gap="none"
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceVariant }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: colors.primary }]}
          >
            <AppText variant="label" color={isSelected ? 'onPrimary' : 'onSurfaceVariant'} align="center">
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.control },
  segment: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control,
  },
});
