import type { StockLocation } from '../../services/queries/stockQueries';

export interface TransferSelection {
  fromLocationId?: string;
  toLocationId?: string;
}

export interface TransferLocations {
  source: StockLocation;
  destination: StockLocation;
}

/** Prefers a location of the other type, because most transfers load or unload a truck. */
function findCounterpart(
  locations: readonly StockLocation[],
  { id, type }: StockLocation,
): StockLocation | undefined {
  return locations.find((other) => other.type !== type) ?? locations.find((other) => other.id !== id);
}

/** Completes a selection with defaults. Null when the company has fewer than two locations. */
export function resolveTransferLocations(
  locations: readonly StockLocation[],
  { fromLocationId, toLocationId }: TransferSelection,
): TransferLocations | null {
  const selectedSource = locations.find((location) => location.id === fromLocationId);
  const selectedDestination = locations.find((location) => location.id === toLocationId);
  const source =
    selectedSource ?? (selectedDestination ? findCounterpart(locations, selectedDestination) : locations[0]);
  const destination = selectedDestination ?? (source && findCounterpart(locations, source));
  return source && destination ? { source, destination } : null;
}
