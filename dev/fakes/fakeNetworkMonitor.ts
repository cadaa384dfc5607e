import { createStore } from "zustand/vanilla";
import type { NetworkMonitor } from "@/shared/services";

export interface FakeNetworkMonitor extends NetworkMonitor {
  setOnline(isOnline: boolean): void;
}

/** Starts online. */
export function createFakeNetworkMonitor(): FakeNetworkMonitor {
  const { getState, setState, subscribe } = createStore<boolean>(() => true);
  return { isOnline: getState, setOnline: setState, subscribe };
}
