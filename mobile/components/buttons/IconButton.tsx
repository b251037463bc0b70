import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ButtonAction } from './Button';
import { Touchable } from './Touchable';
import type { ColorName } from '../../styles/colors';
import { useColors } from '../../styles/theme';
import { radius, TOUCH_TARGET_SIZE } from '../../styles/tokens';
import { Icon } from '../text/Icon';

interface IconButtonProps extends Required<ButtonAction> {
  color?: ColorName;
  /** On a tinted square, as beside a search field. */
  isTonal?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'onSurface',
  isTonal,
  isDisabled,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        isTonal && [styles.tonal, { backgroundColor: colors.primaryContainer }],
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} color={isTonal ? 'onPrimaryContainer' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tonal: { width: 52, height: 52, borderRadius: radius.control },
  disabled: { opacity: 0.35 },
});
