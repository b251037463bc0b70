export const suggestions = {
  order: {
    title: 'Pedido habitual',
    invoice: 'Facturar lo habitual · {{amount}}',
    limited: 'Suele llevar {{quantity}}; no alcanza lo del camión',
    outOfStock: 'Suele llevar {{quantity}}; no hay en el camión',
    usualQuantity: 'Suele llevar {{quantity}}',
    add: 'Agregar lo habitual',
    added: 'Se agregó lo habitual',
    draftTitle: 'Hay una factura sin terminar',
    draftMessage_one: 'Ya agregó {{count}} producto para este cliente.',
    draftMessage_other: 'Ya agregó {{count}} productos para este cliente.',
    keepDraft: 'Continuar esa factura',
    replaceDraft: 'Cambiarla por lo habitual',
  },
  load: {
    apply: 'Completar la carga del {{date}}',
    applied: 'Sugerida para el {{date}}',
    basis: 'La venta habitual de {{routeName}}, menos lo que ya lleva el camión.',
    basisWithPreorders_one:
      'La venta habitual de {{routeName}} más {{count}} preventa, menos lo que ya lleva el camión.',
    basisWithPreorders_other:
      'La venta habitual de {{routeName}} más {{count}} preventas, menos lo que ya lleva el camión.',
    pickList: 'Lista de carga',
    pickListHint: 'Para la bodega. No mueve inventario.',
    sku: 'SKU',
  },
  stopOrder: {
    action: 'Ordenar por distancia',
    shortened: '{{before}} → {{after}}',
    explanation: 'En línea recta, desde la primera parada y de vuelta a ella.',
    unchanged: 'No se encontró un orden más corto',
    unpinned_one: '{{count}} parada sin ubicación conserva su lugar.',
    unpinned_other: '{{count}} paradas sin ubicación conservan su lugar.',
    tooFewPins: 'Para ordenar se necesitan al menos 4 paradas con ubicación.',
    undo: 'Deshacer',
  },
};
