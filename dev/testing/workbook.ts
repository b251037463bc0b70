import { strToU8, zipSync } from 'fflate';

type CellValue = string | number | Date | { error: string };

const RELATIONSHIPS_URL = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const UNIX_EPOCH_SERIAL = 25_569;
const DAY_MS = 86_400_000;

function buildCellXml(value: CellValue, address: string): string {
  if (typeof value === 'string') {
    return `<c r="${address}" t="inlineStr"><is><t>${value}</t></is></c>`;
  }
  if (typeof value === 'number') {
    return `<c r="${address}"><v>${value}</v></c>`;
  }
  return value instanceof Date
    ? `<c r="${address}" s="1"><v>${UNIX_EPOCH_SERIAL + value.getTime() / DAY_MS}</v></c>`
    : `<c r="${address}" t="e"><v>${value.error}</v></c>`;
}

function buildSheetXml(rows: CellValue[][]): string {
  const rowsXml = rows.map((values, rowIndex) => {
    const cells = values.map((value, index) =>
      buildCellXml(value, `${String.fromCharCode('A'.charCodeAt(0) + index)}${rowIndex + 1}`),
    );
    return `<row r="${rowIndex + 1}">${cells.join('')}</row>`;
  });
  return `<worksheet><sheetData>${rowsXml.join('')}</sheetData></worksheet>`;
}

/** A minimal XLSX file with up to 26 columns. Text is not escaped. */
export function buildWorkbook(rowsBySheetName: Record<string, CellValue[][]>): Uint8Array {
  const sheets = Object.entries(rowsBySheetName).map(([name, rows], index) => ({
    name,
    rows,
    id: index + 1,
  }));
  const sheetList = sheets.map(({ name, id }) => `<sheet name="${name}" sheetId="${id}" r:id="rId${id}"/>`);
  const relationships = sheets.map(
    ({ id }) =>
      `<Relationship Id="rId${id}" Type="${RELATIONSHIPS_URL}/worksheet" Target="worksheets/sheet${id}.xml"/>`,
  );
  return zipSync({
    'xl/workbook.xml': strToU8(
      `<workbook xmlns:r="${RELATIONSHIPS_URL}"><sheets>${sheetList.join('')}</sheets></workbook>`,
    ),
    'xl/_rels/workbook.xml.rels': strToU8(
      `<Relationships>${relationships.join('')}<Relationship Id="rId0" Type="${RELATIONSHIPS_URL}/styles" Target="styles.xml"/></Relationships>`,
    ),
    'xl/styles.xml': strToU8(
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
    ),
    ...Object.fromEntries(
      sheets.map(({ id, rows }) => [`xl/worksheets/sheet${id}.xml`, strToU8(buildSheetXml(rows))]),
    ),
  });
}
