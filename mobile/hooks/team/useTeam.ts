import {
  changeAccessEndpoint,
  createInviteEndpoint,
  decideHeldCommandsEndpoint,
  listHeldCommandsEndpoint,
  listInvitesEndpoint,
  revokeInviteEndpoint,
  type AccessChange,
  type HeldCommands,
  type HeldCommandsDecision,
  type Invite,
  type NewInvite,
} from '@carreta/domain/api/team';
import type { Result } from '@carreta/domain/models/result';
import type { User } from '@carreta/domain/models/user';
import type { UseQueryResult } from '@tanstack/react-query';
import { useProfile } from '../../context/SessionContext';
import {
  getTeamMember,
  listUsers,
  setDiscountLimit,
  type TeamMember,
} from '../../services/entities/teamService';
import { catchRefusal } from '../../services/http/catchRefusal';
import { listTeam, type TeamListItem } from '../../services/queries/teamQueries';
import { useLocalQuery } from '../core/useLocalQuery';
import { useServerQuery } from '../core/useServerQuery';
import { useServerRequest } from '../core/useServerRequest';
import { useSessionAction, type SessionAction } from '../core/useSessionAction';

export function useUsers(): UseQueryResult<User[]> {
  return useLocalQuery(['teamUsers'], listUsers);
}

export function useTeamList(): UseQueryResult<TeamListItem[]> {
  const { today } = useProfile();
  return useLocalQuery(['teamList', today], (session) => listTeam(session, today));
}

export function useTeamMember(userId: string): UseQueryResult<TeamMember> {
  return useLocalQuery(['teamMember', userId], (session) => getTeamMember(session, userId));
}

export function useInvites(): UseQueryResult<Invite[]> {
  return useServerQuery(['invites'], ({ api }) => api.sendRequest(listInvitesEndpoint, {}));
}

/** Empty while loading and without signal. */
export function useHeldCommands(): HeldCommands[] {
  return (
    useServerQuery(['heldCommands'], ({ api }) => api.sendRequest(listHeldCommandsEndpoint, {})).data ?? []
  );
}

export function useSetDiscountLimit(): SessionAction<typeof setDiscountLimit> {
  return useSessionAction(setDiscountLimit);
}

interface TeamActions {
  createInvite(invite: NewInvite): Promise<Result<Invite, 'already_member'>>;
  revokeInvite(id: string): Promise<unknown>;
  changeAccess(change: AccessChange): Promise<Result<unknown, 'last_admin'>>;
  decideHeldCommands(decision: HeldCommandsDecision): Promise<unknown>;
}

export function useTeamActions(): TeamActions {
  const sendRequest = useServerRequest();
  return {
    createInvite: (invite) => catchRefusal(sendRequest(createInviteEndpoint, invite), ['already_member']),
    revokeInvite: (id) => sendRequest(revokeInviteEndpoint, { id }),
    changeAccess: (change) => catchRefusal(sendRequest(changeAccessEndpoint, change), ['last_admin']),
    decideHeldCommands: (decision) => sendRequest(decideHeldCommandsEndpoint, decision),
  };
}
