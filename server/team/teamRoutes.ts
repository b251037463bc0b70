import {
  changeAccessEndpoint,
  createInviteEndpoint,
  decideHeldCommandsEndpoint,
  listHeldCommandsEndpoint,
  listInvitesEndpoint,
  redeemInviteEndpoint,
  revokeInviteEndpoint,
} from '@carreta/domain/api/team';
import { changeAccess } from './changeAccess';
import { decideHeldCommands, listHeldCommands } from './heldCommands';
import { createInvite, listInvites, redeemInvite, revokeInvite } from './invites';
import { createSession } from '../auth/sessions';
import type { Router } from '../http/router';
import type { ServerContext } from '../serverContext';

export function registerTeamRoutes(router: Router, context: ServerContext): void {
  router.addRoute(listInvitesEndpoint, (_input, { companyId }) => listInvites(context, companyId));

  router.addRoute(createInviteEndpoint, (invite, { companyId }) => createInvite(context, companyId, invite));

  router.addRoute(revokeInviteEndpoint, async ({ id }, { companyId }) => {
    await revokeInvite(context, companyId, id);
    return {};
  });

  router.addPublicRoute(redeemInviteEndpoint, async (redemption) =>
    createSession(context, await redeemInvite(context, redemption)),
  );

  router.addRoute(changeAccessEndpoint, async (change, { companyId }) => {
    await changeAccess(context, companyId, change);
    return {};
  });

  router.addRoute(listHeldCommandsEndpoint, (_input, { companyId }) => listHeldCommands(context, companyId));

  router.addRoute(decideHeldCommandsEndpoint, async (decision, { companyId }) => {
    await decideHeldCommands(context, companyId, decision);
    return {};
  });
}
