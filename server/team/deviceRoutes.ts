import { listDevicesEndpoint, revokeDeviceEndpoint, type Device } from '@carreta/domain/api/devices';
import type { Caller } from '../auth/authentication';
import type { Connection } from '../database/serverDatabase';
import type { Router } from '../http/router';
import type { ServerContext } from '../serverContext';

async function listDevices(connection: Connection, caller: Caller): Promise<Device[]> {
  const devices = await connection
    .selectFrom('devices')
    .innerJoin('users', (join) =>
      join.onRef('users.id', '=', 'devices.userId').onRef('users.companyId', '=', 'devices.companyId'),
    )
    .select((eb) => [
      'devices.deviceNumber',
      'devices.name',
      'devices.revokedAt',
      'users.name as userName',
      eb
        .selectFrom('sessions')
        .select((sessions) => sessions.fn.max('lastUsedAt').as('lastUsedAt'))
        .whereRef('sessions.userId', '=', 'devices.userId')
        .whereRef('sessions.deviceNumber', '=', 'devices.deviceNumber')
        .as('lastUsedAt'),
    ])
    .where('devices.companyId', '=', caller.companyId)
    .orderBy('devices.deviceNumber', 'desc')
    .execute();
  return devices.map((device) => ({ ...device, isCurrent: device.deviceNumber === caller.deviceNumber }));
}

export function registerDeviceRoutes(
  router: Router,
  { database: { connection }, clock }: ServerContext,
): void {
  router.addRoute(listDevicesEndpoint, (_input, caller) => listDevices(connection, caller));

  router.addRoute(revokeDeviceEndpoint, async ({ deviceNumber }, { companyId }) => {
    await connection
      .updateTable('devices')
      .set({ revokedAt: clock.getTime().toISOString() })
      .where('companyId', '=', companyId)
      .where('deviceNumber', '=', deviceNumber)
      .where('revokedAt', 'is', null)
      .execute();
    return {};
  });
}
