import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { Touchable } from './Touchable';
import { usePressHandler, type PressHandler } from '../../hooks/core/usePressHandler';
import { tones } from '../../styles/colors';
import { useColors } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { AppText } from '../text/AppText';
import { Icon, type IconName } from '../text/Icon';

const VARIANT_COLORS = {
  primary: tones.selected,
  tonal: tones.info,
  text: { foreground: 'onPrimaryContainer', background: 'transparent' },
  danger: { foreground: 'onError', background: 'error' },
  dangerTonal: tones.error,
} as const;

const DISABLED_COLORS = { foreground: 'onSurfaceVariant', background: 'outlineVariant' } as const;

export interface ButtonAction {
  label: string;
  icon?: IconName;
  onPress: PressHandler;
}

interface ButtonProps extends ButtonAction {
  variant?: keyof typeof VARIANT_COLORS;
  isDisabled?: boolean;
  /** Shows progress for work that the button did not start itself. */
  isLoading?: boolean;
  /** Shares a row's width with its siblings. */
  isFlexible?: boolean;
  /** Replaces the default message for a rejection, which says that nothing was saved. */
  failureMessage?: string;
}

/** While the promise of onPress is pending, the button shows progress and ignores taps. */
export function Button({
  label,
  icon,
  onPress,
  variant = 'primary',
  isDisabled,
  isLoading,
  isFlexible,
  failureMessage,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { isBusy, handlePress } = usePressHandler(onPress, failureMessage);
  const { foreground, background } = isDisabled ? DISABLED_COLORS : VARIANT_COLORS[variant];
  const showsProgress = isBusy || isLoading;
  return (
    <Touchable
      aria-label={label}
      aria-busy={showsProgress}
      isDisabled={isDisabled}
      onPress={handlePress}
      style={[styles.button, isFlexible && styles.flexible, { backgroundColor: colors[background] }]}
    >
      {showsProgress && <ActivityIndicator size={18} color={colors[foreground]} aria-hidden />}
      {icon && !showsProgress && <Icon name={icon} size={20} color={foreground} />}
      <AppText variant="bodyStrong" color={foreground} align="center" numberOfLines={2} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  flexible: { flex: 1 },
  label: { flexShrink: 1 },
});
