import { MAX_QUANTITY, QUANTITY_SCALE, type Quantity } from '@carreta/domain/models/primitives';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useFormatters } from '../../hooks/core/useFormatters';
import { tones } from '../../styles/colors';
import { useColors } from '../../styles/theme';
import { radius, TOUCH_TARGET_SIZE } from '../../styles/tokens';
import { Touchable } from '../buttons/Touchable';
import { Row } from '../layout/Row';
import { AppText } from '../text/AppText';
import { Icon } from '../text/Icon';

interface StepperProps {
  /** What is being counted, for screen readers. */
  name: string;
  quantity: Quantity;
  isInvalid?: boolean;
  /** By default a quantity of 0 shows only the plus button. */
  showsZero?: boolean;
  onChange(quantity: Quantity): void;
  /** Called on a tap on the figure, to type it: see QuantitySheet. */
  onEdit(): void;
}

export function Stepper({
  name,
  quantity,
  isInvalid,
  showsZero,
  onChange,
  onEdit,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const quantityText = useFormatters().formatQuantity(quantity);
  const { foreground, background } = isInvalid ? tones.error : tones.info;

  function addQuantity(change: Quantity): void {
    haptics.playFeedback('selection');
    onChange(Math.min(Math.max(quantity + change, 0), MAX_QUANTITY));
  }

  return (
    <Row gap="none" style={[styles.stepper, { backgroundColor: useColors()[background] }]}>
      {(quantity !== 0 || showsZero) && (
        <>
          <Touchable
            aria-label={t('common.quantity.decrease', { name })}
            onPress={() => addQuantity(-QUANTITY_SCALE)}
            style={styles.button}
          >
            <Icon name="minus" size={20} color={foreground} />
          </Touchable>
          <Touchable
            aria-label={t('common.quantity.edit', { name, quantity: quantityText })}
            onPress={onEdit}
            style={[styles.button, styles.figure]}
          >
            <AppText variant="title" isNumeric>
              {quantityText}
            </AppText>
          </Touchable>
        </>
      )}
      <Touchable
        aria-label={t('common.quantity.increase', { name })}
        onPress={() => addQuantity(QUANTITY_SCALE)}
        onLongPress={onEdit}
        style={styles.button}
      >
        <Icon name="plus" size={20} color={foreground} />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: { borderRadius: radius.control },
  button: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  figure: { marginHorizontal: -10, paddingHorizontal: 6 },
});
