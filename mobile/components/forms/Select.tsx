import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { FieldFrame, type FieldProps } from './FieldFrame';
import type { FormBinding } from './TextField';
import { useColors } from '../../styles/theme';
import { fontFamilies } from '../../styles/tokens';
import { Button } from '../buttons/Button';
import { Touchable } from '../buttons/Touchable';
import { Sheet } from '../dialogs/Sheet';
import { AppText } from '../text/AppText';
import { Icon } from '../text/Icon';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SelectProps<Value extends string> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** The system's picker behind an outlined field: a dialog on Android, a wheel in a sheet on iOS. */
export function Select<Value extends string>({
  options,
  value,
  onChange,
  ...frame
}: SelectProps<Value>): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const usesWheel = Platform.OS === 'ios';
  const selectedOption = options.find((option) => option.value === value);
  // A picker always shows one item as selected, so a value that is not offered needs an item of its own.
  const displayedOption = selectedOption ?? { value, label: t('common.choose') };
  const items = selectedOption ? options : [displayedOption, ...options];

  function openWheel(): void {
    Keyboard.dismiss();
    setIsWheelOpen(true);
  }

  const picker = (
    <Picker
      accessibilityLabel={frame.label}
      prompt={frame.label}
      selectedValue={value}
      onValueChange={(selectedValue) => onChange(selectedValue)}
      style={!usesWheel && [StyleSheet.absoluteFill, styles.transparent]}
      itemStyle={{ color: colors.onSurface, fontFamily: fontFamilies.regular }}
    >
      {items.map((item) => (
        <Picker.Item key={item.value} label={item.label} value={item.value} />
      ))}
    </Picker>
  );
  const wheelButton = (
    <Touchable
      aria-label={frame.label}
      aria-valuetext={displayedOption.label}
      onPress={openWheel}
      style={StyleSheet.absoluteFill}
    />
  );

  return (
    <>
      <FieldFrame {...frame} trailing={<Icon name="menu-down" />} overlay={usesWheel ? wheelButton : picker}>
        <AppText color={selectedOption ? 'onSurface' : 'onSurfaceVariant'} numberOfLines={1} aria-hidden>
          {displayedOption.label}
        </AppText>
      </FieldFrame>
      {isWheelOpen && (
        <Sheet title={frame.label} onClose={() => setIsWheelOpen(false)}>
          {picker}
          <Button label={t('common.done')} onPress={() => setIsWheelOpen(false)} />
        </Sheet>
      )}
    </>
  );
}

interface SelectFieldProps<Value extends string> extends FieldProps {
  options: readonly Option<Value>[];
  /** Called after the form's value has changed, to update fields that depend on it. */
  onChange?(value: Value): void;
}

export function SelectField<Values extends FieldValues, Output, Value extends string>({
  control,
  name,
  onChange,
  ...props
}: FormBinding<Values, Output> & SelectFieldProps<Value>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Select<Value>
      value={field.value}
      error={fieldState.error?.message}
      onChange={(value) => {
        field.onChange(value);
        onChange?.(value);
      }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // TalkBack skips a view whose opacity is 0.
  transparent: { opacity: 0.001 },
});
