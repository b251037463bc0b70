import { EMPTY_CUSTOMER_FIELDS, type CustomerFields } from '@carreta/domain/models/customer';
import type { ProductFields } from '@carreta/domain/models/product';
import type { Result } from '@carreta/domain/models/result';

export function buildProductFields(overrides: Partial<ProductFields> = {}): ProductFields {
  return {
    name: 'Agua Volcán 600 ml',
    sku: 'AG-600',
    barcode: null,
    categoryId: null,
    unit: 'unit',
    price: '10',
    taxPercent: '0',
    taxRateCode: '10',
    factoryTaxCode: null,
    cabys: null,
    caseSize: null,
    caseBarcode: null,
    minimumQuantity: 0,
    photoId: null,
    archivedAt: null,
    ...overrides,
  };
}

export function buildCustomerFields(overrides: Partial<CustomerFields> = {}): CustomerFields {
  return { ...EMPTY_CUSTOMER_FIELDS, name: 'Pulpería La Esquina', ...overrides };
}

export function unwrapResult<Value>(result: Result<Value, unknown>): Value {
  if (!result.ok) {
    throw new Error(`expected a successful result, received error ${JSON.stringify(result.error)}`);
  }
  return result.value;
}
