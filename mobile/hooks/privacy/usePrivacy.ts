import { anonymizeCustomerEndpoint, deleteAccountEndpoint } from '@carreta/domain/api/privacy';
import type { Result } from '@carreta/domain/models/result';
import { usePreferences } from '../../context/PreferencesContext';
import { useServices } from '../../context/ServicesContext';
import { useActiveSession, useProfile } from '../../context/SessionContext';
import { createCompanyExport } from '../../services/files/companyExport';
import { catchRefusal } from '../../services/http/catchRefusal';
import { useServerRequest } from '../core/useServerRequest';

interface PrivacyActions {
  /** On success the phone erases its data and returns to sign-in. */
  deleteAccount(
    password: string,
    closesCompany: boolean,
  ): Promise<Result<void, 'wrong_password' | 'last_admin' | 'unresolved_receipts'>>;
  anonymizeCustomer(customerId: string): Promise<Result<unknown, 'open_balance' | 'unresolved_receipts'>>;
  exportCompany(): Promise<void>;
}

export function usePrivacyActions(): PrivacyActions {
  const { files, sessionManager } = useServices();
  const { session } = useActiveSession();
  const { today } = useProfile();
  const { language } = usePreferences();
  const sendRequest = useServerRequest();
  return {
    deleteAccount: (password, closesCompany) =>
      catchRefusal(
        session.api
          .sendRequest(deleteAccountEndpoint, { password, closesCompany, language })
          .then(sessionManager.eraseDeletedAccount),
        ['wrong_password', 'last_admin', 'unresolved_receipts'],
      ),
    anonymizeCustomer: (customerId) =>
      catchRefusal(sendRequest(anonymizeCustomerEndpoint, { customerId, language }), [
        'open_balance',
        'unresolved_receipts',
      ]),
    exportCompany: async () => files.shareFile(await createCompanyExport(session, today)),
  };
}
