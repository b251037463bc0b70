export const suggestions = {
  order: {
    title: 'Usual order',
    invoice: 'Invoice the usual · {{amount}}',
    limited: 'Usually {{quantity}}; not enough on the truck',
    outOfStock: 'Usually {{quantity}}; none on the truck',
    usualQuantity: 'Usually {{quantity}}',
    add: 'Add the usual order',
    added: 'Usual order added',
    draftTitle: 'There is an unfinished invoice',
    draftMessage_one: 'You already added {{count}} product for this customer.',
    draftMessage_other: 'You already added {{count}} products for this customer.',
    keepDraft: 'Continue that invoice',
    replaceDraft: 'Replace it with the usual',
  },
  load: {
    apply: 'Fill in the load for {{date}}',
    applied: 'Suggested for {{date}}',
    basis: 'The usual sales of {{routeName}}, less what is already on the truck.',
    basisWithPreorders_one:
      'The usual sales of {{routeName}} plus {{count}} pre-order, less what is already on the truck.',
    basisWithPreorders_other:
      'The usual sales of {{routeName}} plus {{count}} pre-orders, less what is already on the truck.',
    pickList: 'Pick list',
    pickListHint: 'For the warehouse. It moves no stock.',
    sku: 'SKU',
  },
  stopOrder: {
    action: 'Order by distance',
    shortened: '{{before}} → {{after}}',
    explanation: 'In straight lines, from the first stop and back to it.',
    unchanged: 'No shorter order was found',
    unpinned_one: '{{count}} stop without a pin keeps its position.',
    unpinned_other: '{{count}} stops without a pin keep their positions.',
    tooFewPins: 'Ordering needs at least 4 stops with a map pin.',
    undo: 'Undo',
  },
};
