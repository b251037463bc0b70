import {
  MAX_IMPORT_COLUMNS,
  MAX_IMPORT_MEGABYTES,
  MAX_IMPORT_ROWS,
  type ImportField,
  type ImportIssue,
} from '@carreta/domain/models/import';
import { taxIdTypeSchema } from '@carreta/domain/models/party';
import { unitSchema } from '@carreta/domain/models/product';
import { convertDecimalToQuantity, roundToCents } from '@carreta/domain/rules/money';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../core/useFormatters';

interface ImportText {
  /** The values of the placeholders in texts about a file's limits. */
  limits: { maxRows: string; maxColumns: number; maxMegabytes: number };
  formatValue(field: ImportField, value: string): string;
  describeIssue(issue: ImportIssue): string;
}

export function useImportText(): ImportText {
  const { t } = useTranslation();
  const formatters = useFormatters();

  function formatValue(field: ImportField, value: string): string {
    switch (field) {
      case 'price':
      case 'priceWithTax':
      case 'unitCost':
        return formatters.formatUnitPrice(value);
      case 'amount':
      case 'creditLimit':
        return formatters.formatMoney(roundToCents(value));
      case 'quantity':
      case 'minimumQuantity':
        return formatters.formatQuantity(convertDecimalToQuantity(value));
      case 'taxPercent':
        return formatters.formatPercent(value);
      case 'issueDate':
      case 'dueDate':
        return formatters.formatFullDate(value);
      case 'unit':
        return t(`common.units.${unitSchema.parse(value)}`);
      case 'taxIdType':
        return t(`common.taxIdTypes.${taxIdTypeSchema.parse(value)}`);
      default:
        return value;
    }
  }

  return {
    limits: {
      maxRows: formatters.formatNumber(MAX_IMPORT_ROWS),
      maxColumns: MAX_IMPORT_COLUMNS,
      maxMegabytes: MAX_IMPORT_MEGABYTES,
    },
    formatValue,
    describeIssue({ code, field, value, conflict }) {
      const cause = t(`imports.issues.${code}`, { value, conflict });
      return field ? `${t(`imports.fields.${field}`)}: ${cause}` : cause;
    },
  };
}
