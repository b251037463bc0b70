import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { PressHandler } from '../../hooks/core/usePressHandler';
import type { ColorName } from '../../styles/colors';
import { spacing } from '../../styles/tokens';
import { Touchable } from '../buttons/Touchable';
import { Column, Row } from '../layout/Row';
import { AppText } from '../text/AppText';
import { Icon, type IconName } from '../text/Icon';

/** A longer value is set smaller, to leave room for the title. */
const MAX_VALUE_LENGTH = 12;
/** The average width of a title's characters at a font scale of 1. */
const CHARACTER_WIDTH = 9.6;
const MIN_TITLE_LENGTH = 9;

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

/** With less room than this, the value moves below the title so that no word of the title is split. */
function estimateMinTitleWidth(title: string, fontScale: number): number {
  const wordLengths = title.split(' ').map((word) => word.length);
  return Math.max(MIN_TITLE_LENGTH, ...wordLengths) * CHARACTER_WIDTH * fontScale;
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
  const { fontScale } = useWindowDimensions();
  const isValueLong = value !== undefined && value.length > MAX_VALUE_LENGTH;
  const content = (
    <>
      {icon ? <Icon name={icon} size={22} color="primary" /> : leading}
      <Row gap="none" justify="flex-end" isFlexible isWrapping style={styles.body}>
        <Column gap="none" style={[styles.texts, { flexBasis: estimateMinTitleWidth(title, fontScale) }]}>
          <AppText variant={icon ? 'bodyMedium' : 'bodyStrong'} numberOfLines={title.includes(' ') ? 2 : 1}>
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
      </Row>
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
  body: { columnGap: spacing.sm, rowGap: spacing.xs },
  texts: { flexGrow: 1, flexShrink: 1 },
});
