import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { SIGNED_OUT_FORMS } from '../support/screenExpectations';
import { writeScreenshots } from '../support/screenshots';

/** By the translation key of the field's label. */
const FIELD_VALUES = {
  'auth.company.name': 'Distribuidora de Abarrotes y Bebidas Nuestra Señora de Belén',
  'auth.company.userName': 'Marta Solano',
  'auth.join.code': 'K7M2QX',
  'auth.password': 'una clave larga',
  'common.fields.email': 'marta@carreta.test',
  'common.fields.taxId': '3101123456',
};

async function openForm(phone: Phone, name: string) {
  await phone.launchApp();
  await expect(phone.getButton(phone.t('auth.signIn'))).toBeVisible();
  await phone.openScreen(name, { email: '' });
}

async function fillForm(phone: Phone, name: string) {
  await openForm(phone, name);
  for (const key of SIGNED_OUT_FORMS[name].fieldKeys) {
    await phone.fillField(phone.t(key), FIELD_VALUES[key]);
  }
}

for (const [name, { submitKey }] of Object.entries(SIGNED_OUT_FORMS)) {
  test(`${name} opens blank`, async ({ phone }) => {
    await openForm(phone, name);

    await expect(phone.getField(phone.t('common.fields.email'))).toBeEmpty();
    await writeScreenshots(phone, `empty/${name}`);
  });

  test(`${name} shows progress while the server works`, async ({ phone }) => {
    await fillForm(phone, name);
    await writeScreenshots(phone, `filled/${name}`);
    await phone.page.route('**', () => {});

    await phone.pressButton(phone.t(submitKey));

    await expect(phone.getButton(phone.t(submitKey))).toHaveAttribute('aria-busy', 'true');
    await writeScreenshots(phone, `loading/${name}`);
  });

  test(`${name} reports a server failure`, async ({ phone }) => {
    await fillForm(phone, name);
    await phone.page.route('**', (route) => route.fulfill({ status: 500, json: {} }));

    await phone.pressButton(phone.t(submitKey));

    await expect(phone.getText(phone.t('errors.action.server'))).toBeVisible();
    await writeScreenshots(phone, `error/${name}`);
  });

  test(`${name} says that it needs a connection`, async ({ phone }) => {
    await openForm(phone, name);

    await phone.setConnected(false);

    await expect(phone.getText(phone.t('errors.load.offline.title'))).toBeVisible();
    await writeScreenshots(phone, `offline/${name}`);
  });
}
