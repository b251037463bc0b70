export interface FakeClock {
  getTime(): Date;
  /** Moves the clock to the given time, from which it keeps running. */
  setTime(time: string | number | Date): void;
  advanceTime(durationMs: number): void;
}

export function createFakeClock(): FakeClock {
  let offsetMs = 0;
  return {
    getTime: () => new Date(Date.now() + offsetMs),
    setTime(time) {
      offsetMs = new Date(time).getTime() - Date.now();
    },
    advanceTime(durationMs) {
      offsetMs += durationMs;
    },
  };
}
