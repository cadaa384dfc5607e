import type { StoreApi } from "zustand/vanilla";
import type { CalendarDate } from "@/shared/lib/calendarDate";

/** `undetermined` means that this device has not shown the system's prompt yet. */
export type NotificationPermission = "undetermined" | "granted" | "denied";

/** What the button of a reminder logs. */
type ReminderAction = { type: "checkHabit"; habitId: string } | { type: "logWater"; ml: number };

/** One local notification with one button. It is shown once and does not repeat. */
export interface Reminder {
  id: string;
  userId: string;
  /** The day whose habit check or water goal the reminder is about. */
  date: CalendarDate;
  timestampMs: number;
  title: string;
  body: string;
  action: ReminderAction;
  actionLabel: string;
  /** The id of the record that `action` creates, so that a press reported twice creates one record. */
  idempotencyKey: string;
}

export interface ScheduledReminders {
  /** The reminders that wait for their time. */
  pending: Reminder[];
  /** The reminders that the notification center still shows. */
  delivered: Reminder[];
}

export interface ReminderEvent {
  /** iOS reports `delivered` only while the app is in the foreground. */
  type: "delivered" | "actionPressed";
  reminder: Reminder;
}

export type ReminderEventHandler = (event: ReminderEvent) => Promise<void>;

export interface ReminderScheduler {
  /** The permission as last read. Undefined until the first `refreshPermission` resolves. */
  readonly permission: StoreApi<NotificationPermission | undefined>;
  refreshPermission(): Promise<void>;
  /** Shows the system's prompt, and resolves once `permission` holds the answer. */
  requestPermission(): Promise<void>;
  openSystemSettings(): Promise<void>;
  listReminders(): Promise<ScheduledReminders>;
  /** Replaces pending reminders that have the same ids. Rejects when a `timestampMs` is not in the future. */
  scheduleReminders(reminders: readonly Reminder[]): Promise<void>;
  /** Removes pending and delivered reminders. */
  cancelReminders(ids: readonly string[]): Promise<void>;
  /** Call this once, before React renders. A background launch lasts until the promise of `handler` settles. */
  setEventHandler(handler: ReminderEventHandler): void;
}
