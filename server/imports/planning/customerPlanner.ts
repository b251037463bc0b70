import { pickChangedFields } from '@carreta/domain/commands/fieldChanges';
import { MAX_STOPS_PER_ROUTE } from '@carreta/domain/commands/routes/routeStops';
import type { Reader } from '@carreta/domain/database/store';
import type { Customer } from '@carreta/domain/models/customer';
import type { ImportIssue, ImportValues } from '@carreta/domain/models/import';
import { createFailure, createSuccess, type Result } from '@carreta/domain/models/result';
import { groupBy, indexById } from '@carreta/domain/utils/collections';
import { convertCentsToDecimal, roundUnitAmount } from '@carreta/domain/rules/money';
import { mergeCustomerFields } from './customerFields';
import {
  createLookup,
  normalizeName,
  pickPreviousValues,
  selectMatch,
  type PlanContext,
  type Planner,
} from './planner';

type CustomerMatcher = (values: ImportValues) => Result<Customer | undefined, ImportIssue>;

/** Yields the id of the route that the customer must be added to, or null. */
type StopPlanner = (values: ImportValues, customerId?: string) => Result<string | null, ImportIssue>;

/** The branches of a chain share a tax ID and unrelated shops share names, so a match considers both. */
async function createCustomerMatcher(
  reader: Reader,
  fileValues: readonly ImportValues[],
): Promise<CustomerMatcher> {
  const customers = await reader.selectFrom('customers').selectAll().execute();
  const findByName = createLookup(customers, (customer) => customer.name);
  const findByTaxId = createLookup(customers, (customer) => customer.taxIdNumber);
  const findRowsByName = createLookup(fileValues, (values) => values.name ?? null);
  const findRowsByTaxId = createLookup(fileValues, (values) => values.taxId ?? null);

  function listRenamedCustomers(taxId: string | undefined): Customer[] {
    const owners = findByTaxId(taxId);
    const isUnique = owners.length === 1 && findRowsByTaxId(taxId).length === 1;
    return isUnique ? owners.filter((owner) => findRowsByName(owner.name).length === 0) : [];
  }

  return (values) => {
    const nameMatches = findByName(values.name);
    const matches = [
      nameMatches.filter((customer) => customer.taxIdNumber === (values.taxId ?? null)),
      nameMatches.filter((customer) => customer.taxIdNumber === null || values.taxId === undefined),
      listRenamedCustomers(values.taxId),
    ].find((candidates) => candidates.length > 0);
    return matches ? selectMatch(matches, 'name', values) : createSuccess(undefined);
  };
}

async function createStopPlanner(reader: Reader): Promise<StopPlanner> {
  const findRoutes = createLookup(
    await reader.selectFrom('routes').selectAll().execute(),
    (route) => route.name,
  );
  const stops = await reader
    .selectFrom('routeStops')
    .select(['routeId', 'customerId'])
    .where('removedAt', 'is', null)
    .execute();
  const stopsByRouteId = groupBy(stops, (stop) => stop.routeId);
  const stopCounts = new Map<string, number>();

  return (values, customerId) => {
    if (values.route === undefined) {
      return createSuccess(null);
    }
    const route = selectMatch(findRoutes(values.route), 'route', values);
    if (!route.ok) {
      return route;
    }
    const routeId = route.value.id;
    const currentStops = stopsByRouteId.get(routeId) ?? [];
    if (currentStops.some((stop) => stop.customerId === customerId)) {
      return createSuccess(null);
    }
    const stopCount = (stopCounts.get(routeId) ?? currentStops.length) + 1;
    stopCounts.set(routeId, stopCount);
    return stopCount > MAX_STOPS_PER_ROUTE
      ? createFailure({ code: 'route_full', field: 'route', value: values.route })
      : createSuccess(routeId);
  };
}

export async function createCustomerPlanner(
  { reader, company }: PlanContext,
  fileValues: readonly ImportValues[],
): Promise<Planner> {
  const matchCustomer = await createCustomerMatcher(reader, fileValues);
  const planStop = await createStopPlanner(reader);
  const priceLists = await reader.selectFrom('priceLists').selectAll().execute();
  const priceListsById = indexById(priceLists);
  const findPriceLists = createLookup(priceLists, (priceList) => priceList.name);

  return (values) => {
    const { name } = values;
    if (name === undefined) {
      return createFailure({ code: 'required', field: 'name' });
    }
    const match = matchCustomer(values);
    if (!match.ok) {
      return match;
    }
    const current = match.value;
    const merged = mergeCustomerFields(values, company.country, current);
    if (!merged.ok) {
      return merged;
    }
    const priceList =
      values.priceList === undefined
        ? createSuccess(null)
        : selectMatch(findPriceLists(values.priceList), 'priceList', values);
    if (!priceList.ok) {
      return priceList;
    }
    const stop = planStop(values, current?.id);
    if (!stop.ok) {
      return stop;
    }

    const routeId = stop.value;
    const fields = { ...merged.value, priceListId: priceList.value?.id ?? merged.value.priceListId };
    if (!current) {
      const keys = [`${normalizeName(name)}:${fields.taxIdNumber}`];
      return createSuccess({
        keys,
        name,
        values,
        status: 'new',
        action: { type: 'createCustomer', fields, routeId },
      });
    }

    const row = { keys: [current.id], name, values };
    const changes = pickChangedFields(current, fields);
    if (Object.keys(changes).length === 0 && routeId === null) {
      return createSuccess({ ...row, status: 'unchanged' });
    }
    const currentValues = {
      ...current,
      taxId: current.taxIdNumber,
      creditLimit: roundUnitAmount(convertCentsToDecimal(current.creditLimitCents)),
      creditDays: String(current.creditDays),
      priceList: changes.priceListId ? priceListsById.get(current.priceListId ?? '')?.name : values.priceList,
      route: routeId === null ? values.route : null,
    };
    return createSuccess({
      ...row,
      status: 'changed',
      previousValues: pickPreviousValues(currentValues, values),
      action: { type: 'updateCustomer', id: current.id, changes, routeId },
    });
  };
}
