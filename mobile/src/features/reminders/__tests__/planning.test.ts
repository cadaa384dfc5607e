import { saveGoals, savePreferences } from "@/entities/account";
import { deleteHabit, saveHabit, setHabitArchived, setHabitDone } from "@/entities/habit";
import { deleteWaterEntry, listWaterEntries, logWater } from "@/entities/water";
import { listWaterTimes } from "../model/waterSchedule";
import { MONDAY, runPendingWork, saveDailyHabit, saveWaterSchedule, startDevice, TUESDAY } from "./reminderDevice";

let device;
let session;

beforeEach(async () => {
  device = await startDevice();
  session = device.getSession();
});

describe("habit reminders", () => {
  test("cover the scheduled days of four weeks", async () => {
    saveHabit(session, "gym", { name: "Gym", weekdays: [3], reminderTime: "18:00" });

    const dates = (await device.listPending()).map(reminder => reminder.date);
    expect(dates).toEqual(["2027-01-13", "2027-01-20", "2027-01-27", "2027-02-03"]);
  });

  test("skip the day on which the habit is already checked", async () => {
    const habit = saveDailyHabit(session, "18:00");
    await runPendingWork();

    setHabitDone(session, habit, MONDAY, true);

    expect((await device.listPending())[0].date).toBe(TUESDAY);
  });

  test("follow an edited name and time", async () => {
    const habit = saveDailyHabit(session, "18:00");
    await runPendingWork();

    saveHabit(session, habit.id, { ...habit, name: "Run", reminderTime: "19:30" });

    expect(await device.listPendingTimes(MONDAY)).toEqual(["19:30"]);
    expect((await device.listPending())[0].title).toBe("Run");
  });

  test.each([
    ["the habit is archived", () => setHabitArchived(session, "walk", true)],
    ["the habit is deleted", () => deleteHabit(session, "walk")],
    ["the reminder is turned off", () => saveDailyHabit(session, undefined)],
    ["the user signs out", () => device.sessionManager.signOut()],
    ["the account is deleted", () => device.sessionManager.deleteAccount()],
    ["another account signs in", () => device.signUp("second@example.com")],
  ])("are cancelled, delivered ones too, when %s", async (_description, runAction) => {
    saveDailyHabit(session, "18:00");
    await device.deliverNextReminder();

    await runAction();

    expect(await device.listPending()).toEqual([]);
    expect(await device.listDelivered()).toEqual([]);
  });

  test("leave the notification center when the habit is checked in the app", async () => {
    const habit = saveDailyHabit(session, "18:00");
    await device.deliverNextReminder();

    setHabitDone(session, habit, MONDAY, true);

    expect(await device.listDelivered()).toEqual([]);
  });

  test("stay pending while Android delivers them late", async () => {
    saveDailyHabit(session, "18:00");
    await runPendingWork();

    device.clock.setNow(`${MONDAY}T18:20:00.000Z`);
    device.reenterForeground();

    expect(await device.listPendingTimes(MONDAY)).toEqual(["18:00"]);
  });

  test("keep their local time after travel", async () => {
    saveDailyHabit(session, "15:00");
    await runPendingWork();

    device.clock.setTimeZone("America/New_York");
    device.reenterForeground();

    expect((await device.listPending())[0].timestampMs).toBe(Date.parse(`${MONDAY}T15:00:00-05:00`));
  });

  test("keep their local time across a clock change", async () => {
    device.clock.setTimeZone("Europe/Berlin");
    device.clock.setNow("2027-03-27T08:00:00.000Z");

    saveDailyHabit(session, "15:00");

    const [saturday, sunday] = await device.listPending();
    expect(saturday.timestampMs).toBe(Date.parse("2027-03-27T15:00:00+01:00"));
    expect(sunday.timestampMs).toBe(Date.parse("2027-03-28T15:00:00+02:00"));
  });
});

describe("water reminders", () => {
  test.each([
    ["09:00", "13:00", 120, ["09:00", "11:00", "13:00"]],
    ["09:15", "12:00", 90, ["09:15", "10:45"]],
    ["22:00", "02:00", 120, ["00:00", "02:00", "22:00"]],
    ["09:00", "09:00", 60, ["09:00"]],
  ])("from %s to %s every %i minutes are at %j", (startTime, endTime, intervalMinutes, expectedTimes) => {
    expect(listWaterTimes({ startTime, endTime, intervalMinutes })).toEqual(expectedTimes);
  });

  test("stop for the day when the goal is reached", async () => {
    saveWaterSchedule(session);
    await runPendingWork();

    logWater(session, MONDAY, 2000);

    expect((await device.listPending())[0].date).toBe(TUESDAY);
  });

  test("stop after 4 × 16 fl oz against a goal of 64 fl oz", async () => {
    savePreferences(session, { unitSystem: "imperial" });
    saveGoals(session, { waterMl: 1893 });
    saveWaterSchedule(session);

    logWater(session, MONDAY, 4 * 473);

    expect((await device.listPending())[0].date).toBe(TUESDAY);
  });

  test("return when the entry that reached the goal is deleted", async () => {
    saveWaterSchedule(session);
    logWater(session, MONDAY, 2000);
    await runPendingWork();

    deleteWaterEntry(session, listWaterEntries(session.store, MONDAY)[0]);

    expect(await device.listPendingTimes(MONDAY)).toEqual(["11:00", "13:00", "15:00", "17:00"]);
  });

  test("are not duplicated by the hour that a clock change skips", async () => {
    device.clock.setTimeZone("Europe/Berlin");
    device.clock.setNow("2027-03-27T08:00:00.000Z");

    saveWaterSchedule(session, "01:00", "04:00", 60);

    expect(await device.listPendingTimes("2027-03-28")).toEqual(["01:00", "03:00", "04:00"]);
  });

  test("replace each other in the notification center", async () => {
    saveWaterSchedule(session);
    await device.deliverNextReminder();

    const latestReminder = await device.deliverNextReminder();

    expect(await device.listDelivered()).toEqual([latestReminder]);
  });
});

test("at the limit of 50, today is complete and tomorrow's habits precede its water", async () => {
  Array.from({ length: 20 }, (_, index) => saveDailyHabit(session, "20:00", `habit-${index}`));
  saveWaterSchedule(session, "10:30", "15:00", 30);

  expect(await device.listPending()).toHaveLength(50);
  expect(await device.listPendingTimes(MONDAY)).toHaveLength(30);
  expect(await device.listPendingTimes(TUESDAY)).toEqual(Array(20).fill("20:00"));
});

describe("reconciliation", () => {
  test("runs once for consecutive writes, and not in their task", async () => {
    const listReminders = jest.spyOn(device.scheduler, "listReminders");

    setHabitDone(session, saveDailyHabit(session, "18:00"), MONDAY, true);
    await jest.advanceTimersByTimeAsync(0);
    expect(listReminders).not.toHaveBeenCalled();

    await runPendingWork();
    expect(listReminders).toHaveBeenCalledTimes(1);
  });

  test("leaves unchanged reminders alone", async () => {
    saveDailyHabit(session, "18:00");
    await runPendingWork();
    const scheduleReminders = jest.spyOn(device.scheduler, "scheduleReminders");

    logWater(session, MONDAY, 250);
    await runPendingWork();

    expect(scheduleReminders.mock.calls.flat(2)).toEqual([]);
  });

  test("schedules every reminder again at launch, for alarms that a force stop removed", async () => {
    saveDailyHabit(session, "18:00");
    const pending = await device.listPending();
    const scheduleReminders = jest.spyOn(device.scheduler, "scheduleReminders");

    device.restartProcess();
    await runPendingWork();

    expect(scheduleReminders.mock.calls.flat(2)).toEqual(pending);
  });

  test("retries on the next foreground after the scheduler failed", async () => {
    jest.spyOn(console, "error").mockImplementation();
    device.scheduler.system.isFailing = true;
    saveDailyHabit(session, "18:00");
    await runPendingWork();

    device.scheduler.system.isFailing = false;
    device.reenterForeground();

    expect(await device.listPendingTimes(MONDAY)).toEqual(["18:00"]);
  });
});
