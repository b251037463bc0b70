import type { BusinessDate } from '@carreta/domain/models/primitives';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { useServices } from '../../context/ServicesContext';
import { useFormatters } from '../../hooks/core/useFormatters';
import { Touchable } from '../buttons/Touchable';
import { AppText } from '../text/AppText';
import { Icon } from '../text/Icon';

interface DateInputProps extends FieldProps {
  value: BusinessDate;
  minimumDate?: BusinessDate;
  maximumDate?: BusinessDate;
  onChange(date: BusinessDate): void;
}

export function DateInput({
  value,
  minimumDate,
  maximumDate,
  onChange,
  ...frame
}: DateInputProps): ReactElement {
  const { DatePicker } = useServices();
  const dateText = useFormatters().formatDate(value);
  const [isOpen, setIsOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectDate(date: BusinessDate): void {
    setIsOpen(false);
    onChange(date);
  }

  const button = (
    <Touchable
      aria-label={`${frame.label}: ${dateText}`}
      onPress={openPicker}
      style={StyleSheet.absoluteFill}
    />
  );
  return (
    <>
      <FieldFrame {...frame} trailing={<Icon name="calendar-outline" size={22} />} overlay={button}>
        <AppText numberOfLines={1} aria-hidden>
          {dateText}
        </AppText>
      </FieldFrame>
      {isOpen && (
        <DatePicker
          title={frame.label}
          {...{ value, minimumDate, maximumDate }}
          onSelect={selectDate}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
