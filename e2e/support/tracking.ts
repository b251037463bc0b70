import type { Coordinates } from '@carreta/domain/models/tracking';
import type { LocationAccess } from '@carreta/mobile/services/tracking/locationAccess';
import { expect } from '@playwright/test';
import type { Phone } from './phone';

/** Starts the planned route, up to the disclosure. */
export async function startRoute(phone: Phone) {
  await phone.pressButton(phone.t('routeRuns.start.title'));
  await phone.pressButton(phone.t('routeRuns.start.submit'));
}

export async function acceptDisclosure(phone: Phone, answer: LocationAccess = 'background') {
  await phone.page.evaluate((value) => window.device.setLocationAnswer(value), answer);
  await phone.pressButton(phone.t('tracking.disclosure.accept'));
  await expect(phone.getButton(phone.t('routeRuns.startVisit'))).toBeVisible();
}

export function driveRoute({ page }: Phone, waypoints: Coordinates[]) {
  return page.evaluate((value) => window.device.driveRoute(value), waypoints);
}

export function getMarker({ page }: Phone, label: string | RegExp) {
  return page.getByRole('img', { name: label, exact: true }).last();
}

export async function dragMap({ page }: Phone, offsetX: number, offsetY: number) {
  await page.mouse.move(30, 200);
  await page.mouse.down();
  await page.mouse.move(30 + offsetX, 200 + offsetY, { steps: 10 });
  await page.mouse.up();
}
