import type { Locator, Page } from "@playwright/test";
import { listDates, shiftDate } from "@/shared/lib/calendarDate";
import type { Change } from "@/shared/sync";
import {
  buildHabit,
  buildHabitCheck,
  createAccount,
  expect,
  fillCredentials,
  pullRecords,
  pushChanges,
  signIn,
  test,
  TODAY,
  type Account,
} from "./support";
import { getButton, openTab } from "./support/controls";
import { listReminderTimes, pressNextReminderAction, setNotificationPermission } from "./support/reminders";

const getCheckbox = (page: Page, name: string): Locator => page.getByRole("checkbox", { name, exact: true });
const getStreak = (page: Page): Locator => page.getByRole("img", { name: "Streak" });

async function signInWithRecords(page: Page, changes: Change[]): Promise<Account> {
  const account = await createAccount();
  await pushChanges(account, changes);
  await signIn(page, account);
  return account;
}

/** Returns a daily habit that is done on the `dayCount` days before today. */
function buildStreak(dayCount: number): Change[] {
  const habit = buildHabit();
  const dates = listDates(shiftDate(TODAY, -dayCount), dayCount);
  return [habit, ...dates.map(date => buildHabitCheck({ habitId: habit.record.id, date }))];
}

async function openEditor(page: Page): Promise<void> {
  await openTab(page, "Habits");
  await getButton(page, "Edit Morning walk").click();
}

async function openReminders(page: Page): Promise<void> {
  await openTab(page, "Settings");
  await page.getByRole("button", { name: "Reminders" }).click();
}

test("acceptance 7: checking today after three checked days shows a streak of 4", async ({ page }) => {
  const account = await createAccount();
  await signIn(page, account);
  await openTab(page, "Habits");
  await getButton(page, "Add habit").click();
  await page.getByRole("textbox", { name: "Name" }).fill("Read");
  await getButton(page, "Save habit").click();
  for (const day of ["Wednesday, May 13", "Thursday, May 14", "Friday, May 15"]) {
    await getCheckbox(page, `Read, ${day}, 2026`).click();
  }
  await expect(getStreak(page)).toContainText("3 days");

  await getCheckbox(page, "Read").click();

  await expect(getStreak(page)).toContainText("4 days");
  await expect.poll(async () => (await pullRecords(account)).habitCheck).toHaveLength(4);
});

test("a habit checked offline on Today reaches a second device", async ({ page, device, openDevice }) => {
  const account = await signInWithRecords(page, buildStreak(10));
  const { page: secondPage } = await openDevice();
  await signIn(secondPage, account);
  await device.goOffline();

  await getCheckbox(page, "Morning walk").click();
  await expect(getStreak(page)).toContainText("11 days");
  await device.goOnline();

  await expect(getStreak(secondPage)).toContainText("11 days");
});

test("only today and the six days before can be checked", async ({ page }) => {
  await signInWithRecords(page, [buildHabit()]);

  for (const [day, enabled] of [
    ["Saturday, May 9", false],
    ["Sunday, May 10", true],
    ["Sunday, May 17", false],
  ] as const) {
    await page.getByRole("button", { name: "May 2026" }).click();
    await page.getByRole("dialog").getByRole("radio", { name: day }).click();
    await expect(page.getByRole("dialog")).toBeHidden();
    await expect(getCheckbox(page, "Morning walk")).toBeEnabled({ enabled });
  }
});

test("a schedule change keeps the streak and syncs the previous schedule", async ({ page }) => {
  const account = await signInWithRecords(page, buildStreak(9));
  await openEditor(page);

  await getCheckbox(page, "Tuesday").click();
  await getCheckbox(page, "Saturday").click();
  await getButton(page, "Save habit").click();

  await expect(page.getByRole("heading", { name: "Not today" })).toBeVisible();
  await expect(getStreak(page)).toContainText("9 days");
  await expect
    .poll(async () => (await pullRecords(account)).habit)
    .toMatchObject([{ weekdays: [0, 1, 3, 4, 5], previousSchedules: [{ endDate: "2026-05-15" }] }]);
});

test("archiving cancels a habit's reminder, and restoring schedules it again", async ({ page }) => {
  await signInWithRecords(page, [buildHabit({ reminderTime: "18:00" })]);
  await expect.poll(() => listReminderTimes(page)).toEqual(["18:00"]);
  await openEditor(page);

  await getButton(page, "Archive habit").click();
  await expect.poll(() => listReminderTimes(page)).toEqual([]);
  await getButton(page, "Archived (1)").click();
  await getButton(page, "Restore Morning walk").click();
  await getButton(page, "Back to habits").click();

  await expect(getCheckbox(page, "Morning walk")).toBeVisible();
  await expect.poll(() => listReminderTimes(page)).toEqual(["18:00"]);
});

test("a habit is deleted after a confirmation", async ({ page }) => {
  const account = await signInWithRecords(page, buildStreak(3));
  await openEditor(page);

  await getButton(page, "Delete habit").click();
  await getButton(page, "Delete").click();

  await expect(page.getByRole("heading", { name: "Add your first habit" })).toBeVisible();
  await expect.poll(async () => (await pullRecords(account)).habit).toMatchObject([{ deleted: true }]);
});

test("a habit's reminder is set in its editor, and Done checks the habit", async ({ page }) => {
  await signInWithRecords(page, [buildHabit()]);
  await openEditor(page);
  await page.getByRole("switch", { name: "Remind me" }).click();
  await page.getByLabel("Time", { exact: true }).fill("18:30");
  await getButton(page, "Save habit").click();
  await expect.poll(() => listReminderTimes(page)).toEqual(["18:30"]);

  await pressNextReminderAction(page);

  await expect(getCheckbox(page, "Morning walk")).toBeChecked();
});

test("a habit's reminder is turned off in its editor", async ({ page }) => {
  await signInWithRecords(page, [buildHabit({ reminderTime: "18:00" })]);
  await expect.poll(() => listReminderTimes(page)).toEqual(["18:00"]);
  await openEditor(page);

  await page.getByRole("switch", { name: "Remind me" }).click();
  await getButton(page, "Save habit").click();

  await expect.poll(() => listReminderTimes(page)).toEqual([]);
});

test("water reminders follow their settings, and their button logs a glass", async ({ page }) => {
  const account = await createAccount();
  await signIn(page, account);
  await openReminders(page);
  await page.getByRole("switch", { name: "Remind me to drink" }).click();
  await page.getByLabel("Until").fill("18:00");
  await page.getByRole("button", { name: "How often" }).click();
  await page.getByRole("radio", { name: "Every 3 hours" }).click();
  await expect.poll(() => listReminderTimes(page)).toEqual(["15:00", "18:00"]);

  await pressNextReminderAction(page);

  expect((await pullRecords(account)).waterEntry).toMatchObject([{ date: TODAY, ml: 250 }]);
});

test("a denied permission disables the reminder field until system settings grant it", async ({ page }) => {
  await signInWithRecords(page, [buildHabit()]);
  await page.evaluate(() => (globalThis.dayplateReminders.system.promptAnswer = "denied"));
  await openEditor(page);
  const reminderSwitch = page.getByRole("switch", { name: "Remind me" });

  await reminderSwitch.click();
  await expect(page.getByText("Notifications are off for Dayplate")).toBeVisible();
  await expect(reminderSwitch).toBeDisabled();
  await expect(reminderSwitch).not.toBeChecked();

  await getButton(page, "Open settings").click();
  expect(await page.evaluate(() => globalThis.dayplateReminders.system.settingsOpenCount)).toBe(1);
  await setNotificationPermission(page, "granted");
  await expect(reminderSwitch).toBeEnabled();
});

test("water reminders are read-only until the first pull ends", async ({ page }) => {
  await page.route("**/sync/pull*", route => route.abort());
  await page.goto("/");
  await fillCredentials(page, await createAccount());
  await getButton(page, "Sign in").click();
  await openReminders(page);
  const waterSwitch = page.getByRole("switch", { name: "Remind me to drink" });
  await expect(waterSwitch).toBeDisabled();

  await page.unrouteAll();

  await expect(waterSwitch).toBeEnabled({ timeout: 60_000 });
});
