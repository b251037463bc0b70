import { createHash } from 'node:crypto';
import type { OpeningBalance } from '@carreta/domain/commands/customers/recordOpeningBalance';
import type { Reader } from '@carreta/domain/database/store';
import type { Customer } from '@carreta/domain/models/customer';
import type { ImportIssue, ImportValues } from '@carreta/domain/models/import';
import type { Order } from '@carreta/domain/models/order';
import type { BusinessDate } from '@carreta/domain/models/primitives';
import { createFailure, createSuccess, type Result } from '@carreta/domain/models/result';
import { groupBy } from '@carreta/domain/utils/collections';
import { addDays } from '@carreta/domain/utils/dates';
import { roundToCents } from '@carreta/domain/rules/money';
import { createLookup, normalizeName, selectMatch, type PlanContext, type Planner } from './planner';

const DEBT_KEY_LENGTH = 32;

type ImportedBalance = Pick<
  Order,
  'id' | 'number' | 'status' | 'totalCents' | 'businessDate' | 'dueDate' | 'note'
>;

async function createCustomerMatcher(
  reader: Reader,
): Promise<(values: ImportValues) => Result<Customer, ImportIssue>> {
  const customers = await reader.selectFrom('customers').selectAll().execute();
  const findByName = createLookup(customers, (customer) => customer.name);
  const findByLegalName = createLookup(customers, (customer) => customer.legalName);
  const findByTaxId = createLookup(customers, (customer) => customer.taxIdNumber);

  return (values) => {
    const nameMatches = [...new Set([...findByName(values.customer), ...findByLegalName(values.customer)])];
    if (values.taxId === undefined) {
      return selectMatch(nameMatches, 'customer', values);
    }
    const owners = findByTaxId(values.taxId);
    if (owners.length === 0) {
      return selectMatch(
        nameMatches.filter((customer) => customer.taxIdNumber === null),
        'taxId',
        values,
      );
    }
    const matches = owners.filter((owner) => nameMatches.length === 0 || nameMatches.includes(owner));
    return matches.length === 0
      ? createFailure({
          code: 'conflicting_match',
          field: 'taxId',
          value: values.taxId,
          conflict: owners[0]?.name,
        })
      : selectMatch(matches, 'taxId', values);
  };
}

/**
 * Identifies a debt by its customer and invoice number or, without a number, its dates. The amount is left
 * out, so that a corrected amount is not a second debt. An opening balance's id starts with this key.
 */
function buildDebtKey(customerId: string, { reference, issueDate, dueDate }: ImportValues): string {
  // Saving the file again in a spreadsheet can remove a number's leading zeros.
  const identity =
    reference === undefined ? [issueDate, dueDate] : normalizeName(reference).replace(/^0+/, '');
  return createHash('sha256')
    .update(JSON.stringify([customerId, identity]))
    .digest('hex')
    .slice(0, DEBT_KEY_LENGTH);
}

function getDebtKey(balance: ImportedBalance): string {
  return balance.id.slice(0, DEBT_KEY_LENGTH);
}

function resolveDates(
  values: ImportValues,
  creditDays: number,
  today: BusinessDate,
): Result<Pick<OpeningBalance, 'issueDate' | 'dueDate'>, ImportIssue> {
  const issueDate =
    values.issueDate ?? (values.dueDate !== undefined && values.dueDate < today ? values.dueDate : today);
  const dueDate = values.dueDate ?? addDays(issueDate, creditDays);
  if (issueDate > today) {
    return createFailure({ code: 'future_date', field: 'issueDate', value: issueDate });
  }
  return dueDate < issueDate
    ? createFailure({ code: 'due_before_issue', field: 'dueDate', value: dueDate })
    : createSuccess({ issueDate, dueDate });
}

function hasSameValues(
  balance: ImportedBalance,
  amountCents: number,
  { issueDate, dueDate }: ImportValues,
): boolean {
  return (
    balance.totalCents === amountCents &&
    (issueDate === undefined || issueDate === balance.businessDate) &&
    (dueDate === undefined || dueDate === balance.dueDate)
  );
}

export async function createBalancePlanner(
  { reader, today }: PlanContext,
  fileValues: readonly ImportValues[],
): Promise<Planner> {
  const matchCustomer = await createCustomerMatcher(reader);
  const balances = await reader
    .selectFrom('orders')
    .select(['id', 'number', 'customerId', 'status', 'totalCents', 'businessDate', 'dueDate', 'note'])
    .where('kind', '=', 'opening_balance')
    .execute();
  const balancesByKey = groupBy(balances, getDebtKey);
  const fileKeys = new Set(
    fileValues.flatMap((values) => {
      const customer = matchCustomer(values);
      return customer.ok ? [buildDebtKey(customer.value.id, values)] : [];
    }),
  );
  const unmatchedBalances = groupBy(
    balances.filter((balance) => !fileKeys.has(getDebtKey(balance))),
    (balance) => balance.customerId,
  );

  return (values) => {
    const customer = matchCustomer(values);
    if (!customer.ok) {
      return customer;
    }
    if (values.amount === undefined) {
      return createFailure({ code: 'required', field: 'amount' });
    }
    const { id: customerId, name, creditDays } = customer.value;
    const amountCents = roundToCents(values.amount);
    if (amountCents === 0) {
      return createSuccess({ keys: [], name, values, status: 'unchanged' });
    }
    const dates = resolveDates(values, creditDays, today);
    if (!dates.ok) {
      return dates;
    }

    const key = buildDebtKey(customerId, values);
    const earlierVersions = balancesByKey.get(key) ?? [];
    if (earlierVersions.some((balance) => hasSameValues(balance, amountCents, values))) {
      return createSuccess({ keys: [key], name, values, status: 'unchanged' });
    }
    // Only two different invoice numbers prove that a balance from another file is another debt.
    const reference = values.reference ?? null;
    const possibleMatches = (unmatchedBalances.get(customerId) ?? []).filter(
      (balance) => balance.note === null || reference === null,
    );
    const conflict = [...earlierVersions, ...possibleMatches].find((balance) => balance.status !== 'voided');
    if (conflict) {
      return createFailure({ code: 'balance_exists', conflict: conflict.number });
    }
    const balance = {
      id: `${key}-${earlierVersions.length}`,
      customerId,
      amountCents,
      ...dates.value,
      reference,
    };
    return createSuccess({
      keys: [key],
      name,
      values: { ...values, ...dates.value },
      status: 'new',
      action: { type: 'recordOpeningBalance', balance },
    });
  };
}
