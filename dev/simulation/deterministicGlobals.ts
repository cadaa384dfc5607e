import { createRandom } from "./random";

interface Timer {
  dueAtMs: number;
  callback(): void;
}

interface ReplacedGlobals {
  /** Moves time forward by `durationMs` and runs the `setTimeout` callbacks that are then due, earliest first. */
  advanceTimers(durationMs: number): void;
  restoreGlobals(): void;
}

/**
 * Makes a run depend only on `seed`, inside and outside Jest: timers fire when the simulation advances them, and
 * `Math.random`, which jitters the backoff, is seeded. It also silences the app's log of injected storage faults.
 */
export function replaceGlobals(seed: number): ReplacedGlobals {
  const originals = { setTimeout, clearTimeout, random: Math.random, logError: console.error };
  const timers = new Set<Timer>();
  let nowMs = 0;

  Object.assign(globalThis, {
    setTimeout(callback: () => void, delayMs = 0): Timer {
      const timer = { dueAtMs: nowMs + delayMs, callback };
      timers.add(timer);
      return timer;
    },
    clearTimeout: (timer: Timer) => timers.delete(timer),
  });
  Math.random = createRandom(-seed).nextFloat;
  console.error = () => {};

  return {
    advanceTimers(durationMs) {
      nowMs += durationMs;
      for (const timer of [...timers].sort((left, right) => left.dueAtMs - right.dueAtMs)) {
        if (timer.dueAtMs <= nowMs && timers.delete(timer)) {
          timer.callback();
        }
      }
    },
    restoreGlobals() {
      globalThis.setTimeout = originals.setTimeout;
      globalThis.clearTimeout = originals.clearTimeout;
      Math.random = originals.random;
      console.error = originals.logError;
    },
  };
}
