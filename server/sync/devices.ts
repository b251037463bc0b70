import type { PushRequest } from '@carreta/domain/api/sync';
import type { Caller } from '../auth/authentication';
import type { CompanyTransaction } from '../database/companyTransaction';
import type { Connection } from '../database/serverDatabase';
import type { ServerTables } from '../database/tables';
import type { ServerContext } from '../serverContext';

type Device = ServerTables['devices'];

export function findDevice(
  connection: Connection,
  companyId: string,
  deviceNumber: number,
): Promise<Device | undefined> {
  return connection
    .selectFrom('devices')
    .selectAll()
    .where('companyId', '=', companyId)
    .where('deviceNumber', '=', deviceNumber)
    .executeTakeFirst();
}

/** Revoking a device then also revokes the session. */
export async function bindSessionToDevice(
  connection: Connection,
  caller: Caller,
  deviceNumber: number,
): Promise<void> {
  if (caller.deviceNumber !== deviceNumber) {
    await connection
      .updateTable('sessions')
      .set({ deviceNumber })
      .where('tokenHash', '=', caller.tokenHash)
      .execute();
  }
}

export async function registerDevice(
  { clock }: ServerContext,
  { connection, companyId, takeVersion }: CompanyTransaction,
  caller: Caller,
  name: string | null,
): Promise<number> {
  const { nextDeviceNumber } = await connection
    .updateTable('companyCounters')
    .set((eb) => ({ nextDeviceNumber: eb('nextDeviceNumber', '+', 1) }))
    .where('companyId', '=', companyId)
    .returning('nextDeviceNumber')
    .executeTakeFirstOrThrow();
  const deviceNumber = nextDeviceNumber - 1;
  const createdAt = clock.getTime().toISOString();
  await connection
    .insertInto('devices')
    .values({ companyId, deviceNumber, userId: caller.userId, name, createdAt })
    .execute();
  await bindSessionToDevice(connection, caller, deviceNumber);
  // A new history token lets the phone detect a restore to before its registration.
  takeVersion();
  return deviceNumber;
}

/** A sequence number that arrives with a second command id means that the phone was restored from a backup. */
async function hasReusedSequence(
  { connection, companyId }: CompanyTransaction,
  request: PushRequest,
): Promise<boolean> {
  const commands = request.commands.filter((command) => command.deviceNumber === request.deviceNumber);
  if (commands.length === 0) {
    return false;
  }
  const otherCommand = await connection
    .selectFrom('commandLog')
    .select('commandId')
    .where('companyId', '=', companyId)
    .where('deviceNumber', '=', request.deviceNumber)
    .where(
      'sequence',
      'in',
      commands.map((command) => command.sequence),
    )
    .where(
      'commandId',
      'not in',
      commands.map((command) => command.commandId),
    )
    .executeTakeFirst();
  return otherCommand !== undefined;
}

/** Returns the device number that the pushing phone uses from now on, and whether its access is revoked. */
export async function identifyPushingDevice(
  context: ServerContext,
  transaction: CompanyTransaction,
  caller: Caller,
  request: PushRequest,
): Promise<{ deviceNumber: number; isRevoked: boolean }> {
  const { deviceNumber } = request;
  const device = await findDevice(transaction.connection, caller.companyId, deviceNumber);
  const ownDevice = device?.userId === caller.userId ? device : null;
  if (caller.isRevoked || ownDevice?.revokedAt) {
    return { deviceNumber, isRevoked: true };
  }
  if (!ownDevice || (await hasReusedSequence(transaction, request))) {
    return {
      deviceNumber: await registerDevice(context, transaction, caller, ownDevice?.name ?? null),
      isRevoked: false,
    };
  }
  await bindSessionToDevice(transaction.connection, caller, deviceNumber);
  return { deviceNumber, isRevoked: false };
}
