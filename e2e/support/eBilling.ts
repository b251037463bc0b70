import { createTestCredentials } from '@carreta/dev/fakes/hacienda/testCredentials';
import type { Phone } from './phone';
import { pressStepper, PRODUCT_NAME } from './sales';

/** Covers the server's first poll of Hacienda and the phone's poll of the server. */
export const HACIENDA_ANSWER = { timeout: 30_000 };

export async function openEBilling(phone: Phone, email: string) {
  await phone.signIn(email);
  await phone.openMenuEntry('Settings');
  await phone.pressRow(phone.t('eBilling.title'));
}

/** Password inputs have no textbox role. */
export function fillSecret(phone: Phone, label: string, text: string) {
  return phone.page.getByLabel(label, { exact: true }).last().fill(text);
}

export async function fillSetupForm(phone: Phone, issuerId: string) {
  const { t } = phone;
  const { username, password, certificateBase64, pin } = createTestCredentials(issuerId);
  await phone.fillField(t('common.fields.taxId'), issuerId);
  await phone.fillField(t('eBilling.setup.activityCode'), '4630.4');
  await phone.fillField(t('common.fields.email'), 'ventas@carreta.test');
  await phone.fillField(t('eBilling.setup.postalCode'), '40102');
  await phone.fillField(t('eBilling.setup.canton'), 'Central');
  await phone.fillField(t('eBilling.setup.district'), 'Mercedes');
  await phone.fillField(t('eBilling.setup.address'), '200 m oeste del estadio');
  await phone.fillField(t('eBilling.setup.username'), username);
  await fillSecret(phone, t('eBilling.setup.password'), password);
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.pressButton(t('eBilling.setup.chooseFile'));
  await (
    await fileChooser
  ).setFiles({
    name: `${issuerId}.p12`,
    mimeType: 'application/x-pkcs12',
    buffer: Buffer.from(certificateBase64, 'base64'),
  });
  await fillSecret(phone, t('eBilling.setup.pin'), pin);
}

/** From the order editor. */
export async function openCheckoutWithOneUnit(phone: Phone) {
  await pressStepper(phone, PRODUCT_NAME, 1);
  await phone.pressButton(phone.t('common.continue'));
}
