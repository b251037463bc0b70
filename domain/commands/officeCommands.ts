import { createCategoryCommand, updateCategoryCommand } from './catalog/categoryCommands';
import {
  createPriceListCommand,
  setPriceOverrideCommand,
  updatePriceListCommand,
} from './catalog/priceListCommands';
import { createProductCommand, updateProductCommand } from './catalog/productCommands';
import { createPromotionCommand, updatePromotionCommand } from './catalog/promotionCommands';
import type { Command } from './command';
import { createRouteCommand, updateRouteCommand } from './routes/routeCommands';
import { adjustStockCommand } from './stock/adjustStock';
import { receiveStockCommand } from './stock/receiveStock';
import { transferStockCommand } from './stock/transferStock';
import { createTruckCommand, updateTruckCommand } from './stock/truckCommands';
import { createWarehouseCommand, updateWarehouseCommand } from './stock/warehouseCommands';

export const officeCommands: Command[] = [
  createCategoryCommand,
  updateCategoryCommand,
  createProductCommand,
  updateProductCommand,
  createPriceListCommand,
  updatePriceListCommand,
  setPriceOverrideCommand,
  createPromotionCommand,
  updatePromotionCommand,
  createWarehouseCommand,
  updateWarehouseCommand,
  createTruckCommand,
  updateTruckCommand,
  receiveStockCommand,
  transferStockCommand,
  adjustStockCommand,
  createRouteCommand,
  updateRouteCommand,
];
