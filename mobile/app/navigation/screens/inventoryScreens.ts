import type { DateRange } from '@carreta/domain/reports/reportRequest';
import type { ImportTarget } from '../../../hooks/imports/useImports';
import { CategoryListScreen } from '../../categories/CategoryListScreen';
import { ImportScreen } from '../../imports/ImportScreen';
import { PriceListDetailScreen } from '../../priceLists/PriceListDetailScreen';
import { PriceListListScreen } from '../../priceLists/PriceListListScreen';
import { ProductDetailScreen } from '../../products/ProductDetailScreen';
import { ProductFormScreen } from '../../products/ProductFormScreen';
import { PromotionDetailScreen } from '../../promotions/PromotionDetailScreen';
import { PromotionFormScreen } from '../../promotions/PromotionFormScreen';
import { PromotionListScreen } from '../../promotions/PromotionListScreen';
import { StockAdjustmentScreen } from '../../stock/StockAdjustmentScreen';
import { StockMoveListScreen } from '../../stock/StockMoveListScreen';
import { StockReceiptScreen } from '../../stock/StockReceiptScreen';
import { StockTransferScreen } from '../../stock/StockTransferScreen';
import { TruckDetailScreen } from '../../trucks/TruckDetailScreen';
import { TruckFormScreen } from '../../trucks/TruckFormScreen';
import { TruckListScreen } from '../../trucks/TruckListScreen';
import { WarehouseDetailScreen } from '../../warehouses/WarehouseDetailScreen';
import { WarehouseFormScreen } from '../../warehouses/WarehouseFormScreen';
import { WarehouseListScreen } from '../../warehouses/WarehouseListScreen';
import type { ScreenDefinition } from '../types';

export type InventoryParamList = {
  ProductDetail: { productId: string };
  ProductForm: { productId?: string; barcode?: string };
  CategoryList: undefined;
  PriceListList: undefined;
  PriceListDetail: { priceListId: string };
  PromotionDetail: { promotionId: string };
  PromotionForm: { promotionId?: string };
  PromotionList: undefined;
  Import: ImportTarget | undefined;
  WarehouseList: undefined;
  WarehouseDetail: { warehouseId: string };
  WarehouseForm: { warehouseId?: string };
  TruckList: undefined;
  TruckDetail: { truckId: string };
  TruckForm: { truckId?: string };
  StockReceipt: { warehouseId?: string };
  StockTransfer: { fromLocationId?: string; toLocationId?: string };
  StockAdjustment: { locationId: string; productId?: string };
  StockMoveList: { locationId?: string; productId?: string; dateRange?: DateRange };
};

export const inventoryScreens: ScreenDefinition<InventoryParamList>[] = [
  { name: 'ProductDetail', component: ProductDetailScreen, isAdminOnly: true },
  { name: 'ProductForm', component: ProductFormScreen, isAdminOnly: true },
  { name: 'CategoryList', component: CategoryListScreen, isAdminOnly: true },
  { name: 'PromotionList', component: PromotionListScreen, isAdminOnly: true },
  { name: 'PromotionDetail', component: PromotionDetailScreen, isAdminOnly: true },
  { name: 'PromotionForm', component: PromotionFormScreen, isAdminOnly: true },
  { name: 'PriceListList', component: PriceListListScreen, isAdminOnly: true },
  { name: 'PriceListDetail', component: PriceListDetailScreen, isAdminOnly: true },
  { name: 'WarehouseList', component: WarehouseListScreen, isAdminOnly: true },
  { name: 'WarehouseDetail', component: WarehouseDetailScreen, isAdminOnly: true },
  { name: 'WarehouseForm', component: WarehouseFormScreen, isAdminOnly: true },
  { name: 'TruckList', component: TruckListScreen, isAdminOnly: true },
  { name: 'TruckDetail', component: TruckDetailScreen, isAdminOnly: true },
  { name: 'TruckForm', component: TruckFormScreen, isAdminOnly: true },
  { name: 'StockReceipt', component: StockReceiptScreen, isAdminOnly: true },
  { name: 'StockTransfer', component: StockTransferScreen, isAdminOnly: true },
  { name: 'StockAdjustment', component: StockAdjustmentScreen, isAdminOnly: true },
  { name: 'StockMoveList', component: StockMoveListScreen },
  { name: 'Import', component: ImportScreen, isAdminOnly: true },
];
