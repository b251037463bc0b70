import type { CountryCode } from '@carreta/domain/countries/countries';
import { isValidTaxId, normalizeTaxId } from '@carreta/domain/countries/taxId';
import { activityCodeSchema } from '@carreta/domain/ebilling/validation';
import { customerFieldsSchema, type Customer, type CustomerFields } from '@carreta/domain/models/customer';
import { taxIdSchema, taxIdTypeSchema } from '@carreta/domain/models/party';
import { idSchema } from '@carreta/domain/models/primitives';
import { convertCentsToDecimal } from '@carreta/domain/rules/money';
import { z } from 'zod';
import type { Formatters } from '../../utils/formatters';
import { allowEmpty, centsInput, defaultToZero, integerInput } from '../../utils/formSchemas';

const { shape } = customerFieldsSchema;

const valuesSchema = customerFieldsSchema.extend({
  legalName: allowEmpty(shape.legalName),
  taxIdType: taxIdTypeSchema,
  taxIdNumber: allowEmpty(z.string().overwrite(normalizeTaxId).pipe(taxIdSchema)),
  phone: allowEmpty(shape.phone),
  email: allowEmpty(shape.email),
  address: allowEmpty(shape.address),
  activityCode: allowEmpty(activityCodeSchema),
  creditLimitCents: defaultToZero(centsInput.pipe(shape.creditLimitCents)),
  creditDays: defaultToZero(integerInput.pipe(shape.creditDays)),
  priceListId: allowEmpty(idSchema),
  routeId: allowEmpty(idSchema),
});

export type CustomerFormValues = z.input<typeof valuesSchema>;

export interface CustomerFormOutput {
  fields: CustomerFields;
  routeId: string | null;
}

export function createCustomerFormSchema(
  country: CountryCode,
): z.ZodType<CustomerFormOutput, CustomerFormValues> {
  return valuesSchema
    .refine(
      ({ taxIdType, taxIdNumber }) => taxIdNumber === null || isValidTaxId(country, taxIdType, taxIdNumber),
      {
        path: ['taxIdNumber'],
        params: { code: 'invalid_tax_id' },
      },
    )
    .refine(({ creditLimitCents, creditDays }) => creditLimitCents === 0 || creditDays > 0, {
      path: ['creditDays'],
      params: { code: 'credit_days_required' },
    })
    .transform(({ routeId, ...fields }) => ({
      fields: { ...fields, taxIdType: fields.taxIdNumber === null ? null : fields.taxIdType },
      routeId,
    }));
}

export function buildCustomerFormValues(
  customer: Customer | null,
  routeId: string,
  { formatInput }: Formatters,
): CustomerFormValues {
  return {
    name: customer?.name ?? '',
    legalName: customer?.legalName ?? '',
    taxIdType: customer?.taxIdType ?? 'physical',
    taxIdNumber: customer?.taxIdNumber ?? '',
    phone: customer?.phone ?? '',
    email: customer?.email ?? '',
    address: customer?.address ?? '',
    postalCode: customer?.postalCode ?? null,
    activityCode: customer?.activityCode ?? '',
    latitude: customer?.latitude ?? null,
    longitude: customer?.longitude ?? null,
    creditLimitCents: formatInput(convertCentsToDecimal(customer?.creditLimitCents ?? 0)),
    creditDays: String(customer?.creditDays ?? 0),
    priceListId: customer?.priceListId ?? '',
    archivedAt: customer?.archivedAt ?? null,
    routeId,
  };
}
