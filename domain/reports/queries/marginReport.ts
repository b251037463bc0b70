import { sql, type RawBuilder } from 'kysely';
import { EXPENSE_COLUMNS, selectExpenses } from './expensesReport';
import type { Reader } from '../../database/store';
import type { Company } from '../../models/company';
import { DISCOUNT_CODES } from '../../models/order';
import { getCompany } from '../../queries/company';
import {
  CREDIT_NOTE_LINE_COLUMNS,
  INVOICE_LINE_COLUMNS,
  selectCreditNoteLines,
  selectInvoiceLines,
} from '../documentFacts';
import { buildEquality, buildNegatedSum, buildSum, createFactSource } from '../factSource';
import { calculatePercent, type Figures } from '../figures';
import { buildPeriodReport } from '../periodReport';
import type { Report } from '../report';
import type { ReportRequest } from '../reportRequest';

function deriveFigures({
  subtotalCents = 0,
  costCents = 0,
  lossCents = 0,
  expenseCents = 0,
}: Figures): Figures {
  const marginCents = subtotalCents - costCents;
  return {
    marginCents,
    marginPercent: calculatePercent(marginCents, subtotalCents),
    netCents: marginCents - lossCents - expenseCents,
  };
}

/** The cost of a line's goods. In Costa Rica, a bonus line also costs the IVA that the issuer bears on it. */
function buildLineCost(table: 'orderLines' | 'creditNoteLines', { country }: Company): RawBuilder<number> {
  const goodsCents = sql<number>`coalesce(${sql.ref('stockMoveCosts.costCents')}, 0)`;
  if (country !== 'CR') {
    return goodsCents;
  }
  const isBonus = buildEquality(`${table}.discountCode`, DISCOUNT_CODES.bonus);
  const taxPercent = sql`cast(${sql.ref(`${table}.taxPercent`)} as numeric)`;
  const issuerTaxCents = sql`cast(round(${sql.ref(`${table}.grossCents`)} * ${taxPercent} / 100.0) as bigint)`;
  return sql`${goodsCents} + case when ${isBonus} then ${issuerTaxCents} else 0 end`;
}

/** Sales without tax against their cost at sale time, then losses and expenses. */
export async function getMarginReport(reader: Reader, request: ReportRequest): Promise<Report> {
  const company = await getCompany(reader);
  const invoiceLines = selectInvoiceLines(reader).leftJoin(
    'stockMoveCosts',
    'stockMoveCosts.id',
    'orderLines.id',
  );
  const creditNoteLines = selectCreditNoteLines(reader).leftJoin(
    'stockMoveCosts',
    'stockMoveCosts.id',
    'creditNoteLines.id',
  );
  const invoices = createFactSource(invoiceLines, {
    ...INVOICE_LINE_COLUMNS,
    measures: {
      productQuantity: buildSum('orderLines.quantity'),
      subtotalCents: buildSum('orderLines.netCents'),
      costCents: buildSum(buildLineCost('orderLines', company)),
    },
  });
  // The cost of damaged goods moves from costCents to lossCents, so that net deducts it once.
  const creditNotes = createFactSource(creditNoteLines, {
    ...CREDIT_NOTE_LINE_COLUMNS,
    measures: {
      productQuantity: buildNegatedSum('creditNoteLines.quantity'),
      subtotalCents: buildNegatedSum('creditNoteLines.netCents'),
      costCents: buildNegatedSum(buildLineCost('creditNoteLines', company)),
      lossCents: buildSum('stockMoveCosts.costCents', buildEquality('creditNoteLines.condition', 'damaged')),
    },
  });
  const expenses = createFactSource(selectExpenses(reader), {
    ...EXPENSE_COLUMNS,
    measures: { expenseCents: buildSum('amountCents') },
  });
  return buildPeriodReport(reader, request, {
    sources: [invoices, creditNotes, expenses],
    deriveFigures,
    sortMeasure: 'netCents',
  });
}
