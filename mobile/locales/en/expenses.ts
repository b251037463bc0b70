export const expenses = {
  add: 'Add expense',
  emptyTitle: 'Add your first expense',
  emptyMessage: 'Record fuel, tolls and repairs to see what each truck and route costs.',
  recentTotal: 'Last {{dayCount}} days',
  category: 'Category',
  paidWith: 'Paid with',
  recordedBy: 'Recorded by',
  receiptPhoto: 'Receipt photo',
  voided: 'Voided',
  categories: { fuel: 'Fuel', toll: 'Toll', maintenance: 'Maintenance', other: 'Other' },
  paidFrom: { route_cash: 'Route cash', company: 'Company funds' },
  form: {
    title: 'New expense',
    amount: 'Amount',
    fromRouteCash: 'Paid from route cash',
    fromRouteCashHint: 'Deducted at day closing',
    truckOrRouteRequired: 'Choose a truck or a route.',
    runClosed: 'The day is already closed. Save again to record it as paid by the company.',
    submit: 'Save expense',
    saved: 'Expense saved',
  },
  void: {
    action: 'Void expense',
    title: 'Void this {{amount}} expense?',
    consequences: {
      company: 'It stops counting in reports. This cannot be undone.',
      route_cash:
        'It stops counting in reports, and its amount is expected in cash at day closing. This cannot be undone.',
      settled:
        'It stops counting in reports. The day closing that deducted it does not change. This cannot be undone.',
    },
    saved: 'Expense voided',
  },
};
