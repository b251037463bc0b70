export interface LabelledValue {
  label: string;
  value: string;
}

export interface PrintedParty {
  name: string;
  details: string[];
}

export interface PrintedRow {
  /** One per column: the description first, the amount last. */
  cells: string[];
  /** Replaces the middle cells on narrow paper. */
  compactDetail: string;
}

export interface PrintedTable {
  columns: string[];
  rows: PrintedRow[];
}

/** A document's content in the user's language, independent of the paper that it is rendered for. */
export interface PrintDocument {
  title: string;
  number: string | null;
  /** Such as "COPY" or "VOID". */
  marks: string[];
  issuer: PrintedParty;
  receiver: PrintedParty | null;
  facts: LabelledValue[];
  tables: PrintedTable[];
  totals: (LabelledValue & { isEmphasized?: boolean })[];
  notes: string[];
  signatureLabel: string | null;
}
