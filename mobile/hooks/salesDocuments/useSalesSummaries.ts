import type { PaymentMethod } from '@carreta/domain/models/payment';
import type { BusinessDate } from '@carreta/domain/models/primitives';
import { getPresetRange } from '@carreta/domain/reports/dateRanges';
import type { UseQueryResult } from '@tanstack/react-query';
import { useProfile } from '../../context/SessionContext';
import {
  getSalesSince,
  sumCollectionsByMethod,
  sumOpenPreorders,
  sumUnappliedCredit,
  type Breakdown,
  type DeliveryPeriod,
  type SalesSubject,
  type SalesTotal,
} from '../../services/queries/summaryQueries';
import { useLocalQuery } from '../core/useLocalQuery';

export function useWeekCollections(): UseQueryResult<Breakdown<PaymentMethod>> {
  const { startDate } = getPresetRange('last7Days', useProfile().today);
  return useLocalQuery(['collectionsByMethod', startDate], (session) =>
    sumCollectionsByMethod(session, startDate),
  );
}

export function useOpenPreorderTotal(): UseQueryResult<Breakdown<DeliveryPeriod>> {
  const { today } = useProfile();
  return useLocalQuery(['openPreorderTotal', today], (session) => sumOpenPreorders(session, today));
}

export function useUnappliedCredit(): UseQueryResult<number> {
  return useLocalQuery(['unappliedCredit'], sumUnappliedCredit);
}

export function useSalesSince(subject: SalesSubject, startDate: BusinessDate): UseQueryResult<SalesTotal> {
  return useLocalQuery(['salesSince', subject, startDate], (session) =>
    getSalesSince(session, subject, startDate),
  );
}
