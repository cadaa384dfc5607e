import NetInfo from "@react-native-community/netinfo";
import { createStore } from "zustand/vanilla";
import type { NetworkMonitor } from "@/shared/services";

export function createNetInfoMonitor(): NetworkMonitor {
  // By default NetInfo polls a Google URL. The sync client finds out for itself whether the server is reachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const onlineState = createStore<boolean>(() => true);
  NetInfo.addEventListener(({ isConnected }) => onlineState.setState(isConnected !== false));
  return { isOnline: onlineState.getState, subscribe: onlineState.subscribe };
}
