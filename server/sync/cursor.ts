import type { BusinessDate } from '@carreta/domain/models/primitives';
import { HttpError } from '../http/errors';

/** Limits a snapshot to recent history. */
export interface SnapshotWindow {
  /** The company's version at the snapshot's first page. */
  startVersion: number;
  historyStartDate: BusinessDate;
}

/** A phone's position in its company's changes. Phones treat its text form as opaque. */
export interface Cursor {
  version: number;
  scopeToken: string;
  /** Set until the last page of a snapshot. */
  window: SnapshotWindow | null;
}

const CURSOR_PATTERN = /^(\d{1,15})\.([\w-]+)(?:\.(\d{1,15})\.(\d{4}-\d{2}-\d{2}))?$/;

export function formatCursor({ version, scopeToken, window }: Cursor): string {
  const position = `${version}.${scopeToken}`;
  return window ? `${position}.${window.startVersion}.${window.historyStartDate}` : position;
}

export function parseCursor(since: string): Cursor {
  const [, version, scopeToken, startVersion, historyStartDate] = CURSOR_PATTERN.exec(since) ?? [];
  if (version === undefined || scopeToken === undefined) {
    throw new HttpError(400, 'invalid_request', 'since must be the cursor of an earlier response');
  }
  const window =
    historyStartDate === undefined ? null : { startVersion: Number(startVersion), historyStartDate };
  return { version: Number(version), scopeToken, window };
}
