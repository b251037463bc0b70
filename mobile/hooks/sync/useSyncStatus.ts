import type { Instant } from '@carreta/domain/models/primitives';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useActiveSession } from '../../context/SessionContext';
import { getSyncState } from '../../services/database/syncState';
import { dismissRejectedChange, listUnsyncedChanges, type UnsyncedChange } from '../../services/sync/outbox';
import type { SyncActivity } from '../../services/sync/syncScheduler';
import { useLocalQuery } from '../core/useLocalQuery';
import { useObservable } from '../core/useObservable';
import { useSessionAction, type SessionAction } from '../core/useSessionAction';

export interface SyncStatus {
  pending: UnsyncedChange[];
  deferred: UnsyncedChange[];
  rejected: UnsyncedChange[];
  lastSyncedAt: Instant | null;
}

export function useSyncStatus(): UseQueryResult<SyncStatus> {
  return useLocalQuery(['syncStatus'], async (session) => {
    const changes = await listUnsyncedChanges(session);
    const { lastSyncedAt } = await getSyncState(session.database);
    return {
      pending: changes.filter((change) => change.status === 'pending'),
      deferred: changes.filter((change) => change.status === 'deferred'),
      rejected: changes.filter((change) => change.status === 'rejected'),
      lastSyncedAt,
    };
  });
}

export function useSyncActivity(): SyncActivity {
  return useObservable(useActiveSession().syncScheduler.activity);
}

export function useRequestSync(): () => Promise<void> {
  return useActiveSession().syncScheduler.requestSync;
}

/** The props of a pull-to-refresh control that syncs. */
export function useSyncRefresh(): { refreshing: boolean; onRefresh(): void } {
  const requestSync = useRequestSync();
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh() {
      setRefreshing(true);
      void requestSync().then(() => setRefreshing(false));
    },
  };
}

export function useDismissRejectedChange(): SessionAction<typeof dismissRejectedChange> {
  return useSessionAction(dismissRejectedChange);
}
