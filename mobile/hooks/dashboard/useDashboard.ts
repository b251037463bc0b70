import { getDashboard, listDailySales, type Dashboard } from '@carreta/domain/reports/dashboard';
import { getPresetRange, type DailyValue, type DatePreset } from '@carreta/domain/reports/dateRanges';
import type { UseQueryResult } from '@tanstack/react-query';
import { useProfile } from '../../context/SessionContext';
import {
  getDuePreorders,
  getSetupProgress,
  type DuePreorders,
  type SetupProgress,
} from '../../services/reports/dashboardQueries';
import { useLocalQuery } from '../core/useLocalQuery';

const NO_DUE_PREORDERS: DuePreorders = { preorderCount: 0, totalCents: 0 };

export function useDashboard(): UseQueryResult<Dashboard & { setup: SetupProgress }> {
  const { today } = useProfile();
  return useLocalQuery(['dashboard', today], async (session) => ({
    ...(await getDashboard(session.reader, today, session.runtime.getTime())),
    setup: await getSetupProgress(session),
  }));
}

export function useDailySales(preset: DatePreset): UseQueryResult<DailyValue[]> {
  const range = getPresetRange(preset, useProfile().today);
  return useLocalQuery(['dailySales', range], ({ reader }) => listDailySales(reader, range));
}

/** Zeros while it loads. */
export function useDuePreorders(): DuePreorders {
  const { today } = useProfile();
  return (
    useLocalQuery(['duePreorders', today], (session) => getDuePreorders(session, today)).data ??
    NO_DUE_PREORDERS
  );
}
