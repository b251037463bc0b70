import { useProfile } from '../../context/SessionContext';
import { findLoadSuggestion, type LoadSuggestion } from '../../services/queries/loadSuggestionQueries';
import { describePickList, type PickList } from '../../services/printing/describePickList';
import { useLocalQuery } from '../core/useLocalQuery';
import type { DocumentSource } from '../printing/usePrinting';

export function useLoadSuggestion(warehouseId: string, truckId: string): LoadSuggestion | null {
  const request = { warehouseId, truckId, today: useProfile().today };
  return (
    useLocalQuery(['loadSuggestion', request], (session) => findLoadSuggestion(session, request)).data ?? null
  );
}

export function createPickListSource(pickList: PickList): DocumentSource {
  return { describeDocument: (context) => describePickList(context, pickList) };
}
