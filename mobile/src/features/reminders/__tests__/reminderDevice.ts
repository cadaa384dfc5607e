import { savePreferences } from "@/entities/account";
import { EVERY_WEEKDAY, saveHabit } from "@/entities/habit";
import { getLocalDateTime } from "@/shared/lib/localTime";
import { createSessionManager } from "@/shared/session";
import { createFakeReminderScheduler } from "@dev/fakes/fakeReminderScheduler";
import { createSyncServices } from "@dev/fakes/syncServices";
import { startReminders } from "../model/startReminders";

export const MONDAY = "2027-01-11";
export const TUESDAY = "2027-01-12";

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

export const runPendingWork = () => jest.advanceTimersByTimeAsync(1000);

export function saveDailyHabit(session, reminderTime, id = "walk") {
  saveHabit(session, id, { name: id, weekdays: EVERY_WEEKDAY, reminderTime });
  return session.store.getRecord("habit", id);
}

export function saveWaterSchedule(session, startTime = "09:00", endTime = "17:00", intervalMinutes = 120) {
  savePreferences(session, { waterReminder: { startTime, endTime, intervalMinutes } });
}

/** Starts the runtime of a signed-in device, without React, at 10:00 UTC on `MONDAY`. */
export async function startDevice(permission = "granted") {
  const services = createSyncServices();
  services.clock.setNow(`${MONDAY}T10:00:00.000Z`);
  const scheduler = createFakeReminderScheduler(services.clock);
  scheduler.system.permission = permission;
  let stopReminders;

  const device = {
    ...services,
    scheduler,
    getSession: () => device.sessionManager.state.getState().session,
    restartProcess() {
      stopReminders?.();
      device.sessionManager?.dispose();
      device.sessionManager = createSessionManager(services);
      stopReminders = startReminders({ ...services, reminderScheduler: scheduler }, device.sessionManager);
    },
    signUp: email =>
      device.sessionManager.startSession(services.server.createAccount(email, "password"), { isNewAccount: true }),
    async listPending() {
      await runPendingWork();
      return (await scheduler.listReminders()).pending;
    },
    async listDelivered() {
      await runPendingWork();
      return (await scheduler.listReminders()).delivered;
    },
    async listPendingTimes(date) {
      return (await device.listPending())
        .map(reminder => getLocalDateTime(reminder.timestampMs, services.clock.getTimeZone()))
        .filter(dateTime => dateTime.date === date)
        .map(dateTime => dateTime.time);
    },
    async deliverNextReminder() {
      const [reminder] = await device.listPending();
      services.clock.advanceBy(reminder.timestampMs - services.clock.now());
      await scheduler.deliverReminder(reminder.id);
      return reminder;
    },
    reenterForeground() {
      services.foregroundMonitor.setForeground(false);
      services.foregroundMonitor.setForeground(true);
    },
  };
  device.restartProcess();
  await device.signUp("first@example.com");
  await runPendingWork();
  return device;
}
