import { inspectDocument, readElement } from '@carreta/dev/fakes/hacienda/inspectDocument';
import { buildFiscalLine, buildSignedXml } from '@carreta/dev/testing/fiscalContent';
import { VOLUME_OFFER } from '@carreta/dev/testing/promotions';
import { IVA_RATES } from '@carreta/domain/countries/ivaRates';
import { expect, test } from 'vitest';

const exampleXml = buildSignedXml();

test.each([
  ['TotalGravado', '6706.56'],
  ['TotalExento', '1000.00'],
  ['TotalVenta', '7706.56'],
  ['TotalDescuentos', '1277.78'],
  ['TotalVentaNeta', '6428.78'],
  ['TotalImpuesto', '465.40'],
  ['TotalImpAsumEmisorFabrica', '130.00'],
  ['TotalComprobante', '6894.18'],
])('the example with mixed rates has a %s of %s', (name, expected) => {
  expect(readElement(exampleXml, name)).toBe(expected);
});

test('charges the IVA of a bonus line to the issuer', () => {
  expect(exampleXml).toContain(
    '<Monto>130.00</Monto></Impuesto><ImpuestoAsumidoEmisorFabrica>130.00</ImpuestoAsumidoEmisorFabrica><ImpuestoNeto>0.00</ImpuestoNeto>',
  );
});

test('writes the code of a volume discount', () => {
  const xml = buildSignedXml({ lines: [buildFiscalLine({ discountPercent: '5', discountCode: '04' })] });

  expect(readElement(xml, 'Descuento')).toBe(
    '<MontoDescuento>50.00</MontoDescuento><CodigoDescuento>04</CodigoDescuento>',
  );
});

test("writes a seller's discount apart from the volume discount", () => {
  const promotion = JSON.stringify({
    id: 'volume',
    name: 'Mayoreo',
    offer: VOLUME_OFFER,
    discountPercent: '5',
  });

  const xml = buildSignedXml({
    lines: [buildFiscalLine({ discountPercent: '8', discountCode: '04', promotion })],
  });

  expect(xml).toContain(
    '<MontoDescuento>50.00</MontoDescuento><CodigoDescuento>04</CodigoDescuento></Descuento><Descuento><MontoDescuento>30.00</MontoDescuento><CodigoDescuento>07</CodigoDescuento>',
  );
});

test('counts goods with IVA collected at the factory as exempt', () => {
  const xml = buildSignedXml({ lines: [buildFiscalLine(IVA_RATES.factory)] });

  expect(readElement(xml, 'IVACobradoFabrica')).toBe('02');
  expect(readElement(xml, 'TotalMercanciasExentas')).toBe('1000.00');
});

test('classifies a line as a service by its CABYS code', () => {
  const xml = buildSignedXml({ lines: [buildFiscalLine({ cabys: '6511900000000' })] });

  expect(readElement(xml, 'TotalServGravados')).toBe('1000.00');
});

test('takes the location codes from the postal code', () => {
  expect(exampleXml).toContain('<Provincia>4</Provincia><Canton>01</Canton><Distrito>02</Distrito>');
});

test('writes a name with markup as one escaped line', () => {
  const xml = buildSignedXml({ lines: [buildFiscalLine({ productName: 'Piña\r\n<dulce> & café' })] });

  expect(readElement(xml, 'Detalle')).toBe('Piña &lt;dulce&gt; &amp; café');
});

test('signs a document so that an independent verifier accepts it', () => {
  expect(inspectDocument(exampleXml)).toBeNull();
});

test('a changed document fails verification', () => {
  expect(inspectDocument(exampleXml.replace('La Esquina', 'El Parque'))?.text).toContain('firma');
});

test('the fake Hacienda rejects a line whose amounts do not add up', () => {
  const xml = buildSignedXml({ lines: [{ ...buildFiscalLine(), totalCents: 1130_01 }] });

  expect(inspectDocument(xml)?.code).toBe(-488);
});
