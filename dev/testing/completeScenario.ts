import { createCategory } from '@carreta/mobile/services/entities/categoryService';
import { createCreditOverride } from '@carreta/mobile/services/entities/creditOverrideService';
import { recordExpense } from '@carreta/mobile/services/entities/expenseService';
import { createPriceList } from '@carreta/mobile/services/entities/priceListService';
import { createPromotion } from '@carreta/mobile/services/entities/promotionService';
import { synchronizeSessions } from './accounts';
import { unwrapResult } from './builders';
import { buildPromotionFields, VOLUME_OFFER } from './promotions';
import { buildExpenseInput, closeBalancedRun, startScenarioRun } from './routeRuns';
import { createBillableScenario } from './eBilling';
import { sellUnits, type RouteScenario } from './routeScenario';
import { collectCents, preorderUnits, returnUnits } from './salesActions';
import type { ServerHandle } from '../fakes/nodeRuntime';

export interface CompleteScenario extends RouteScenario {
  categoryId: string;
  priceListId: string;
  promotionId: string;
  settlementId: string;
  routeRunId: string;
  invoiceId: string;
  preorderId: string;
  paymentId: string;
  creditNoteId: string;
  creditOverrideId: string;
  expenseId: string;
}

/**
 * Adds one open document of every kind, made by the seller, and syncs. amountCents is the opening cash and
 * the amount of the payment, the expense and the credit override.
 */
export async function addEveryDocument(
  scenario: RouteScenario,
  amountCents: number,
): Promise<CompleteScenario> {
  const { admin, seller, customerId } = scenario;
  const settlementId = await startScenarioRun(scenario);
  const cashInvoiceId = await sellUnits(seller, scenario, 2);
  await closeBalancedRun(seller, settlementId);

  const ids = {
    categoryId: await createCategory(admin, 'Bebidas'),
    priceListId: await createPriceList(admin, 'Mayoreo'),
    promotionId: await createPromotion(
      admin,
      buildPromotionFields(scenario.productId, { offer: VOLUME_OFFER }),
    ),
    settlementId,
    routeRunId: await startScenarioRun(scenario, { openingCashCents: amountCents }),
    invoiceId: await sellUnits(seller, scenario, 3, 'credit'),
    preorderId: await preorderUnits(seller, scenario, 4, '2099-01-01'),
    paymentId: await collectCents(seller, scenario, amountCents),
    creditNoteId: await returnUnits(seller, cashInvoiceId, 1),
    creditOverrideId: await createCreditOverride(seller, {
      customerId,
      amountCents,
      reason: 'Fiestas patronales',
    }),
    expenseId: unwrapResult(await recordExpense(seller, buildExpenseInput(scenario, { amountCents }))),
  };
  await synchronizeSessions(seller, admin, seller);
  return { ...scenario, ...ids };
}

export async function createCompleteScenario(server: ServerHandle): Promise<CompleteScenario> {
  const scenario = await createBillableScenario(server, {
    customer: { creditLimitCents: 50_000_00, latitude: 10, longitude: -84.12 },
  });
  return addEveryDocument(scenario, 1_000_00);
}
