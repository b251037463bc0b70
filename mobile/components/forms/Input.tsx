import { useImperativeHandle, useRef, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { Pressable, StyleSheet, type TextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { BareInput, type BareInputProps } from './BareInput';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { TOUCH_TARGET_SIZE } from '../../styles/tokens';
import { Row } from '../layout/Row';
import { AppText } from '../text/AppText';

export interface InputProps extends FieldProps, Omit<BareInputProps, 'ref'> {
  /** A unit before the text, such as a currency symbol. */
  prefix?: string;
  trailing?: ReactNode;
  ref?: Ref<{ focus(): void }>;
}

/** An outlined text input. The return key moves to the next field unless onSubmitEditing is given. */
export function Input({
  label,
  error,
  hint,
  icon,
  isFlexible,
  prefix,
  trailing,
  ref,
  onBlur,
  ...props
}: InputProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const focusInput = (): void => inputRef.current?.focus();
  useImperativeHandle(ref, () => ({ focus: focusInput }));

  const focusTarget = (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={focusInput}
      style={[StyleSheet.absoluteFill, trailing ? styles.besideTrailing : null]}
    />
  );
  return (
    <FieldFrame
      {...{ label, error, hint, icon, isFlexible, isFocused, trailing }}
      isEmpty={!isFocused && !props.value && !props.placeholder && !prefix}
      overlay={!isFocused && focusTarget}
    >
      <Row gap="xs">
        {prefix ? <AppText color="onSurfaceVariant">{prefix}</AppText> : null}
        <BareInput
          ref={inputRef}
          label={label}
          returnKeyType={props.onSubmitEditing ? 'done' : 'next'}
          submitBehavior={props.onSubmitEditing ? 'blurAndSubmit' : 'submit'}
          onSubmitEditing={() => KeyboardController.setFocusTo('next')}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  besideTrailing: { right: TOUCH_TARGET_SIZE + 4 },
});
