import type { CountryCode } from '@carreta/domain/countries/countries';
import { isValidTaxId, normalizeTaxId } from '@carreta/domain/countries/taxId';
import { companyFieldsSchema, type Company, type CompanyFields } from '@carreta/domain/models/company';
import { convertCentsToDecimal } from '@carreta/domain/rules/money';
import { z } from 'zod';
import type { Formatters } from '../../utils/formatters';
import { allowEmpty, centsInput, percentInput } from '../../utils/formSchemas';

const { shape } = companyFieldsSchema;

const valuesSchema = companyFieldsSchema.extend({
  legalName: allowEmpty(shape.legalName),
  taxId: z.string().overwrite(normalizeTaxId).pipe(shape.taxId),
  phone: allowEmpty(shape.phone),
  email: allowEmpty(shape.email),
  address: allowEmpty(shape.address),
  defaultTaxPercent: percentInput,
  cashRoundingCents: centsInput.pipe(shape.cashRoundingCents),
});

type CompanyFormValues = z.input<typeof valuesSchema>;

export function createCompanyFormSchema(country: CountryCode): z.ZodType<CompanyFields, CompanyFormValues> {
  return valuesSchema.refine(({ taxIdType, taxId }) => isValidTaxId(country, taxIdType, taxId), {
    path: ['taxId'],
    params: { code: 'invalid_tax_id' },
  });
}

export function buildCompanyFormValues(company: Company, { formatInput }: Formatters): CompanyFormValues {
  const { name, taxIdType, taxId, postalCode, activityCode, timeZone } = company;
  return {
    name,
    taxIdType,
    taxId,
    postalCode,
    activityCode,
    timeZone,
    legalName: company.legalName ?? '',
    phone: company.phone ?? '',
    email: company.email ?? '',
    address: company.address ?? '',
    defaultTaxPercent: formatInput(company.defaultTaxPercent),
    cashRoundingCents: formatInput(convertCentsToDecimal(company.cashRoundingCents)),
  };
}
