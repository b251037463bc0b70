import {
  cancelFiscalDocumentEndpoint,
  disableEBillingEndpoint,
  findTaxpayerEndpoint,
  fiscalStatusEndpoint,
  readArchiveEndpoint,
  saveEBillingSetupEndpoint,
  searchCabysEndpoint,
  sendFiscalDocumentEndpoint,
} from '@carreta/domain/api/eBilling';
import { readArchivePage } from './delivery/archive';
import { createLookupClient } from './hacienda/lookupClient';
import { HaciendaError } from './hacienda/request';
import { cancelCreditNoteDocument, getFiscalStatus, sendFiscalDocumentNow } from './sending/documentRequests';
import { saveSetup } from './setup/saveSetup';
import { writeCompanyData } from '../database/companyTransaction';
import { HttpError } from '../http/errors';
import type { Router } from '../http/router';
import type { ServerContext } from '../serverContext';

function rethrowAsHttpError(error: unknown): never {
  if (!(error instanceof HaciendaError)) {
    throw error;
  }
  throw error.reason === 'sign_in_failed'
    ? new HttpError(422, 'sign_in_failed', error.message)
    : new HttpError(503, 'hacienda_unreachable', error.message);
}

export function registerEBillingRoutes(router: Router, context: ServerContext): void {
  const lookupClient = createLookupClient(context.haciendaAddresses.lookupUrl);

  router.addRoute(saveEBillingSetupEndpoint, async (setup, { companyId }) => {
    await saveSetup(context, companyId, setup).catch(rethrowAsHttpError);
    return {};
  });
  router.addRoute(disableEBillingEndpoint, async (_input, { companyId }) => {
    await writeCompanyData(context, companyId, ({ store }) =>
      store.updateRow('companies', companyId, { eBillingEnabledAt: null }),
    );
    return {};
  });

  router.addRoute(sendFiscalDocumentEndpoint, ({ id }, caller) => sendFiscalDocumentNow(context, caller, id));
  router.addRoute(fiscalStatusEndpoint, ({ id }, caller) => getFiscalStatus(context, caller, id));
  router.addRoute(cancelFiscalDocumentEndpoint, async ({ id }, caller) => {
    await cancelCreditNoteDocument(context, caller, id);
    return {};
  });
  router.addRoute(readArchiveEndpoint, (query, { companyId }) =>
    readArchivePage(context.database.connection, companyId, query),
  );

  router.addRoute(searchCabysEndpoint, ({ query }) =>
    lookupClient.searchCabys(query).catch(rethrowAsHttpError),
  );
  router.addRoute(findTaxpayerEndpoint, async ({ taxId }) => ({
    taxpayer: await lookupClient.findTaxpayer(taxId).catch(rethrowAsHttpError),
  }));
}
