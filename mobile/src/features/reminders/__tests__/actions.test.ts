import { savePreferences } from "@/entities/account";
import { deleteHabit } from "@/entities/habit";
import { getWaterTotalMl, logWater } from "@/entities/water";
import { MONDAY, saveDailyHabit, saveWaterSchedule, startDevice, TUESDAY } from "./reminderDevice";

let device;

beforeEach(async () => {
  device = await startDevice();
});

const getTotalMl = (date = MONDAY) => getWaterTotalMl(device.getSession().store, date);
const listChecks = () => [...device.getSession().store.iterateRecords("habitCheck")];

function deliverHabitReminder() {
  saveDailyHabit(device.getSession(), "21:00");
  return device.deliverNextReminder();
}

function deliverWaterReminder() {
  saveWaterSchedule(device.getSession());
  return device.deliverNextReminder();
}

test("Monday's Done, pressed on Tuesday at 00:10, checks Monday", async () => {
  const reminder = await deliverHabitReminder();
  device.clock.setNow(`${TUESDAY}T00:10:00.000Z`);

  await device.scheduler.pressAction(reminder);

  expect(listChecks()).toMatchObject([{ date: MONDAY, done: true }]);
});

test.each([
  ["seven days later", () => device.clock.setNow("2027-01-18T08:00:00.000Z")],
  ["after the habit was deleted", () => deleteHabit(device.getSession(), "walk")],
])("Done checks nothing %s", async (_description, arrange) => {
  const reminder = await deliverHabitReminder();
  arrange();

  await device.scheduler.pressAction(reminder);

  expect(listChecks()).toEqual([]);
});

test.each([
  ["metric", "+250\u00a0ml", 250],
  ["imperial", "+8\u00a0fl\u00a0oz", 237],
])("in %s units, the water button %s logs %i ml", async (unitSystem, expectedLabel, expectedMl) => {
  savePreferences(device.getSession(), { unitSystem });
  const reminder = await deliverWaterReminder();

  await device.scheduler.pressAction(reminder);

  expect(reminder.actionLabel).toBe(expectedLabel);
  expect(getTotalMl()).toBe(expectedMl);
});

test("water is logged on the day of the press", async () => {
  const reminder = await deliverWaterReminder();
  device.clock.setNow(`${TUESDAY}T07:00:00.000Z`);

  await device.scheduler.pressAction(reminder);

  expect([getTotalMl(MONDAY), getTotalMl(TUESDAY)]).toEqual([0, 250]);
});

test("a press removes its notification", async () => {
  await device.scheduler.pressAction(await deliverWaterReminder());

  expect(await device.listDelivered()).toEqual([]);
});

test("a press reported twice logs once, also across a restart", async () => {
  const reminder = await deliverWaterReminder();

  await Promise.all([device.scheduler.pressAction(reminder), device.scheduler.pressAction(reminder)]);
  device.restartProcess();
  await device.scheduler.pressAction(reminder);

  expect(getTotalMl()).toBe(250);
});

test("presses on two reminders log twice", async () => {
  await device.scheduler.pressAction(await deliverWaterReminder());
  await device.scheduler.pressAction(await device.deliverNextReminder());

  expect(getTotalMl()).toBe(500);
});

test("a press on another account's notification logs nothing", async () => {
  const reminder = await deliverWaterReminder();
  await device.signUp("second@example.com");

  await device.scheduler.pressAction(reminder);

  expect(getTotalMl()).toBe(0);
});

test("in a background launch, the handler resolves after the write, the reconciliation and the sync", async () => {
  logWater(device.getSession(), MONDAY, 1750);
  const reminder = await deliverWaterReminder();
  device.foregroundMonitor.setForeground(false);
  await device.listPending();
  device.restartProcess();

  await device.scheduler.pressAction(reminder);

  const serverChanges = device.server.listChanges(reminder.userId).filter(({ type }) => type === "waterEntry");
  expect(serverChanges.map(({ record }) => record.ml)).toEqual([1750, 250]);
  expect((await device.scheduler.listReminders()).pending[0].date).toBe(TUESDAY);
});

test("a press without a connection is queued", async () => {
  const reminder = await deliverWaterReminder();
  device.networkMonitor.setOnline(false);

  await device.scheduler.pressAction(reminder);

  expect(device.getSession().syncClient.status.getState().pendingChangeCount).toBe(1);
});

test("a press that storage refuses shows the notification again with the reason", async () => {
  const reminder = await deliverWaterReminder();
  jest.spyOn(device.storage.openInstance(`account-${reminder.userId}`), "set").mockImplementationOnce(() => {
    throw new Error("No space left on device");
  });

  await device.scheduler.pressAction(reminder);

  expect((await device.listPending())[0]).toMatchObject({ id: reminder.id, body: expect.stringContaining("Free up") });
});
