import { randomUUID } from 'node:crypto';
import type { NewCompany } from '@carreta/domain/api/auth';
import { COUNTRY_DEFAULTS } from '@carreta/domain/countries/countries';
import { getSmallestCoinCents } from '@carreta/domain/countries/denominations';
import type { Company } from '@carreta/domain/models/company';
import { hashNewPassword } from './accounts';
import { createUser } from './createUser';
import { createHistoryToken, lockCompany } from '../database/companyTransaction';
import type { Account } from '../database/tables';
import type { ServerContext } from '../serverContext';

function buildCompany({ name, country, currency, taxIdType, taxId }: NewCompany): Company {
  return {
    id: randomUUID(),
    name,
    legalName: null,
    country,
    currency,
    timeZone: COUNTRY_DEFAULTS[country].timeZone,
    taxIdType,
    taxId,
    phone: null,
    email: null,
    address: null,
    postalCode: null,
    activityCode: null,
    defaultTaxPercent: COUNTRY_DEFAULTS[country].taxPercent,
    cashRoundingCents: getSmallestCoinCents(currency),
    eBillingEnabledAt: null,
    fieldTimestamps: '{}',
  };
}

/** Returns the account of the company's first administrator. */
export async function createCompany(context: ServerContext, input: NewCompany): Promise<Account> {
  const passwordHash = await hashNewPassword(context.database.connection, input);
  const company = buildCompany(input);

  return context.database.connection.transaction().execute(async (connection) => {
    await connection
      .insertInto('companyCounters')
      .values({ companyId: company.id, version: 0, historyToken: createHistoryToken(0), nextDeviceNumber: 1 })
      .execute();
    return lockCompany(context, { connection, companyId: company.id }, async (transaction) => {
      await transaction.store.insertRows('companies', [company]);
      return createUser(context, transaction, {
        name: input.userName,
        email: input.email,
        role: 'admin',
        passwordHash,
      });
    });
  });
}
