import { startHealthSync, type HealthSync } from "@/features/health-sync";
import { startReminders } from "@/features/reminders";
import type { Services } from "@/shared/services";
import { createSessionManager, type SessionManager } from "@/shared/session";

/** The part of the app that runs without React, and so also in a background launch. */
export interface Runtime {
  services: Services;
  sessionManager: SessionManager;
  healthSync: HealthSync;
  stop(): void;
}

export function startRuntime(services: Services): Runtime {
  const sessionManager = createSessionManager(services);
  const healthSync = startHealthSync(services, sessionManager);
  const stopReminders = startReminders(services, sessionManager);
  return {
    services,
    sessionManager,
    healthSync,
    stop() {
      healthSync.stop();
      stopReminders();
      sessionManager.dispose();
    },
  };
}
