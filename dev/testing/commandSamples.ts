import { createCategory, updateCategory } from '@carreta/mobile/services/entities/categoryService';
import {
  applyCreditNote,
  refundCreditNote,
  voidCreditNote,
} from '@carreta/mobile/services/entities/creditNoteService';
import {
  createCreditOverride,
  decideCreditOverride,
} from '@carreta/mobile/services/entities/creditOverrideService';
import { createCustomer, updateCustomer } from '@carreta/mobile/services/entities/customerService';
import { recordExpense, voidExpense } from '@carreta/mobile/services/entities/expenseService';
import { voidInvoice } from '@carreta/mobile/services/entities/invoiceService';
import { reversePayment } from '@carreta/mobile/services/entities/paymentService';
import { cancelPreorder, savePreorder } from '@carreta/mobile/services/entities/preorderService';
import {
  createPriceList,
  setPriceOverride,
  updatePriceList,
} from '@carreta/mobile/services/entities/priceListService';
import { createProduct, updateProduct } from '@carreta/mobile/services/entities/productService';
import { createPromotion, updatePromotion } from '@carreta/mobile/services/entities/promotionService';
import { recordVisit } from '@carreta/mobile/services/entities/routeRunService';
import { createRoute, updateRoute } from '@carreta/mobile/services/entities/routeService';
import { approveSettlement } from '@carreta/mobile/services/entities/settlementService';
import { adjustStock, receiveStock, transferStock } from '@carreta/mobile/services/entities/stockService';
import { setDiscountLimit, updateCompany } from '@carreta/mobile/services/entities/teamService';
import { createTruck, updateTruck } from '@carreta/mobile/services/entities/truckService';
import { createWarehouse, updateWarehouse } from '@carreta/mobile/services/entities/warehouseService';
import { issueFiscalDocument } from '@carreta/mobile/services/eBilling/fiscalDocumentService';
import { resolveReviewItem } from '@carreta/mobile/services/entities/reviewService';
import { saveImport } from '@carreta/mobile/services/imports/saveImport';
import { buildCustomerFields, buildProductFields } from './builders';
import type { CompleteScenario } from './completeScenario';
import { previewFile } from './imports';
import { buildPromotionFields } from './promotions';
import { buildExpenseInput, closeBalancedRun, startScenarioRun } from './routeRuns';
import { buildInvoiceInput, sellUnits } from './routeScenario';
import { collectCents, preorderUnits, returnUnits } from './salesActions';

/** Its invoice was made without a receipt after e-billing was turned on, which raised the review item. */
interface SampleScenario extends CompleteScenario {
  reviewItem: { id: string; referenceId: string };
}

type CommandSamples = Record<string, (scenario: SampleScenario) => Promise<unknown>>;

const name = 'Sample';
const reason = 'Sample';

// By command type: a user action whose last queued command has that type.

export const ADMIN_COMMAND_SAMPLES: CommandSamples = {
  adjustStock: ({ admin, truckId, productId }) =>
    adjustStock(admin, { locationId: truckId, reason, lines: [{ productId, quantityChange: 1 }] }),
  approveSettlement: ({ admin, settlementId }) => approveSettlement(admin, settlementId),
  createCategory: ({ admin }) => createCategory(admin, name),
  createPriceList: ({ admin }) => createPriceList(admin, name),
  createProduct: ({ admin, categoryId }) => createProduct(admin, buildProductFields({ categoryId }), '1'),
  createPromotion: ({ admin, productId }) => createPromotion(admin, buildPromotionFields(productId)),
  createRoute: ({ admin, truckId }) =>
    createRoute(admin, { name, weekdays: '1', sellerId: null, truckId, archivedAt: null }, []),
  createTruck: ({ admin }) =>
    createTruck(admin, { name, plate: name, sellerId: admin.userId, archivedAt: null }),
  createWarehouse: ({ admin }) => createWarehouse(admin, { name, address: null, archivedAt: null }),
  decideCreditOverride: ({ admin, creditOverrideId }) =>
    decideCreditOverride(admin, creditOverrideId, 'granted'),
  grantCreditOverride: ({ admin, customerId }) =>
    createCreditOverride(admin, { customerId, amountCents: 1, reason }),
  receiveStock: ({ admin, warehouseId, productId }) =>
    receiveStock(admin, {
      warehouseId,
      supplierReference: null,
      lines: [{ productId, quantity: 1, unitCost: '1' }],
    }),
  async recordOpeningBalance({ admin, customerId }) {
    const customer = await admin.reader.getRow('customers', customerId);
    const content = `Cliente,Factura,Fecha,Saldo\n${customer.name},${admin.runtime.createId()},2027-01-01,1`;
    return saveImport(admin, await previewFile(admin, 'balances', content));
  },
  resolveReviewItem: ({ admin, reviewItem }) => resolveReviewItem(admin, reviewItem.id),
  reversePayment: ({ admin, paymentId }) => reversePayment(admin, paymentId, reason),
  setDiscountLimit: async ({ admin, seller }) =>
    setDiscountLimit(admin, await admin.reader.getRow('users', seller.userId), '50'),
  setPriceOverride: ({ admin, priceListId, productId }) =>
    setPriceOverride(admin, { priceListId, productId, price: '1' }),
  transferStock: ({ admin, warehouseId, truckId, productId }) =>
    transferStock(admin, {
      fromLocationId: warehouseId,
      toLocationId: truckId,
      lines: [{ productId, quantity: 1 }],
    }),
  updateCategory: ({ admin, categoryId }) => updateCategory(admin, categoryId, { name }),
  updateCompany: ({ admin }) => updateCompany(admin, { name }),
  updatePriceList: ({ admin, priceListId }) => updatePriceList(admin, priceListId, { name }),
  updateProduct: ({ admin, productId }) => updateProduct(admin, productId, { price: '1' }),
  updatePromotion: ({ admin, promotionId }) => updatePromotion(admin, promotionId, { name }),
  updateRoute: ({ admin, routeId }) => updateRoute(admin, routeId, { name }),
  updateTruck: ({ admin, truckId }) => updateTruck(admin, truckId, { name }),
  updateWarehouse: ({ admin, warehouseId }) => updateWarehouse(admin, warehouseId, { name }),
};

export const SELLER_COMMAND_SAMPLES: CommandSamples = {
  applyCreditNote: ({ seller, creditNoteId }) => applyCreditNote(seller, { creditNoteId }),
  cancelPreorder: ({ seller, preorderId }) => cancelPreorder(seller, preorderId, reason),
  closeRouteRun: ({ seller, routeRunId }) => closeBalancedRun(seller, routeRunId),
  createCustomer: ({ seller, routeId }) => createCustomer(seller, buildCustomerFields(), routeId),
  createPreorder: (scenario) => preorderUnits(scenario.seller, scenario, 1),
  issueCreditNote: ({ seller, invoiceId }) => returnUnits(seller, invoiceId, 1),
  issueFiscalDocument: ({ seller, reviewItem }) =>
    issueFiscalDocument(seller, { sourceType: 'invoice', sourceId: reviewItem.referenceId }),
  issueInvoice: (scenario) => sellUnits(scenario.seller, scenario, 1),
  recordExpense: (scenario) => recordExpense(scenario.seller, buildExpenseInput(scenario)),
  recordPayment: (scenario) => collectCents(scenario.seller, scenario, 1),
  recordVisit: ({ seller, routeRunId, customerId }) =>
    recordVisit(seller, { routeRunId, customerId, status: 'no_sale', reason: 'closed', note: null }),
  refundCreditNote: ({ seller, creditNoteId }) => refundCreditNote(seller, { creditNoteId }),
  requestCreditOverride: ({ seller, customerId }) =>
    createCreditOverride(seller, { customerId, amountCents: 1, reason }),
  async startRouteRun(scenario) {
    await closeBalancedRun(scenario.seller, scenario.routeRunId);
    await startScenarioRun(scenario);
  },
  updateCustomer: ({ seller, customerId }) => updateCustomer(seller, customerId, { name }),
  updatePreorder(scenario) {
    const { seller, customerId, preorderId } = scenario;
    return savePreorder(seller, {
      customerId,
      preorderId,
      lines: buildInvoiceInput(scenario, 1).lines,
      deliveryDate: '2099-01-02',
    });
  },
  voidCreditNote: ({ seller, creditNoteId }) => voidCreditNote(seller, creditNoteId, reason),
  voidExpense: ({ seller, expenseId }) => voidExpense(seller, expenseId),
  voidInvoice: ({ seller, invoiceId }) => voidInvoice(seller, invoiceId, reason),
};
