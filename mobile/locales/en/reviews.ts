export const reviews = {
  openFilter_zero: 'Open',
  openFilter_one: 'Open {{count}}',
  openFilter_other: 'Open {{count}}',
  resolvedFilter: 'Reviewed',
  allClearTitle: 'All clear',
  allClearMessage: 'Credit requests and anything unusual from the sellers’ phones appear here.',
  noHistoryTitle: 'Nothing reviewed yet',
  noHistoryMessage: 'Recent items stay here after you review or decide them.',
  settlementsToApprove_one: '{{count}} day closing to approve',
  settlementsToApprove_other: '{{count}} day closings to approve',
  markReviewed: 'Mark as reviewed',
  marked: 'Marked as reviewed',
  reviewedBy: 'Reviewed by {{name}}',
  resolvedAutomatically: 'Fixed by a later change',
  actions: {
    transfer: 'Record a load',
    adjust: 'Adjust stock',
    customer: 'View customer',
    truck: 'View truck',
    route: 'View route',
    document: 'View document',
  },
  figures: {
    stockLevel: 'Stock',
    overLimit: 'Over the limit',
    inFavor: 'In their favor',
    excess: 'In excess',
    difference: 'Difference',
    soldAt: 'Sold at',
    currentPrice: 'Current price',
    discount: 'Discount given',
    discountLimit: 'Seller’s limit',
  },
  override: {
    title: 'Credit request',
    reason: 'For one sale above the credit limit: “{{reason}}”',
    grant: 'Approve',
    deny: 'Deny',
    saved: { granted: 'Credit approved for one sale', denied: 'Request denied' },
    decisions: {
      granted: 'Approved by {{name}}',
      denied: 'Denied by {{name}}',
      used: 'Used · approved by {{name}}',
    },
  },
  kinds: {
    negative_stock: {
      title: 'Stock below zero',
      message:
        'More went out than was on record. Approve any pending closing first; if it stays negative, record the missing load or adjust the stock.',
    },
    credit_limit_exceeded: {
      title: 'Credit limit exceeded',
      message: 'A credit sale took this customer over their limit. Collect a payment or raise the limit.',
    },
    discount_limit_exceeded: {
      title: 'Discount above the limit',
      message:
        'The seller gave more discount than they are allowed. Accept it, or open the document to reverse it.',
    },
    unjustified_promotion: {
      title: 'Promotion not on offer',
      message:
        'No promotion gives these free goods or this discount. It may have changed while the phone had no signal. Accept it, or open the document to reverse it.',
    },
    unearned_bonus: {
      title: 'Free goods kept after a return',
      message:
        'The customer returned paid goods and kept the free ones that came with them. Accept it, or have the free goods returned.',
    },
    stale_price: {
      title: 'Sold at an old price',
      message:
        'The price or tax changed before the seller’s phone synced. The document keeps its amounts unless you reverse it.',
    },
    arithmetic_mismatch: {
      title: 'Amounts do not add up',
      message:
        'A line’s total does not match its quantity and price. Check the document, and have the seller update Carreta.',
    },
    double_payment: {
      title: 'Collected twice',
      message:
        'The debt was already paid when this payment arrived. The excess goes toward their next invoice, or you can reverse the payment.',
    },
    excess_return: {
      title: 'Credited more than was sold',
      message:
        'These goods had already been returned, refunded or voided on another phone. Open the credit note and void it if it is a duplicate.',
    },
    closed_preorder: {
      title: 'Pre-order was already closed',
      message:
        'Another phone had already invoiced or cancelled this pre-order. Open the invoice and void it if it is a duplicate.',
    },
    missing_fiscal_document: {
      title: 'No electronic receipt',
      message:
        'The phone did not know yet that electronic billing is on. Issue the receipt so that Hacienda gets this document.',
    },
    voided_fiscal_document: {
      title: 'Voided while at Hacienda',
      message:
        'Its receipt had already been sent. If Hacienda accepts it, ask your accountant to reverse it there.',
    },
    cash_mismatch: {
      title: 'Closing differs from its documents',
      message:
        'A payment or expense of this day was added or reversed on another phone. Add this difference to the expected cash before you approve.',
    },
    reassigned_customer: {
      title: 'Another seller’s customer',
      message:
        'The seller attended a customer who is no longer on their routes. It was saved; check that nobody did the same twice.',
    },
    reassigned_route: {
      title: 'Another seller’s route',
      message:
        'The seller started a route that is no longer theirs. Their day was saved; check who should run it.',
    },
    reassigned_truck: {
      title: 'Another seller’s truck',
      message:
        'The seller worked from a truck that is no longer theirs. It was saved; check the truck’s stock and who drives it.',
    },
  },
};
