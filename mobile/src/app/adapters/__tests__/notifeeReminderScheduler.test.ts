import type { Module } from "@notifee/react-native/dist/types/Module";
import { AuthorizationStatus, EventType, type Event } from "@notifee/react-native/dist/types/Notification";
import { AlarmType, RepeatFrequency, TriggerType } from "@notifee/react-native/dist/types/Trigger";
import type { Reminder, ReminderScheduler } from "@/shared/services";
import { createMemoryStorage } from "@dev/fakes/memoryStorage";

const EVENT_NAME = "app.notifee.notification-event";
const NOW_MS = Date.parse("2027-01-11T10:00:00.000Z");

const REMINDER: Reminder = {
  id: "habit:walk:2027-01-11",
  userId: "user-1",
  date: "2027-01-11",
  timestampMs: Date.parse("2027-01-11T18:00:00.000Z"),
  title: "Screens <b> 2 h & read",
  body: "It’s time for this habit.",
  action: { type: "checkHabit", habitId: "walk" },
  actionLabel: "Done",
  idempotencyKey: "key-1",
};

function mockMethod<Name extends keyof Module>(result?: Partial<Awaited<ReturnType<Module[Name]>>>) {
  return jest.fn<Promise<typeof result>, Parameters<Module[Name]>>(async () => result);
}

/** Mocks Notifee's native module only, so that its own validators and platform branches run. */
function createScheduler(platform: "android" | "ios", authorizationStatus = AuthorizationStatus.AUTHORIZED) {
  const nativeModule = {
    ANDROID_API_LEVEL: 35,
    getNotificationSettings: mockMethod<"getNotificationSettings">({ authorizationStatus }),
    requestPermission: mockMethod<"requestPermission">({ authorizationStatus }),
    isChannelBlocked: mockMethod<"isChannelBlocked">(false),
    openNotificationSettings: mockMethod<"openNotificationSettings">(),
    createChannel: mockMethod<"createChannel">(),
    getNotificationCategories: mockMethod<"getNotificationCategories">([]),
    setNotificationCategories: mockMethod<"setNotificationCategories">(),
    createTriggerNotification: mockMethod<"createTriggerNotification">(),
    getTriggerNotifications: mockMethod<"getTriggerNotifications">([]),
    getDisplayedNotifications: mockMethod<"getDisplayedNotifications">([]),
    cancelNotification: mockMethod<"cancelNotification">(),
    cancelAllNotificationsWithIds: mockMethod<"cancelAllNotifications">(),
  };
  const listeners = new Map<string, (event: Event) => void>();
  const headlessTasks = new Map<string, () => (event: Event) => Promise<void>>();
  const openSettings = jest.fn();

  jest.resetModules();
  jest.doMock("react-native", () => ({
    Platform: { OS: platform },
    Linking: { openSettings },
    NativeModules: { NotifeeApiModule: nativeModule },
    NativeEventEmitter: jest.fn(() => ({ addListener: (name, listener) => listeners.set(name, listener) })),
    AppRegistry: { registerHeadlessTask: (name, getTask) => headlessTasks.set(name, getTask) },
  }));
  const { createNotifeeReminderScheduler } = jest.requireActual("../notifeeReminderScheduler");
  const deviceStorage = createMemoryStorage().openInstance("device");
  const scheduler: ReminderScheduler = createNotifeeReminderScheduler(deviceStorage);

  return {
    scheduler,
    nativeModule,
    listeners,
    openSettings,
    runHeadlessTask: (event: Event) => headlessTasks.get(EVENT_NAME)()(event),
    async readPermissionAfterRestart() {
      const restartedScheduler = createNotifeeReminderScheduler(deviceStorage);
      await restartedScheduler.refreshPermission();
      return restartedScheduler.permission.getState();
    },
    async scheduleReminder() {
      await scheduler.scheduleReminders([REMINDER]);
      const [notification, trigger] = nativeModule.createTriggerNotification.mock.lastCall;
      return { notification, trigger };
    },
  };
}

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));

describe("permission", () => {
  test.each([
    ["ios", "NOT_DETERMINED", "undetermined"],
    ["ios", "DENIED", "denied"],
    ["ios", "AUTHORIZED", "granted"],
    ["ios", "PROVISIONAL", "granted"],
    ["android", "DENIED", "undetermined"],
    ["android", "AUTHORIZED", "granted"],
  ] as const)("before any prompt on %s, %s is %s", async (platform, statusName, expectedPermission) => {
    const { readPermissionAfterRestart } = createScheduler(platform, AuthorizationStatus[statusName]);

    expect(await readPermissionAfterRestart()).toBe(expectedPermission);
  });

  test("holds the answer when the prompt resolves", async () => {
    const { scheduler } = createScheduler("ios");

    await scheduler.requestPermission();

    expect(scheduler.permission.getState()).toBe("granted");
  });

  test("stays denied on Android after a refused prompt", async () => {
    const { scheduler, readPermissionAfterRestart } = createScheduler("android", AuthorizationStatus.DENIED);

    await scheduler.requestPermission();

    expect(await readPermissionAfterRestart()).toBe("denied");
  });

  test("stays undetermined on Android after a prompt that failed", async () => {
    const fixture = createScheduler("android", AuthorizationStatus.DENIED);
    fixture.nativeModule.requestPermission.mockRejectedValue(new Error("No activity"));

    await expect(fixture.scheduler.requestPermission()).rejects.toThrow("No activity");
    expect(await fixture.readPermissionAfterRestart()).toBe("undetermined");
  });

  test("is denied on Android when a grant without a prompt is revoked", async () => {
    const { scheduler, nativeModule, readPermissionAfterRestart } = createScheduler("android");
    await scheduler.refreshPermission();

    nativeModule.getNotificationSettings.mockResolvedValue({ authorizationStatus: AuthorizationStatus.DENIED });

    expect(await readPermissionAfterRestart()).toBe("denied");
  });

  test("is denied on Android when the channel is blocked", async () => {
    const { nativeModule, readPermissionAfterRestart } = createScheduler("android");
    nativeModule.isChannelBlocked.mockResolvedValue(true);

    expect(await readPermissionAfterRestart()).toBe("denied");
  });

  test("system settings open through Notifee on Android", async () => {
    const { scheduler, nativeModule } = createScheduler("android");

    await scheduler.openSystemSettings();

    expect(nativeModule.openNotificationSettings).toHaveBeenCalled();
  });

  test("system settings open through Linking on iOS, where Notifee does nothing", async () => {
    const { scheduler, openSettings } = createScheduler("ios");

    await scheduler.openSystemSettings();

    expect(openSettings).toHaveBeenCalled();
  });
});

describe("scheduling", () => {
  test("uses a one-off inexact alarm", async () => {
    const { trigger } = await createScheduler("android").scheduleReminder();

    expect(trigger).toEqual({
      type: TriggerType.TIMESTAMP,
      timestamp: REMINDER.timestampMs,
      repeatFrequency: RepeatFrequency.NONE,
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  });

  test("on Android, uses the channel that it creates and the app's icon", async () => {
    const { nativeModule, scheduleReminder } = createScheduler("android");

    const { notification } = await scheduleReminder();

    const [channel] = nativeModule.createChannel.mock.lastCall;
    expect(notification.android).toMatchObject({ channelId: channel.id, smallIcon: "ic_notification" });
  });

  test("on Android, the notification opens the app and its button does not", async () => {
    const { notification } = await createScheduler("android").scheduleReminder();

    expect(notification.android.pressAction.launchActivity).toBe("default");
    expect(notification.android.actions).toEqual([{ title: "Done", pressAction: { id: "log" } }]);
  });

  test.each([
    ["android", "Screens &#60;b&#62; 2 h &#38; read"],
    ["ios", REMINDER.title],
  ] as const)("on %s, a name with markup characters stays text", async (platform, expectedTitle) => {
    const { notification } = await createScheduler(platform).scheduleReminder();

    expect(notification.title).toBe(expectedTitle);
  });

  test("on iOS, adds a category with a background button and keeps the earlier categories", async () => {
    const { nativeModule, scheduleReminder } = createScheduler("ios");
    nativeModule.getNotificationCategories.mockResolvedValue([{ id: "+250 ml" }]);

    const { notification } = await scheduleReminder();

    const [categories] = nativeModule.setNotificationCategories.mock.lastCall;
    expect(categories.map(({ id, actions }) => ({ id, actions }))).toEqual([
      { id: "+250 ml", actions: [{ id: "log", title: "+250 ml" }] },
      { id: notification.ios.categoryId, actions: [{ id: "log", title: "Done" }] },
    ]);
  });

  test("rejects a timestamp in the past", async () => {
    const { scheduler } = createScheduler("ios");

    await expect(scheduler.scheduleReminders([{ ...REMINDER, timestampMs: NOW_MS }])).rejects.toThrow("future");
  });

  test("rejects when the native call fails", async () => {
    const { nativeModule, scheduleReminder } = createScheduler("android");
    nativeModule.createTriggerNotification.mockRejectedValue(new Error("Database is full"));

    await expect(scheduleReminder()).rejects.toThrow("Database is full");
  });
});

test("listing returns the scheduled reminders and skips Android's group summary", async () => {
  const { scheduler, nativeModule, scheduleReminder } = createScheduler("android");
  const item = await scheduleReminder();
  nativeModule.getTriggerNotifications.mockResolvedValue([item]);
  nativeModule.getDisplayedNotifications.mockResolvedValue([{ ...item, notification: { id: "2147483647" } }, item]);

  expect(await scheduler.listReminders()).toEqual({ pending: [REMINDER], delivered: [REMINDER] });
});

test.each([
  ["android", "cancelAllNotificationsWithIds"],
  ["ios", "cancelNotification"],
] as const)("cancelling on %s passes each id to %s", async (platform, methodName) => {
  const { scheduler, nativeModule } = createScheduler(platform);

  await scheduler.cancelReminders(["first", "second"]);

  expect(nativeModule[methodName].mock.calls.flatMap(([ids]) => ids)).toEqual(["first", "second"]);
});

describe("events", () => {
  test("Android's headless task lasts until the handler resolves", async () => {
    const { scheduler, scheduleReminder, runHeadlessTask } = createScheduler("android");
    const handledEvents = [];
    scheduler.setEventHandler(async event => {
      await jest.advanceTimersByTimeAsync(1);
      handledEvents.push(event);
    });

    await runHeadlessTask({ type: EventType.ACTION_PRESS, detail: await scheduleReminder() });

    expect(handledEvents).toEqual([{ type: "actionPressed", reminder: REMINDER }]);
  });

  test.each([
    ["ACTION_PRESS", `${EVENT_NAME}-background`, ["actionPressed"]],
    ["ACTION_PRESS", EVENT_NAME, ["actionPressed"]],
    ["DELIVERED", EVENT_NAME, ["delivered"]],
    ["PRESS", EVENT_NAME, []],
    ["DISMISSED", EVENT_NAME, []],
    ["TRIGGER_NOTIFICATION_CREATED", EVENT_NAME, []],
  ] as const)("%s on %s reaches the handler as %j", async (typeName, eventName, expectedTypes) => {
    const { scheduler, scheduleReminder, listeners } = createScheduler("ios");
    const handledTypes = [];
    scheduler.setEventHandler(async ({ type }) => void handledTypes.push(type));

    listeners.get(eventName)({ type: EventType[typeName], detail: await scheduleReminder() });

    expect(handledTypes).toEqual(expectedTypes);
  });
});
