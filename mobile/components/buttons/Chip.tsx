import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, type ViewProps } from 'react-native';
import type { ButtonAction } from './Button';
import { Touchable } from './Touchable';
import { useColors } from '../../styles/theme';
import { radius, SCREEN_MARGIN, spacing, TOUCH_TARGET_SIZE } from '../../styles/tokens';
import { Row } from '../layout/Row';
import { AppText } from '../text/AppText';
import { Icon } from '../text/Icon';

const CHIP_HEIGHT = 36;

interface ChipProps extends ButtonAction {
  /** Leave it out for a chip that runs an action instead of holding a choice. */
  isSelected?: boolean;
  opensMenu?: boolean;
}

export function Chip({ label, icon, onPress, isSelected, opensMenu }: ChipProps): ReactElement {
  const colors = useColors();
  const foreground = isSelected ? 'onPrimary' : 'onSurface';
  const isChoice = isSelected !== undefined && !opensMenu;
  const fill = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  return (
    <Touchable
      role={isChoice ? 'radio' : 'button'}
      aria-label={label}
      aria-checked={isChoice ? isSelected : undefined}
      onPress={onPress}
      style={styles.target}
    >
      <Row gap="xs" style={[styles.chip, fill, opensMenu && styles.menuChip]}>
        {icon && <Icon name={icon} size={16} color={foreground} />}
        <AppText variant="captionMedium" color={foreground} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {opensMenu && <Icon name="menu-down" size={20} color={foreground} />}
      </Row>
    </Touchable>
  );
}

/** Scrolls its chips sideways, to the edges of a screen whose content has the standard margin. */
export function ChipRow({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

/** Wraps its chips onto further lines. Their touch targets space the lines. */
export function ChipGroup(props: Omit<ViewProps, 'style'>): ReactElement {
  return <Row gap="none" isWrapping style={styles.group} {...props} />;
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  chip: {
    minHeight: CHIP_HEIGHT,
    maxWidth: 250,
    paddingHorizontal: 14,
    borderRadius: radius.full,
    borderWidth: 1,
  },
  menuChip: { paddingRight: spacing.sm },
  label: { flexShrink: 1 },
  row: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -SCREEN_MARGIN,
    marginVertical: (CHIP_HEIGHT - TOUCH_TARGET_SIZE) / 2,
  },
  group: { columnGap: spacing.sm, marginVertical: -spacing.xs },
  rowContent: { gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN },
});
