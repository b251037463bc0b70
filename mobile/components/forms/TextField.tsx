import { useState, type ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Input, type InputProps } from './Input';
import { useFormatters } from '../../hooks/core/useFormatters';
import { IconButton } from '../buttons/IconButton';

/** Binds a field to one value of a useZodForm form. */
export interface FormBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

type TextFieldProps<Values extends FieldValues, Output> = FormBinding<Values, Output> & InputProps;

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  onChangeText,
  ...props
}: TextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Input
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onBlur={onBlur}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
      {...props}
    />
  );
}

export function NumberField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactElement {
  return <TextField inputMode="decimal" selectTextOnFocus maxLength={20} {...props} />;
}

export function MoneyField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactElement {
  return <NumberField prefix={useFormatters().currencySymbol} {...props} />;
}

export function EmailField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactElement {
  return <TextField inputMode="email" autoCapitalize="none" autoCorrect={false} {...props} />;
}

export function CodeField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactElement {
  return (
    <TextField
      variant="title"
      autoCapitalize="characters"
      autoCorrect={false}
      autoComplete="one-time-code"
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const toggle = (
    <IconButton
      icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
      color="onSurfaceVariant"
      label={isVisible ? t('common.hidePassword') : t('common.showPassword')}
      onPress={() => setIsVisible(!isVisible)}
    />
  );
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={toggle}
      {...props}
    />
  );
}
