import type { Clock } from "@/shared/lib/localTime";

/** A clock that moves only when told to. It does not drive timers. */
export interface FakeClock extends Clock {
  setNow(isoTimestamp: string): void;
  advanceBy(durationMs: number): void;
  setTimeZone(timeZone: string): void;
}

export function createFakeClock(isoTimestamp = "2027-01-09T12:00:00.000Z", timeZone = "UTC"): FakeClock {
  let nowMs = Date.parse(isoTimestamp);
  let currentTimeZone = timeZone;
  return {
    now: () => nowMs,
    getTimeZone: () => currentTimeZone,
    setNow(nextTimestamp) {
      nowMs = Date.parse(nextTimestamp);
    },
    advanceBy(durationMs) {
      nowMs += durationMs;
    },
    setTimeZone(nextTimeZone) {
      currentTimeZone = nextTimeZone;
    },
  };
}
