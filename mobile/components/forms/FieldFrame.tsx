import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ColorName } from '../../styles/colors';
import { useColors } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { Column, Row } from '../layout/Row';
import { AppText } from '../text/AppText';
import { Icon, type IconName } from '../text/Icon';

/** At a font scale of 1. Fields that would get less are stacked. */
const MIN_FIELD_WIDTH = 150;

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  icon?: IconName;
  /** Shares a FieldRow's width with its siblings. */
  isFlexible?: boolean;
}

interface FieldFrameProps extends FieldProps, PropsWithChildren {
  isFocused?: boolean;
  /** An empty field shows its label full size, where the text will be. */
  isEmpty?: boolean;
  trailing?: ReactNode;
  /** Covers the outline and takes its taps. */
  overlay?: ReactNode;
}

function getOutlineColor(error: string | undefined, isFocused: boolean): ColorName {
  if (error) {
    return 'error';
  }
  return isFocused ? 'primary' : 'outline';
}

/** Drawn over its parent, so that the thicker line of a focused or invalid field moves no content. */
export function FieldOutline({ error, isFocused }: { error?: string; isFocused: boolean }): ReactElement {
  const border = {
    borderColor: useColors()[getOutlineColor(error, isFocused)],
    borderWidth: error || isFocused ? 2 : 1,
  };
  return <View style={[StyleSheet.absoluteFill, styles.outline, border]} />;
}

export function FieldMessage({ error, hint }: Pick<FieldProps, 'error' | 'hint'>): ReactNode {
  if (!error && !hint) {
    return null;
  }
  return (
    <AppText
      variant="small"
      color={error ? 'error' : 'onSurfaceVariant'}
      role={error ? 'alert' : undefined}
      style={styles.message}
    >
      {error ?? hint}
    </AppText>
  );
}

/** The outline, label and message that every field shares. */
export function FieldFrame({
  label,
  error,
  hint,
  icon,
  isFlexible,
  isFocused = false,
  isEmpty,
  trailing,
  overlay,
  children,
}: FieldFrameProps): ReactElement {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  return (
    <Column gap="xs" style={isFlexible && [styles.flexible, { flexBasis: MIN_FIELD_WIDTH * fontScale }]}>
      <Row gap="md" style={[styles.field, { backgroundColor: colors.surface }]}>
        <FieldOutline error={error} isFocused={isFocused} />
        {icon && <Icon name={icon} size={22} />}
        <Column gap="none" isFlexible>
          <View style={isEmpty && [StyleSheet.absoluteFill, styles.centeredLabel]}>
            <AppText
              variant={isEmpty ? 'body' : 'small'}
              color="onSurfaceVariant"
              numberOfLines={1}
              aria-hidden
            >
              {label}
            </AppText>
          </View>
          {children}
        </Column>
        {trailing && <View style={styles.trailing}>{trailing}</View>}
        {overlay}
      </Row>
      <FieldMessage error={error} hint={hint} />
    </Column>
  );
}

/** Sets flexible fields side by side, and stacks them where the screen is too narrow. */
export function FieldRow({ children }: PropsWithChildren): ReactElement {
  return (
    <Row gap="md" align="flex-start" isWrapping>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { minHeight: 56, paddingHorizontal: 14, paddingVertical: spacing.xs, borderRadius: radius.control },
  outline: { borderRadius: radius.control, pointerEvents: 'none' },
  centeredLabel: { justifyContent: 'center' },
  flexible: { flexGrow: 1, flexShrink: 1 },
  trailing: { minWidth: 32, alignItems: 'center', marginLeft: -spacing.md, marginRight: -10 },
  message: { paddingHorizontal: spacing.xs },
});
