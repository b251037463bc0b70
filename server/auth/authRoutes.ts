import { createCompanyEndpoint, signInEndpoint, signOutEndpoint } from '@carreta/domain/api/auth';
import { findAccount } from './accounts';
import { createCompany } from './createCompany';
import { createSession, deleteSession } from './sessions';
import { HttpError } from '../http/errors';
import type { Router } from '../http/router';
import type { ServerContext } from '../serverContext';

export function registerAuthRoutes(router: Router, context: ServerContext): void {
  router.addPublicRoute(createCompanyEndpoint, async (input) =>
    createSession(context, await createCompany(context, input)),
  );

  // A deactivated user still gets a token: it lets their phone hand in unsent commands and nothing else.
  router.addPublicRoute(signInEndpoint, async ({ email, password }) => {
    const account = await findAccount(context.database.connection, email, password);
    if (!account) {
      throw new HttpError(401, 'invalid_credentials', 'email and password match no account');
    }
    return createSession(context, account);
  });

  router.addRoute(signOutEndpoint, async (_input, caller) => {
    await deleteSession(context, caller.tokenHash);
    return {};
  });
}
