import { getCompany } from '@carreta/domain/queries/company';
import { getItemAt } from '@carreta/domain/utils/collections';
import { updateCustomer } from '@carreta/mobile/services/entities/customerService';
import { issueInvoice } from '@carreta/mobile/services/entities/invoiceService';
import { QUANTITY_SCALE } from '@carreta/domain/models/primitives';
import type { DemoCompany } from './demoCompany';
import { synchronizeSessions } from '../testing/accounts';
import { unwrapResult } from '../testing/builders';
import {
  buildEBillingSetup,
  enableEBilling,
  transmitFiscalDocument,
  UNREGISTERED_TAX_ID,
} from '../testing/eBilling';

const REJECTED_SALE_QUANTITY = 6 * QUANTITY_SCALE;

export async function enableDemoEBilling({ admin, sellers }: DemoCompany): Promise<void> {
  const { name, taxId } = await getCompany(admin.reader);
  const setup = buildEBillingSetup(taxId);
  await enableEBilling(admin, { ...setup, issuer: { ...setup.issuer, legalName: `${name} S.A.` } });
  await synchronizeSessions(admin, ...sellers.map((seller) => seller.session));
}

/** Sells once more to the first seller's latest customer, after mistyping that customer's ID. */
async function seedRejectedSale({ sellers }: DemoCompany): Promise<void> {
  const { session, truckId } = getItemAt(sellers, 0);
  const { customerId } = await session.reader
    .selectFrom('visits')
    .select('customerId')
    .where('status', '=', 'visited')
    .orderBy('occurredAt', 'desc')
    .executeTakeFirstOrThrow();
  const { productId } = await session.reader
    .selectFrom('stockLevels')
    .select('productId')
    .where('locationId', '=', truckId)
    .orderBy('quantity', 'desc')
    .executeTakeFirstOrThrow();
  await updateCustomer(session, customerId, { taxIdType: 'physical', taxIdNumber: UNREGISTERED_TAX_ID });
  const lines = [{ productId, quantity: REJECTED_SALE_QUANTITY, discountPercent: '0' }];
  unwrapResult(await issueInvoice(session, { customerId, truckId, terms: 'cash', lines }));
}

/** Leaves today's receipts accepted, except for one that is rejected. */
export async function seedFiscalResults(company: DemoCompany): Promise<void> {
  const { admin, sellers } = company;
  await seedRejectedSale(company);
  await synchronizeSessions(...sellers.map((seller) => seller.session), admin);
  const documents = await admin.reader
    .selectFrom('fiscalDocuments')
    .select('sourceId')
    .orderBy('issuedAt')
    .execute();
  for (const { sourceId } of documents) {
    await transmitFiscalDocument(admin, sourceId);
  }
}
