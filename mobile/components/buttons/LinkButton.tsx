import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ButtonAction } from './Button';
import { Touchable } from './Touchable';
import { spacing, textVariants, TOUCH_TARGET_SIZE } from '../../styles/tokens';
import { AppText } from '../text/AppText';
import { Icon } from '../text/Icon';

/** Takes the space of one line of text, while its touch target reaches beyond it. */
export function LinkButton({ label, icon, onPress }: ButtonAction): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      {icon && <Icon name={icon} size={18} color="onPrimaryContainer" />}
      <AppText variant="label" color="onPrimaryContainer">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: TOUCH_TARGET_SIZE,
    marginVertical: (textVariants.label.lineHeight - TOUCH_TARGET_SIZE) / 2,
    paddingHorizontal: spacing.md,
    marginHorizontal: -spacing.md,
  },
});
