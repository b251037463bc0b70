// What proves that a screen is in a state. A test requires each registered screen in one of the first three lists.

const NOT_FOUND = 'errors.load.notFound.title';

/** These wait for no data, so they look the same in the empty, loading and error states. */
export const STATIC_SCREENS = [
  'ChangePassword',
  'CompanyForm',
  'Import',
  'InviteDetail',
  'InviteForm',
  'More',
  'PrinterSettings',
  'Privacy',
  'ReportList',
  'Settings',
  'TrackingDisclosure',
];

/** The translation key of a text that the screen shows in a new company. */
export const NEW_COMPANY_TEXT_KEYS = {
  CategoryList: 'catalog.categories.emptyTitle',
  CreditNoteDetail: NOT_FOUND,
  CreditNoteList: 'returns.emptyTitle',
  CustomerForm: 'customers.form.newTitle',
  CustomerMap: 'tracking.customerMap.noPins.title',
  CustomerPicker: 'customers.emptyTitle',
  Customers: 'customers.emptyTitle',
  Dashboard: 'dashboard.setup.title',
  DeleteAccount: 'auth.password',
  DeviceList: 'team.devices.revoke',
  EBilling: 'eBilling.introduction.title',
  EBillingReadiness: 'eBilling.readiness.title',
  EBillingSetup: 'eBilling.setup.title',
  ExpenseDetail: NOT_FOUND,
  ExpenseForm: 'expenses.form.title',
  ExpenseList: 'expenses.emptyTitle',
  FiscalDocumentForm: NOT_FOUND,
  FiscalDocumentList: 'eBilling.list.empty.all.title',
  Inventory: 'catalog.emptyTitle',
  InvoiceDetail: NOT_FOUND,
  InvoiceList: 'orders.invoices.emptyTitle',
  OrderResult: NOT_FOUND,
  PaymentDetail: NOT_FOUND,
  PaymentList: 'payments.emptyTitle',
  PaymentResult: NOT_FOUND,
  PinPicker: 'tracking.pin.confirm',
  PreorderDetail: NOT_FOUND,
  PreorderList: 'orders.preorders.emptyTitle',
  PriceListDetail: NOT_FOUND,
  PriceListList: 'catalog.priceLists.emptyTitle',
  ProductForm: 'catalog.form.newTitle',
  PromotionForm: 'promotions.form.newTitle',
  PromotionList: 'promotions.emptyTitle',
  Report: 'reports.kinds.sales.emptyTitle',
  ReviewList: 'reviews.allClearTitle',
  Route: 'routeRuns.unassignedTitle',
  RouteCustomerPicker: 'customers.emptyTitle',
  RouteForm: 'routes.form.newTitle',
  RouteList: 'routes.emptyTitle',
  RouteMap: 'routeRuns.noStopsTitle',
  Sales: 'orders.invoices.emptyTitle',
  SettlementDetail: NOT_FOUND,
  SettlementForm: NOT_FOUND,
  SettlementList: 'settlements.emptyTitle',
  StockMoveList: 'stock.moves.emptyTitle',
  StockReceipt: 'stock.warehouses.emptyTitle',
  StockTransfer: 'stock.warehouses.emptyTitle',
  SyncStatus: 'sync.explanations.synced',
  TeamList: 'team.routeCount_zero',
  TeamMember: 'team.discount.title',
  Truck: 'trucks.unassignedTitle',
  TruckForm: 'trucks.form.newTitle',
  TruckList: 'trucks.emptyTitle',
  Trucks: 'trucks.emptyTitle',
  WarehouseForm: 'stock.warehouses.newTitle',
  WarehouseList: 'stock.warehouses.emptyTitle',
};

/** The same for a screen that needs an entity, which nothing refers to yet. */
export const UNUSED_ENTITY_TEXT_KEYS = {
  CustomerDetail: 'customers.addContact',
  CustomerHistory: 'orders.history.emptyTitle',
  InvoiceCheckout: 'orders.checkout.title',
  OrderEditor: 'orders.editor.emptyTruck.title',
  PaymentForm: 'payments.nothingDueTitle',
  ProductDetail: 'catalog.detail.noStock',
  PromotionDetail: NOT_FOUND,
  ReturnForm: 'returns.nothingTitle',
  RouteDetail: 'routes.noStopsTitle',
  RouteStart: 'routeRuns.start.title',
  StockAdjustment: 'stock.adjustment.title',
  TodayRoute: 'routeRuns.noStopsTitle',
  TruckDetail: 'trucks.noStockTitle',
  TruckTrack: 'tracking.trucks.noPositionsToday',
  UnplannedStop: 'customers.form.newTitle',
  Visit: 'customers.cashOnly',
  WarehouseDetail: 'stock.warehouses.noStockTitle',
};

/** These read the server instead of the local database. */
export const SERVER_SCREENS = ['DeviceList'];

/** These need the server, and say so while offline. */
export const ONLINE_SCREENS = [
  ...SERVER_SCREENS,
  'ChangePassword',
  'DeleteAccount',
  'EBillingSetup',
  'Import',
  'InviteForm',
  'TeamMember',
];

/** The translation keys of each signed-out screen's required fields and submit button. */
export const SIGNED_OUT_FORMS = {
  SignIn: { fieldKeys: ['common.fields.email', 'auth.password'], submitKey: 'auth.signIn' },
  CreateCompany: {
    fieldKeys: [
      'auth.company.name',
      'common.fields.taxId',
      'auth.company.userName',
      'common.fields.email',
      'auth.password',
    ],
    submitKey: 'auth.company.submit',
  },
  JoinCompany: {
    fieldKeys: ['auth.join.code', 'common.fields.email', 'auth.company.userName', 'auth.password'],
    submitKey: 'auth.join.submit',
  },
  ResetPassword: { fieldKeys: ['common.fields.email'], submitKey: 'auth.reset.sendCode' },
};
