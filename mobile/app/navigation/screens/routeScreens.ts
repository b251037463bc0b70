import type { StopCustomer } from '../../../services/queries/routeQueries';
import { ExpenseDetailScreen } from '../../expenses/ExpenseDetailScreen';
import { ExpenseFormScreen } from '../../expenses/ExpenseFormScreen';
import { ExpenseListScreen } from '../../expenses/ExpenseListScreen';
import { ReviewListScreen } from '../../reviews/ReviewListScreen';
import { RouteStartScreen } from '../../routeRuns/RouteStartScreen';
import { TodayRouteScreen } from '../../routeRuns/TodayRouteScreen';
import { UnplannedStopScreen } from '../../routeRuns/UnplannedStopScreen';
import { RouteCustomerPickerScreen } from '../../routes/RouteCustomerPickerScreen';
import { RouteDetailScreen } from '../../routes/RouteDetailScreen';
import { RouteFormScreen } from '../../routes/RouteFormScreen';
import { RouteListScreen } from '../../routes/RouteListScreen';
import { SettlementFormScreen } from '../../settlements/form/SettlementFormScreen';
import { SettlementDetailScreen } from '../../settlements/SettlementDetailScreen';
import { SettlementListScreen } from '../../settlements/SettlementListScreen';
import { VisitScreen } from '../../visits/VisitScreen';
import type { ScreenDefinition } from '../types';

export type RouteParamList = {
  RouteList: undefined;
  RouteDetail: { routeId: string };
  /** RouteCustomerPicker returns its selection in addedCustomers. */
  RouteForm: { routeId?: string; addedCustomers?: StopCustomer[] };
  RouteCustomerPicker: { existingCustomerIds: string[] };
  TodayRoute: undefined;
  /** A null routeId starts a day without a planned route. */
  RouteStart: { routeId: string | null };
  UnplannedStop: { routeId: string | null };
  Visit: { customerId: string };
  ExpenseList: undefined;
  ExpenseDetail: { expenseId: string };
  ExpenseForm: undefined;
  SettlementList: undefined;
  SettlementDetail: { settlementId: string };
  SettlementForm: { routeRunId: string };
  ReviewList: undefined;
};

export const routeScreens: ScreenDefinition<RouteParamList>[] = [
  { name: 'RouteList', component: RouteListScreen, isAdminOnly: true },
  { name: 'RouteDetail', component: RouteDetailScreen, isAdminOnly: true },
  { name: 'RouteForm', component: RouteFormScreen, isAdminOnly: true },
  { name: 'RouteCustomerPicker', component: RouteCustomerPickerScreen, isAdminOnly: true },
  { name: 'TodayRoute', component: TodayRouteScreen },
  { name: 'RouteStart', component: RouteStartScreen },
  { name: 'UnplannedStop', component: UnplannedStopScreen },
  { name: 'Visit', component: VisitScreen },
  { name: 'ExpenseList', component: ExpenseListScreen },
  { name: 'ExpenseDetail', component: ExpenseDetailScreen },
  { name: 'ExpenseForm', component: ExpenseFormScreen },
  { name: 'SettlementList', component: SettlementListScreen },
  { name: 'SettlementDetail', component: SettlementDetailScreen },
  { name: 'SettlementForm', component: SettlementFormScreen },
  { name: 'ReviewList', component: ReviewListScreen, isAdminOnly: true },
];
