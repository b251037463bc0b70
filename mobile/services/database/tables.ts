import type { ReviewedRow } from '@carreta/domain/api/imports';
import type { CommandOutcome } from '@carreta/domain/api/sync';
import type { SyncedTables } from '@carreta/domain/database/tables';
import type { BusinessDate, Instant } from '@carreta/domain/models/primitives';
import type { Generated, Kysely } from 'kysely';

/** The table's only row. */
export interface SyncState {
  /** Null until the server has issued one. */
  deviceNumber: number | null;
  /** Null makes the next pull a snapshot that replaces the local data. */
  cursor: string | null;
  historyToken: string | null;
  /** The first day for which the phone holds every document. Null before the first sync. */
  historyStartDate: BusinessDate | null;
  /** Set while the staged pages belong to a snapshot. */
  stagedHistoryStartDate: BusinessDate | null;
  /** Server time less device time. */
  clockOffsetMs: number;
  lastSyncedAt: Instant | null;
}

export type ChangeSubject =
  | 'approval'
  | 'category'
  | 'company'
  | 'creditNote'
  | 'creditOverride'
  | 'customer'
  | 'expense'
  | 'fiscalDocument'
  | 'import'
  | 'invoice'
  | 'payment'
  | 'preorder'
  | 'priceList'
  | 'product'
  | 'promotion'
  | 'refund'
  | 'reviewItem'
  | 'route'
  | 'routeRun'
  | 'routeSettlement'
  | 'stockAdjustment'
  | 'stockReceipt'
  | 'stockTransfer'
  | 'truck'
  | 'user'
  | 'visit'
  | 'void'
  | 'warehouse';

/** How Sync status describes a command. */
export interface ChangeSummary {
  subject: ChangeSubject;
  number?: string | null;
  name?: string | null;
  amountCents?: number | null;
}

export interface OutboxEntry extends Required<ChangeSummary> {
  sequence: number;
  commandId: string;
  /** The CommandEnvelope as JSON. */
  envelope: string;
  status: 'pending' | CommandOutcome['status'];
  reason: CommandOutcome['reason'];
  occurredAt: Instant;
  acknowledgedAt: Instant | null;
}

interface StagedChanges {
  position: Generated<number>;
  tableName: string;
  /** Comma-separated. */
  columns: string;
  rows: string;
}

/** A synced row that a local command wrote and that no pull has overwritten since. */
export interface UnconfirmedRow {
  tableName: string;
  id: string;
}

interface Counter {
  name: string;
  value: number;
}

interface Draft {
  key: string;
  json: string;
}

/** A row of the import that is being reviewed or saved. */
interface StoredImportRow extends Pick<ReviewedRow, 'rowNumber' | 'status'> {
  reviewId: string;
  json: string;
}

interface Photo {
  id: string;
  status: 'local' | 'uploaded';
  base64: string;
}

export interface LocalTables extends SyncedTables {
  counters: Counter;
  drafts: Draft;
  importRows: StoredImportRow;
  outbox: OutboxEntry;
  photos: Photo;
  stagedChanges: StagedChanges;
  syncState: SyncState;
  unconfirmedRows: UnconfirmedRow;
}

export type LocalDatabase = Kysely<LocalTables>;
