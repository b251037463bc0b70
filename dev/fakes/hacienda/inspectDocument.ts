import { X509Certificate } from 'node:crypto';
import { sumBy } from '@carreta/domain/utils/collections';
import { SignedXml } from 'xml-crypto';

/** Hacienda does not publish its margin for amounts that were rounded to two decimals. */
const ROUNDING_MARGIN = 0.03;
const SUM_MARGIN = 0.001;

export interface Rejection {
  code: number;
  text: string;
}

/** The content of each element with the name. No element of a receipt contains one of its own name. */
function readElements(xml: string, name: string): string[] {
  return [...xml.matchAll(new RegExp(`<${name}>(.*?)</${name}>`, 'gs'))].map(([, content = '']) => content);
}

export function readElement(xml: string, name: string): string {
  return readElements(xml, name)[0] ?? '';
}

function sumElements(xml: string, ...names: string[]): number {
  return sumBy(
    names.flatMap((name) => readElements(xml, name)),
    Number,
  );
}

function areEqual(pairs: [number, number][], margin: number): boolean {
  return pairs.every(([actual, expected]) => Math.abs(actual - expected) <= margin);
}

function hasValidSignature(xml: string, certificate: X509Certificate): boolean {
  const verifier = new SignedXml({ publicCert: certificate.toString() });
  try {
    verifier.loadSignature(/<ds:Signature .*<\/ds:Signature>/s.exec(xml)?.[0] ?? '');
    return verifier.checkSignature(xml);
  } catch {
    // xml-crypto returns false for a wrong digest, but throws for a wrong signature value.
    return false;
  }
}

function hasValidLineAmounts(line: string): boolean {
  const sumAmounts = (...names: string[]): number => sumElements(line, ...names);
  const taxBase =
    readElement(line, 'CodigoDescuento') === '03' ? sumAmounts('MontoTotal') : sumAmounts('BaseImponible');
  const products: [number, number][] = [
    [sumAmounts('MontoTotal'), sumAmounts('Cantidad') * sumAmounts('PrecioUnitario')],
    [sumAmounts('Monto'), (taxBase * sumAmounts('Tarifa')) / 100],
  ];
  const sums: [number, number][] = [
    [sumAmounts('MontoTotal'), sumAmounts('SubTotal', 'MontoDescuento')],
    [sumAmounts('Monto'), sumAmounts('ImpuestoNeto', 'ImpuestoAsumidoEmisorFabrica')],
    [sumAmounts('MontoTotalLinea'), sumAmounts('SubTotal', 'ImpuestoNeto')],
  ];
  return areEqual(products, ROUNDING_MARGIN) && areEqual(sums, SUM_MARGIN);
}

function hasValidTotals(xml: string): boolean {
  const sumAmounts = (...names: string[]): number => sumElements(xml, ...names);
  const isCash = readElement(xml, 'CondicionVenta') === '01';
  const sums: [number, number][] = [
    [sumAmounts('TotalGravado'), sumAmounts('TotalServGravados', 'TotalMercanciasGravadas')],
    [sumAmounts('TotalExento'), sumAmounts('TotalServExentos', 'TotalMercanciasExentas')],
    [sumAmounts('TotalNoSujeto'), sumAmounts('TotalServNoSujeto', 'TotalMercNoSujeta')],
    [sumAmounts('TotalVenta'), sumAmounts('TotalGravado', 'TotalExento', 'TotalNoSujeto')],
    [sumAmounts('TotalVenta'), sumAmounts('MontoTotal')],
    [sumAmounts('TotalDescuentos'), sumAmounts('MontoDescuento')],
    [sumAmounts('TotalVentaNeta'), sumAmounts('SubTotal')],
    [sumAmounts('TotalImpuesto'), sumAmounts('ImpuestoNeto')],
    [sumAmounts('TotalImpuesto'), sumAmounts('TotalMontoImpuesto')],
    [sumAmounts('TotalImpAsumEmisorFabrica'), sumAmounts('ImpuestoAsumidoEmisorFabrica')],
    [sumAmounts('TotalComprobante'), sumAmounts('TotalVentaNeta', 'TotalImpuesto')],
    [sumAmounts('TotalMedioPago'), isCash ? sumAmounts('TotalComprobante') : 0],
  ];
  return areEqual(sums, SUM_MARGIN) && readElements(xml, 'LineaDetalle').every(hasValidLineAmounts);
}

/** Checks the signature, its owner and the arithmetic, without any of the code that built the document. */
export function inspectDocument(xml: string): Rejection | null {
  const certificateBase64 = readElement(xml, 'ds:X509Certificate');
  const certificate = certificateBase64 && new X509Certificate(Buffer.from(certificateBase64, 'base64'));
  if (!certificate || !hasValidSignature(xml, certificate)) {
    return { code: -1, text: 'La firma del comprobante electrónico no es válida.' };
  }
  if (!certificate.subject.includes(readElement(readElement(xml, 'Emisor'), 'Numero'))) {
    return { code: -60, text: 'El certificado de la firma pertenece a otro obligado tributario.' };
  }
  return hasValidTotals(xml)
    ? null
    : { code: -488, text: 'Los totales no coinciden con las líneas de detalle.' };
}
