import type { HaciendaCredentials } from '@carreta/domain/api/eBilling';
import { z } from 'zod';
import type { ReceptionAddresses } from './addresses';
import { HaciendaError, parseResponse, sendHaciendaRequest } from './request';
import type { Clock } from '../../dependencies';

/** A token is renewed this long before it expires. */
const EXPIRY_MARGIN_MS = 30_000;

const tokenResponseSchema = z.object({
  access_token: z.string(),
  expires_in: z.number(),
  refresh_token: z.string().default(''),
  refresh_expires_in: z.number().default(0),
});

interface Tokens {
  accessToken: string;
  accessExpiryMs: number;
  refreshToken: string;
  refreshExpiryMs: number;
}

export interface TokenProvider {
  /** Throws HaciendaError. Concurrent callers share one renewal. */
  getAccessToken(): Promise<string>;
  discardTokens(): void;
}

export function createTokenProvider(
  { tokenUrl, clientId }: ReceptionAddresses,
  { username, password }: Pick<HaciendaCredentials, 'username' | 'password'>,
  clock: Clock,
): TokenProvider {
  let tokens: Tokens | null = null;
  let renewal: Promise<Tokens> | null = null;

  /** Returns null when the identity provider refuses the grant. */
  async function requestTokens(grant: Record<string, string>): Promise<Tokens | null> {
    const startMs = clock.getTime().getTime() - EXPIRY_MARGIN_MS;
    const response = await sendHaciendaRequest(tokenUrl, {
      method: 'POST',
      body: new URLSearchParams({ client_id: clientId, ...grant }),
    });
    if (response.status === 400 || response.status === 401) {
      return null;
    }
    const body = parseResponse(response, tokenResponseSchema);
    return {
      accessToken: body.access_token,
      accessExpiryMs: startMs + body.expires_in * 1000,
      refreshToken: body.refresh_token,
      refreshExpiryMs: startMs + body.refresh_expires_in * 1000,
    };
  }

  async function renewTokens(): Promise<Tokens> {
    const refreshedTokens =
      tokens && tokens.refreshExpiryMs > clock.getTime().getTime()
        ? await requestTokens({ grant_type: 'refresh_token', refresh_token: tokens.refreshToken })
        : null;
    const newTokens =
      refreshedTokens ?? (await requestTokens({ grant_type: 'password', username, password }));
    if (!newTokens) {
      throw new HaciendaError('sign_in_failed', `${tokenUrl} refused the username or password`);
    }
    return newTokens;
  }

  return {
    async getAccessToken() {
      if (!tokens || tokens.accessExpiryMs <= clock.getTime().getTime()) {
        renewal ??= renewTokens().finally(() => {
          renewal = null;
        });
        tokens = await renewal;
      }
      return tokens.accessToken;
    },
    discardTokens() {
      tokens = null;
    },
  };
}
