import type { OrderLineFields } from '@carreta/domain/models/order';
import { groupBy, sumBy } from '@carreta/domain/utils/collections';
import { calculateTotals } from '@carreta/domain/rules/lineAmounts';
import { writeElement, writeText, type XmlChild } from './canonicalXml';
import { calculateIssuerTaxCents, getTaxRateCode, writeAmount } from './lineXml';
import type { FiscalContent } from '../fiscalContent';
import { IVA_TAX_CODE, PAYMENT_METHODS } from '../hacienda/codes';

type TaxClass = 'taxed' | 'exempt' | 'notSubject';

const UNTAXED_CLASS_BY_RATE_CODE: Record<string, TaxClass> = {
  '10': 'exempt',
  '01': 'notSubject',
  '11': 'notSubject',
};

/** CABYS codes that start with 0 to 4 are goods. */
function isService(line: OrderLineFields): boolean {
  return /^[5-9]/.test(line.cabys ?? '');
}

/** A class's total is taken before discounts. */
function writeClassTotal(name: string, lines: readonly OrderLineFields[], taxClass: TaxClass): XmlChild {
  const classLines = lines.filter(
    (line) => (UNTAXED_CLASS_BY_RATE_CODE[getTaxRateCode(line)] ?? 'taxed') === taxClass,
  );
  const grossCents = sumBy(classLines, (line) => line.grossCents);
  return classLines.length > 0 && writeAmount(name, grossCents);
}

function writeTaxBreakdown(lines: readonly OrderLineFields[]): string[] {
  return [...groupBy(lines, getTaxRateCode)].map(([rateCode, rateLines]) =>
    writeElement('TotalDesgloseImpuesto', [
      writeText('Codigo', IVA_TAX_CODE),
      writeText('CodigoTarifaIVA', rateCode),
      writeAmount('TotalMontoImpuesto', calculateTotals(rateLines).taxCents),
    ]),
  );
}

export function writeSummary({ lines, payments }: FiscalContent): string {
  const { subtotalCents, discountCents, taxCents, totalCents } = calculateTotals(lines);
  const services = lines.filter(isService);
  const goods = lines.filter((line) => !isService(line));
  const issuerTaxCents = sumBy(lines, calculateIssuerTaxCents);
  return writeElement('ResumenFactura', [
    writeElement('CodigoTipoMoneda', [writeText('CodigoMoneda', 'CRC'), writeText('TipoCambio', 1)]),
    writeClassTotal('TotalServGravados', services, 'taxed'),
    writeClassTotal('TotalServExentos', services, 'exempt'),
    writeClassTotal('TotalServNoSujeto', services, 'notSubject'),
    writeClassTotal('TotalMercanciasGravadas', goods, 'taxed'),
    writeClassTotal('TotalMercanciasExentas', goods, 'exempt'),
    writeClassTotal('TotalMercNoSujeta', goods, 'notSubject'),
    writeClassTotal('TotalGravado', lines, 'taxed'),
    writeClassTotal('TotalExento', lines, 'exempt'),
    writeClassTotal('TotalNoSujeto', lines, 'notSubject'),
    writeAmount('TotalVenta', subtotalCents + discountCents),
    writeAmount('TotalDescuentos', discountCents),
    writeAmount('TotalVentaNeta', subtotalCents),
    ...writeTaxBreakdown(lines),
    writeAmount('TotalImpuesto', taxCents),
    issuerTaxCents > 0 && writeAmount('TotalImpAsumEmisorFabrica', issuerTaxCents),
    ...payments.map(({ method, amountCents }) =>
      writeElement('MedioPago', [
        writeText('TipoMedioPago', PAYMENT_METHODS[method].code),
        amountCents > 0 && writeAmount('TotalMedioPago', amountCents),
      ]),
    ),
    writeAmount('TotalComprobante', totalCents),
  ]);
}
