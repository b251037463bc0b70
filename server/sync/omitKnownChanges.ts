import { createHash } from 'node:crypto';
import type { PullResponse, TableChanges } from '@carreta/domain/api/sync';
import { formatCanonicalRows } from '@carreta/domain/utils/canonicalRows';

/** Replaces a table's changes with their digest where the phone already holds exactly those rows. */
export function omitKnownChanges(page: PullResponse, knownDigests: readonly string[]): PullResponse {
  const changes: TableChanges[] = [];
  const omittedDigests: string[] = [];
  for (const tableChanges of page.changes) {
    const digest = createHash('sha256').update(formatCanonicalRows(tableChanges)).digest('hex');
    if (knownDigests.includes(digest)) {
      omittedDigests.push(digest);
    } else {
      changes.push(tableChanges);
    }
  }
  return { ...page, changes, omittedDigests };
}
