import type { ReminderEvent, Services } from "@/shared/services";
import type { SessionManager } from "@/shared/session";
import type { Change, RecordType } from "@/shared/sync";
import { applyReminderAction } from "./applyReminderAction";
import { diffReminders } from "./diffReminders";

/** Planning waits this long, so that the tap or the launch that caused it renders first. */
const DEBOUNCE_MS = 250;

const PLANNING_INPUT_TYPES = new Set<RecordType>(["habit", "habitCheck", "waterEntry", "goals", "preferences"]);

/** The next reconciliation compares everything again, so it also retries whatever failed. */
function logFailure(error: unknown): void {
  console.error("A reminder operation failed.", error);
}

/**
 * Keeps the phone's reminders equal to the signed-in account's plan and handles their buttons. It needs no React, so
 * it also runs in a background launch. Returns the stop function.
 */
export function startReminders(
  { reminderScheduler: scheduler, foregroundMonitor }: Pick<Services, "reminderScheduler" | "foregroundMonitor">,
  { state: sessionState }: SessionManager,
): () => void {
  let lastReconciliation = Promise.resolve();
  let debounceTimer: ReturnType<typeof setTimeout> | undefined;
  let hasPrompted = false;
  let hasRestoredAlarms = false;
  let unsubscribeFromStore = subscribeToStore();

  async function reconcileReminders(): Promise<void> {
    await scheduler.refreshPermission().catch(logFailure);
    const scheduledReminders = await scheduler.listReminders();
    const { session } = sessionState.getState();
    const { idsToCancel, remindersToSchedule, unchangedReminders } = diffReminders(session, scheduledReminders);
    await scheduler.cancelReminders(idsToCancel);

    const permission = scheduler.permission.getState();
    if (permission === "granted") {
      // A force stop on Android removes the alarms of reminders that are still listed as pending.
      const restoresAlarms = !hasRestoredAlarms && foregroundMonitor.isForeground();
      await scheduler.scheduleReminders([...remindersToSchedule, ...(restoresAlarms ? unchangedReminders : [])]);
      hasRestoredAlarms ||= restoresAlarms;
    } else if (permission === "undetermined" && remindersToSchedule.length > 0) {
      promptForPermission();
    }
  }

  /** The screens ask when a reminder is turned on. This covers one that came from another device or an import. */
  function promptForPermission(): void {
    if (!hasPrompted && foregroundMonitor.isForeground()) {
      hasPrompted = true;
      scheduler.requestPermission().catch(logFailure);
    }
  }

  /** Reconciles after any running reconciliation. Never rejects. */
  function enqueueReconciliation(): Promise<void> {
    clearTimeout(debounceTimer);
    lastReconciliation = lastReconciliation.then(reconcileReminders).catch(logFailure);
    return lastReconciliation;
  }

  function debounceReconciliation(): void {
    clearTimeout(debounceTimer);
    debounceTimer = setTimeout(enqueueReconciliation, DEBOUNCE_MS);
  }

  function handleChanges(changes: readonly Change[]): void {
    if (changes.some(change => PLANNING_INPUT_TYPES.has(change.type))) {
      debounceReconciliation();
    }
  }

  function subscribeToStore(): (() => void) | undefined {
    return sessionState.getState().session?.store.subscribeToChanges(handleChanges);
  }

  function handleSessionChange(): void {
    unsubscribeFromStore?.();
    unsubscribeFromStore = subscribeToStore();
    void enqueueReconciliation();
  }

  async function handleEvent({ type, reminder }: ReminderEvent): Promise<void> {
    const { session } = sessionState.getState();
    if (type === "actionPressed" && session?.user.id === reminder.userId) {
      await applyReminderAction(session, scheduler, reminder).catch(logFailure);
    }
    // The system may suspend the app during a slow request, so the first reconciliation does not wait for the sync.
    await enqueueReconciliation();
    await session?.syncClient.requestSync().catch(logFailure);
    await enqueueReconciliation();
  }

  scheduler.setEventHandler(handleEvent);
  const subscriptions = [
    sessionState.subscribe(handleSessionChange),
    // Timers stop in the background, so leaving the foreground also reconciles at once.
    foregroundMonitor.subscribe(enqueueReconciliation),
    scheduler.permission.subscribe(debounceReconciliation),
  ];
  debounceReconciliation();

  return () => {
    clearTimeout(debounceTimer);
    unsubscribeFromStore?.();
    subscriptions.forEach(unsubscribe => unsubscribe());
  };
}
