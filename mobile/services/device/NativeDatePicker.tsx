import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useTheme } from 'react-native-paper';
import type { DatePickerProps } from './deviceServices';
import { Button } from '../../components/buttons/Button';
import { Sheet } from '../../components/dialogs/Sheet';

function formatDate(date: Date): string {
  return dayjs(date).format('YYYY-MM-DD');
}

function parseDateLimits({ minimumDate, maximumDate }: DatePickerProps): {
  minimumDate?: Date;
  maximumDate?: Date;
} {
  return {
    minimumDate: minimumDate ? dayjs(minimumDate).toDate() : undefined,
    maximumDate: maximumDate ? dayjs(maximumDate).toDate() : undefined,
  };
}

/** Opens the dialog once. The library's component resets the tapped day whenever its handlers change. */
function AndroidDatePicker(props: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      value: dayjs(props.value).toDate(),
      ...parseDateLimits(props),
      onValueChange: (_event, selected) => props.onSelect(formatDate(selected)),
      onDismiss: props.onCancel,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

/** iOS has only an inline calendar, which needs a sheet and a button. */
function IosDatePicker(props: DatePickerProps): ReactElement {
  const { title, value, onSelect, onCancel } = props;
  const { t, i18n } = useTranslation();
  const theme = useTheme();
  const [date, setDate] = useState(() => dayjs(value).toDate());
  return (
    <Sheet title={title} onClose={onCancel}>
      <DateTimePicker
        value={date}
        {...parseDateLimits(props)}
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

export const NativeDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
