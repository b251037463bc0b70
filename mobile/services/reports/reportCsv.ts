import { getMeasureUnit, type Measure } from '@carreta/domain/reports/figures';
import type { Report, ReportRow } from '@carreta/domain/reports/report';
import {
  listBreakdownMeasures,
  listRowMeasures,
  listTotalMeasures,
} from '@carreta/domain/reports/reportColumns';
import type { Grouping, ReportRequest } from '@carreta/domain/reports/reportRequest';
import { splitIntoChunks } from '@carreta/domain/utils/collections';
import { convertCentsToDecimal, convertQuantityToDecimal } from '@carreta/domain/rules/money';
import type { TFunction } from 'i18next';
import { getBreakdownLabel, getDocumentReference, getRowLabel } from '../../utils/reportLabels';
import type { SharedFile } from '../device/deviceServices';
import { BYTE_ORDER_MARK, formatCsvRows, LINE_BREAK } from '../files/csvFormat';

const ROWS_PER_CHUNK = 500;

export interface CsvLocale {
  t: TFunction;
  decimalMark: string;
}

interface CsvColumn {
  header: string;
  getCell(row: ReportRow): string | null | undefined;
}

function convertToDecimal(measure: Measure, value: number | undefined): string {
  switch (getMeasureUnit(measure)) {
    case 'Cents':
      return convertCentsToDecimal(value ?? 0);
    case 'Quantity':
      return convertQuantityToDecimal(value ?? 0);
    case 'Percent':
      return String(value ?? '');
    case 'Count':
      return String(value ?? 0);
  }
}

function buildMeasureColumn({ t, decimalMark }: CsvLocale, measure: Measure): CsvColumn {
  return {
    header: t(`reports.measures.${measure}`),
    getCell: ({ figures }) => convertToDecimal(measure, figures[measure]).replace('.', decimalMark),
  };
}

function buildLabelColumns(t: TFunction, grouping: Grouping): CsvColumn[] {
  const getLabel = (row: ReportRow): string => getRowLabel(t, grouping, row);
  switch (grouping) {
    case 'document':
      return [
        { header: t('reports.groupings.day'), getCell: ({ document }) => document?.businessDate },
        {
          header: t('reports.csv.reference'),
          getCell: ({ document }) => document && getDocumentReference(t, document),
        },
        { header: t('common.fields.name'), getCell: getLabel },
      ];
    case 'product':
      return [
        { header: t('reports.groupings.product'), getCell: getLabel },
        { header: t('reports.csv.sku'), getCell: ({ product }) => product?.sku },
        {
          header: t('reports.csv.unit'),
          getCell: ({ product }) => product && t(`common.units.${product.unit}`),
        },
      ];
    default:
      return [{ header: t(`reports.groupings.${grouping}`), getCell: getLabel }];
  }
}

function buildFileName(t: TFunction, { kind, startDate, endDate }: ReportRequest): string {
  const dates = startDate === endDate ? endDate : `${startDate}_${endDate}`;
  return `${t(`reports.kinds.${kind}.fileName`)}_${dates}.csv`;
}

/** The rows, their total, and then the breakdown as a second table. readNextRows yields none at the end. */
export function buildReportCsv(
  locale: CsvLocale,
  request: ReportRequest,
  report: Report,
  readNextRows: () => Promise<ReportRow[]>,
): SharedFile {
  const { t, decimalMark } = locale;
  const formatHeader = (columns: CsvColumn[]): string =>
    formatCsvRows([columns.map((column) => column.header)], decimalMark);
  const formatRows = (columns: CsvColumn[], rows: ReportRow[]): string =>
    formatCsvRows(
      rows.map((row) => columns.map((column) => column.getCell(row))),
      decimalMark,
    );

  const labelColumns = buildLabelColumns(t, request.grouping);
  const rowMeasures = listRowMeasures(request);
  const totalMeasures = listTotalMeasures(request).filter((measure) => report.totals[measure] !== undefined);
  const breakdownMeasures = listBreakdownMeasures(request.kind);
  const emptyColumn: CsvColumn = { header: '', getCell: () => null };

  return {
    name: buildFileName(t, request),
    mimeType: 'text/csv',
    async writeContent(write) {
      const columns = [...labelColumns, ...rowMeasures.map((measure) => buildMeasureColumn(locale, measure))];
      write(BYTE_ORDER_MARK + formatHeader(columns));
      for (let rows = report.rows; rows.length > 0; rows = await readNextRows()) {
        for (const chunk of splitIntoChunks(rows, ROWS_PER_CHUNK)) {
          write(formatRows(columns, chunk));
        }
      }
      if (totalMeasures.length > 0) {
        const totalColumns = rowMeasures.map((measure) =>
          totalMeasures.includes(measure) ? buildMeasureColumn(locale, measure) : emptyColumn,
        );
        const totalRow = { id: 'total', name: t('reports.csv.total'), figures: report.totals };
        write(formatRows([...labelColumns, ...totalColumns], [totalRow]));
      }
      if (breakdownMeasures.length > 0 && report.breakdown.length > 0) {
        const breakdownColumns: CsvColumn[] = [
          { header: t('reports.csv.breakdown'), getCell: ({ id }) => getBreakdownLabel(t, request.kind, id) },
          ...breakdownMeasures.map((measure) => buildMeasureColumn(locale, measure)),
        ];
        write(LINE_BREAK + formatHeader(breakdownColumns) + formatRows(breakdownColumns, report.breakdown));
      }
    },
  };
}
