import { createStore } from "zustand/vanilla";
import type { ForegroundMonitor } from "@/shared/services";

export interface FakeForegroundMonitor extends ForegroundMonitor {
  setForeground(isForeground: boolean): void;
}

/** Starts in the foreground. */
export function createFakeForegroundMonitor(): FakeForegroundMonitor {
  const { getState, setState, subscribe } = createStore<boolean>(() => true);
  return { isForeground: getState, setForeground: setState, subscribe };
}
