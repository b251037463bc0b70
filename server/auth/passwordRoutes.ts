import {
  changePasswordEndpoint,
  confirmPasswordResetEndpoint,
  requestPasswordResetEndpoint,
} from '@carreta/domain/api/passwords';
import { changePassword, confirmPasswordReset, requestPasswordReset } from './passwords';
import { createSession } from './sessions';
import type { Router } from '../http/router';
import type { ServerContext } from '../serverContext';

export function registerPasswordRoutes(router: Router, context: ServerContext): void {
  router.addPublicRoute(requestPasswordResetEndpoint, async (request) => {
    await requestPasswordReset(context, request);
    return {};
  });

  router.addPublicRoute(confirmPasswordResetEndpoint, async (reset) =>
    createSession(context, await confirmPasswordReset(context, reset)),
  );

  router.addRoute(changePasswordEndpoint, async (change, caller) => {
    await changePassword(context, caller, change);
    return {};
  });
}
