import { getTaxIdTypes, type CountryCode } from '@carreta/domain/countries/countries';
import { isValidTaxId } from '@carreta/domain/countries/taxId';
import { EMPTY_CUSTOMER_FIELDS, type CustomerFields } from '@carreta/domain/models/customer';
import type { ImportIssue, ImportValues } from '@carreta/domain/models/import';
import { taxIdTypeSchema, type TaxIdType } from '@carreta/domain/models/party';
import { createFailure, createSuccess, type Result } from '@carreta/domain/models/result';
import { roundToCents } from '@carreta/domain/rules/money';

function listCandidateTypes(
  values: ImportValues,
  country: CountryCode,
  current: CustomerFields,
): TaxIdType[] {
  if (values.taxIdType !== undefined) {
    return [taxIdTypeSchema.parse(values.taxIdType)];
  }
  if (current.taxIdType !== null && (values.taxId === undefined || values.taxId === current.taxIdNumber)) {
    return [current.taxIdType];
  }
  // Any text is a valid foreign ID, so inferring that type would hide typing errors.
  return getTaxIdTypes(country).filter((type) => type !== 'foreign');
}

/** Applies a row to a customer's current fields. A field without a value stays as it is. */
export function mergeCustomerFields(
  values: ImportValues,
  country: CountryCode,
  current = EMPTY_CUSTOMER_FIELDS,
): Result<CustomerFields, ImportIssue> {
  const taxIdNumber = values.taxId ?? current.taxIdNumber;
  const taxIdType =
    taxIdNumber === null
      ? null
      : listCandidateTypes(values, country, current).find((type) => isValidTaxId(country, type, taxIdNumber));
  if (taxIdType === undefined) {
    return createFailure({ code: 'invalid_tax_id', field: 'taxId', value: taxIdNumber ?? undefined });
  }
  const fields = {
    ...current,
    name: values.name ?? current.name,
    legalName: values.legalName ?? current.legalName,
    taxIdType,
    taxIdNumber,
    phone: values.phone ?? current.phone,
    email: values.email ?? current.email,
    address: values.address ?? current.address,
    activityCode: values.activityCode ?? current.activityCode,
    creditLimitCents:
      values.creditLimit === undefined ? current.creditLimitCents : roundToCents(values.creditLimit),
    creditDays: Number(values.creditDays ?? current.creditDays),
  };
  return fields.creditLimitCents > 0 && fields.creditDays === 0
    ? createFailure({ code: 'credit_days_required', field: 'creditDays' })
    : createSuccess(fields);
}
