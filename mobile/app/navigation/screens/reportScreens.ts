import type { ReportRequest } from '@carreta/domain/reports/reportRequest';
import { ReportListScreen } from '../../reports/ReportListScreen';
import { ReportScreen } from '../../reports/ReportScreen';
import type { ScreenDefinition } from '../types';

export type ReportParamList = {
  ReportList: undefined;
  /** subject names the filters of request that have no chip, such as one product. */
  Report: { request: ReportRequest; subject?: string };
};

export const reportScreens: ScreenDefinition<ReportParamList>[] = [
  { name: 'ReportList', component: ReportListScreen },
  { name: 'Report', component: ReportScreen },
];
