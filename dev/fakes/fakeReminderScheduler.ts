import { createStore } from "zustand/vanilla";
import type { Clock } from "@/shared/lib/localTime";
import type { NotificationPermission, Reminder, ReminderEventHandler, ReminderScheduler } from "@/shared/services";

/** The state of the phone, which tests read and set. */
interface FakeNotificationSystem {
  permission: NotificationPermission;
  promptAnswer: "granted" | "denied";
  promptCount: number;
  settingsOpenCount: number;
  /** While true, scheduling and cancelling reject. */
  isFailing: boolean;
}

export interface FakeReminderScheduler extends ReminderScheduler {
  system: FakeNotificationSystem;
  /** Moves the pending reminder with `id` to the notification center and reports that to the app. */
  deliverReminder(id: string): Promise<void>;
  /** Reports a press of the button of `reminder`, and resolves when the app's handler does. */
  pressAction(reminder: Reminder): Promise<void>;
}

function sortByTime(reminders: Map<string, Reminder>): Reminder[] {
  return Array.from(reminders.values()).sort((left, right) => left.timestampMs - right.timestampMs);
}

/** Starts with an undetermined permission, which the prompt grants. */
export function createFakeReminderScheduler(clock: Clock): FakeReminderScheduler {
  const permission = createStore<NotificationPermission | undefined>(() => undefined);
  const pending = new Map<string, Reminder>();
  const delivered = new Map<string, Reminder>();
  const system: FakeNotificationSystem = {
    permission: "undetermined",
    promptAnswer: "granted",
    promptCount: 0,
    settingsOpenCount: 0,
    isFailing: false,
  };
  let handleEvent: ReminderEventHandler | undefined;

  function throwIfFailing(): void {
    if (system.isFailing) {
      throw new Error("The fake scheduler has system.isFailing set.");
    }
  }

  return {
    system,
    permission,
    refreshPermission: async () => permission.setState(system.permission),
    async requestPermission() {
      if (system.permission === "undetermined") {
        system.promptCount += 1;
        system.permission = system.promptAnswer;
      }
      permission.setState(system.permission);
    },
    async openSystemSettings() {
      system.settingsOpenCount += 1;
    },
    listReminders: async () => ({ pending: sortByTime(pending), delivered: sortByTime(delivered) }),
    async scheduleReminders(reminders) {
      throwIfFailing();
      for (const reminder of reminders) {
        if (reminder.timestampMs <= clock.now()) {
          throw new Error(`timestampMs ${reminder.timestampMs} of reminder ${reminder.id} is not in the future.`);
        }
        pending.set(reminder.id, reminder);
      }
    },
    async cancelReminders(ids) {
      throwIfFailing();
      for (const id of ids) {
        pending.delete(id);
        delivered.delete(id);
      }
    },
    setEventHandler(handler) {
      handleEvent = handler;
    },
    async deliverReminder(id) {
      const reminder = pending.get(id);
      if (!reminder) {
        throw new Error(`No pending reminder has id ${id}.`);
      }
      pending.delete(id);
      delivered.set(id, reminder);
      await handleEvent?.({ type: "delivered", reminder });
    },
    pressAction: async reminder => handleEvent?.({ type: "actionPressed", reminder }),
  };
}
