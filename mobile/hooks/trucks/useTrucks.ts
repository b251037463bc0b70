import type { Truck } from '@carreta/domain/models/truck';
import type { UseQueryResult } from '@tanstack/react-query';
import {
  findCurrentTruck,
  getTruck,
  listTrucks,
  type TruckListItem,
  type TruckWithSeller,
} from '../../services/queries/stockLocationQueries';
import { createTruck, updateTruck } from '../../services/entities/truckService';
import { useLocalQuery } from '../core/useLocalQuery';
import { useSessionAction, type SessionAction } from '../core/useSessionAction';

export function useTruckList(): UseQueryResult<TruckListItem[]> {
  return useLocalQuery(['trucks'], listTrucks);
}

export function useTruck(truckId: string): UseQueryResult<TruckWithSeller> {
  return useLocalQuery(['truck', truckId], (session) => getTruck(session, truckId));
}

export function useCurrentTruck(): UseQueryResult<Truck | null> {
  return useLocalQuery(['currentTruck'], findCurrentTruck);
}

export function useCreateTruck(): SessionAction<typeof createTruck> {
  return useSessionAction(createTruck);
}

export function useUpdateTruck(): SessionAction<typeof updateTruck> {
  return useSessionAction(updateTruck);
}
