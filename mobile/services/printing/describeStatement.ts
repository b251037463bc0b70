import type { Order } from '@carreta/domain/models/order';
import type { Payment } from '@carreta/domain/models/payment';
import { listOpenInvoices } from '@carreta/domain/queries/receivables';
import { sumBy } from '@carreta/domain/utils/collections';
import { addDays } from '@carreta/domain/utils/dates';
import { buildIssuer, buildReceiver } from '@carreta/domain/rules/parties';
import { describeAmounts, describeGrandTotal, describeParty, type DocumentContext } from './documentParts';
import type { PrintDocument, PrintedTable } from './printDocument';

/** Within the history that every phone holds. */
const PAYMENT_HISTORY_DAYS = 30;

function describeOpenInvoices(
  { t, formatters: { formatAmount, formatFullDate } }: DocumentContext,
  invoices: readonly Order[],
): PrintedTable {
  return {
    columns: [
      t('customers.openInvoices'),
      t('printing.date'),
      t('printing.columns.dueDate'),
      t('printing.total'),
      t('printing.columns.balanceDue'),
    ],
    rows: invoices.map(({ number, businessDate, dueDate, totalCents, balanceDueCents }) => {
      const dueDateText = formatFullDate(dueDate ?? businessDate);
      return {
        cells: [
          number,
          formatFullDate(businessDate),
          dueDateText,
          formatAmount(totalCents),
          formatAmount(balanceDueCents),
        ],
        compactDetail: t('customers.status.due', { date: dueDateText }),
      };
    }),
  };
}

export function describePayments(
  { t, formatters }: DocumentContext,
  heading: string,
  payments: readonly Payment[],
): PrintedTable {
  return {
    columns: [heading, t('printing.date'), t('printing.columns.method'), t('printing.columns.amount')],
    rows: payments.map(({ number, businessDate, method, reference, amountCents }) => {
      const dateText = formatters.formatFullDate(businessDate);
      const methodText = [t(`common.paymentMethods.${method}`), reference].filter(Boolean).join(' ');
      return {
        cells: [number, dateText, methodText, formatters.formatAmount(amountCents)],
        compactDetail: `${dateText} ${methodText}`,
      };
    }),
  };
}

export async function describeStatement(
  context: DocumentContext,
  customerId: string,
): Promise<PrintDocument> {
  const { reader, company, today, t, formatters } = context;
  const customer = await reader.getRow('customers', customerId);
  const invoices = await listOpenInvoices(reader, customerId);
  const overdueInvoices = invoices.filter((invoice) => invoice.dueDate !== null && invoice.dueDate < today);
  const payments = await reader
    .selectFrom('payments')
    .selectAll()
    .where('customerId', '=', customerId)
    .where('kind', '=', 'collection')
    .where('reversedAt', 'is', null)
    .where('businessDate', '>', addDays(today, -PAYMENT_HISTORY_DAYS))
    .orderBy('occurredAt')
    .execute();
  const openNotes = await reader
    .selectFrom('creditNotes')
    .select('remainingCents')
    .where('customerId', '=', customerId)
    .where('status', '=', 'open')
    .execute();
  return {
    title: t('printing.titles.statement'),
    number: null,
    marks: [],
    issuer: describeParty(context, buildIssuer(company)),
    receiver: describeParty(context, buildReceiver(customer)),
    facts: [
      { label: t('printing.date'), value: formatters.formatFullDate(today) },
      ...describeAmounts(context, [[t('customers.form.creditLimit'), customer.creditLimitCents]]),
    ],
    tables: [
      describePayments(context, t('printing.recentPayments', { dayCount: PAYMENT_HISTORY_DAYS }), payments),
      describeOpenInvoices(context, invoices),
    ],
    totals: [
      describeGrandTotal(context, t('customers.balance'), customer.balanceCents),
      ...describeAmounts(context, [
        [t('customers.status.overdue'), sumBy(overdueInvoices, (invoice) => invoice.balanceDueCents)],
        [t('printing.unappliedCredit'), sumBy(openNotes, (note) => note.remainingCents)],
      ]),
    ],
    notes: [],
    signatureLabel: null,
  };
}
