import { findActiveHabit, setHabitDone } from "@/entities/habit";
import { logWater } from "@/entities/water";
import { i18n } from "@/shared/i18n";
import { getCurrentDateTime } from "@/shared/lib/localTime";
import type { Reminder, ReminderScheduler } from "@/shared/services";
import type { AccountSession } from "@/shared/session";
import { StorageWriteError } from "@/shared/sync";
import { MIN_LEAD_TIME_MS } from "./diffReminders";

/** A habit is checked for the day of its reminder. Water is logged at the time of the press. */
function writeAction(session: AccountSession, { action, date, idempotencyKey }: Reminder): void {
  if (action.type === "checkHabit") {
    const habit = findActiveHabit(session.store, action.habitId);
    if (habit) {
      setHabitDone(session, habit, date, true);
    }
  } else if (!session.store.getRecord("waterEntry", idempotencyKey)) {
    logWater({ ...session, createId: () => idempotencyKey }, getCurrentDateTime(session.clock).date, action.ml);
  }
}

/**
 * Logs what the button of `reminder` stands for and removes the notification. If storage refuses the write, the
 * notification returns with the reason, since no screen may be open to show it.
 */
export async function applyReminderAction(
  session: AccountSession,
  scheduler: ReminderScheduler,
  reminder: Reminder,
): Promise<void> {
  try {
    writeAction(session, reminder);
  } catch (error) {
    if (!(error instanceof StorageWriteError)) {
      throw error;
    }
    const timestampMs = session.clock.now() + MIN_LEAD_TIME_MS;
    return scheduler.scheduleReminders([{ ...reminder, body: i18n.t("common.saveFailed"), timestampMs }]);
  }
  return scheduler.cancelReminders([reminder.id]);
}
