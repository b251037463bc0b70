import { listFiscalIssues, type FiscalIssue } from '@carreta/domain/ebilling/validation';
import type { CreditOverride } from '@carreta/domain/models/creditOverride';
import type { Customer } from '@carreta/domain/models/customer';
import type { OrderLineFields } from '@carreta/domain/models/order';
import type { BusinessDate } from '@carreta/domain/models/primitives';
import { authorizeCredit, calculateCreditExcessCents } from '@carreta/domain/rules/credit';
import { addDays } from '@carreta/domain/utils/dates';
import { calculateTotals } from '@carreta/domain/rules/lineAmounts';
import { isOnSale, priceOrderLines, type DraftLine } from '@carreta/domain/rules/orderPricing';
import { useWatch } from 'react-hook-form';
import {
  createCheckoutSchema,
  EXACT_CASH_VALUES,
  previewCheckout,
  type CheckoutForm,
  type CheckoutPreview,
  type CheckoutValues,
} from './checkoutForm';
import { useCreditOverrides } from './useOrders';
import { useProfile } from '../../context/SessionContext';
import type { OrderCatalog } from '../../services/queries/orderEditorQueries';
import { useZodForm } from '../core/useZodForm';
import { useSalesErrorText } from '../salesDocuments/useSalesErrorText';

export interface CreditCheck {
  customer: Customer;
  financedCents: number;
  availableCents: number;
  excessCents: number;
  dueDate: BusinessDate;
  status: 'within_limit' | 'exceeded' | 'requested' | 'denied' | 'granted';
}

function getCreditStatus(
  customer: Customer,
  overrides: readonly CreditOverride[],
  financedCents: number,
  today: BusinessDate,
): CreditCheck['status'] {
  const authorization = authorizeCredit(customer, overrides, financedCents);
  if (authorization.ok) {
    return authorization.value ? 'granted' : 'within_limit';
  }
  const excessCents = calculateCreditExcessCents(customer, financedCents);
  const request = overrides.find(
    (override) => override.businessDate === today && override.amountCents >= excessCents,
  );
  return request?.status === 'requested' || request?.status === 'denied' ? request.status : 'exceeded';
}

export interface Checkout extends CheckoutPreview {
  form: CheckoutForm;
  values: CheckoutValues;
  pricedLines: OrderLineFields[];
  totalCents: number;
  /** Null on cash terms. */
  credit: CreditCheck | null;
  fiscalIssues: FiscalIssue[];
}

export function useCheckout({ customer, pricing }: OrderCatalog, lines: readonly DraftLine[]): Checkout {
  const { company, today } = useProfile();
  const overrides = useCreditOverrides(customer?.id ?? null);
  // A sync may archive a product at this step. Saving then refuses the invoice and names the product.
  const linesOnSale = lines.filter((line) => isOnSale(pricing, line.productId));
  const pricedLines = priceOrderLines(pricing, linesOnSale);
  const { totalCents } = calculateTotals(pricedLines);
  const amounts = { totalCents, cashRoundingCents: company.cashRoundingCents };
  const form = useZodForm(createCheckoutSchema(amounts, useSalesErrorText()), EXACT_CASH_VALUES);
  const values = useWatch({
    control: form.control,
    compute: (currentValues: CheckoutValues) => currentValues,
  });
  const preview = previewCheckout(values, amounts);

  const financedCents = preview.remainderCents;
  const credit =
    customer && values.terms === 'credit'
      ? {
          customer,
          financedCents,
          availableCents: Math.max(0, customer.creditLimitCents - customer.balanceCents),
          excessCents: calculateCreditExcessCents(customer, financedCents),
          dueDate: addDays(today, customer.creditDays),
          status: getCreditStatus(customer, overrides, financedCents, today),
        }
      : null;
  const fiscalIssues = listFiscalIssues({ company, customer, lines: pricedLines, terms: values.terms });
  return { ...preview, form, values, pricedLines, totalCents, credit, fiscalIssues };
}
