import {
  historyEndpoint,
  pullEndpoint,
  pushEndpoint,
  registerDeviceEndpoint,
} from '@carreta/domain/api/sync';
import { registerDevice } from './devices';
import { pullChanges } from './pullChanges';
import { pushCommands } from './pushCommands';
import { readHistory } from './readHistory';
import { createRowEncoder } from './rowEncoder';
import { writeCompanyData } from '../database/companyTransaction';
import type { Router } from '../http/router';
import type { ServerContext } from '../serverContext';

export async function registerSyncRoutes(router: Router, serverContext: ServerContext): Promise<void> {
  const context = { ...serverContext, encodeRows: await createRowEncoder(serverContext.database) };
  router.addRoute(registerDeviceEndpoint, ({ name }, caller) =>
    writeCompanyData(context, caller.companyId, async (transaction) => ({
      deviceNumber: await registerDevice(context, transaction, caller, name),
    })),
  );
  router.addRoute(pushEndpoint, (request, caller) => pushCommands(context, caller, request));
  router.addRoute(pullEndpoint, (request, caller) => pullChanges(context, caller, request));
  router.addRoute(historyEndpoint, ({ id }, caller) =>
    context.database.readSnapshot((connection) => readHistory(connection, context.encodeRows, caller, id)),
  );
}
