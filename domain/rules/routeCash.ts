import { sumBy } from '../utils/collections';
import type { Expense } from '../models/expense';
import type { Payment } from '../models/payment';
import type { CashFlow, RouteSettlement } from '../models/routeSettlement';

type CashPayment = Pick<Payment, 'kind' | 'method' | 'amountCents' | 'roundingCents' | 'reversedAt'>;
type CashExpense = Pick<Expense, 'amountCents' | 'paidFrom' | 'voidedAt'>;

export function calculateCashFlow(
  openingCashCents: number,
  payments: readonly CashPayment[],
  expenses: readonly CashExpense[],
): CashFlow {
  function sumCashPayments(kind: Payment['kind']): number {
    return sumBy(
      payments.filter(
        (payment) => payment.kind === kind && payment.method === 'cash' && payment.reversedAt === null,
      ),
      (payment) => payment.amountCents + payment.roundingCents,
    );
  }
  return {
    openingCashCents,
    cashSalesCents: sumCashPayments('sale'),
    cashCollectionsCents: sumCashPayments('collection'),
    cashRefundsCents: sumCashPayments('refund'),
    cashExpensesCents: sumAmounts(
      expenses.filter((expense) => expense.paidFrom === 'route_cash' && expense.voidedAt === null),
    ),
  };
}

export function sumAmounts(items: readonly { amountCents: number }[]): number {
  return sumBy(items, (item) => item.amountCents);
}

export function calculateExpectedCash(cashFlow: CashFlow, depositsCents: number): number {
  const receivedCents = cashFlow.cashSalesCents + cashFlow.cashCollectionsCents;
  const paidOutCents = cashFlow.cashRefundsCents + cashFlow.cashExpensesCents + depositsCents;
  return cashFlow.openingCashCents + receivedCents - paidOutCents;
}

/** Positive when cash is over, negative when it is short. */
export function calculateCashDifference(
  cash: Pick<RouteSettlement, 'expectedCashCents' | 'countedCashCents'>,
): number {
  return cash.countedCashCents - cash.expectedCashCents;
}

/** The number of bills or coins, keyed by their value in cents. */
export type DenominationCounts = Record<string, number>;

export function sumDenominations(counts: DenominationCounts): number {
  return sumBy(Object.entries(counts), ([valueCents, count]) => Number(valueCents) * count);
}
