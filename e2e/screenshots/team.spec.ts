import { addTestUser, createTestCompany, synchronizeSessions } from '@carreta/dev/testing/accounts';
import { createRouteScenario, sellUnits } from '@carreta/dev/testing/routeScenario';
import { changeAccessEndpoint, createInviteEndpoint } from '@carreta/domain/api/team';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('inviting the first seller', async ({ phone, server }) => {
  const { t } = phone;
  await phone.signIn((await createTestCompany(server)).email);
  await phone.openMenuEntry('TeamList');
  await expect(phone.getText(t('team.emptyTitle'))).toBeVisible();
  await captureScreen(phone, 'team-list-empty');

  await phone.pressButton(t('team.invite.title'));
  await phone.fillField(t('common.fields.email'), 'karla.jimenez@carreta.test');
  await captureScreen(phone, 'invite-form');

  await phone.pressButton(t('team.invite.submit'));
  await expect(phone.getButton(t('team.invite.share'))).toBeVisible();

  await phone.pressButton(t('team.invite.revoke'));
  await captureScreen(phone, 'invite-revoke');
  await phone.confirmDialog(t('team.invite.revoke'));
  await expect(phone.getText(t('team.emptyTitle'))).toBeVisible();
});

test('a team with a deactivated seller', async ({ phone, server }) => {
  const { t } = phone;
  const scenario = await createRouteScenario(server);
  const { admin, seller } = scenario;
  await addTestUser(server, admin, { name: 'Karla Jiménez' });
  await admin.api.sendRequest(createInviteEndpoint, {
    email: 'andres.vargas@carreta.test',
    role: 'seller',
    language: 'es',
  });
  await admin.api.sendRequest(changeAccessEndpoint, { userId: seller.userId, isActive: false });
  await sellUnits(seller, scenario, 2);
  await Promise.allSettled([synchronizeSessions(seller)]);
  await phone.signIn(admin.email);
  await phone.openMenuEntry('TeamList');
  await expect(phone.getText(t('team.held.badge'))).toBeVisible();
  await captureScreen(phone, 'team-list');

  await phone.pressButton(t('team.devices.title'));
  await phone.pressButton(t('team.devices.revoke'));
  await captureScreen(phone, 'device-revoke');
  await phone.confirmDialog(t('team.devices.revoke'));
  await expect(phone.getText(t('team.devices.revokedMessage'))).toBeVisible();
  await captureScreen(phone, 'device-list');

  await phone.goBack();
  await phone.pressRow('Luis Mora');
  await captureScreen(phone, 'team-member-deactivated');

  await phone.goBack();
  await phone.pressRow('Karla Jiménez');
  await captureScreen(phone, 'team-member');

  await phone.pressRow(t('team.discount.title'));
  await captureScreen(phone, 'team-member-discount');

  await phone.pressButton(t('common.close'));
  await phone.chooseOption(t('auth.roles.admin'));
  await captureScreen(phone, 'team-member-role');
  await phone.confirmDialog(t('team.access.admin.confirm'));
  await expect(phone.getText(t('team.access.changed'))).toBeVisible();
});
