import { synchronizeSessions } from '@carreta/dev/testing/accounts';
import { startScenarioRun } from '@carreta/dev/testing/routeRuns';
import type { RouteScenario } from '@carreta/dev/testing/routeScenario';
import type { Phone } from './phone';

/** The names that createRouteScenario gives by default. */
export const CUSTOMER_NAME = 'Pulpería La Esquina';
export const PRODUCT_NAME = 'Agua Volcán 600 ml';

export async function openCustomer(phone: Phone, email: string, customerName = CUSTOMER_NAME) {
  await phone.signIn(email);
  await phone.openTab('Customers');
  await phone.pressRow(customerName);
}

export async function openInvoiceEditor(phone: Phone, email: string, customerName = CUSTOMER_NAME) {
  await openCustomer(phone, email, customerName);
  await phone.pressButton(phone.t('orders.start.invoice'));
}

/** Starts the seller's route and opens its first stop. */
export async function openVisit(phone: Phone, scenario: RouteScenario) {
  await startScenarioRun(scenario);
  await synchronizeSessions(scenario.seller);
  await phone.signIn(scenario.seller.email);
  await phone.pressRow(CUSTOMER_NAME);
}

/** In the order editor. */
export async function enterQuantity(phone: Phone, quantity: string, productName = PRODUCT_NAME) {
  await phone.pressRow(productName);
  await phone.fillField(phone.t('common.units.unit'), quantity);
  await phone.pressButton(phone.t('common.done'));
}

export async function pressStepper(phone: Phone, name: string, pressCount: number) {
  for (let index = 0; index < pressCount; index++) {
    await phone.pressButton(phone.t('common.quantity.increase', { name }));
  }
}

/** Presses a void, cancel or reverse button and confirms its sheet. */
export async function confirmWithReason(phone: Phone, buttonLabel: string, reason: string) {
  await phone.pressButton(buttonLabel);
  await phone.fillField(phone.t('common.fields.reason'), reason);
  await phone.pressButton(buttonLabel);
}
