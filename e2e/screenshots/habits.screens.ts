import type { Page } from "@playwright/test";
import { listDates, shiftDate } from "@/shared/lib/calendarDate";
import {
  buildHabit,
  buildHabitCheck,
  captureScreen,
  createAccount,
  createDemoAccount,
  expect,
  pushChanges,
  signIn,
  test,
  TODAY,
} from "../support";
import { setNotificationPermission } from "../support/reminders";

const LONG_NAME = "Walk around the whole neighborhood before breakfast with Max";

const pressButton = (page: Page, name: string): Promise<void> => page.getByRole("button", { name }).click();
const openTab = (page: Page, name: string): Promise<void> => page.getByRole("tab", { name }).click();

/** Keeps Today's checklist in view at each viewport size. */
async function captureChecklist(page: Page, name: string): Promise<void> {
  await page.getByRole("heading", { name: "Habits" }).evaluate(heading => {
    setInterval(() => heading.scrollIntoView(), 20);
  });
  await captureScreen(page, name);
}

test("habits of a new account", async ({ page }) => {
  await signIn(page, await createAccount());
  await captureChecklist(page, "habits-checklist-empty");
  await openTab(page, "Habits");
  await captureScreen(page, "habits-empty");

  await pressButton(page, "Add habit");
  await captureScreen(page, "habit-editor-new");

  for (const checkbox of await page.getByRole("checkbox").all()) {
    await checkbox.click();
  }
  await pressButton(page, "Save habit");
  await expect(page.getByRole("alert")).toHaveText(["Enter a name.", "Choose at least one day."]);
  await captureScreen(page, "habit-editor-invalid");
});

test("habit screens without records", async ({ page }) => {
  await signIn(page, await createAccount());
  for (const [path, heading, name] of [
    ["/habit/unknown", "This habit is gone", "habit-missing"],
    ["/archived-habits", "No archived habits", "habits-archived-empty"],
    ["/reminders", "Reminders", "reminders-off"],
  ] as const) {
    await page.goto(path);
    await expect(page.getByRole("heading", { name: heading })).toBeVisible();
    await captureScreen(page, name);
  }
});

test("habits of the demo account", async ({ page }) => {
  await signIn(page, await createDemoAccount());
  await captureChecklist(page, "habits-checklist");
  await openTab(page, "Habits");
  await captureScreen(page, "habits");

  await pressButton(page, "Archived");
  await captureScreen(page, "habits-archived");
});

test("habit editor", async ({ page }) => {
  await signIn(page, await createDemoAccount());
  await openTab(page, "Habits");
  await pressButton(page, "Edit Strength training");
  await page.getByRole("switch", { name: "Remind me" }).click();
  await captureScreen(page, "habit-editor");

  await setNotificationPermission(page, "denied");
  await captureScreen(page, "habit-editor-denied");

  await pressButton(page, "Delete habit");
  await captureScreen(page, "habit-delete");
});

test("reminders", async ({ page }) => {
  const account = await createDemoAccount();
  await pushChanges(account, [buildHabit({ name: LONG_NAME, reminderTime: "22:30" })]);
  await signIn(page, account);
  await openTab(page, "Settings");
  await pressButton(page, "Reminders");
  await page.getByRole("switch", { name: "Remind me to drink" }).check();
  await captureScreen(page, "reminders");

  await pressButton(page, "How often");
  await captureScreen(page, "reminders-interval");

  await page.getByRole("radio", { name: "Every 90 minutes" }).click();
  await expect(page.getByRole("dialog")).toBeHidden();
  await setNotificationPermission(page, "denied");
  await captureScreen(page, "reminders-denied");
});

test("a long name and a long streak", async ({ page }) => {
  const account = await createAccount();
  const habit = buildHabit({ name: LONG_NAME, weekdays: [0, 1, 2, 4, 5, 6], reminderTime: "22:30" });
  const dates = listDates(shiftDate(TODAY, -1200), 1200);
  await pushChanges(account, [habit, ...dates.map(date => buildHabitCheck({ habitId: habit.record.id, date }))]);
  await signIn(page, account);
  await pressButton(page, "May 2026");
  await page.getByRole("dialog").getByRole("radio", { name: "Saturday, May 9" }).click();
  await expect(page.getByRole("dialog")).toBeHidden();
  await captureChecklist(page, "habits-checklist-read-only");

  await openTab(page, "Habits");
  await captureScreen(page, "habits-long-name");
});
