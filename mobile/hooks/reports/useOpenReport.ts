import { getPresetRange, type DatePreset } from '@carreta/domain/reports/dateRanges';
import { buildReportRequest, type Grouping, type ReportKind } from '@carreta/domain/reports/reportRequest';
import { useProfile } from '../../context/SessionContext';
import { useAppNavigation } from '../core/useAppNavigation';

export function useOpenReport(): (kind: ReportKind, preset: DatePreset, grouping?: Grouping) => void {
  const { today } = useProfile();
  const navigation = useAppNavigation();
  return (kind, preset, grouping) => {
    const request = buildReportRequest(kind, getPresetRange(preset, today));
    navigation.navigate('Report', { request: { ...request, grouping: grouping ?? request.grouping } });
  };
}
