import { businessDateSchema } from '@carreta/domain/models/primitives';
import { Button } from '@carreta/mobile/components/buttons/Button';
import { Sheet } from '@carreta/mobile/components/dialogs/Sheet';
import { Input } from '@carreta/mobile/components/forms/Input';
import type { DatePickerProps } from '@carreta/mobile/services/device/deviceServices';
import { useState, type ReactElement } from 'react';

export function FakeDatePicker({
  title,
  value,
  minimumDate,
  maximumDate,
  onSelect,
  onCancel,
}: DatePickerProps): ReactElement {
  const [date, setDate] = useState(value);
  const isValid =
    businessDateSchema.safeParse(date).success &&
    date >= (minimumDate ?? date) &&
    date <= (maximumDate ?? date);
  return (
    <Sheet title={title} onClose={onCancel}>
      <Input label="YYYY-MM-DD" value={date} onChangeText={setDate} />
      <Button label="OK" isDisabled={!isValid} onPress={() => onSelect(date)} />
    </Sheet>
  );
}
