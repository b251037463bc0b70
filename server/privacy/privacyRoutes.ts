import {
  anonymizeCustomerEndpoint,
  deleteAccountEndpoint,
  exportCompanyEndpoint,
} from '@carreta/domain/api/privacy';
import { anonymizeCustomer } from './anonymizeCustomer';
import { deleteAccount } from './deleteAccount';
import { readExportPage } from './exportCompany';
import type { Router } from '../http/router';
import type { ServerContext } from '../serverContext';

export function registerPrivacyRoutes(router: Router, context: ServerContext): void {
  router.addRoute(deleteAccountEndpoint, async (deletion, caller) => {
    await deleteAccount(context, caller, deletion);
    return {};
  });

  router.addRoute(anonymizeCustomerEndpoint, async (request, { companyId }) => {
    await anonymizeCustomer(context, companyId, request);
    return {};
  });

  router.addRoute(exportCompanyEndpoint, ({ cursor }, { companyId }) =>
    readExportPage(context.database.connection, companyId, cursor),
  );
}
