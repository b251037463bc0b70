import type { ImportField, ImportKind } from '@carreta/domain/models/import';

// Each text lists a field's headers. When a file has several of them, the one listed first wins.

const CUSTOMER_NAMES =
  'nombre comercial, trade name, nombre del negocio, nombre del cliente, customer name, client name, negocio, nombre, name, cliente, customer, client, nombre completo, full name, business name, empresa, company, razón social, legal name';
const PRODUCT_NAMES =
  'nombre del producto, product name, nombre del artículo, item name, nombre, name, producto, product, descripción del producto, descripción, description, artículo, item, detalle';

const HEADER_NAMES: Record<Exclude<ImportField, 'name'>, string> = {
  customer: CUSTOMER_NAMES,
  legalName: 'razón social, legal name, nombre legal, nombre fiscal, registered name',
  taxId:
    'cédula, tax id, número de cédula, identificación, número de identificación, tax id number, id number, identificación fiscal, cédula jurídica, cédula física, céd, nit, ruc, rfc, rtn, rnc, nif, ein, vat number',
  taxIdType: 'tipo de cédula, tipo de identificación, tipo de id, id type, tax id type',
  phone:
    'teléfono, phone, número de teléfono, phone number, telephone, tel, celular, móvil, mobile, whatsapp',
  email: 'correo, correo electrónico, email, email address, mail',
  address: 'dirección, address, dirección exacta, señas, otras señas, domicilio',
  activityCode: 'código de actividad, activity code, actividad económica, código de actividad económica',
  creditLimit: 'límite de crédito, credit limit, límite, limit',
  creditDays: 'días de crédito, credit days, plazo, plazo de crédito, plazo días, días de plazo',
  priceList: 'lista de precios, lista de precio, price list',
  route: 'ruta, route',
  product: PRODUCT_NAMES,
  sku: 'sku, código sku, código, code, código del producto, product code, código del artículo, item code, código interno, cód, referencia, ref',
  barcode: 'código de barras, barcode, código de barra, cód barras, ean, ean13, upc, gtin',
  category: 'categoría, category, familia, grupo, departamento',
  unit: 'unidad, unit, unidad de medida, unit of measure, uom',
  price:
    'precio sin iva, precio sin impuesto, price before tax, price without tax, precio neto, net price, precio, price, precio de venta, sale price, sales price, selling price, precio unitario, unit price',
  priceWithTax:
    'precio con iva, precio con impuesto, price with tax, price including tax, price incl tax, precio iva incluido, precio ivi, precio final, pvp',
  taxPercent: 'tarifa de iva, tax rate, tax percent, porcentaje de iva, iva, impuesto, tax, vat',
  unitCost:
    'costo unitario, unit cost, costo, cost, coste, costo promedio, average cost, precio de costo, precio de compra, purchase price',
  cabys: 'cabys, código cabys, cabys code',
  caseSize: 'unidades por caja, units per case, case size, pack size',
  caseBarcode: 'código de barras de la caja, código de la caja, case barcode',
  minimumQuantity:
    'existencia mínima, minimum stock, inventario mínimo, stock mínimo, min stock, minimum quantity, mínimo, minimum',
  quantity:
    'cantidad, quantity, existencia, existencias, stock, qty, cant, on hand, inventario, unidades, units',
  warehouse: 'bodega, warehouse, almacén, depot',
  reference:
    'número de factura, invoice number, factura, invoice, no factura, n factura, nro factura, núm factura, invoice no, documento, document, referencia, reference, consecutivo',
  issueDate: 'fecha de la factura, invoice date, fecha de emisión, issue date, fecha, date, emisión',
  dueDate: 'fecha de vencimiento, due date, vencimiento, vence, fecha vence',
  amount:
    'saldo pendiente, amount due, balance due, saldo, balance, saldo actual, saldo inicial, opening balance, pendiente, deuda, monto, amount, importe, total',
};

export function getHeaderNames(kind: ImportKind, field: ImportField): string[] {
  const nameField = kind === 'customers' ? 'customer' : 'product';
  return HEADER_NAMES[field === 'name' ? nameField : field].split(', ');
}
