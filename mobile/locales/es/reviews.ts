export const reviews = {
  openFilter_zero: 'Pendientes',
  openFilter_one: 'Pendientes {{count}}',
  openFilter_other: 'Pendientes {{count}}',
  resolvedFilter: 'Revisados',
  allClearTitle: 'Nada por revisar',
  allClearMessage: 'Aquí aparecen las solicitudes de crédito y todo lo inusual que llegue de los vendedores.',
  noHistoryTitle: 'Aún no hay revisados',
  noHistoryMessage: 'Los casos recientes quedan aquí después de revisarlos o decidirlos.',
  settlementsToApprove_one: '{{count}} liquidación por aprobar',
  settlementsToApprove_other: '{{count}} liquidaciones por aprobar',
  markReviewed: 'Marcar como revisado',
  marked: 'Marcado como revisado',
  reviewedBy: 'Revisado por {{name}}',
  resolvedAutomatically: 'Resuelto por otro movimiento',
  actions: {
    transfer: 'Registrar carga',
    adjust: 'Ajustar',
    customer: 'Ver cliente',
    truck: 'Ver camión',
    route: 'Ver ruta',
    document: 'Ver documento',
  },
  figures: {
    stockLevel: 'Existencia',
    overLimit: 'Sobre el límite',
    inFavor: 'Saldo a favor',
    excess: 'De más',
    difference: 'Diferencia',
    soldAt: 'Vendido a',
    currentPrice: 'Precio actual',
    discount: 'Descuento dado',
    discountLimit: 'Límite del vendedor',
  },
  override: {
    title: 'Solicitud de crédito',
    reason: 'Para una venta sobre el límite de crédito: «{{reason}}»',
    grant: 'Autorizar',
    deny: 'Rechazar',
    saved: { granted: 'Crédito autorizado para una venta', denied: 'Solicitud rechazada' },
    decisions: {
      granted: 'Autorizada por {{name}}',
      denied: 'Rechazada por {{name}}',
      used: 'Usada · autorizada por {{name}}',
    },
  },
  kinds: {
    negative_stock: {
      title: 'Inventario en negativo',
      message:
        'Salió más de lo registrado. Apruebe primero las liquidaciones pendientes; si sigue en negativo, registre la carga que falta o ajuste el inventario.',
    },
    credit_limit_exceeded: {
      title: 'Límite de crédito excedido',
      message: 'Una venta a crédito dejó al cliente sobre su límite. Cobre un abono o suba el límite.',
    },
    discount_limit_exceeded: {
      title: 'Descuento sobre el límite',
      message: 'El vendedor dio más descuento del permitido. Acéptelo, o abra el documento para revertirlo.',
    },
    unjustified_promotion: {
      title: 'Promoción no vigente',
      message:
        'Ninguna promoción da esta bonificación o este descuento. Pudo cambiar mientras el teléfono estaba sin señal. Acéptelo, o abra el documento para revertirlo.',
    },
    unearned_bonus: {
      title: 'Bonificación sin devolver',
      message:
        'El cliente devolvió producto pagado y se dejó la bonificación que venía con él. Acéptelo, o pida que devuelva la bonificación.',
    },
    stale_price: {
      title: 'Venta con precio anterior',
      message:
        'El precio o el impuesto cambió antes de que el vendedor sincronizara. El documento conserva sus montos, salvo que usted lo revierta.',
    },
    arithmetic_mismatch: {
      title: 'Los montos no cuadran',
      message:
        'El total de una línea no coincide con su cantidad y precio. Revise el documento y pida al vendedor que actualice Carreta.',
    },
    double_payment: {
      title: 'Cobro duplicado',
      message:
        'La deuda ya estaba pagada cuando llegó este abono. El exceso se aplica a la próxima factura, o puede revertir el abono.',
    },
    excess_return: {
      title: 'Se acreditó más de lo vendido',
      message:
        'Esta mercadería ya se había devuelto, reembolsado o anulado en otro teléfono. Abra la nota de crédito y anúlela si está repetida.',
    },
    closed_preorder: {
      title: 'La preventa ya estaba cerrada',
      message:
        'Esta preventa ya se había facturado o anulado en otro teléfono. Abra la factura y anúlela si está repetida.',
    },
    missing_fiscal_document: {
      title: 'Sin comprobante electrónico',
      message:
        'El teléfono aún no sabía que la facturación electrónica está activa. Emita el comprobante para que Hacienda reciba este documento.',
    },
    voided_fiscal_document: {
      title: 'Anulado mientras estaba en Hacienda',
      message:
        'Su comprobante ya se había enviado. Si Hacienda lo acepta, pida a su contador que lo reverse allá.',
    },
    cash_mismatch: {
      title: 'La liquidación no cuadra con sus documentos',
      message:
        'Un pago o gasto de ese día se agregó o se revirtió en otro teléfono. Sume esta diferencia al efectivo esperado antes de aprobar.',
    },
    reassigned_customer: {
      title: 'Cliente de otro vendedor',
      message:
        'El vendedor atendió a un cliente que ya no está en sus rutas. Quedó guardado; revise que nadie lo haya repetido.',
    },
    reassigned_route: {
      title: 'Ruta de otro vendedor',
      message:
        'El vendedor inició una ruta que ya no es suya. Su día quedó guardado; revise a quién le corresponde.',
    },
    reassigned_truck: {
      title: 'Camión de otro vendedor',
      message:
        'El vendedor trabajó con un camión que ya no es suyo. Quedó guardado; revise el inventario del camión y quién lo maneja.',
    },
  },
};
