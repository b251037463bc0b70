import type { BusinessDate } from '@carreta/domain/models/primitives';
import { addDays } from '@carreta/domain/utils/dates';
import { TRACK_RETENTION_DAYS } from '@carreta/domain/rules/tracking';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/buttons/Chip';
import { OptionSheet } from '../../../components/dialogs/OptionSheet';
import { useServices } from '../../../context/ServicesContext';
import { useProfile } from '../../../context/SessionContext';
import { useFormatters } from '../../../hooks/core/useFormatters';

const RECENT_DAY_COUNT = 5;
const CALENDAR_OPTION = 'calendar';

interface TrackDateChipProps {
  date: BusinessDate;
  /** Null stands for today, so that the selection follows the date past midnight. */
  onChange(date: BusinessDate | null): void;
}

export function TrackDateChip({ date, onChange }: TrackDateChipProps): ReactElement {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const { today } = useProfile();
  const { formatDate, formatLongDate } = useFormatters();
  const [openPicker, setOpenPicker] = useState<'list' | 'calendar' | null>(null);
  const dayNames = { [today]: t('tracking.days.today'), [addDays(today, -1)]: t('tracking.days.yesterday') };
  const recentDates = Array.from({ length: RECENT_DAY_COUNT }, (_, index) => addDays(today, -index));

  function selectDate(selectedDate: BusinessDate): void {
    setOpenPicker(null);
    onChange(selectedDate === today ? null : selectedDate);
  }

  return (
    <>
      <Chip
        label={dayNames[date] ?? formatDate(date)}
        isSelected
        opensMenu
        onPress={() => setOpenPicker('list')}
      />
      {openPicker === 'list' && (
        <OptionSheet
          title={t('tracking.days.title')}
          options={[
            ...recentDates.map((value) => ({ value, label: dayNames[value] ?? formatLongDate(value) })),
            { value: CALENDAR_OPTION, label: t('tracking.days.other') },
          ]}
          value={recentDates.includes(date) ? date : CALENDAR_OPTION}
          onSelect={(value) => (value === CALENDAR_OPTION ? setOpenPicker('calendar') : selectDate(value))}
          onClose={() => setOpenPicker(null)}
        />
      )}
      {openPicker === 'calendar' && (
        <DatePicker
          title={t('tracking.days.title')}
          value={date}
          minimumDate={addDays(today, 1 - TRACK_RETENTION_DAYS)}
          maximumDate={today}
          onSelect={selectDate}
          onCancel={() => setOpenPicker(null)}
        />
      )}
    </>
  );
}
