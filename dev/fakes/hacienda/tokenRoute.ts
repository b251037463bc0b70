import { randomUUID } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { findOutageStatus, type HaciendaState, type TokenGrant } from './haciendaState';
import { parseTestUsername, TEST_API_PASSWORD } from './testCredentials';

const ACCESS_LIFETIME_SECONDS = 300;
const REFRESH_LIFETIME_SECONDS = 36_000;

function listValidGrants(
  { grants, clock }: HaciendaState,
  realm: string,
  lifetimeSeconds: number,
): TokenGrant[] {
  const earliestMs = clock.getTime().getTime() - lifetimeSeconds * 1000;
  return grants.filter((grant) => grant.realm === realm && grant.grantedAtMs > earliestMs);
}

export function findAuthorizedIssuerId(
  state: HaciendaState,
  realm: string,
  authorization = '',
): string | undefined {
  const accessToken = authorization.replace(/^bearer /i, '');
  return listValidGrants(state, realm, ACCESS_LIFETIME_SECONDS).find(
    (grant) => grant.accessToken === accessToken,
  )?.issuerId;
}

function authenticateGrant(state: HaciendaState, realm: string, form: URLSearchParams): string | undefined {
  if (form.get('grant_type') === 'refresh_token') {
    const grants = listValidGrants(state, realm, REFRESH_LIFETIME_SECONDS);
    return grants.find((grant) => grant.refreshToken === form.get('refresh_token'))?.issuerId;
  }
  return form.get('password') === TEST_API_PASSWORD
    ? parseTestUsername(form.get('username') ?? '')
    : undefined;
}

export function registerTokenRoute(
  server: FastifyInstance,
  state: HaciendaState,
  realm: string,
  clientId: string,
): void {
  server.post(`/auth/realms/${realm}/protocol/openid-connect/token`, (request, reply) => {
    const form = new URLSearchParams(String(request.body));
    const issuerId = authenticateGrant(state, realm, form);
    if (issuerId === undefined || form.get('client_id') !== clientId) {
      return reply.status(401).send({ error: 'invalid_grant' });
    }
    const outageStatus = findOutageStatus(state, issuerId);
    if (outageStatus) {
      return reply.status(outageStatus).send();
    }
    const grant = {
      grantType: form.get('grant_type') ?? '',
      realm,
      issuerId,
      accessToken: randomUUID(),
      refreshToken: randomUUID(),
      grantedAtMs: state.clock.getTime().getTime(),
    };
    state.grants.push(grant);
    return reply.send({
      token_type: 'bearer',
      access_token: grant.accessToken,
      expires_in: ACCESS_LIFETIME_SECONDS,
      refresh_token: grant.refreshToken,
      refresh_expires_in: REFRESH_LIFETIME_SECONDS,
    });
  });
}
