import { expenseCategorySchema } from '@carreta/domain/models/expense';
import { paymentMethodSchema } from '@carreta/domain/models/payment';
import { VISIT_REASONS } from '@carreta/domain/models/visit';
import type { ReportDocument, ReportRow } from '@carreta/domain/reports/report';
import { NULL_ROW_ID, type Grouping, type ReportKind } from '@carreta/domain/reports/reportRequest';
import type { TFunction } from 'i18next';

// The texts of a report's rows, shared by its screen and its CSV file.

function getMethodLabel(t: TFunction, method: string): string {
  return t(`common.paymentMethods.${paymentMethodSchema.parse(method)}`);
}

function getCategoryLabel(t: TFunction, category: string): string {
  return t(`expenses.categories.${expenseCategorySchema.parse(category)}`);
}

function getReasonLabel(t: TFunction, reason: string): string {
  return t(`routeRuns.reasons.${VISIT_REASONS.find((knownReason) => knownReason === reason) ?? 'other'}`);
}

/** Null for a visit without a reason. */
export function getDocumentReference(t: TFunction, { type, reference }: ReportDocument): string | null {
  if (reference !== null && type === 'expense') {
    return getCategoryLabel(t, reference);
  }
  return reference !== null && type === 'visit' ? getReasonLabel(t, reference) : reference;
}

function getUnnamedDocumentLabel(t: TFunction, { type }: ReportDocument): string {
  switch (type) {
    case 'expense':
      return t('reports.unnamed.expense');
    case 'visit':
      return t('reports.unnamed.reassigned');
    default:
      return t('common.walkInCustomer');
  }
}

/** The label of a day is its BusinessDate, which a screen formats. */
export function getRowLabel(t: TFunction, grouping: Grouping, { id, name, document }: ReportRow): string {
  if (name !== null) {
    return name;
  }
  if (document) {
    return getUnnamedDocumentLabel(t, document);
  }
  switch (grouping) {
    case 'day':
      return id;
    case 'taxRate':
      return t('reports.taxRate', { percent: Number(id) });
    case 'method':
      return getMethodLabel(t, id);
    case 'category':
      return getCategoryLabel(t, id);
    case 'customer':
    case 'product':
    case 'route':
    case 'truck':
      return t(`reports.unnamed.${id === NULL_ROW_ID ? grouping : 'reassigned'}`);
    default:
      return t('reports.unnamed.reassigned');
  }
}

export function getBreakdownLabel(t: TFunction, kind: ReportKind, id: string): string {
  switch (kind) {
    case 'collections':
      return getMethodLabel(t, id);
    case 'expenses':
      return getCategoryLabel(t, id);
    case 'visits':
      return getReasonLabel(t, id);
    case 'stock':
      return id === 'truck' ? t('trucks.title') : t('stock.warehouses.title');
    default:
      throw new RangeError(`the report of kind "${kind}" has no breakdown, received id "${id}"`);
  }
}
