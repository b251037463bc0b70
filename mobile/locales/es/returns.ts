export const returns = {
  action: 'Devolver',
  returnProducts: 'Devolver productos',
  findBy: 'Buscar la venta',
  modes: { invoice: 'Por factura', product: 'Por producto' },
  invoiceNumber: 'Número de factura',
  nothingTitle: 'Nada por devolver',
  nothingMessage:
    'Una devolución parte de una factura, y este cliente no tiene ninguna con productos por devolver desde el {{date}}.',
  returnable: 'Hasta\u00a0{{quantity}}',
  sold: 'Compró {{quantity}} a {{price}}',
  returnedQuantity: 'Devolvió {{quantity}}',
  conditions: { resaleable: 'Buen estado', damaged: 'Dañado' },
  conditionEffects: { resaleable: 'Vuelve al camión', damaged: 'Queda como merma' },
  credit: 'Total devuelto',
  confirmTitle: 'Confirme la devolución',
  confirmMessage: 'Se acredita con los precios, descuentos e impuestos de la factura.',
  optionalReason: 'Motivo (opcional)',
  submit: 'Crear nota de crédito',
  saved: 'Nota de crédito creada',
  title: 'Nota {{number}}',
  status: { open: 'Por aplicar', applied: 'Aplicada', voided: 'Anulada' },
  filters: { open: 'Por aplicar', applied: 'Aplicadas', voided: 'Anuladas' },
  unappliedTotal: 'Por aplicar o reembolsar',
  emptyTitle: 'Agregue su primera devolución',
  emptyMessage:
    'Cada devolución crea una nota de crédito, para aplicarla a una factura o reembolsarla en efectivo.',
  remaining: 'Saldo de la nota',
  uses: 'Usada en',
  source: { return: 'Devolución de', cancellation: 'Anula' },
  apply: {
    action: 'Aplicar nota',
    balance: 'Saldo del cliente',
    oldestFirst: 'Primero la factura más antigua',
    done: 'Se aplicaron {{amount}}',
  },
  refund: {
    action: 'Reembolsar en efectivo',
    hint: 'Sale del efectivo del día.',
    cashToGive: 'Efectivo a entregar',
    done: 'Se reembolsaron {{amount}}',
  },
  void: {
    action: 'Anular nota de crédito',
    consequence:
      'Los productos vuelven a contar como vendidos y se reabren las facturas que pagó. No se puede deshacer.',
    consequenceWithRefund:
      'Los productos vuelven a contar como vendidos y se reabren las facturas que pagó. Recupere el efectivo reembolsado. No se puede deshacer.',
  },
  errors: {
    exceedsInvoice: 'Solo puede devolver {{quantity}}',
    exceedsCredit: 'Escriba como máximo {{amount}}.',
  },
};
