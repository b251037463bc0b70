import type { Warehouse } from '@carreta/domain/models/warehouse';
import type { UseQueryResult } from '@tanstack/react-query';
import { listWarehouses, type WarehouseListItem } from '../../services/queries/stockLocationQueries';
import { createWarehouse, updateWarehouse } from '../../services/entities/warehouseService';
import { useLocalQuery } from '../core/useLocalQuery';
import { useSessionAction, type SessionAction } from '../core/useSessionAction';

export function useWarehouseList(): UseQueryResult<WarehouseListItem[]> {
  return useLocalQuery(['warehouses'], listWarehouses);
}

export function useWarehouse(warehouseId: string): UseQueryResult<Warehouse> {
  return useLocalQuery(['warehouse', warehouseId], ({ reader }) => reader.getRow('warehouses', warehouseId));
}

export function useCreateWarehouse(): SessionAction<typeof createWarehouse> {
  return useSessionAction(createWarehouse);
}

export function useUpdateWarehouse(): SessionAction<typeof updateWarehouse> {
  return useSessionAction(updateWarehouse);
}
