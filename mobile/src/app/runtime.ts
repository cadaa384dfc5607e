import { startReminders } from "@/features/reminders";
import type { Services } from "@/shared/services";
import { createSessionManager, type SessionManager } from "@/shared/session";

/** The part of the app that runs without React, and so also in a background launch. */
export interface Runtime {
  services: Services;
  sessionManager: SessionManager;
  stop(): void;
}

export function startRuntime(services: Services): Runtime {
  const sessionManager = createSessionManager(services);
  const stopReminders = startReminders(services, sessionManager);
  return {
    services,
    sessionManager,
    stop() {
      stopReminders();
      sessionManager.dispose();
    },
  };
}
