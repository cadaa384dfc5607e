import type { Page } from "@playwright/test";
import { getLocalDateTime } from "@/shared/lib/localTime";
import type { NotificationPermission } from "@/shared/services";
import { TIME_ZONE, TODAY } from "./time";

/** Changes the permission as the phone's settings do: while the app is in the background. */
export async function setNotificationPermission(page: Page, permission: NotificationPermission): Promise<void> {
  await page.evaluate(value => {
    globalThis.dayplateReminders.system.permission = value;
    document.dispatchEvent(new Event("visibilitychange"));
  }, permission);
}

/** Returns the wall-clock times of the pending reminders of `date`. */
export async function listReminderTimes(page: Page, date = TODAY): Promise<string[]> {
  const { pending } = await page.evaluate(() => globalThis.dayplateReminders.listReminders());
  return pending
    .filter(reminder => reminder.date === date)
    .map(reminder => getLocalDateTime(reminder.timestampMs, TIME_ZONE).time);
}

/** Delivers the next reminder and presses its button. */
export async function pressNextReminderAction(page: Page): Promise<void> {
  await page.evaluate(async () => {
    const scheduler = globalThis.dayplateReminders;
    const reminder = (await scheduler.listReminders()).pending[0]!;
    await scheduler.deliverReminder(reminder.id);
    await scheduler.pressAction(reminder);
  });
}
