import { createSessionManager } from "@/shared/session";
import { createSyncServices } from "@dev/fakes/syncServices";
import { MONDAY, runPendingWork, saveDailyHabit, startDevice } from "./reminderDevice";

async function saveHabitOnSecondDevice({ server }, reminderTime) {
  const sessionManager = createSessionManager(createSyncServices(server));
  await sessionManager.startSession(server.logIn("first@example.com", "password"), { isNewAccount: false });
  saveDailyHabit(sessionManager.state.getState().session, reminderTime);
  await runPendingWork();
}

test("an account without reminders is not prompted", async () => {
  const device = await startDevice("undetermined");

  await saveHabitOnSecondDevice(device, undefined);

  expect(device.scheduler.system.promptCount).toBe(0);
});

test("a reminder from another device prompts, and is scheduled once granted", async () => {
  const device = await startDevice("undetermined");

  await saveHabitOnSecondDevice(device, "18:00");

  expect(await device.listPendingTimes(MONDAY)).toEqual(["18:00"]);
  expect(device.scheduler.system.promptCount).toBe(1);
});

test("the prompt waits for the foreground", async () => {
  const device = await startDevice("undetermined");
  device.foregroundMonitor.setForeground(false);
  saveDailyHabit(device.getSession(), "18:00");
  await runPendingWork();
  expect(device.scheduler.system.promptCount).toBe(0);

  device.foregroundMonitor.setForeground(true);
  await runPendingWork();

  expect(device.scheduler.system.promptCount).toBe(1);
});

test("a permission granted in system settings takes effect on foreground", async () => {
  const device = await startDevice("denied");
  saveDailyHabit(device.getSession(), "18:00");
  expect(await device.listPending()).toEqual([]);

  device.scheduler.system.permission = "granted";
  device.reenterForeground();

  expect(await device.listPendingTimes(MONDAY)).toEqual(["18:00"]);
});
