import DateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useTheme } from 'react-native-paper';
import type { DatePickerProps } from './deviceServices';
import { Button } from '../../components/buttons/Button';
import { Sheet } from '../../components/dialogs/Sheet';

function formatDate(date: Date): string {
  return dayjs(date).format('YYYY-MM-DD');
}

/** Android shows its own dialog. iOS has only an inline calendar, which needs a sheet and a button. */
export function NativeDatePicker({
  title,
  value,
  minimumDate,
  maximumDate,
  onSelect,
  onCancel,
}: DatePickerProps): ReactElement {
  const { t, i18n } = useTranslation();
  const theme = useTheme();
  const [date, setDate] = useState(() => dayjs(value).toDate());
  const range = {
    minimumDate: minimumDate ? dayjs(minimumDate).toDate() : undefined,
    maximumDate: maximumDate ? dayjs(maximumDate).toDate() : undefined,
  };

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        value={date}
        {...range}
        onValueChange={(_event, selected) => onSelect(formatDate(selected))}
        onDismiss={onCancel}
      />
    );
  }
  return (
    <Sheet title={title} onClose={onCancel}>
      <DateTimePicker
        value={date}
        {...range}
        display="inline"
        locale={i18n.language}
        accentColor={theme.colors.primary}
        themeVariant={theme.dark ? 'dark' : 'light'}
        onValueChange={(_event, selected) => setDate(selected)}
      />
      <Button label={t('common.done')} onPress={() => onSelect(formatDate(date))} />
    </Sheet>
  );
}
