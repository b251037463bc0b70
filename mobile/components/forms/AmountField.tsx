import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { BareInput } from './BareInput';
import { FieldMessage, FieldOutline } from './FieldFrame';
import type { FormBinding } from './TextField';
import { useFormatters } from '../../hooks/core/useFormatters';
import { TOUCH_TARGET_SIZE } from '../../styles/tokens';
import { groupDigits } from '../../utils/groupDigits';
import type { ButtonAction } from '../buttons/Button';
import { LinkButton } from '../buttons/LinkButton';
import { Card } from '../cards/Card';
import { Column, Row } from '../layout/Row';
import { AppText } from '../text/AppText';

const MAX_DISPLAY_LENGTH = 9;

interface AmountFieldProps extends PropsWithChildren {
  label: string;
  action?: ButtonAction;
  autoFocus?: boolean;
}

/** The dominant amount of a screen, typed in large figures. Its children are shortcuts below it. */
export function AmountField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  action,
  autoFocus,
  children,
}: FormBinding<Values, Output> & AmountFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const { currencySymbol } = useFormatters();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const variant = String(value).length > MAX_DISPLAY_LENGTH ? 'headline' : 'display';
  return (
    <Column gap="xs">
      <Card style={styles.card}>
        <FieldOutline error={error?.message} isFocused={isFocused} />
        <Row>
          <AppText variant="caption" color="onSurfaceVariant" isFlexible aria-hidden>
            {label}
          </AppText>
          {action && <LinkButton {...action} />}
        </Row>
        <Row gap="none">
          <AppText variant={variant}>{currencySymbol}</AppText>
          <BareInput
            {...{ ref, label, variant, autoFocus }}
            onFocus={() => setIsFocused(true)}
            onBlur={() => {
              setIsFocused(false);
              onBlur();
            }}
            value={groupDigits(value)}
            onChangeText={(text) => onChange(text.replace(/\s/g, ''))}
            placeholder="0"
            inputMode="decimal"
            maxLength={20}
            selectTextOnFocus
            style={styles.input}
          />
        </Row>
        {children}
      </Card>
      <FieldMessage error={error?.message} />
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, borderWidth: 0 },
  input: { minHeight: TOUCH_TARGET_SIZE },
});
