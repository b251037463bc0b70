import type { StopChanges } from '../commands/routes/routeStops';

export function moveStop<Item>(stops: readonly Item[], fromIndex: number, toIndex: number): Item[] {
  const reorderedStops = [...stops];
  const movedStops = reorderedStops.splice(fromIndex, 1);
  reorderedStops.splice(toIndex, 0, ...movedStops);
  return reorderedStops;
}

/** Undefined for an unchanged list, so that an edit of other fields keeps another phone's reordering. */
export function buildStopChanges(
  originalIds: readonly string[],
  customerIds: string[],
): StopChanges | undefined {
  if (originalIds.join() === customerIds.join()) {
    return undefined;
  }
  return { customerIds, removedCustomerIds: originalIds.filter((id) => !customerIds.includes(id)) };
}
