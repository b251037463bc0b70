import type { TFunction } from 'i18next';

/** The digits of Route.weekdays in display order, from Monday. */
export const WEEKDAYS = ['1', '2', '3', '4', '5', '6', '0'] as const;

export function formatWeekdays(t: TFunction, weekdays: string): string {
  if (weekdays === '') {
    return t('routes.noWeekdays');
  }
  if (weekdays.length === WEEKDAYS.length) {
    return t('routes.everyDay');
  }
  return WEEKDAYS.filter((weekday) => weekdays.includes(weekday))
    .map((weekday) => t(`routes.shortWeekdays.${weekday}`))
    .join(', ');
}
