import { changePasswordEndpoint, type PasswordChange } from '@carreta/domain/api/passwords';
import type { Result } from '@carreta/domain/models/result';
import { updateCompany } from '../../services/entities/teamService';
import { catchRefusal } from '../../services/http/catchRefusal';
import { useServerRequest } from '../core/useServerRequest';
import { useSessionAction, type SessionAction } from '../core/useSessionAction';

export function useUpdateCompany(): SessionAction<typeof updateCompany> {
  return useSessionAction(updateCompany);
}

export function useChangePassword(): (
  change: PasswordChange,
) => Promise<Result<unknown, 'wrong_password' | 'account_exists'>> {
  const sendRequest = useServerRequest();
  return (change) =>
    catchRefusal(sendRequest(changePasswordEndpoint, change), ['wrong_password', 'account_exists']);
}
