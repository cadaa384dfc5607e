import { getAdapter } from "axios";
import { randomUUID } from "expo-crypto";
import { Appearance, Platform, Share } from "react-native";
import { DEVICE_STORAGE_ID, type Services } from "@/shared/services";
import { parseApiBaseUrl } from "./apiBaseUrl";
import { appStateMonitor } from "./appStateMonitor";
import { createDeviceClock } from "./deviceClock";
import { healthConnectSink } from "./healthConnectSink";
import { healthKitSink } from "./healthKitSink";
import { createMmkvStorage } from "./mmkvStorage";
import { nativeFileDialog } from "./nativeFileDialog";
import { NativeTimePicker } from "./NativeTimePicker";
import { createNetInfoMonitor } from "./netInfoMonitor";
import { createNotifeeReminderScheduler } from "./notifeeReminderScheduler";
import { secureTokenStorage } from "./secureTokenStorage";

export function createNativeServices(): Services {
  const storage = createMmkvStorage();
  return {
    apiBaseUrl: parseApiBaseUrl(process.env.EXPO_PUBLIC_API_URL, { allowsHttp: __DEV__ }),
    httpAdapter: getAdapter("xhr"),
    openWebSocket: url => new WebSocket(url),
    clock: createDeviceClock(),
    createId: randomUUID,
    storage,
    sessionTokenStorage: secureTokenStorage,
    networkMonitor: createNetInfoMonitor(),
    foregroundMonitor: appStateMonitor,
    shareDialog: {
      async shareMessage(message) {
        await Share.share({ message });
      },
    },
    fileDialog: nativeFileDialog,
    healthSink: Platform.OS === "ios" ? healthKitSink : healthConnectSink,
    reminderScheduler: createNotifeeReminderScheduler(storage.openInstance(DEVICE_STORAGE_ID)),
    setNativeColorScheme: Appearance.setColorScheme,
    timePicker: NativeTimePicker,
  };
}
