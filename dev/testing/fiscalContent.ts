import { IVA_RATES } from '@carreta/domain/countries/ivaRates';
import type { OrderLineFields } from '@carreta/domain/models/order';
import type { Party } from '@carreta/domain/models/party';
import { calculateLineAmounts } from '@carreta/domain/rules/lineAmounts';
import type { FiscalContent } from '@carreta/server/ebilling/fiscalContent';
import { openCertificate } from '@carreta/server/ebilling/setup/certificate';
import { buildDocumentXml } from '@carreta/server/ebilling/xml/documentXml';
import { signXml } from '@carreta/server/ebilling/xml/signXml';
import { unwrapResult } from './builders';
import { createTestCredentials } from '../fakes/hacienda/testCredentials';

const ISSUER_ID = '3101123456';

const ISSUER: Party = {
  name: 'Distribuidora La Prueba S.A.',
  tradeName: null,
  taxIdType: 'legal',
  taxIdNumber: ISSUER_ID,
  phone: null,
  email: 'ventas@carreta.test',
  address: '200 m oeste del estadio',
  postalCode: '40102',
  activityCode: '4630.4',
};

export function buildFiscalLine(overrides: Partial<OrderLineFields> = {}): OrderLineFields {
  const line = {
    productId: 'product',
    productName: 'Agua Volcán 600 ml',
    sku: 'AG-600',
    unit: 'unit' as const,
    cabys: '2441002020000',
    quantity: 1000,
    unitPrice: '1000',
    discountPercent: '0',
    discountCode: null,
    promotion: null,
    ...IVA_RATES.general,
    ...overrides,
  };
  return { ...line, ...calculateLineAmounts(line) };
}

/** A credit factura of 6,894.18 with a discount, a bonus, a reduced rate and an exempt line. */
export function buildFiscalContent(overrides: Partial<FiscalContent>): FiscalContent {
  return {
    type: 'invoice',
    environment: 'production',
    clave: '50612012700310112345600100002010000000001312345678',
    issuedAt: '2027-01-12T15:00:00.000Z',
    terms: 'credit',
    creditDays: 8,
    issuer: ISSUER,
    receiver: { ...ISSUER, name: 'Pulpería La Esquina', taxIdType: 'physical', taxIdNumber: '401230456' },
    lines: [
      buildFiscalLine({ quantity: 3000, unitPrice: '1234.56', discountPercent: '7.5', discountCode: '07' }),
      buildFiscalLine({ discountPercent: '100', discountCode: '03' }),
      buildFiscalLine({ quantity: 2500, unitPrice: '801.15', ...IVA_RATES.reduced1 }),
      buildFiscalLine({ quantity: 2000, unitPrice: '500', ...IVA_RATES.exempt }),
    ],
    payments: [],
    references: [],
    ...overrides,
  };
}

export function buildSignedXml(overrides: Partial<FiscalContent> = {}): string {
  const { certificateBase64, pin } = createTestCredentials(ISSUER_ID);
  const content = buildFiscalContent(overrides);
  return signXml(
    buildDocumentXml(content),
    unwrapResult(openCertificate(certificateBase64, pin)),
    content.issuedAt,
  ).toString();
}
