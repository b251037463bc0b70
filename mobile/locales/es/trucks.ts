export const trucks = {
  title: 'Camiones',
  searchPlaceholder: 'Nombre, placa o vendedor',
  add: 'Agregar camión',
  emptyTitle: 'Agregue su primer camión',
  emptyMessage: 'Cada camión lleva su propio inventario, y su vendedor factura desde ahí.',
  noSeller: 'Sin vendedor',
  noStockTitle: 'Este camión está vacío',
  noStockMessages: {
    admin: 'Cárguelo desde una bodega para que su vendedor pueda facturar.',
    seller: 'Sus productos aparecen aquí cuando un administrador lo carga.',
  },
  unassignedTitle: 'Usted aún no tiene camión',
  unassignedMessage: 'Pida a un administrador que le asigne uno. Aparecerá aquí al sincronizar.',
  archiveConsequence:
    'Ya no se podrá cargar. Sus movimientos y ventas se conservan, y puede restaurarlo cuando quiera.',
  form: {
    newTitle: 'Nuevo camión',
    editTitle: 'Editar camión',
    plate: 'Placa',
    sellerHint: 'Esta persona ve el inventario del camión y vende desde él.',
    submit: 'Guardar camión',
    saved: 'Camión guardado',
  },
};
