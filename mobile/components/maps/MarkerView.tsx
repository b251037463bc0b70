import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../styles/colors';
import { useColors } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { Row } from '../layout/Row';
import { AppText } from '../text/AppText';
import { Icon, type IconName } from '../text/Icon';

/** A marker without icon or text is a dot. */
export interface MarkerAppearance {
  color: ColorName;
  icon?: IconName;
  text?: string;
  /** Colors the border and content instead of the fill. */
  isOutlined?: boolean;
  isLarge?: boolean;
}

export function MarkerView({ color, icon, text, isOutlined, isLarge }: MarkerAppearance): ReactElement {
  const colors = useColors();
  const foreground = isOutlined ? color : 'surface';
  const fill = { backgroundColor: colors[isOutlined ? 'surface' : color], borderColor: colors[foreground] };
  return (
    <Row
      gap="xs"
      justify="center"
      // Android sizes a marker's bitmap by its first native child, so this view must not be flattened.
      collapsable={false}
      style={[
        styles.marker,
        isLarge && styles.large,
        !icon && text === undefined && styles.dot,
        icon && text !== undefined && styles.labelled,
        fill,
      ]}
    >
      {icon && <Icon name={icon} size={isLarge ? 18 : 14} color={foreground} />}
      {text !== undefined && (
        <AppText
          variant="smallStrong"
          color={foreground}
          numberOfLines={1}
          allowFontScaling={false}
          style={styles.text}
        >
          {text}
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  marker: { minWidth: 26, height: 26, paddingHorizontal: 3, borderWidth: 2, borderRadius: radius.full },
  large: { minWidth: 36, height: 36, paddingHorizontal: 6 },
  dot: { minWidth: 14, height: 14 },
  labelled: { paddingHorizontal: spacing.md },
  text: { maxWidth: 110 },
});
