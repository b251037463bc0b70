import type { BusinessDate } from '@carreta/domain/models/primitives';
import { countDaysBetween } from '@carreta/domain/utils/dates';
import { useTranslation } from 'react-i18next';
import { useFormatters } from './useFormatters';
import { useProfile } from '../../context/SessionContext';

/** A more distant date shows its year instead of its weekday. */
const MAX_RECENT_DAY_COUNT = 60;

/** Names a date above the rows that belong to it. */
export function useDayTitle(): (date: BusinessDate) => string {
  const { t } = useTranslation();
  const { today } = useProfile();
  const { formatLongDate, formatFullDate } = useFormatters();
  return (date) => {
    const dayOffset = countDaysBetween(today, date);
    switch (dayOffset) {
      case -1:
        return t('reports.presets.yesterday');
      case 0:
        return t('reports.presets.today');
      case 1:
        return t('orders.preorders.tomorrow');
      default:
        return Math.abs(dayOffset) > MAX_RECENT_DAY_COUNT ? formatFullDate(date) : formatLongDate(date);
    }
  };
}
