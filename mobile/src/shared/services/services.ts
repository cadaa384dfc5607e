import type { AxiosAdapter } from "axios";
import type { ComponentType } from "react";
import type { Clock, TimeOfDay } from "@/shared/lib/localTime";
import type { FileDialog } from "./fileDialog";
import type { HealthSink } from "./healthSink";
import type { ReminderScheduler } from "./reminderScheduler";

/** One synchronous key-value instance. It has no transactions, and `set` can throw. */
export interface KeyValueStorage {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  getAllKeys(): string[];
  clearAll(): void;
}

/** The storage instance for values that belong to the device and survive sign-out. */
export const DEVICE_STORAGE_ID = "device";

export interface StorageProvider {
  /** Opens the instance named `instanceId`, creating it if absent. */
  openInstance(instanceId: string): KeyValueStorage;
}

export interface SessionTokenStorage {
  /** Resolves undefined when no token is stored. Rejects when the keychain cannot be read. */
  readToken(): Promise<string | undefined>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface NetworkMonitor {
  isOnline(): boolean;
  /** Calls `listener` after each connectivity change. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}

export interface ForegroundMonitor {
  isForeground(): boolean;
  /** Calls `listener` when the app enters or leaves the foreground. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}

export interface ShareDialog {
  /** Opens the system share dialog. `message` contains the link, because Android drops a separate URL. */
  shareMessage(message: string): Promise<void>;
}

export interface TimePickerProps {
  /** The accessibility label of the control. */
  label: string;
  value: TimeOfDay;
  onChange: (value: TimeOfDay) => void;
}

/** Everything that differs between a phone, the browser preview and a test. An entry point supplies it. */
export interface Services {
  apiBaseUrl: string;
  httpAdapter: AxiosAdapter;
  openWebSocket(url: string): WebSocket;
  clock: Clock;
  createId(): string;
  storage: StorageProvider;
  sessionTokenStorage: SessionTokenStorage;
  networkMonitor: NetworkMonitor;
  foregroundMonitor: ForegroundMonitor;
  shareDialog: ShareDialog;
  fileDialog: FileDialog;
  healthSink: HealthSink;
  reminderScheduler: ReminderScheduler;
  /** Gives the system's own dialogs the app's color scheme. `unspecified` follows the system again. */
  setNativeColorScheme(colorScheme: "light" | "dark" | "unspecified"): void;
  /** A compact control that shows a time of day and opens the platform's picker. */
  timePicker: ComponentType<TimePickerProps>;
}
