import { searchStockMovesEndpoint } from '@carreta/domain/api/stockMoves';
import { listStockMoves } from '@carreta/domain/queries/stockMoves';
import { createCompanyReader } from '../database/companyScope';
import type { Router } from '../http/router';
import type { ServerContext } from '../serverContext';

export function registerStockRoutes(router: Router, context: ServerContext): void {
  router.addRoute(searchStockMovesEndpoint, async ({ filter, limit }, caller) => {
    const reader = createCompanyReader(context.database.connection, caller.companyId);
    return { moves: await listStockMoves(reader, filter, limit) };
  });
}
