import type { ReportKind } from '@carreta/domain/reports/reportRequest';
import { addDays, getBusinessDate } from '@carreta/domain/utils/dates';
import type { Phone } from './phone';

/** From the list of reports. */
export function openReport(phone: Phone, kind: ReportKind) {
  return phone.pressRow(phone.t(`reports.kinds.${kind}.description`));
}

/** A labelled figure of a report's summary card. */
export function getFigure(phone: Phone, label: string, value: string) {
  return phone.page.getByRole('group', { name: `${label}: ${value}`, exact: true });
}

/** In the open sheet of a report's dates. */
export async function chooseStartDate(phone: Phone, daysAgo: number) {
  await phone.pressButton(new RegExp(`^${phone.t('common.fields.startDate')}: `));
  await phone.fillField('YYYY-MM-DD', addDays(getBusinessDate(new Date(), 'America/Costa_Rica'), -daysAgo));
  await phone.pressButton('OK');
}
