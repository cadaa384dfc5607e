import type { Services } from "@/shared/services";
import type { SessionManager } from "@/shared/session";

/** Reads the notification permission at launch, on foreground and when the session changes. Returns the stop function. */
export function startReminders(
  { reminderScheduler, foregroundMonitor }: Services,
  sessionManager: SessionManager,
): () => void {
  const refreshPermission = (): void => void reminderScheduler.refreshPermission();
  const subscriptions = [
    foregroundMonitor.subscribe(refreshPermission),
    sessionManager.state.subscribe(refreshPermission),
  ];
  refreshPermission();
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
