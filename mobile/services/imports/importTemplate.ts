import type { Language } from '@carreta/domain/api/auth';
import type { Reader } from '@carreta/domain/database/store';
import type { Company } from '@carreta/domain/models/company';
import { getImportFields, type ImportField, type ImportKind } from '@carreta/domain/models/import';
import { getCompany } from '@carreta/domain/queries/company';
import type { TFunction } from 'i18next';
import { getDecimalMark } from '../../utils/formatters';
import type { SharedFile } from '../device/deviceServices';
import { BYTE_ORDER_MARK, formatCsvRows } from '../files/csvFormat';
import type { Session } from '../session/session';

type TemplateRow = Partial<Record<ImportField, string | null>>;

async function listTemplateRows(
  reader: Reader,
  company: Company,
  kind: ImportKind,
  t: TFunction,
): Promise<TemplateRow[]> {
  switch (kind) {
    case 'customers':
      return [
        {
          name: t('imports.template.customerName'),
          phone: '2260-1234',
          address: t('imports.template.address'),
          creditLimit: '50000',
          creditDays: '8',
        },
      ];
    case 'products':
      return [
        {
          name: t('imports.template.productName'),
          sku: 'ABC-123',
          category: t('imports.template.category'),
          unit: t('common.units.unit'),
          price: '450',
          taxPercent: `${company.defaultTaxPercent}%`,
          unitCost: '310',
          caseSize: '24',
          minimumQuantity: '48',
        },
      ];
    case 'stock': {
      const products = await reader
        .selectFrom('products')
        .select(['sku', 'name as product'])
        .where('archivedAt', 'is', null)
        .orderBy('name')
        .execute();
      return products.map((product) => ({ ...product, quantity: '0' }));
    }
    case 'balances': {
      const customers = await reader
        .selectFrom('customers')
        .select(['name as customer', 'taxIdNumber as taxId'])
        .where('archivedAt', 'is', null)
        .orderBy('name')
        .execute();
      return customers.map((customer) => ({ ...customer, amount: '0' }));
    }
  }
}

/** Customers and products get one example row. Stock and balances list the company's own records at zero. */
export async function buildImportTemplate(
  { reader }: Session,
  kind: ImportKind,
  { t, language }: { t: TFunction; language: Language },
): Promise<SharedFile> {
  const company = await getCompany(reader);
  const fields = getImportFields(kind, company.country);
  const header = fields.map((field) => t(`imports.fields.${field}`));
  const rows = (await listTemplateRows(reader, company, kind, t)).map((row) =>
    fields.map((field) => row[field] ?? ''),
  );
  const decimalMark = getDecimalMark(language, company.country);
  return {
    name: `${t(`imports.kinds.${kind}.fileName`)}.csv`,
    mimeType: 'text/csv',
    writeContent: (write) => write(BYTE_ORDER_MARK + formatCsvRows([header, ...rows], decimalMark)),
  };
}
