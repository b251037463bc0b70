import type { Company } from '@carreta/domain/models/company';
import type { DateOrder, DecimalMark, ImportIssueCode } from '@carreta/domain/models/import';
import type { Result } from '@carreta/domain/models/result';
import type { Cell } from '../tables/sheet';

export interface ColumnFormat {
  company: Company;
  /** Undefined when neither the column's values nor an option settle it. */
  decimalMark?: DecimalMark;
  /** Undefined when the column mixes both orders. */
  dateOrder?: DateOrder;
}

export type CellResult = Result<string, ImportIssueCode>;

/** Converts a non-empty cell to its canonical text. */
export type CellReader = (cell: Cell, format: ColumnFormat) => CellResult;
