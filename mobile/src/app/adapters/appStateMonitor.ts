import { AppState } from "react-native";
import type { ForegroundMonitor } from "@/shared/services";

export const appStateMonitor: ForegroundMonitor = {
  // iOS reports `inactive` under a system dialog, while the app is still on screen.
  isForeground: () => AppState.currentState !== "background",
  subscribe(listener) {
    const subscription = AppState.addEventListener("change", state => {
      if (state !== "inactive") {
        listener();
      }
    });
    return () => subscription.remove();
  },
};
