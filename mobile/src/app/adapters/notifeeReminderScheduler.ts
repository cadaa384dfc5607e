import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from "@notifee/react-native";
import { Linking, Platform } from "react-native";
import { createStore } from "zustand/vanilla";
import { i18n } from "@/shared/i18n";
import type {
  KeyValueStorage,
  NotificationPermission,
  Reminder,
  ReminderEvent,
  ReminderScheduler,
} from "@/shared/services";

const CHANNEL_ID = "reminders";
const ACTION_ID = "log";
const PERMISSION_DETERMINED_KEY = "notificationPermissionDetermined";

const EVENT_TYPES: Partial<Record<EventType, ReminderEvent["type"]>> = {
  [EventType.DELIVERED]: "delivered",
  [EventType.ACTION_PRESS]: "actionPressed",
};

/** Notifee renders text as HTML on Android, and as plain text on iOS. */
function escapeText(text: string): string {
  return Platform.OS === "android" ? text.replace(/[&<>]/g, character => `&#${character.charCodeAt(0)};`) : text;
}

function createNotification(reminder: Reminder): Notification {
  return {
    id: reminder.id,
    title: escapeText(reminder.title),
    body: escapeText(reminder.body),
    data: { reminder: JSON.stringify(reminder) },
    android: {
      channelId: CHANNEL_ID,
      category: AndroidCategory.REMINDER,
      smallIcon: "ic_notification",
      // Only the press action named "default" opens the app.
      pressAction: { id: "default" },
      actions: [{ title: reminder.actionLabel, pressAction: { id: ACTION_ID } }],
    },
    ios: { categoryId: reminder.actionLabel, sound: "default" },
  };
}

function readReminders(items: readonly { notification?: Notification }[]): Reminder[] {
  return items.flatMap(({ notification }) => {
    const json = notification?.data?.reminder;
    return typeof json === "string" ? [JSON.parse(json) as Reminder] : [];
  });
}

/** iOS takes a button's label from a category. Setting categories replaces them all, so the earlier ones are kept. */
async function registerCategories(actionLabels: readonly string[]): Promise<void> {
  const registeredLabels = (await notifee.getNotificationCategories()).map(category => category.id);
  const labels = Array.from(new Set([...registeredLabels, ...actionLabels]));
  await notifee.setNotificationCategories(
    labels.map(label => ({ id: label, actions: [{ id: ACTION_ID, title: label }] })),
  );
}

export function createNotifeeReminderScheduler(deviceStorage: KeyValueStorage): ReminderScheduler {
  const permission = createStore<NotificationPermission | undefined>(() => undefined);
  const isDetermined = (): boolean => deviceStorage.getString(PERMISSION_DETERMINED_KEY) === "true";

  function markDetermined(): void {
    if (!isDetermined()) {
      deviceStorage.set(PERMISSION_DETERMINED_KEY, "true");
    }
  }

  async function resolvePermission({ authorizationStatus }: NotificationSettings): Promise<NotificationPermission> {
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
      return "undetermined";
    }
    if (authorizationStatus === AuthorizationStatus.DENIED) {
      // Android 13 and later also report DENIED before the first prompt.
      return Platform.OS === "android" && !isDetermined() ? "undetermined" : "denied";
    }
    markDetermined();
    return (await notifee.isChannelBlocked(CHANNEL_ID)) ? "denied" : "granted";
  }

  return {
    permission,
    async refreshPermission() {
      permission.setState(await resolvePermission(await notifee.getNotificationSettings()));
    },
    async requestPermission() {
      const settings = await notifee.requestPermission({ alert: true, sound: true, badge: false, carPlay: false });
      markDetermined();
      permission.setState(await resolvePermission(settings));
    },
    openSystemSettings: () => (Platform.OS === "android" ? notifee.openNotificationSettings() : Linking.openSettings()),
    listReminders: async () => ({
      pending: readReminders(await notifee.getTriggerNotifications()),
      delivered: readReminders(await notifee.getDisplayedNotifications()),
    }),
    async scheduleReminders(reminders) {
      if (reminders.length === 0) {
        return;
      }
      const name = i18n.t("reminders.title");
      await notifee.createChannel({ id: CHANNEL_ID, name, importance: AndroidImportance.HIGH, sound: "default" });
      await registerCategories(reminders.map(reminder => reminder.actionLabel));
      for (const reminder of reminders) {
        await notifee.createTriggerNotification(createNotification(reminder), {
          type: TriggerType.TIMESTAMP,
          timestamp: reminder.timestampMs,
          // An exact alarm needs a permission, without which Notifee silently schedules nothing.
          alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
        });
      }
    },
    async cancelReminders(ids) {
      await Promise.all(ids.map(id => notifee.cancelNotification(id)));
    },
    setEventHandler(handler) {
      async function handleEvent({ type, detail }: Event): Promise<void> {
        const eventType = EVENT_TYPES[type];
        const [reminder] = readReminders([detail]);
        if (eventType && reminder) {
          await handler({ type: eventType, reminder });
        }
      }
      notifee.onBackgroundEvent(handleEvent);
      notifee.onForegroundEvent(event => void handleEvent(event));
    },
  };
}
