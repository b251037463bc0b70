import type { ScreenDefinition } from '../types';

export type RouteParamList = {
  RouteList: undefined;
  TodayRoute: undefined;
  Visit: { customerId: string };
  ExpenseList: undefined;
  SettlementList: undefined;
  ReviewList: undefined;
};

export const routeScreens: ScreenDefinition<RouteParamList>[] = [];
