import { millisecondsInHour } from "date-fns/constants";
import { isJsonEqual } from "@/shared/lib/json";
import type { Reminder, ScheduledReminders } from "@/shared/services";
import type { AccountSession } from "@/shared/session";
import { isReminderOpen, planReminders } from "./planReminders";

/** Android's limit. That of iOS is 64. */
const MAX_PENDING_COUNT = 50;

/** The scheduler rejects a past time, and the native calls of one batch take time. */
export const MIN_LEAD_TIME_MS = 5000;

/** Android delivers an inexact alarm late. A pending reminder older than this is treated as lost. */
const MAX_DELIVERY_DELAY_MS = 2 * millisecondsInHour;

interface ReminderDiff {
  idsToCancel: string[];
  remindersToSchedule: Reminder[];
  /** The planned reminders that are already pending. */
  unchangedReminders: Reminder[];
}

function isSupersededWaterReminder({ action, timestampMs }: Reminder, delivered: readonly Reminder[]): boolean {
  return (
    action.type === "logWater" &&
    delivered.some(other => other.action.type === "logWater" && other.timestampMs > timestampMs)
  );
}

/** Compares the phone's reminders with those that `session` needs. Without a session, none are needed. */
export function diffReminders(
  session: AccountSession | undefined,
  { pending, delivered }: ScheduledReminders,
): ReminderDiff {
  const existingIds = [...pending, ...delivered].map(reminder => reminder.id);
  if (!session) {
    return { idsToCancel: existingIds, remindersToSchedule: [], unchangedReminders: [] };
  }

  const planStartMs = session.clock.now() + MIN_LEAD_TIME_MS;
  const dueReminders = pending
    .filter(({ timestampMs }) => timestampMs <= planStartMs && timestampMs > planStartMs - MAX_DELIVERY_DELAY_MS)
    .filter(reminder => isReminderOpen(session, reminder));
  const visibleReminders = delivered.filter(
    reminder => isReminderOpen(session, reminder) && !isSupersededWaterReminder(reminder, delivered),
  );

  const unchangedReminders: Reminder[] = [];
  const remindersToSchedule: Reminder[] = [];
  for (const planned of planReminders(session, planStartMs, MAX_PENDING_COUNT - dueReminders.length)) {
    const existing = pending.find(reminder => reminder.id === planned.id);
    if (existing && isJsonEqual(existing, { ...existing, ...planned })) {
      unchangedReminders.push(existing);
    } else {
      remindersToSchedule.push({ ...planned, idempotencyKey: session.createId() });
    }
  }

  const keptIds = new Set([...dueReminders, ...visibleReminders, ...unchangedReminders].map(reminder => reminder.id));
  return { idsToCancel: existingIds.filter(id => !keptIds.has(id)), remindersToSchedule, unchangedReminders };
}
