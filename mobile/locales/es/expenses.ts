export const expenses = {
  add: 'Agregar gasto',
  emptyTitle: 'Agregue su primer gasto',
  emptyMessage: 'Anote combustible, peajes y reparaciones para saber cuánto cuesta cada camión y cada ruta.',
  recentTotal: 'Últimos {{dayCount}} días',
  category: 'Categoría',
  paidWith: 'Pagado con',
  recordedBy: 'Anotado por',
  receiptPhoto: 'Foto del comprobante',
  voided: 'Anulado',
  categories: { fuel: 'Combustible', toll: 'Peaje', maintenance: 'Mantenimiento', other: 'Otro' },
  paidFrom: { route_cash: 'Efectivo de ruta', company: 'Fondos de la empresa' },
  form: {
    title: 'Nuevo gasto',
    amount: 'Monto',
    fromRouteCash: 'Pagado con efectivo de ruta',
    fromRouteCashHint: 'Se rebaja en la liquidación',
    truckOrRouteRequired: 'Elija un camión o una ruta.',
    runClosed: 'El día ya se cerró. Guarde de nuevo para anotarlo como pagado por la empresa.',
    submit: 'Guardar gasto',
    saved: 'Gasto guardado',
  },
  void: {
    action: 'Anular gasto',
    title: '¿Anular este gasto de {{amount}}?',
    consequences: {
      company: 'Deja de contar en los reportes. No se puede deshacer.',
      route_cash:
        'Deja de contar en los reportes y su monto vuelve al efectivo esperado de la liquidación. No se puede deshacer.',
      settled:
        'Deja de contar en los reportes. La liquidación que lo rebajó no cambia. No se puede deshacer.',
    },
    saved: 'Gasto anulado',
  },
};
