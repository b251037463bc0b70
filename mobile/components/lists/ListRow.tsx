import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PressHandler } from '../../hooks/core/usePressHandler';
import type { ColorName } from '../../styles/colors';
import { spacing } from '../../styles/tokens';
import { Touchable } from '../buttons/Touchable';
import { Column } from '../layout/Row';
import { AppText } from '../text/AppText';
import { Icon, type IconName } from '../text/Icon';

/** A longer value is set smaller, to leave room for the title. */
const MAX_VALUE_LENGTH = 12;

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  subtitleColor?: ColorName;
  /** Makes it a menu entry, with a plain icon and a lighter title. */
  icon?: IconName;
  leading?: ReactNode;
  /** A figure at the right. */
  value?: string;
  valueColor?: ColorName;
  /** A badge or control at the right, below the value if there is one. */
  trailing?: ReactNode;
  onPress?: PressHandler;
  /** By default a row has a chevron when it can be pressed and has no value. */
  hasChevron?: boolean;
}

export function ListRow(props: ListRowProps): ReactElement {
  const {
    title,
    subtitle,
    subtitleColor = 'onSurfaceVariant',
    icon,
    leading,
    value,
    valueColor,
    trailing,
    onPress,
  } = props;
  const { hasChevron = onPress !== undefined && value === undefined } = props;
  const isValueLong = value !== undefined && value.length > MAX_VALUE_LENGTH;
  const content = (
    <>
      {icon ? <Icon name={icon} size={22} color="primary" /> : leading}
      <Column gap="none" isFlexible>
        <AppText variant={icon ? 'bodyMedium' : 'bodyStrong'} numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color={subtitleColor} numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {(value !== undefined || trailing) && (
        <Column gap="xs" align="flex-end">
          {value !== undefined && (
            <AppText variant={isValueLong ? 'label' : 'bodyStrong'} color={valueColor} isNumeric>
              {value}
            </AppText>
          )}
          {trailing}
        </Column>
      )}
      {hasChevron && !isValueLong && <Icon name="chevron-right" size={20} />}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
});
