import { createCompanyEndpoint, signInEndpoint, type NewCompany } from '@carreta/domain/api/auth';
import { useServices } from '../../context/ServicesContext';
import { createApiClient } from '../../services/http/apiClient';
import { catchRefusal } from '../../services/http/catchRefusal';

interface AuthActions {
  /** Each action resolves to the server's reason for refusing, or to null once the session has started. */
  signIn(input: { email: string; password: string }): Promise<'invalid_credentials' | null>;
  createCompany(input: NewCompany): Promise<'account_exists' | null>;
}

export function useAuthActions(): AuthActions {
  const { runtime, sessionManager } = useServices();
  const api = createApiClient(runtime.api, null);
  return {
    signIn: (input) =>
      catchRefusal(api.sendRequest(signInEndpoint, input).then(sessionManager.startSession), [
        'invalid_credentials',
      ]),
    createCompany: (input) =>
      catchRefusal(api.sendRequest(createCompanyEndpoint, input).then(sessionManager.startSession), [
        'account_exists',
      ]),
  };
}
