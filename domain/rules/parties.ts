import type { Company } from '../models/company';
import type { Customer } from '../models/customer';
import type { Party } from '../models/party';

function buildParty(source: Company | Customer, taxIdNumber: string | null): Party {
  return {
    name: source.legalName ?? source.name,
    tradeName: source.legalName === null ? null : source.name,
    taxIdType: source.taxIdType,
    taxIdNumber,
    phone: source.phone,
    email: source.email,
    address: source.address,
    postalCode: source.postalCode,
    activityCode: source.activityCode,
  };
}

export function buildIssuer(company: Company): Party {
  return buildParty(company, company.taxId);
}

export function buildReceiver(customer: Customer): Party {
  return buildParty(customer, customer.taxIdNumber);
}
