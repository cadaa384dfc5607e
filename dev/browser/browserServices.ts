import { getAdapter } from "axios";
import { appStateMonitor } from "@/app/adapters/appStateMonitor";
import { createDeviceClock } from "@/app/adapters/deviceClock";
import type { NetworkMonitor, Services, SessionTokenStorage } from "@/shared/services";
import { createFakeHealthSink, type FakeHealthSink } from "../fakes/fakeHealthSink";
import { createFakeReminderScheduler, type FakeReminderScheduler } from "../fakes/fakeReminderScheduler";
import { browserFileDialog } from "./browserFileDialog";
import { BrowserTimePicker } from "./BrowserTimePicker";
import { loadIndexedDbStorage } from "./indexedDbStorage";

declare global {
  /** Set by the end-to-end tests, whose build has no server address. */
  var dayplateApiUrl: string | undefined;
  /** These let the end-to-end tests and the browser console play the part of the phone. */
  var dayplateReminders: FakeReminderScheduler;
  var dayplateHealth: FakeHealthSink;
}

const TOKEN_KEY = "sessionToken";

const sessionTokenStorage: SessionTokenStorage = {
  readToken: async () => localStorage.getItem(TOKEN_KEY) ?? undefined,
  writeToken: async token => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};

const networkMonitor: NetworkMonitor = {
  isOnline: () => navigator.onLine,
  subscribe(listener) {
    window.addEventListener("online", listener);
    window.addEventListener("offline", listener);
    return () => {
      window.removeEventListener("online", listener);
      window.removeEventListener("offline", listener);
    };
  },
};

/** Stand-ins for the phone's services, so that the app runs in a browser against the real server. */
export async function createBrowserServices(): Promise<Services> {
  const clock = createDeviceClock();
  globalThis.dayplateReminders = createFakeReminderScheduler(clock);
  globalThis.dayplateHealth = createFakeHealthSink();
  return {
    apiBaseUrl: globalThis.dayplateApiUrl ?? process.env.EXPO_PUBLIC_API_URL ?? "",
    httpAdapter: getAdapter("xhr"),
    openWebSocket: url => new WebSocket(url),
    clock,
    createId: () => crypto.randomUUID(),
    storage: await loadIndexedDbStorage(),
    sessionTokenStorage,
    networkMonitor,
    foregroundMonitor: appStateMonitor,
    shareDialog: { shareMessage: async message => void window.prompt("Copy this message to share it", message) },
    fileDialog: browserFileDialog,
    healthSink: globalThis.dayplateHealth,
    reminderScheduler: globalThis.dayplateReminders,
    setNativeColorScheme(colorScheme) {
      document.documentElement.style.colorScheme = colorScheme === "unspecified" ? "light dark" : colorScheme;
    },
    timePicker: BrowserTimePicker,
  };
}
