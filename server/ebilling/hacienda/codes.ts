import type { Terms } from '@carreta/domain/models/order';
import type { TaxIdType } from '@carreta/domain/models/party';
import type { PaymentMethod } from '@carreta/domain/models/payment';
import type { Unit } from '@carreta/domain/models/product';

// Code tables of Hacienda's "Anexos y Estructuras", version 4.4.

export const IVA_TAX_CODE = '01';

export const TAX_ID_TYPE_CODES: Record<TaxIdType, string> = {
  physical: '01',
  legal: '02',
  dimex: '03',
  nite: '04',
  foreign: '05',
};

export const TERMS_CODES: Record<Terms, string> = { cash: '01', credit: '02' };

export const PAYMENT_METHODS: Record<PaymentMethod, { code: string; description: string }> = {
  cash: { code: '01', description: 'Efectivo' },
  card: { code: '02', description: 'Tarjeta' },
  cheque: { code: '03', description: 'Cheque' },
  transfer: { code: '04', description: 'Transferencia' },
  sinpe: { code: '06', description: 'SINPE Móvil' },
};

/** A unit without a code of its own is named in UnidadMedidaComercial. */
export const UNIT_CODES: Record<Unit, { code: string; tradeName?: string }> = {
  unit: { code: 'Unid' },
  pack: { code: 'Unid', tradeName: 'Paquete' },
  box: { code: 'Unid', tradeName: 'Caja' },
  dozen: { code: 'Unid', tradeName: 'Docena' },
  kg: { code: 'Kg' },
  lb: { code: 'Otros', tradeName: 'Libra' },
  liter: { code: 'L' },
};

export const REJECTED_DOCUMENT_TYPE_CODE = '10';

export const REFERENCE_REASONS = {
  cancellation: { code: '01', reason: 'Anula documento de referencia' },
  return: { code: '06', reason: 'Devolución de mercancía' },
  replacement: { code: '16', reason: 'Sustituye comprobante electrónico rechazado' },
};
