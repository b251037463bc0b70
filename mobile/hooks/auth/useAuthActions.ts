import { createCompanyEndpoint, signInEndpoint, type NewCompany } from '@carreta/domain/api/auth';
import {
  confirmPasswordResetEndpoint,
  requestPasswordResetEndpoint,
  type PasswordReset,
  type PasswordResetRequest,
} from '@carreta/domain/api/passwords';
import { redeemInviteEndpoint, type InviteRedemption } from '@carreta/domain/api/team';
import type { Result } from '@carreta/domain/models/result';
import { useServices } from '../../context/ServicesContext';
import { createApiClient } from '../../services/http/apiClient';
import { catchRefusal } from '../../services/http/catchRefusal';

/** The actions of a signed-out user. Each one with a Result starts a session when it succeeds. */
interface AuthActions {
  signIn(input: { email: string; password: string }): Promise<Result<void, 'invalid_credentials'>>;
  createCompany(input: NewCompany): Promise<Result<void, 'account_exists'>>;
  redeemInvite(input: InviteRedemption): Promise<Result<void, 'invalid_code' | 'account_exists'>>;
  requestPasswordReset(input: PasswordResetRequest): Promise<unknown>;
  confirmPasswordReset(input: PasswordReset): Promise<Result<void, 'invalid_code' | 'account_exists'>>;
}

export function useAuthActions(): AuthActions {
  const {
    runtime,
    sessionManager: { startSession, getInstallationSecret },
  } = useServices();
  const { sendRequest } = createApiClient(runtime.api, null);
  return {
    signIn: (input) =>
      catchRefusal(sendRequest(signInEndpoint, input).then(startSession), ['invalid_credentials']),
    createCompany: (input) =>
      catchRefusal(sendRequest(createCompanyEndpoint, input).then(startSession), ['account_exists']),
    async redeemInvite(input) {
      const redemption = { ...input, installationSecret: await getInstallationSecret() };
      return catchRefusal(sendRequest(redeemInviteEndpoint, redemption).then(startSession), [
        'invalid_code',
        'account_exists',
      ]);
    },
    requestPasswordReset: (input) => sendRequest(requestPasswordResetEndpoint, input),
    confirmPasswordReset: (input) =>
      catchRefusal(sendRequest(confirmPasswordResetEndpoint, input).then(startSession), [
        'invalid_code',
        'account_exists',
      ]),
  };
}
