import type { ScreenDefinition } from '../types';

export type InventoryParamList = {
  ProductDetail: { productId: string };
  ProductForm: { productId?: string; barcode?: string };
  PriceListList: undefined;
  PromotionList: undefined;
  Import: undefined;
  TruckDetail: { truckId: string };
  StockTransfer: { fromLocationId?: string; toLocationId?: string };
  StockAdjustment: { locationId: string; productId?: string };
};

export const inventoryScreens: ScreenDefinition<InventoryParamList>[] = [];
