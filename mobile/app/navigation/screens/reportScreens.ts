import type { ScreenDefinition } from '../types';

export type ReportParamList = {
  ReportList: undefined;
};

export const reportScreens: ScreenDefinition<ReportParamList>[] = [];
