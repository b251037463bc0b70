/** How long a barcode must be out of view before it counts again. */
const RESCAN_DELAY_MS = 900;

/** The camera reports a barcode in every frame. The returned function accepts it once per appearance. */
export function createScanFilter(): (barcode: string, timeMs: number) => boolean {
  const lastSeenTimes = new Map<string, number>();
  return (barcode, timeMs) => {
    const isNewScan = timeMs - (lastSeenTimes.get(barcode) ?? -Infinity) >= RESCAN_DELAY_MS;
    lastSeenTimes.set(barcode, timeMs);
    return isNewScan;
  };
}
