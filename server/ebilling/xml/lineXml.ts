import { getIvaRateId, IVA_RATES } from '@carreta/domain/countries/ivaRates';
import { DISCOUNT_CODES, type OrderLineFields } from '@carreta/domain/models/order';
import { calculateLineAmounts } from '@carreta/domain/rules/lineAmounts';
import { convertCentsToDecimal, convertQuantityToDecimal } from '@carreta/domain/rules/money';
import { getSellerDiscountPercent, isBonusLine } from '@carreta/domain/rules/orderLines';
import { writeElement, writeText } from './canonicalXml';
import { IVA_TAX_CODE, UNIT_CODES } from '../hacienda/codes';

const SELLER_CODE_TYPE = '01';
const MAX_SELLER_CODE_LENGTH = 20;

export function writeAmount(name: string, cents: number): string {
  return writeText(name, convertCentsToDecimal(cents));
}

export function getTaxRateCode(line: OrderLineFields): string {
  return String(line.taxRateCode ?? IVA_RATES[getIvaRateId(line)].taxRateCode);
}

/** IVA on a bonus is due on the amount before the discount. The issuer bears what the customer does not pay. */
export function calculateIssuerTaxCents(line: OrderLineFields): number {
  if (!isBonusLine(line)) {
    return 0;
  }
  return calculateLineAmounts({ ...line, discountPercent: '0' }).taxCents - line.taxCents;
}

/** A seller's discount on top of a volume discount is a second Descuento, with the commercial code. */
function writeDiscounts(line: OrderLineFields): string[] {
  const isVolumePromotion = line.discountCode === DISCOUNT_CODES.volume && line.promotion !== null;
  const sellerPercent = isVolumePromotion ? getSellerDiscountPercent(line) : '0';
  const sellerCents = Math.min(
    line.discountCents,
    calculateLineAmounts({ ...line, discountPercent: sellerPercent }).discountCents,
  );
  const discounts = [
    { code: line.discountCode ?? DISCOUNT_CODES.commercial, cents: line.discountCents - sellerCents },
    { code: DISCOUNT_CODES.commercial, cents: sellerCents },
  ];
  return discounts
    .filter(({ cents }) => cents > 0)
    .map(({ code, cents }) =>
      writeElement('Descuento', [writeAmount('MontoDescuento', cents), writeText('CodigoDescuento', code)]),
    );
}

/** Writes the amounts that the phone printed. It does not calculate them again. */
export function writeLine(line: OrderLineFields, index: number): string {
  const unit = UNIT_CODES[line.unit];
  const issuerTaxCents = calculateIssuerTaxCents(line);
  return writeElement('LineaDetalle', [
    writeText('NumeroLinea', index + 1),
    line.cabys && writeText('CodigoCABYS', line.cabys),
    line.sku.length <= MAX_SELLER_CODE_LENGTH &&
      writeElement('CodigoComercial', [writeText('Tipo', SELLER_CODE_TYPE), writeText('Codigo', line.sku)]),
    writeText('Cantidad', convertQuantityToDecimal(line.quantity)),
    writeText('UnidadMedida', unit.code),
    unit.tradeName && writeText('UnidadMedidaComercial', unit.tradeName),
    writeText('Detalle', line.productName),
    writeText('PrecioUnitario', line.unitPrice),
    writeAmount('MontoTotal', line.grossCents),
    ...writeDiscounts(line),
    writeAmount('SubTotal', line.netCents),
    line.factoryTaxCode && writeText('IVACobradoFabrica', line.factoryTaxCode),
    writeAmount('BaseImponible', line.netCents),
    writeElement('Impuesto', [
      writeText('Codigo', IVA_TAX_CODE),
      writeText('CodigoTarifaIVA', getTaxRateCode(line)),
      writeText('Tarifa', line.taxPercent),
      writeAmount('Monto', line.taxCents + issuerTaxCents),
    ]),
    writeAmount('ImpuestoAsumidoEmisorFabrica', issuerTaxCents),
    writeAmount('ImpuestoNeto', line.taxCents),
    writeAmount('MontoTotalLinea', line.totalCents),
  ]);
}
